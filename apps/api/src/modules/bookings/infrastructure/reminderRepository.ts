import { and, eq, gt, isNull, lte, ne, or } from "drizzle-orm";

import type { Executor } from "../../../database/connection.ts";
import { bookings, instalments } from "./tables.ts";

/** The unpaid instalments of active bookings that are due by `maxDueDate` and have a reminder left. */
export function listReminderCandidates(executor: Executor, eventId: string, maxDueDate: string) {
  return executor
    .select({
      bookingId: instalments.bookingId,
      index: instalments.index,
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
        gt(instalments.amountCents, instalments.paidCents),
        or(isNull(instalments.lastReminderKind), ne(instalments.lastReminderKind, "overdue"))
      )
    );
}
