import { calculateBookingChange } from "@rueda/shared/rules/bookingChanges";
import { calculateExtrasCents, calculateSubtotalCents } from "@rueda/shared/rules/bookingPrice";
import { getLocalDate } from "@rueda/shared/rules/eventTime";
import type { BookingAction, BookingExtra } from "@rueda/shared/schemas/bookings";
import type { RoomOption } from "@rueda/shared/schemas/events";

import { AppError } from "../../../appError.ts";
import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireExpectedTotal } from "../../../preconditions.ts";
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
interface BookingChange {
  roomOption?: RoomOption;
  extras?: BookingExtra[];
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

/** Changes a locked, active booking: its items, total, schedule, history and inventory. */
export async function applyBookingChange(
  transaction: Transaction,
  dependencies: Dependencies,
  booking: BookingRow,
  change: BookingChange
): Promise<BookingRow> {
  const now = dependencies.clock.now();
  const { roomOption, extras, discountCents, changedBy, actorId, note } = change;
  const soldExtras = await listBookingExtras(transaction, [booking.id]);
  const event = await requireEvent(transaction, booking.eventId);
  const storedInstalments = await listInstalments(transaction, [booking.id]);

  const { price, instalmentPlan, instalments } = calculateBookingChange(
    { ...booking, event, extras: soldExtras, instalments: storedInstalments },
    { roomPriceCents: roomOption?.priceCents, extras, discountCents, changedBy },
    getLocalDate(now, event.timeZone)
  );
  requireDiscountWithinSubtotal(
    discountCents ?? 0,
    calculateSubtotalCents(price.roomPriceCents, extras ?? soldExtras)
  );
  requireExpectedTotal(price.totalCents, change.expectedTotalCents);

  // Each entry's amount is the new price of the part that changed.
  const recordChange = (action: BookingAction, amountCents: number) =>
    recordBookingHistory(transaction, { bookingId: booking.id, action, actorId, amountCents, note }, now);
  if (roomOption) {
    await recordChange("room_changed", roomOption.priceCents);
    await releaseRoomAssignment(transaction, dependencies, booking, actorId);
  }
  if (extras) {
    await recordChange("extras_changed", calculateExtrasCents(extras));
    await replaceBookingExtras(transaction, booking.id, extras);
  }
  if (discountCents !== undefined) await recordChange("discount_changed", discountCents);

  await replaceInstalments(transaction, booking.id, instalments);

  const roomChanges = roomOption && {
    roomOptionId: roomOption.id,
    roomType: roomOption.type,
    roommateName: roomOption.type === "shared_double" ? booking.roommateName : null
  };
  const changedBooking = await recalculateBooking(
    transaction,
    booking,
    { ...price, ...roomChanges, instalmentPlan, version: booking.version + 1 },
    now
  );

  await moveInventory(transaction, {
    reserve: { roomOptionId: changedBooking.roomOptionId, extras: extras ?? soldExtras },
    release: { roomOptionId: booking.roomOptionId, extras: soldExtras }
  });
  if (roomOption) await offerFreeBeds(transaction, dependencies, booking.roomOptionId);
  return changedBooking;
}
