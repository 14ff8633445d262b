import { calculateSubtotalCents } from "@rueda/shared/rules/bookingBalance";
import { rescheduleInstalments } from "@rueda/shared/rules/bookingChanges";
import { getLocalDate } from "@rueda/shared/rules/eventTime";
import type { BookingAction, BookingExtra } from "@rueda/shared/schemas/bookings";
import type { RoomOption } from "@rueda/shared/schemas/events";

import { AppError } from "../../../appError.ts";
import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import {
  listBookingExtras,
  listInstalments,
  recalculateBooking,
  recordBookingHistory,
  replaceBookingExtras,
  replaceInstalments,
  type BookingRow
} from "../../bookings/index.ts";
import { moveInventory, requireEvent } from "../../events/index.ts";
import { releaseRoomAssignment } from "../../roomAssignments/index.ts";
import { offerFreeBeds } from "../../waitlist/index.ts";

/** An omitted field stays as it is. */
export interface BookingChange {
  roomOption?: RoomOption;
  extras?: BookingExtra[];
  discountCents?: number;
  actorId: string;
  note?: string;
}

function priceChange(booking: BookingRow, soldExtras: BookingExtra[], change: BookingChange) {
  const roomPriceCents = change.roomOption?.priceCents ?? booking.roomPriceCents;
  const subtotalCents = calculateSubtotalCents(roomPriceCents, change.extras ?? soldExtras);
  const discountCents = change.discountCents ?? Math.min(booking.discountCents, subtotalCents);
  if (discountCents > subtotalCents) {
    throw new AppError(
      "DISCOUNT_ABOVE_TOTAL",
      `discountCents ${discountCents} exceeds subtotalCents ${subtotalCents}`,
      { subtotalCents }
    );
  }
  return { roomPriceCents, discountCents, totalCents: subtotalCents - discountCents };
}

/** Changes a locked, active booking: its items, total, schedule, history and inventory. */
export async function applyBookingChange(
  transaction: Transaction,
  dependencies: Dependencies,
  booking: BookingRow,
  change: BookingChange
): Promise<BookingRow> {
  const now = dependencies.clock.now();
  const { roomOption, extras, discountCents, actorId, note } = change;
  const soldExtras = await listBookingExtras(transaction, [booking.id]);
  const prices = priceChange(booking, soldExtras, change);

  // Each entry's amount is the new price of the part that changed.
  const recordChange = (action: BookingAction, amountCents: number) =>
    recordBookingHistory(transaction, { bookingId: booking.id, action, actorId, amountCents, note }, now);
  if (roomOption) {
    await recordChange("room_changed", roomOption.priceCents);
    await releaseRoomAssignment(transaction, dependencies, booking, actorId);
  }
  if (extras) {
    await recordChange("extras_changed", calculateSubtotalCents(0, extras));
    await replaceBookingExtras(transaction, booking.id, extras);
  }
  if (discountCents !== undefined) await recordChange("discount_changed", discountCents);

  const { timeZone } = await requireEvent(transaction, booking.eventId);
  const instalments = await listInstalments(transaction, [booking.id]);
  await replaceInstalments(
    transaction,
    booking.id,
    rescheduleInstalments(instalments, prices.totalCents, getLocalDate(now, timeZone))
  );

  const roomChanges = roomOption && {
    roomOptionId: roomOption.id,
    roomType: roomOption.type,
    roommateName: roomOption.type === "shared_double" ? booking.roommateName : null
  };
  const changedBooking = await recalculateBooking(transaction, booking, { ...prices, ...roomChanges }, now);

  await moveInventory(transaction, {
    reserve: { roomOptionId: changedBooking.roomOptionId, extras: extras ?? soldExtras },
    release: { roomOptionId: booking.roomOptionId, extras: soldExtras }
  });
  if (roomOption) await offerFreeBeds(transaction, dependencies, booking.roomOptionId);
  return changedBooking;
}
