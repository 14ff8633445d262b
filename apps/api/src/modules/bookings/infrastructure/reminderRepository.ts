import { and, eq, gt, inArray, lte, sql } from "drizzle-orm";

import type { Executor, Transaction } from "../../../database/connection.ts";
import type { ReminderKind } from "../domain/reminderKind.ts";
import { isActiveBooking } from "./bookingRepository.ts";
import { bookings, instalments } from "./tables.ts";

export interface ReminderBatch {
  bookingIds: string[];
  dueDate: string;
  kind: ReminderKind;
}

function needsReminder(kind: ReminderKind) {
  return and(
    gt(instalments.amountCents, instalments.paidCents),
    sql`${instalments.lastReminderKind} is distinct from ${kind}`
  );
}

/** The unpaid instalments of active bookings that are due by `maxDueDate` and have a reminder left. */
export function listReminderCandidates(executor: Executor, eventId: string, maxDueDate: string) {
  return executor
    .select({
      bookingId: instalments.bookingId,
      dueDate: instalments.dueDate,
      lastReminderKind: instalments.lastReminderKind
    })
    .from(bookings)
    .innerJoin(instalments, eq(instalments.bookingId, bookings.id))
    .where(
      and(
        eq(bookings.eventId, eventId),
        lte(bookings.nextDueDate, maxDueDate),
        lte(instalments.dueDate, maxDueDate),
        needsReminder("overdue")
      )
    )
    .orderBy(instalments.dueDate, instalments.bookingId);
}

/** Marks and returns the instalments that still need the reminder, so that concurrent runs send it once. */
export function claimReminders(transaction: Transaction, { bookingIds, dueDate, kind }: ReminderBatch) {
  return transaction
    .update(instalments)
    .set({ lastReminderKind: kind })
    .from(bookings)
    .where(
      and(
        eq(bookings.id, instalments.bookingId),
        inArray(instalments.bookingId, bookingIds),
        eq(instalments.dueDate, dueDate),
        isActiveBooking,
        needsReminder(kind)
      )
    )
    .returning({
      bookingId: bookings.id,
      amountCents: instalments.amountCents,
      paidCents: instalments.paidCents
    });
}
