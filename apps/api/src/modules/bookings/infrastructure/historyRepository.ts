import type { BookingHistoryEntry } from "@rueda/shared/schemas/bookingHistory";
import { desc, eq, getTableColumns } from "drizzle-orm";

import type { Executor, Transaction } from "../../../database/connection.ts";
import { prepareWrite } from "../../../database/prepareWrite.ts";
import { users } from "../../accounts/index.ts";
import { bookingHistory } from "./tables.ts";

const insertHistoryRow = prepareWrite("insert_booking_history", bookingHistory, (executor, row) =>
  executor.insert(bookingHistory).values(row)
);

export async function recordBookingHistory(
  transaction: Transaction,
  entry: Omit<typeof bookingHistory.$inferInsert, "createdAt">,
  now: Date
): Promise<void> {
  await insertHistoryRow(transaction, { ...entry, createdAt: now.toISOString() });
}

/** Newest first. */
export function listBookingHistory(executor: Executor, bookingId: string): Promise<BookingHistoryEntry[]> {
  return executor
    .select({ ...getTableColumns(bookingHistory), actorName: users.name })
    .from(bookingHistory)
    .leftJoin(users, eq(users.id, bookingHistory.actorId))
    .where(eq(bookingHistory.bookingId, bookingId))
    .orderBy(desc(bookingHistory.id));
}
