import type { ScheduledInstalment } from "@rueda/shared/rules/instalments";
import type { BookingExtra } from "@rueda/shared/schemas/bookings";
import type { Extra } from "@rueda/shared/schemas/events";
import { and, eq, gte, sql } from "drizzle-orm";

import { sumIntegers } from "../../../database/aggregates.ts";
import { prepareQuery, type Executor, type Transaction } from "../../../database/connection.ts";
import { matchesAnyValue } from "../../../database/matchesAnyValue.ts";
import { prepareWrite } from "../../../database/prepareWrite.ts";
import { isActiveBooking } from "./bookingRepository.ts";
import { bookingExtras, bookings, instalments, type InstalmentRow } from "./tables.ts";
import { throwMissingItemError } from "./throwMissingItemError.ts";

const selectInstalments = prepareQuery("select_instalments", (executor) =>
  executor
    .select()
    .from(instalments)
    .where(matchesAnyValue(instalments.bookingId, "bookingIds"))
    .orderBy(instalments.index)
);

/** Ordered oldest first within each booking. */
export function listInstalments(executor: Executor, bookingIds: string[]): Promise<InstalmentRow[]> {
  return selectInstalments(executor).execute({ bookingIds });
}

const updateInstalmentRow = prepareWrite("update_instalment", instalments, (executor, changes) =>
  executor
    .update(instalments)
    .set(changes)
    .where(
      and(
        eq(instalments.bookingId, sql.placeholder("bookingId")),
        eq(instalments.index, sql.placeholder("index"))
      )
    )
);

export async function updateInstalment(
  transaction: Transaction,
  { bookingId, index }: InstalmentRow,
  changes: Partial<InstalmentRow>
): Promise<void> {
  await updateInstalmentRow(transaction, changes, { bookingId, index });
}

const selectBookingExtras = prepareQuery("select_booking_extras", (executor) =>
  executor
    .select()
    .from(bookingExtras)
    .where(matchesAnyValue(bookingExtras.bookingId, "bookingIds"))
    .orderBy(bookingExtras.index)
);

export function listBookingExtras(executor: Executor, bookingIds: string[]) {
  return selectBookingExtras(executor).execute({ bookingIds });
}

/** The units of `extra` in active bookings. Units without a size are omitted. */
export async function sumSoldUnitsBySize(
  executor: Executor,
  extra: Pick<Extra, "id" | "eventId">
): Promise<Map<string, number>> {
  const rows = await executor
    .select({ size: bookingExtras.size, qty: sumIntegers(bookingExtras.qty) })
    .from(bookingExtras)
    .innerJoin(bookings, eq(bookings.id, bookingExtras.bookingId))
    .where(and(eq(bookings.eventId, extra.eventId), eq(bookingExtras.extraId, extra.id), isActiveBooking))
    .groupBy(bookingExtras.size);
  return new Map(rows.flatMap(({ size, qty }) => (size ? [[size, qty]] : [])));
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
    .values(extras.map((extra, index) => ({ ...extra, bookingId, index })))
    .catch(throwMissingItemError);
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
