import type { ScheduledInstalment } from "@rueda/shared/rules/instalments";
import type { BookingExtra } from "@rueda/shared/schemas/bookings";
import { and, eq, gte, sql } from "drizzle-orm";

import { prepareQuery, type Executor, type Transaction } from "../../../database/connection.ts";
import { bookingExtras, instalments, type InstalmentRow } from "./tables.ts";

const selectInstalments = prepareQuery("select_instalments", (executor) =>
  executor
    .select()
    .from(instalments)
    .where(sql`${instalments.bookingId} = any(${sql.placeholder("bookingIds")})`)
    .orderBy(instalments.index)
);

/** Ordered oldest first within each booking. */
export function listInstalments(executor: Executor, bookingIds: string[]): Promise<InstalmentRow[]> {
  return selectInstalments(executor).execute({ bookingIds });
}

export async function updateInstalment(
  transaction: Transaction,
  { bookingId, index }: InstalmentRow,
  changes: Partial<InstalmentRow>
): Promise<void> {
  await transaction
    .update(instalments)
    .set(changes)
    .where(and(eq(instalments.bookingId, bookingId), eq(instalments.index, index)));
}

const selectBookingExtras = prepareQuery("select_booking_extras", (executor) =>
  executor
    .select()
    .from(bookingExtras)
    .where(sql`${bookingExtras.bookingId} = any(${sql.placeholder("bookingIds")})`)
    .orderBy(bookingExtras.index)
);

export function listBookingExtras(executor: Executor, bookingIds: string[]) {
  return selectBookingExtras(executor).execute({ bookingIds });
}

export async function replaceBookingExtras(
  transaction: Transaction,
  bookingId: string,
  extras: BookingExtra[]
): Promise<void> {
  await transaction.delete(bookingExtras).where(eq(bookingExtras.bookingId, bookingId));
  if (extras.length === 0) return;
  await transaction
    .insert(bookingExtras)
    .values(extras.map((extra, index) => ({ ...extra, bookingId, index })));
}

/** An instalment that keeps its index and due date is not reminded of again. */
export async function replaceInstalments(
  transaction: Transaction,
  bookingId: string,
  schedule: ScheduledInstalment[]
): Promise<void> {
  await transaction
    .delete(instalments)
    .where(and(eq(instalments.bookingId, bookingId), gte(instalments.index, schedule.length)));
  for (const { index, amountCents, dueDate } of schedule) {
    const lastReminderKind = sql`case when ${instalments.dueDate} = ${dueDate} then ${instalments.lastReminderKind} end`;
    await transaction
      .insert(instalments)
      .values({ bookingId, index, amountCents, dueDate })
      .onConflictDoUpdate({
        target: [instalments.bookingId, instalments.index],
        set: { amountCents, dueDate, lastReminderKind }
      });
  }
}
