import { sql } from "drizzle-orm";

import { splitIntoBatches } from "../../../database/batches.ts";
import { prepareQuery, type Transaction } from "../../../database/connection.ts";
import { matchesAnyValue } from "../../../database/matchesAnyValue.ts";
import { bookingSelection } from "./bookingRepository.ts";
import { bookingHistory, bookings, instalments, type BookingRow, type InstalmentRow } from "./tables.ts";

const selectBookingsForUpdate = prepareQuery("select_bookings_for_update", (executor) =>
  executor
    .select(bookingSelection)
    .from(bookings)
    .where(matchesAnyValue(bookings.id, "bookingIds"))
    .orderBy(bookings.id)
    .for("no key update")
);

/** Locks in id order, which prevents deadlocks. */
export async function lockBookings(transaction: Transaction, bookingIds: string[]): Promise<BookingRow[]> {
  const rows = await selectBookingsForUpdate(transaction).execute({ bookingIds });
  return rows.map((row) => row.booking);
}

export async function recordBookingHistories(
  transaction: Transaction,
  entries: Omit<typeof bookingHistory.$inferInsert, "createdAt">[],
  now: Date
): Promise<void> {
  const rows = entries.map((entry) => ({ ...entry, createdAt: now.toISOString() }));
  for (const batch of splitIntoBatches(rows)) await transaction.insert(bookingHistory).values(batch);
}

type CreditedBalance = Pick<
  BookingRow,
  "id" | "paidCents" | "status" | "outstandingCents" | "refundDueCents" | "nextDueDate"
>;

/** A booking that holds money has no deadline, and does not count as unpaid for its address. */
export async function saveCreditedBalances(
  transaction: Transaction,
  balances: CreditedBalance[]
): Promise<void> {
  await transaction.execute(sql`
    update ${bookings} set
      paid_cents = item."paidCents", status = item.status, outstanding_cents = item."outstandingCents",
      refund_due_cents = item."refundDueCents", next_due_date = item."nextDueDate",
      expires_at = null, address_hash = null
    from json_to_recordset(${JSON.stringify(balances)}) as item (
      id uuid, "paidCents" int, status text, "outstandingCents" int, "refundDueCents" int, "nextDueDate" date
    )
    where ${bookings.id} = item.id`);
}

export async function saveAllocations(transaction: Transaction, rows: InstalmentRow[]): Promise<void> {
  await transaction.execute(sql`
    update ${instalments} set paid_cents = item."paidCents"
    from json_to_recordset(${JSON.stringify(rows)}) as item ("bookingId" uuid, index int, "paidCents" int)
    where ${instalments.bookingId} = item."bookingId" and ${instalments.index} = item.index`);
}
