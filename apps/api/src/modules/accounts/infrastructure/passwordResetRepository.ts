import { and, eq, gt, lte } from "drizzle-orm";

import type { Executor } from "../../../database/connection.ts";
import { passwordResets } from "./tables.ts";

/** Replaces the user's previous code. */
export async function savePasswordReset(
  executor: Executor,
  values: typeof passwordResets.$inferInsert
): Promise<void> {
  await executor
    .insert(passwordResets)
    .values(values)
    .onConflictDoUpdate({ target: passwordResets.userId, set: values });
}

/** Deletes the matching unexpired code and returns whether there was one. */
export async function consumePasswordReset(
  executor: Executor,
  userId: string,
  codeHash: string,
  now: Date
): Promise<boolean> {
  const { rowCount } = await executor
    .delete(passwordResets)
    .where(
      and(
        eq(passwordResets.userId, userId),
        eq(passwordResets.codeHash, codeHash),
        gt(passwordResets.expiresAt, now.toISOString())
      )
    );
  return rowCount === 1;
}

export async function deletePasswordReset(executor: Executor, userId: string): Promise<void> {
  await executor.delete(passwordResets).where(eq(passwordResets.userId, userId));
}

export async function deleteExpiredPasswordResets(executor: Executor, now: Date): Promise<void> {
  await executor.delete(passwordResets).where(lte(passwordResets.expiresAt, now.toISOString()));
}
