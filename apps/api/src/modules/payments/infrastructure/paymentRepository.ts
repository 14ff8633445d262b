import type { Payment } from "@rueda/shared/schemas/payments";
import { subMinutes } from "date-fns/subMinutes";
import {
  and,
  arrayContains,
  desc,
  eq,
  getTableColumns,
  gt,
  lte,
  not,
  or,
  sql,
  sum,
  type SQL
} from "drizzle-orm";

import { createNotFoundError } from "../../../appError.ts";
import { prepareQuery, type Executor, type Transaction } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { bookings } from "../../bookings/index.ts";
import { UNRESOLVED_PAYMENT_AGE_MINUTES } from "../domain/checkoutDeadlines.ts";
import { formatReceiptNo } from "../domain/formatReceiptNo.ts";
import { payments, receipts, type PaymentRow } from "./tables.ts";

export type StoredPayment = PaymentRow & Payment;

function selectPayments(executor: Executor, ...conditions: (SQL | undefined)[]) {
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

/** The card payments that can still succeed, of one booking or of all. */
export async function listPaymentsToReconcile(
  executor: Executor,
  now: Date,
  bookingId?: string
): Promise<StoredPayment[]> {
  const needsRecheck = gt(payments.recheckUntil, now.toISOString());
  const matchesBooking = bookingId ? eq(payments.bookingId, bookingId) : undefined;
  return (await selectPayments(executor, or(isPending, needsRecheck), matchesBooking)).map(addReceiptNo);
}

/** The event's bookings whose card payment reconciliation has not resolved, oldest payment first. */
export async function listUnresolvedPaymentBookingIds(
  executor: Executor,
  eventId: string,
  now: Date
): Promise<string[]> {
  const createdBefore = subMinutes(now, UNRESOLVED_PAYMENT_AGE_MINUTES).toISOString();
  const rows = await executor
    .select({ bookingId: payments.bookingId })
    .from(payments)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .where(and(isPending, eq(bookings.eventId, eventId), lte(payments.createdAt, createdBefore)))
    .orderBy(payments.createdAt);
  return rows.map((row) => row.bookingId);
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
