import { MIN_PAYMENT_CENTS } from "../limits.ts";
import type { Booking, BookingStatus } from "../schemas/bookings.ts";

/** The statuses that hold a bed. */
export const activeStatuses: BookingStatus[] = ["pending", "confirmed", "paid"];

/** The statuses that grant entry, the hub and the event chat. */
export const confirmedStatuses: BookingStatus[] = ["confirmed", "paid"];

export function isBookingActive(booking: Pick<Booking, "status">): boolean {
  return activeStatuses.includes(booking.status);
}

export function isBookingConfirmed(booking: Pick<Booking, "status">): boolean {
  return confirmedStatuses.includes(booking.status);
}

type PaidAmounts = Pick<Booking, "paidCents" | "refundedCents" | "retainedCents">;

/** The money that counts towards the booking's total. */
export function getNetPaidCents(booking: PaidAmounts): number {
  return booking.paidCents - booking.refundedCents - booking.retainedCents;
}

type BalanceInput = PaidAmounts &
  Pick<
    Booking,
    | "status"
    | "roomPriceCents"
    | "codeDiscountCents"
    | "discountCents"
    | "totalCents"
    | "minFirstPaymentCents"
  >;

/** A cancelled or expired booking keeps its status, and all of its money is due for refund. */
export function deriveBalance(
  booking: BalanceInput
): Pick<Booking, "status" | "outstandingCents" | "refundDueCents"> {
  const netPaidCents = getNetPaidCents(booking);
  if (!isBookingActive(booking)) {
    return { status: booking.status, outstandingCents: 0, refundDueCents: netPaidCents };
  }
  if (netPaidCents >= booking.totalCents) {
    return { status: "paid", outstandingCents: 0, refundDueCents: netPaidCents - booking.totalCents };
  }
  // A free pass stays valid when its holder adds an extra.
  const isRoomFullyDiscounted = booking.codeDiscountCents + booking.discountCents >= booking.roomPriceCents;
  const hasFirstPayment = netPaidCents > 0 && netPaidCents >= booking.minFirstPaymentCents;
  return {
    status: hasFirstPayment || isRoomFullyDiscounted ? "confirmed" : "pending",
    outstandingCents: booking.totalCents - netPaidCents,
    refundDueCents: 0
  };
}

/** Staff decide about a `pending` booking that holds money, or that no dancer made. */
export function canBookingExpire(booking: PaidAmounts & Pick<Booking, "status" | "origin">): boolean {
  const isBookedByDancer = booking.origin === "self" || booking.origin === "companion";
  return isBookedByDancer && booking.status === "pending" && getNetPaidCents(booking) === 0;
}

/** The smallest amount that the booking accepts by card or in cash. */
export function getMinPaymentCents(
  booking: PaidAmounts & Pick<Booking, "status" | "outstandingCents" | "minFirstPaymentCents">
): number {
  const missingCents =
    booking.status === "pending" ? booking.minFirstPaymentCents - getNetPaidCents(booking) : 0;
  return Math.min(Math.max(missingCents, MIN_PAYMENT_CENTS), booking.outstandingCents);
}
