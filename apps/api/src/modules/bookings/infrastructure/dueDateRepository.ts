import { and, eq, gt, inArray, sql } from "drizzle-orm";
import { uniq } from "es-toolkit";

import type { Executor, Transaction } from "../../../database/connection.ts";
import { isActiveBooking } from "./bookingRepository.ts";
import { bookings, instalments } from "./tables.ts";

/** The active bookings that have an unpaid instalment due after `date`. */
export async function listBookingIdsDueAfter(
  executor: Executor,
  eventId: string,
  date: string
): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ id: bookings.id })
    .from(bookings)
    .innerJoin(instalments, eq(instalments.bookingId, bookings.id))
    .where(
      and(
        eq(bookings.eventId, eventId),
        isActiveBooking,
        gt(instalments.dueDate, date),
        gt(instalments.amountCents, instalments.paidCents)
      )
    );
  return rows.map((row) => row.id);
}

/**
 * Moves every later due date of the locked bookings to `maxDueDate`. That includes instalments that
 * were paid early, since a voided payment makes them unpaid again.
 */
export async function capDueDates(
  transaction: Transaction,
  bookingIds: string[],
  maxDueDate: string
): Promise<void> {
  const movedRows = await transaction
    .update(instalments)
    .set({ dueDate: maxDueDate, lastReminderKind: null })
    .where(and(inArray(instalments.bookingId, bookingIds), gt(instalments.dueDate, maxDueDate)))
    .returning({ bookingId: instalments.bookingId });

  const { nextDueDate, version } = bookings;
  await transaction
    .update(bookings)
    .set({
      nextDueDate: sql`case when ${nextDueDate} > ${maxDueDate} then ${maxDueDate} else ${nextDueDate} end`,
      version: sql`${version} + 1`
    })
    .where(inArray(bookings.id, uniq(movedRows.map((row) => row.bookingId))));
}

export async function capExpiries(
  transaction: Transaction,
  bookingIds: string[],
  maxExpiry: Date
): Promise<void> {
  const expiresAt = maxExpiry.toISOString();
  await transaction
    .update(bookings)
    .set({ expiresAt })
    .where(and(inArray(bookings.id, bookingIds), gt(bookings.expiresAt, expiresAt)));
}
