import { MIN_PAYMENT_CENTS } from "@rueda/shared/limits";
import { getUnpaidCents } from "@rueda/shared/rules/instalments";
import type { Booking } from "@rueda/shared/schemas/bookings";

export function findNextInstalment(booking: Booking) {
  return booking.instalments.find((instalment) => getUnpaidCents(instalment) > 0);
}

/** The unpaid part of the next instalment, raised to the minimum payment. 0 when nothing is outstanding. */
export function getNextPaymentCents(booking: Booking): number {
  const instalment = findNextInstalment(booking);
  const unpaidCents = instalment ? getUnpaidCents(instalment) : 0;
  return Math.min(Math.max(unpaidCents, MIN_PAYMENT_CENTS), booking.outstandingCents);
}
