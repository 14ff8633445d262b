import type { Receipt } from "@rueda/shared/schemas/payments";
import { and, eq, getTableColumns, sql } from "drizzle-orm";

import type { Executor, Transaction } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { formatReceiptNo } from "../domain/formatReceiptNo.ts";
import { payments, receiptCounter, receipts } from "./tables.ts";

/** Takes the next number. The counter stays locked until commit. */
export async function insertReceipt(
  transaction: Transaction,
  values: Omit<typeof receipts.$inferInsert, "number">
): Promise<void> {
  const counters = await transaction
    .insert(receiptCounter)
    .values({ lastNumber: 1 })
    .onConflictDoUpdate({
      target: receiptCounter.id,
      set: { lastNumber: sql`${receiptCounter.lastNumber} + 1` }
    })
    .returning();
  await transaction.insert(receipts).values({ ...values, number: getSingleRow(counters).lastNumber });
}

/** The receipts that match every given filter, oldest first. */
export async function listReceipts(
  executor: Executor,
  { bookingId, payerId, paymentId }: { bookingId?: string; payerId?: string; paymentId?: string }
): Promise<Receipt[]> {
  const rows = await executor
    .select({
      ...getTableColumns(receipts),
      amountCents: payments.amountCents,
      method: payments.method,
      voidedAt: payments.voidedAt
    })
    .from(receipts)
    .innerJoin(payments, eq(payments.id, receipts.paymentId))
    .where(
      and(
        bookingId ? eq(payments.bookingId, bookingId) : undefined,
        payerId ? eq(payments.payerId, payerId) : undefined,
        paymentId ? eq(payments.id, paymentId) : undefined
      )
    )
    .orderBy(receipts.number);
  return rows.map((row) => ({ ...row, receiptNo: formatReceiptNo(row.number) }));
}
