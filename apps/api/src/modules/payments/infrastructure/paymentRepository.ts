import type { Payment } from "@rueda/shared/schemas/payments";
import { and, arrayContains, desc, eq, not, getTableColumns, sql, sum, type SQL } from "drizzle-orm";

import { createNotFoundError } from "../../../appError.ts";
import { prepareQuery, type Executor, type Transaction } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { formatReceiptNo } from "../domain/formatReceiptNo.ts";
import { payments, receipts, refunds, type PaymentRow } from "./tables.ts";

export type StoredPayment = PaymentRow & Payment;

function selectPayments(executor: Executor, ...conditions: SQL[]) {
  return executor
    .select({ ...getTableColumns(payments), receiptNumber: receipts.number })
    .from(payments)
    .leftJoin(receipts, eq(receipts.paymentId, payments.id))
    .where(and(...conditions))
    .orderBy(desc(payments.createdAt));
}

function addReceiptNo(row: PaymentRow & { receiptNumber: number | null }): StoredPayment {
  return { ...row, receiptNo: row.receiptNumber === null ? null : formatReceiptNo(row.receiptNumber) };
}

// A literal, so that a prepared statement can use the partial index.
const isPending = sql`${payments.state} = 'pending'`;

const selectPayment = prepareQuery("select_payment", (executor) =>
  selectPayments(executor, eq(payments.id, sql.placeholder("paymentId")))
);

const selectPendingPayment = prepareQuery("select_pending_payment", (executor) =>
  selectPayments(executor, isPending, eq(payments.bookingId, sql.placeholder("bookingId")))
);

export async function listBookingPayments(executor: Executor, bookingId: string): Promise<StoredPayment[]> {
  return (await selectPayments(executor, eq(payments.bookingId, bookingId))).map(addReceiptNo);
}

export async function listPendingPayments(executor: Executor): Promise<StoredPayment[]> {
  return (await selectPayments(executor, isPending)).map(addReceiptNo);
}

export async function findPendingPayment(
  executor: Executor,
  bookingId: string
): Promise<StoredPayment | undefined> {
  const [row] = await selectPendingPayment(executor).execute({ bookingId });
  return row && addReceiptNo(row);
}

export async function findPayment(executor: Executor, paymentId: string): Promise<StoredPayment | undefined> {
  const [row] = await selectPayment(executor).execute({ paymentId });
  return row && addReceiptNo(row);
}

export async function requirePayment(executor: Executor, paymentId: string): Promise<StoredPayment> {
  const payment = await findPayment(executor, paymentId);
  if (!payment) throw createNotFoundError("payment", paymentId);
  return payment;
}

/** Returns undefined when `id` is taken. */
export async function insertPayment(
  transaction: Transaction,
  values: typeof payments.$inferInsert
): Promise<StoredPayment | undefined> {
  const [payment] = await transaction.insert(payments).values(values).onConflictDoNothing().returning();
  return payment && { ...payment, receiptNo: null };
}

export async function updatePayment(
  transaction: Transaction,
  paymentId: string,
  changes: Partial<PaymentRow>
): Promise<void> {
  await transaction.update(payments).set(changes).where(eq(payments.id, paymentId));
}

/** Marks `requestId` as a retry of the booking's pending payment, if it has one. */
export async function recordRetry(executor: Executor, bookingId: string, requestId: string): Promise<void> {
  await executor
    .update(payments)
    .set({ retryIds: sql`array_append(${payments.retryIds}, ${requestId})` })
    .where(
      and(eq(payments.bookingId, bookingId), isPending, not(arrayContains(payments.retryIds, [requestId])))
    );
}

/** The succeeded payment of which `requestId` is a retry. */
export async function findRetriedPayment(
  executor: Executor,
  bookingId: string,
  requestId: string
): Promise<StoredPayment | undefined> {
  const [row] = await selectPayments(
    executor,
    eq(payments.bookingId, bookingId),
    eq(payments.state, "succeeded"),
    arrayContains(payments.retryIds, [requestId])
  );
  return row && addReceiptNo(row);
}

export async function sumSucceededPayments(transaction: Transaction, bookingId: string): Promise<number> {
  const rows = await transaction
    .select({ totalCents: sum(payments.amountCents) })
    .from(payments)
    .where(and(eq(payments.bookingId, bookingId), eq(payments.state, "succeeded")));
  return Number(getSingleRow(rows).totalCents);
}

export async function findRefund(executor: Executor, refundId: string) {
  const [refund] = await executor.select().from(refunds).where(eq(refunds.id, refundId));
  return refund;
}

/** Returns false when `id` is taken. */
export async function insertRefund(
  transaction: Transaction,
  values: typeof refunds.$inferInsert
): Promise<boolean> {
  const { rowCount } = await transaction.insert(refunds).values(values).onConflictDoNothing();
  return rowCount === 1;
}
