import { MIN_PAYMENT_CENTS } from "@rueda/shared/limits";
import { getUnpaidCents } from "@rueda/shared/rules/instalments";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { sumBy } from "es-toolkit";

/** The earliest due date with anything unpaid, and all that is unpaid of it. Undefined for a paid booking. */
export function findNextDueAmount({ instalments }: Booking) {
  const dueDate = instalments.find((instalment) => getUnpaidCents(instalment) > 0)?.dueDate;
  if (!dueDate) return undefined;
  const dueInstalments = instalments.filter((instalment) => instalment.dueDate === dueDate);
  return { dueDate, unpaidCents: sumBy(dueInstalments, getUnpaidCents) };
}

/** The overdue amount, or else the one due next, raised to the minimum payment. 0 when nothing is outstanding. */
export function getNextPaymentCents(booking: Booking): number {
  const dueCents = booking.overdueCents || (findNextDueAmount(booking)?.unpaidCents ?? 0);
  return Math.min(Math.max(dueCents, MIN_PAYMENT_CENTS), booking.outstandingCents);
}
