import { getNetPaidCents } from "@rueda/shared/rules/bookingBalance";
import { calculateBookingChange, getRoomPriceAfterChange } from "@rueda/shared/rules/bookingChanges";
import { calculateExtrasCents, calculateSeatsCents } from "@rueda/shared/rules/bookingPrice";
import { getLocalDate } from "@rueda/shared/rules/eventTime";
import type { BookingAction } from "@rueda/shared/schemas/bookingHistory";
import type { BookingExtra } from "@rueda/shared/schemas/bookings";
import type { BusSeat } from "@rueda/shared/schemas/busSeats";
import type { RoomOption } from "@rueda/shared/schemas/events";

import { AppError } from "../../../appError.ts";
import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireExpectedTotal } from "../../../preconditions.ts";
import {
  listBookingExtras,
  listBusSeats,
  listInstalments,
  moveInventory,
  recalculateBooking,
  recordBookingHistory,
  replaceBookingExtras,
  replaceBusSeats,
  replaceInstalments,
  type BookingRow
} from "../../bookings/index.ts";
import { lockEventRoomOptions, requireEvent } from "../../events/index.ts";
import { releaseRoomAssignment } from "../../roomAssignments/index.ts";
import { offerFreeBeds } from "../../waitlist/index.ts";

/** An omitted field stays as it is. */
interface BookingChange {
  roomOption?: RoomOption;
  extras?: BookingExtra[];
  busSeats?: BusSeat[];
  discountCents?: number;
  changedBy: "staff" | "attendee";
  actorId: string;
  note?: string;
  expectedTotalCents?: number;
}

function requireDiscountWithinSubtotal(discountCents: number, subtotalCents: number): void {
  if (discountCents > subtotalCents) {
    throw new AppError(
      "DISCOUNT_ABOVE_TOTAL",
      `discountCents ${discountCents} exceeds subtotalCents ${subtotalCents}`,
      { subtotalCents }
    );
  }
}

/** A booking that has paid a total below the minimum stays confirmed when its total rises. */
function getMinimumAfterChange(booking: BookingRow): number {
  const netPaidCents = getNetPaidCents(booking);
  const hasPaidTotal = booking.status === "paid" && netPaidCents > 0;
  return hasPaidTotal ? Math.min(booking.minFirstPaymentCents, netPaidCents) : booking.minFirstPaymentCents;
}

/** Changes a locked, active booking: its items, total, schedule, history and inventory. */
export async function applyBookingChange(
  transaction: Transaction,
  dependencies: Dependencies,
  booking: BookingRow,
  change: BookingChange
): Promise<BookingRow> {
  const now = dependencies.clock.now();
  const { roomOption, extras, busSeats, discountCents, changedBy, actorId, note } = change;
  const soldExtras = await listBookingExtras(transaction, [booking.id]);
  const soldSeats = await listBusSeats(transaction, [booking.id]);
  const event = await requireEvent(transaction, booking.eventId);
  const storedInstalments = await listInstalments(transaction, [booking.id]);

  const roomPriceCents = roomOption && getRoomPriceAfterChange(booking, roomOption);
  const { price, instalmentPlan, instalments } = calculateBookingChange(
    { ...booking, event, extras: soldExtras, busSeats: soldSeats, instalments: storedInstalments },
    { roomPriceCents, extras, busSeats, discountCents, changedBy },
    getLocalDate(now, event.timeZone)
  );
  requireDiscountWithinSubtotal(discountCents ?? 0, price.totalCents + price.discountCents);
  requireExpectedTotal(price.totalCents, change.expectedTotalCents);

  // Each entry's amount is the new price of the part that changed.
  const recordChange = (action: BookingAction, amountCents: number) =>
    recordBookingHistory(transaction, { bookingId: booking.id, action, actorId, amountCents, note }, now);
  if (roomOption) {
    await recordChange("room_changed", price.roomPriceCents);
    await releaseRoomAssignment(transaction, dependencies, booking, actorId);
  }
  if (extras) {
    await recordChange("extras_changed", calculateExtrasCents(extras));
    await replaceBookingExtras(transaction, booking.id, extras);
  }
  if (busSeats) {
    await recordChange("bus_seats_changed", calculateSeatsCents(busSeats));
    await replaceBusSeats(transaction, booking.id, busSeats);
  }
  if (discountCents !== undefined) await recordChange("discount_changed", discountCents);

  await replaceInstalments(transaction, booking.id, instalments);

  const roomChanges = roomOption && {
    roomOptionId: roomOption.id,
    roomType: roomOption.type,
    earlierRoomPrices: { ...booking.earlierRoomPrices, [booking.roomOptionId]: booking.roomPriceCents },
    roommateName: roomOption.type === "shared_double" ? booking.roommateName : null
  };
  const changedBooking = await recalculateBooking(
    transaction,
    booking,
    {
      ...price,
      ...roomChanges,
      instalmentPlan,
      minFirstPaymentCents: getMinimumAfterChange(booking),
      version: booking.version + 1
    },
    now
  );

  if (roomOption) await lockEventRoomOptions(transaction, event.id);
  await moveInventory(transaction, {
    reserve: [
      {
        roomOptionId: changedBooking.roomOptionId,
        extras: extras ?? soldExtras,
        busSeats: busSeats ?? soldSeats
      }
    ],
    release: [{ roomOptionId: booking.roomOptionId, extras: soldExtras, busSeats: soldSeats }]
  });
  if (roomOption) await offerFreeBeds(transaction, dependencies, event.id);
  return changedBooking;
}
