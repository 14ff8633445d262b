import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import {
  detachBusSeats,
  listBookingExtras,
  listBusSeats,
  moveInventory,
  notifyBookingOwner,
  recalculateBooking,
  recordBookingHistory,
  type BookingRow
} from "../../bookings/index.ts";
import { withdrawBookingTransfer } from "../../bookingTransfers/index.ts";
import { lockEventRoomOptions } from "../../events/index.ts";
import { deleteLocationShare } from "../../locations/index.ts";
import type { NotificationTemplates } from "../../notifications/index.ts";
import { releaseRoomAssignment } from "../../roomAssignments/index.ts";
import { offerFreeBeds } from "../../waitlist/index.ts";
import { bookingCancelledTexts, bookingExpiredTexts } from "../domain/closureTexts.ts";

const textsByStatus = { cancelled: bookingCancelledTexts, expired: bookingExpiredTexts };

interface Closure {
  /** Locked and still active. */
  booking: BookingRow;
  status: keyof typeof textsByStatus;
  actorId: string | null;
  /** Stored in the booking's history. */
  note?: string;
  /** Replaces the notification that `status` would send. Each text receives the event's name. */
  texts?: NotificationTemplates<string>;
}

/** Ends a booking: releases what it holds and notifies its owner. */
export async function closeBooking(
  transaction: Transaction,
  dependencies: Dependencies,
  { booking, status, actorId, note, texts = textsByStatus[status] }: Closure
): Promise<void> {
  const now = dependencies.clock.now();
  await recalculateBooking(transaction, booking, { status, cancellationRequestedAt: null }, now);
  await deleteLocationShare(transaction, booking);
  await recordBookingHistory(transaction, { bookingId: booking.id, action: status, actorId, note }, now);
  await notifyBookingOwner(transaction, dependencies, {
    booking,
    kind: `booking_${status}`,
    getText: (language, eventName) => texts[language](eventName)
  });

  await withdrawBookingTransfer(transaction, dependencies, booking.id);
  await releaseRoomAssignment(transaction, dependencies, booking, actorId);

  const { roomOptionId, discountCodeId } = booking;
  const extras = await listBookingExtras(transaction, [booking.id]);
  const busSeats = await listBusSeats(transaction, [booking.id]);
  if (busSeats.length > 0) await detachBusSeats(transaction, booking.id);
  await lockEventRoomOptions(transaction, booking.eventId);
  await moveInventory(transaction, { release: [{ roomOptionId, extras, busSeats, discountCodeId }] });
  await offerFreeBeds(transaction, dependencies, booking.eventId);
}
