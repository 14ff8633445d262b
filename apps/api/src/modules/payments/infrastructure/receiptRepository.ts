import type { CashAccountPayment } from "@rueda/shared/schemas/cashLedger";
import type { PageQuery } from "@rueda/shared/schemas/fields";
import type { Receipt } from "@rueda/shared/schemas/payments";
import { and, desc, eq, getTableColumns, inArray, or, sql } from "drizzle-orm";

import type { Executor, Transaction } from "../../../database/connection.ts";
import { buildPage, type Page } from "../../../database/paging.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { bookings } from "../../bookings/index.ts";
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

function selectReceipts(executor: Executor) {
  const { bookingId, amountCents, method, receivedDate, voidNote, voidedAt } = payments;
  return executor
    .select({
      ...getTableColumns(receipts),
      bookingId,
      amountCents,
      method,
      receivedDate,
      voidNote,
      voidedAt
    })
    .from(receipts)
    .innerJoin(payments, eq(payments.id, receipts.paymentId));
}

function addReceiptNo<Row extends { number: number }>(row: Row) {
  return { ...row, receiptNo: formatReceiptNo(row.number) };
}

/** The receipts that match every given filter, oldest first. `partyIds` match the payer or the beneficiary. */
export async function listReceipts(
  executor: Executor,
  { bookingId, partyIds, paymentId }: { bookingId?: string; partyIds?: string[]; paymentId?: string }
): Promise<Receipt[]> {
  const rows = await selectReceipts(executor)
    .where(
      and(
        bookingId ? eq(payments.bookingId, bookingId) : undefined,
        partyIds && or(inArray(payments.payerId, partyIds), inArray(payments.beneficiaryId, partyIds)),
        paymentId ? eq(payments.id, paymentId) : undefined
      )
    )
    .orderBy(receipts.number);
  return rows.map(addReceiptNo);
}

/** The event's payments that one collaborator recorded, newest first. */
export async function listCollectedPayments(
  executor: Executor,
  { eventId, collaboratorId, ...pageQuery }: PageQuery & { eventId: string; collaboratorId: string }
): Promise<Page<CashAccountPayment>> {
  const rows = await selectReceipts(executor)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .where(
      and(
        eq(bookings.eventId, eventId),
        eq(payments.collectedBy, collaboratorId),
        // The cast accepts a `cursor` beyond the range of the integer column.
        pageQuery.cursor ? sql`${receipts.number} < ${pageQuery.cursor}::bigint` : undefined
      )
    )
    .orderBy(desc(receipts.number))
    .limit(pageQuery.limit + 1);
  return buildPage(rows.map(addReceiptNo), pageQuery, (row) => row.number);
}
