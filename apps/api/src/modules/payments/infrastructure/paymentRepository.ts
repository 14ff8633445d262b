import type { Payment } from "@rueda/shared/schemas/payments";
import { subMinutes } from "date-fns/subMinutes";
import { and, desc, eq, gt, lte, or, sql, sum, type SQL } from "drizzle-orm";

import { createNotFoundError } from "../../../appError.ts";
import { splitIntoBatches } from "../../../database/batches.ts";
import { prepareQuery, type Executor, type Transaction } from "../../../database/connection.ts";
import { selectJsonRow } from "../../../database/jsonRows.ts";
import { matchesAnyValue } from "../../../database/matchesAnyValue.ts";
import { prepareWrite } from "../../../database/prepareWrite.ts";
import { bookings } from "../../bookings/index.ts";
import { UNRESOLVED_PAYMENT_AGE_MINUTES } from "../domain/checkoutDeadlines.ts";
import { formatReceiptNo } from "../domain/formatReceiptNo.ts";
import { payments, receipts, refunds, type PaymentRow } from "./tables.ts";

export type StoredPayment = PaymentRow & Payment;

const checkoutCents = sql`coalesce(
  (select sum(part.amount_cents) from ${payments} part where part.checkout_id = ${payments.checkoutId}),
  ${payments.amountCents}
)`.mapWith(Number);

export function selectPayments(executor: Executor, ...conditions: (SQL | undefined)[]) {
  return executor
    .select({ payment: selectJsonRow(payments), checkoutCents, receiptNumber: receipts.number })
    .from(payments)
    .leftJoin(receipts, eq(receipts.paymentId, payments.id))
    .where(and(...conditions))
    .orderBy(desc(payments.createdAt));
}

export function buildStoredPayment({
  payment,
  checkoutCents,
  receiptNumber
}: Awaited<ReturnType<typeof selectPayments>>[number]): StoredPayment {
  return {
    ...payment,
    checkoutCents,
    receiptNo: receiptNumber === null ? null : formatReceiptNo(receiptNumber)
  };
}

// A literal, so that a prepared statement can use the partial index.
export const isPending = sql`${payments.state} = 'pending'`;

const selectPayment = prepareQuery("select_payment", (executor) =>
  selectPayments(executor, eq(payments.id, sql.placeholder("paymentId")))
);

const selectPendingPayment = prepareQuery("select_pending_payment", (executor) =>
  selectPayments(executor, isPending, eq(payments.bookingId, sql.placeholder("bookingId")))
);

export async function listBookingPayments(executor: Executor, bookingId: string): Promise<StoredPayment[]> {
  return (await selectPayments(executor, eq(payments.bookingId, bookingId))).map(buildStoredPayment);
}

/** `payment` and any others that share its checkout, in the lock order of their bookings. */
export async function listCheckoutPayments(executor: Executor, payment: PaymentRow): Promise<PaymentRow[]> {
  if (!payment.checkoutId) return [payment];
  return executor
    .select()
    .from(payments)
    .where(eq(payments.checkoutId, payment.checkoutId))
    .orderBy(payments.bookingId);
}

export const canStillSucceed = or(isPending, gt(payments.recheckUntil, sql.placeholder("now")));

const selectOpenPayments = prepareQuery("select_open_payments", (executor) =>
  selectPayments(executor, canStillSucceed)
);

const selectOpenBookingPayments = prepareQuery("select_open_booking_payments", (executor) =>
  selectPayments(executor, canStillSucceed, eq(payments.bookingId, sql.placeholder("bookingId")))
);

/** The card payments that can still succeed, of one booking or of all. */
export async function listPaymentsToReconcile(
  executor: Executor,
  now: Date,
  bookingId?: string
): Promise<StoredPayment[]> {
  const selectRows = bookingId ? selectOpenBookingPayments : selectOpenPayments;
  return (await selectRows(executor).execute({ bookingId, now: now.toISOString() })).map(buildStoredPayment);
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
  return row && buildStoredPayment(row);
}

export async function findPayment(executor: Executor, paymentId: string): Promise<StoredPayment | undefined> {
  const [row] = await selectPayment(executor).execute({ paymentId });
  return row && buildStoredPayment(row);
}

export async function requirePayment(executor: Executor, paymentId: string): Promise<StoredPayment> {
  const payment = await findPayment(executor, paymentId);
  if (!payment) throw createNotFoundError("payment", paymentId);
  return payment;
}

const insertPaymentRow = prepareWrite("insert_payment", payments, (executor, row) =>
  executor
    .insert(payments)
    .values(row)
    .onConflictDoNothing()
    .returning({ payment: selectJsonRow(payments) })
);

/** Returns undefined when `id` is taken, or when the booking would have a second `pending` payment. */
export async function insertPayment(
  transaction: Transaction,
  values: typeof payments.$inferInsert
): Promise<StoredPayment | undefined> {
  const [row] = await insertPaymentRow(transaction, values);
  return row && { ...row.payment, checkoutCents: row.payment.amountCents, receiptNo: null };
}

export async function insertPayments(
  transaction: Transaction,
  rows: (typeof payments.$inferInsert)[]
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) await transaction.insert(payments).values(batch);
}

/** Gives an unregistered attendee's payments and refund entries to the user who claims their booking. */
export async function reassignPayments(
  transaction: Transaction,
  { fromUserId, toUserId }: { fromUserId: string; toUserId: string }
): Promise<void> {
  await transaction.update(payments).set({ payerId: toUserId }).where(eq(payments.payerId, fromUserId));
  await transaction
    .update(payments)
    .set({ beneficiaryId: toUserId })
    .where(eq(payments.beneficiaryId, fromUserId));
  await transaction.update(refunds).set({ holderId: toUserId }).where(eq(refunds.holderId, fromUserId));
}

const updatePaymentRow = prepareWrite("update_payment", payments, (executor, changes) =>
  executor
    .update(payments)
    .set(changes)
    .where(eq(payments.id, sql.placeholder("paymentId")))
);

export async function updatePayment(
  transaction: Transaction,
  paymentId: string,
  changes: Partial<PaymentRow>
): Promise<void> {
  await updatePaymentRow(transaction, changes, { paymentId });
}

export const isSucceededForBookings = and(
  matchesAnyValue(payments.bookingId, "bookingIds"),
  eq(payments.state, "succeeded")
);

const selectPaidTotals = prepareQuery("select_paid_totals", (executor) =>
  executor
    .select({ bookingId: payments.bookingId, totalCents: sum(payments.amountCents).mapWith(Number) })
    .from(payments)
    .where(isSucceededForBookings)
    .groupBy(payments.bookingId)
);

/** The sums by booking id. A booking without a succeeded payment has no entry. */
export async function sumSucceededPayments(
  transaction: Transaction,
  bookingIds: string[]
): Promise<Map<string, number>> {
  const rows = await selectPaidTotals(transaction).execute({ bookingIds });
  return new Map(rows.map((row) => [row.bookingId, row.totalCents]));
}
