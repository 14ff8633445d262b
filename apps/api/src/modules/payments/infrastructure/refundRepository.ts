import { and, desc, eq, isNull } from "drizzle-orm";

import { createNotFoundError } from "../../../appError.ts";
import { sumIntegers } from "../../../database/aggregates.ts";
import type { Executor, Transaction } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { payments, refunds, type RefundRow } from "./tables.ts";

export async function findRefundEntry(executor: Executor, entryId: string): Promise<RefundRow | undefined> {
  const [entry] = await executor.select().from(refunds).where(eq(refunds.id, entryId));
  return entry;
}

export async function requireRefundEntry(executor: Executor, entryId: string): Promise<RefundRow> {
  const entry = await findRefundEntry(executor, entryId);
  if (!entry) throw createNotFoundError("refund entry", entryId);
  return entry;
}

/** Newest first. */
export function listRefundEntries(executor: Executor, bookingId: string): Promise<RefundRow[]> {
  return executor
    .select()
    .from(refunds)
    .where(eq(refunds.bookingId, bookingId))
    .orderBy(desc(refunds.createdAt));
}

export async function sumRefundEntries(transaction: Transaction, bookingId: string) {
  const rows = await transaction
    .select({
      refundedCents: sumIntegers(refunds.amountCents, eq(refunds.kind, "refund")),
      retainedCents: sumIntegers(refunds.amountCents, eq(refunds.kind, "retained"))
    })
    .from(refunds)
    .where(and(eq(refunds.bookingId, bookingId), isNull(refunds.voidedAt)));
  return getSingleRow(rows);
}

/** The method by which most of the booking's money arrived. */
export async function findMainPaymentMethod(executor: Executor, bookingId: string) {
  const [row] = await executor
    .select({ method: payments.method })
    .from(payments)
    .where(and(eq(payments.bookingId, bookingId), eq(payments.state, "succeeded")))
    .groupBy(payments.method)
    .orderBy(desc(sumIntegers(payments.amountCents)), payments.method)
    .limit(1);
  return row?.method;
}

/** Returns false when `id` is taken. */
export async function insertRefundEntry(
  transaction: Transaction,
  values: typeof refunds.$inferInsert
): Promise<boolean> {
  const { rowCount } = await transaction.insert(refunds).values(values).onConflictDoNothing();
  return rowCount === 1;
}

export async function markRefundEntryVoided(
  transaction: Transaction,
  entryId: string,
  now: Date
): Promise<void> {
  await transaction.update(refunds).set({ voidedAt: now.toISOString() }).where(eq(refunds.id, entryId));
}
