import { compact, groupBy, sumBy, union } from "es-toolkit";

import type { Booking, BookingExtra, ExtraSelection } from "../schemas/bookings.ts";
import type { Event, Extra, RoomOption } from "../schemas/events.ts";
import { getExtraStock } from "./availability.ts";
import { getNetPaidCents } from "./bookingBalance.ts";
import {
  calculateBookingPrice,
  calculateCodeDiscountCents,
  splitDiscount,
  type GrantedDiscount,
  type PricedSeat
} from "./bookingPrice.ts";
import { deriveInstalments, extendPlan, removeLapsedParts } from "./instalmentPlan.ts";
import { getLaterDate, type ScheduledInstalment } from "./instalments.ts";

type ScheduledBooking = {
  event: Pick<Event, "lastDueDate" | "startDate" | "endDate">;
  instalments: ScheduledInstalment[];
};

type ChangeableBooking = ScheduledBooking &
  GrantedDiscount &
  Pick<
    Booking,
    | "roomPriceCents"
    | "extras"
    | "busSeats"
    | "discountCode"
    | "totalCents"
    | "paidCents"
    | "refundedCents"
    | "retainedCents"
    | "instalmentPlan"
  >;

/** An omitted field stays as it is. */
interface PriceChange {
  roomPriceCents?: number;
  extras?: BookingExtra[];
  busSeats?: PricedSeat[];
  discountCents?: number;
  changedBy: "staff" | "attendee";
}

/** The price, plan and instalments of `booking` after `change`. The server stores them; the app previews them. */
export function calculateBookingChange(booking: ChangeableBooking, change: PriceChange, today: string) {
  const {
    roomPriceCents = booking.roomPriceCents,
    extras = booking.extras,
    busSeats = booking.busSeats
  } = change;
  const { discountCode } = booking;
  const netRoomPriceCents = roomPriceCents - calculateCodeDiscountCents(roomPriceCents, discountCode);
  const grantedDiscount =
    change.discountCents === undefined ? booking : splitDiscount(change.discountCents, netRoomPriceCents);
  const price = calculateBookingPrice({ ...grantedDiscount, roomPriceCents, extras, busSeats, discountCode });

  // Only a correction, by staff on the same day and before any money has moved, restores past due dates.
  const plan = booking.instalmentPlan;
  const netPaidCents = getNetPaidCents(booking);
  const isCorrection =
    change.changedBy === "staff" && plan?.changedDate === today && plan.netPaidCents === netPaidCents;
  const storedParts = plan?.parts ?? booking.instalments;
  const usableParts = isCorrection
    ? storedParts
    : removeLapsedParts(storedParts, Math.max(booking.totalCents, netPaidCents), today);

  const { totalCents } = price;
  const parts = extendPlan(usableParts, { totalCents, netPaidCents, terms: booking.event, today });
  return {
    price,
    instalmentPlan: { parts, changedDate: today, netPaidCents },
    instalments: deriveInstalments(parts, totalCents)
  };
}

/** A booking that returns to an option gets its price back, such as an early or an agreed one. */
export function getRoomPriceAfterChange(
  booking: Pick<Booking, "roomOptionId" | "roomPriceCents" | "earlierRoomPrices">,
  { id, priceCents }: Pick<RoomOption, "id" | "priceCents">
): number {
  return id === booking.roomOptionId ? booking.roomPriceCents : (booking.earlierRoomPrices[id] ?? priceCents);
}

/** The dates to which staff can move the instalment at `index`. */
export function getDueDateRange({ event, instalments }: ScheduledBooking, index: number, today: string) {
  return { minDate: getLaterDate(instalments[index - 1]?.dueDate ?? today, today), maxDate: event.endDate };
}

export function getExtraSelection({ extraId, size, qty }: BookingExtra): ExtraSelection {
  return { extraId, size, qty };
}

function splitIntoUnits(lines: BookingExtra[]): BookingExtra[] {
  return lines.flatMap((line) => Array.from({ length: line.qty }, () => ({ ...line, qty: 1 })));
}

/** Gives the units of `requested` that are already in `sold` their original price, even in another size. */
export function applySoldPrices(sold: BookingExtra[], requested: BookingExtra[]): BookingExtra[] {
  const soldUnitsByExtraId = groupBy(splitIntoUnits(sold), (unit) => unit.extraId);
  const lines = new Map<string, BookingExtra>();
  for (const unit of splitIntoUnits(requested)) {
    const { priceCents } = soldUnitsByExtraId[unit.extraId]?.shift() ?? unit;
    const lineKey = JSON.stringify([unit.extraId, unit.size, priceCents]);
    lines.set(lineKey, { ...unit, priceCents, qty: (lines.get(lineKey)?.qty ?? 0) + 1 });
  }
  return [...lines.values()];
}

/** What the booking already holds stays available to it, even when sold out or no longer offered in that size. */
export function addSoldUnits(extra: Extra, sold: BookingExtra[]): Extra {
  const lines = sold.filter((line) => line.extraId === extra.id);
  const sizes = union(extra.sizes, compact(lines.map((line) => line.size)));
  const getSizeStock = (size: string) =>
    getExtraStock(extra, size) + sumBy(lines, (line) => (line.size === size ? line.qty : 0));
  return {
    ...extra,
    sizes,
    stock: extra.stock + sumBy(lines, (line) => line.qty),
    sizeStocks: extra.sizeStocks && sizes.map((size) => ({ size, stock: getSizeStock(size) }))
  };
}
