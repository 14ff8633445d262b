import type { CashAccountPayment } from "@rueda/shared/schemas/cashLedger";
import type { PageQuery } from "@rueda/shared/schemas/fields";
import type { Receipt } from "@rueda/shared/schemas/payments";
import { and, desc, eq, getTableColumns, sql, type SQL } from "drizzle-orm";

import { prepareQuery, type Executor, type Transaction } from "../../../database/connection.ts";
import { buildPage, type Page } from "../../../database/paging.ts";
import { prepareWrite } from "../../../database/prepareWrite.ts";
import { bookings } from "../../bookings/index.ts";
import { formatReceiptNo } from "../domain/formatReceiptNo.ts";
import { payments, receiptCounter, receipts } from "./tables.ts";

const insertNumberedReceipt = prepareWrite("insert_receipt", receipts, (executor, row) => {
  const counter = executor.$with("counter").as(
    executor
      .insert(receiptCounter)
      .values({ lastNumber: 1 })
      .onConflictDoUpdate({
        target: receiptCounter.id,
        set: { lastNumber: sql`${receiptCounter.lastNumber} + 1` }
      })
      .returning()
  );
  return executor
    .with(counter)
    .insert(receipts)
    .values({ ...row, number: sql`(select last_number from ${counter})` });
});

/** Takes the next number. The counter stays locked until commit. */
export async function insertReceipt(
  transaction: Transaction,
  values: Omit<typeof receipts.$inferInsert, "number">
): Promise<void> {
  await insertNumberedReceipt(transaction, values);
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

type ReceiptFilter =
  { paymentId: string } | { bookingId: string; partyIds?: string[] } | { partyIds: string[] };

const partyIds = sql`${sql.placeholder("partyIds")}::uuid[]`;
const hasParty = sql`(${payments.payerId} = any(${partyIds}) or ${payments.beneficiaryId} = any(${partyIds}))`;

function prepareReceiptQuery(name: string, ...conditions: SQL[]) {
  return prepareQuery(name, (executor) =>
    selectReceipts(executor)
      .where(and(...conditions))
      .orderBy(receipts.number)
  );
}

const selectPaymentReceipts = prepareReceiptQuery(
  "select_payment_receipts",
  eq(payments.id, sql.placeholder("paymentId"))
);
const selectBookingReceipts = prepareReceiptQuery(
  "select_booking_receipts",
  eq(payments.bookingId, sql.placeholder("bookingId")),
  sql`(${partyIds} is null or ${hasParty})`
);
const selectPartyReceipts = prepareReceiptQuery("select_party_receipts", hasParty);

function getReceiptQuery(filter: ReceiptFilter) {
  if ("paymentId" in filter) return selectPaymentReceipts;
  return "bookingId" in filter ? selectBookingReceipts : selectPartyReceipts;
}

/** Oldest first. `partyIds` match the payer or the beneficiary. */
export async function listReceipts(executor: Executor, filter: ReceiptFilter): Promise<Receipt[]> {
  const selectRows = getReceiptQuery(filter);
  return (await selectRows(executor).execute({ partyIds: null, ...filter })).map(addReceiptNo);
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
        eq(receipts.collectorId, collaboratorId),
        // The cast accepts a `cursor` beyond the range of the integer column.
        pageQuery.cursor ? sql`${receipts.number} < ${pageQuery.cursor}::bigint` : undefined
      )
    )
    .orderBy(desc(receipts.number))
    .limit(pageQuery.limit + 1);
  return buildPage(rows.map(addReceiptNo), pageQuery, (row) => row.number);
}
