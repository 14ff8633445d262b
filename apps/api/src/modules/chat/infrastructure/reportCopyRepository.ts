import { eq, inArray, lte } from "drizzle-orm";

import type { Executor, Transaction } from "../../../database/connection.ts";
import { messages, reportCopies } from "./tables.ts";

type ReportCopyRow = typeof reportCopies.$inferSelect;

export async function insertReportCopy(transaction: Transaction, copy: ReportCopyRow): Promise<void> {
  await transaction.insert(reportCopies).values(copy);
}

export function listReportCopies(executor: Executor, messageIds: string[]): Promise<ReportCopyRow[]> {
  return executor.select().from(reportCopies).where(inArray(reportCopies.messageId, messageIds));
}

export async function findReportCopy(
  executor: Executor,
  messageId: string
): Promise<ReportCopyRow | undefined> {
  const [copy] = await listReportCopies(executor, [messageId]);
  return copy;
}

export async function isReportCopyPhoto(executor: Executor, photoUrl: string): Promise<boolean> {
  return (await executor.$count(reportCopies, eq(reportCopies.photoUrl, photoUrl))) > 0;
}

export function listMessagesWithExpiredCopy(executor: Executor, now: Date) {
  return executor
    .select({ id: messages.id, channel: messages.channel })
    .from(reportCopies)
    .innerJoin(messages, eq(messages.id, reportCopies.messageId))
    .where(lte(reportCopies.expiresAt, now.toISOString()));
}

export async function deleteReportCopy(
  transaction: Transaction,
  messageId: string
): Promise<ReportCopyRow | undefined> {
  const [copy] = await transaction
    .delete(reportCopies)
    .where(eq(reportCopies.messageId, messageId))
    .returning();
  return copy;
}
