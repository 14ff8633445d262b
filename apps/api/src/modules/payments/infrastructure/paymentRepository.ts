import type { Payment } from "@rueda/shared/schemas/payments";
import { and, desc, eq, getTableColumns, sum, type SQL } from "drizzle-orm";

import { createNotFoundError } from "../../../appError.ts";
import type { Executor, Transaction } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { formatReceiptNo } from "../domain/formatReceiptNo.ts";
import { payments, receipts, refunds, type PaymentRow } from "./tables.ts";

export type StoredPayment = PaymentRow & Payment;

async function listPayments(executor: Executor, ...conditions: SQL[]): Promise<StoredPayment[]> {
  const rows = await executor
    .select({ ...getTableColumns(payments), receiptNumber: receipts.number })
    .from(payments)
    .leftJoin(receipts, eq(receipts.paymentId, payments.id))
    .where(and(...conditions))
    .orderBy(desc(payments.createdAt));
  return rows.map((row) => ({
    ...row,
    receiptNo: row.receiptNumber === null ? null : formatReceiptNo(row.receiptNumber)
  }));
}

const isPending = eq(payments.state, "pending");

export function listBookingPayments(executor: Executor, bookingId: string): Promise<StoredPayment[]> {
  return listPayments(executor, eq(payments.bookingId, bookingId));
}

export function listPendingPayments(executor: Executor): Promise<StoredPayment[]> {
  return listPayments(executor, isPending);
}

export async function findPendingPayment(
  executor: Executor,
  bookingId: string
): Promise<StoredPayment | undefined> {
  const [payment] = await listPayments(executor, isPending, eq(payments.bookingId, bookingId));
  return payment;
}

export async function findPayment(executor: Executor, paymentId: string): Promise<StoredPayment | undefined> {
  const [payment] = await listPayments(executor, eq(payments.id, paymentId));
  return payment;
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
