import { and, gt, inArray, lte, sql } from "drizzle-orm";

import { prepareQuery, type Executor } from "../../../database/connection.ts";
import { matchesAnyValue } from "../../../database/matchesAnyValue.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { attemptCounters } from "./tables.ts";

type AttemptCounter = typeof attemptCounters.$inferSelect;

const selectAttemptCounters = prepareQuery("select_attempt_counters", (executor) =>
  executor
    .select()
    .from(attemptCounters)
    .where(
      and(
        matchesAnyValue(attemptCounters.keyHash, "keyHashes"),
        gt(attemptCounters.expiresAt, sql.placeholder("now"))
      )
    )
);

/** Omits expired counters. */
export function listAttemptCounters(
  executor: Executor,
  keyHashes: string[],
  now: Date
): Promise<AttemptCounter[]> {
  return selectAttemptCounters(executor).execute({ keyHashes, now: now.toISOString() });
}

/** An expired counter restarts at 1 and lasts until `windowEnd`. */
export async function incrementAttemptCounter(
  executor: Executor,
  keyHash: string,
  now: Date,
  windowEnd: Date
): Promise<AttemptCounter> {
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
  return getSingleRow(rows);
}

export async function deleteAttemptCounters(executor: Executor, keyHashes: string[]): Promise<void> {
  await executor.delete(attemptCounters).where(inArray(attemptCounters.keyHash, keyHashes));
}

export async function deleteExpiredAttemptCounters(executor: Executor, now: Date): Promise<void> {
  await executor.delete(attemptCounters).where(lte(attemptCounters.expiresAt, now.toISOString()));
}
