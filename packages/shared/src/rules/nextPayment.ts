import { sumBy } from "es-toolkit";

import type { Booking, Instalment } from "../schemas/bookings.ts";
import { getMinPaymentCents } from "./bookingBalance.ts";
import { getUnpaidCents } from "./instalments.ts";

interface Schedule {
  instalments: Pick<Instalment, "amountCents" | "paidCents" | "dueDate">[];
}

type PayableBooking = Schedule & Pick<Booking, "overdueCents"> & Parameters<typeof getMinPaymentCents>[0];

/** The earliest due date with anything unpaid, and all that is unpaid of it. Undefined for a paid booking. */
export function findNextDueAmount({ instalments }: Schedule) {
  const dueDate = instalments.find((instalment) => getUnpaidCents(instalment) > 0)?.dueDate;
  if (!dueDate) return undefined;
  const dueInstalments = instalments.filter((instalment) => instalment.dueDate === dueDate);
  return { dueDate, unpaidCents: sumBy(dueInstalments, getUnpaidCents) };
}

/** The overdue amount, or else the one due next, raised to the minimum payment. 0 when nothing is outstanding. */
export function getNextPaymentCents(booking: PayableBooking): number {
  const dueCents = booking.overdueCents || (findNextDueAmount(booking)?.unpaidCents ?? 0);
  return Math.min(Math.max(dueCents, getMinPaymentCents(booking)), booking.outstandingCents);
}
