import { and, eq, gt, lte, sql } from "drizzle-orm";

import type { Executor } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { attemptCounters } from "./tables.ts";

export async function getAttemptCount(executor: Executor, keyHash: string, now: Date): Promise<number> {
  const [counter] = await executor
    .select()
    .from(attemptCounters)
    .where(and(eq(attemptCounters.keyHash, keyHash), gt(attemptCounters.expiresAt, now.toISOString())));
  return counter?.attemptCount ?? 0;
}

/** Returns the new count. An expired counter restarts at 1 and lasts until `windowEnd`. */
export async function incrementAttemptCount(
  executor: Executor,
  keyHash: string,
  now: Date,
  windowEnd: Date
): Promise<number> {
  const isExpired = lte(attemptCounters.expiresAt, now.toISOString());
  const rows = await executor
    .insert(attemptCounters)
    .values({ keyHash, attemptCount: 1, expiresAt: windowEnd.toISOString() })
    .onConflictDoUpdate({
      target: attemptCounters.keyHash,
      set: {
        attemptCount: sql`case when ${isExpired} then 1 else ${attemptCounters.attemptCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${attemptCounters.expiresAt} end`
      }
    })
    .returning();
  return getSingleRow(rows).attemptCount;
}

export async function deleteAttemptCounter(executor: Executor, keyHash: string): Promise<void> {
  await executor.delete(attemptCounters).where(eq(attemptCounters.keyHash, keyHash));
}

export async function deleteExpiredAttemptCounters(executor: Executor, now: Date): Promise<void> {
  await executor.delete(attemptCounters).where(lte(attemptCounters.expiresAt, now.toISOString()));
}
