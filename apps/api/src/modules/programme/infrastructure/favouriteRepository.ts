import type { Favourite } from "@rueda/shared/schemas/favourites";
import { and, eq, inArray } from "drizzle-orm";

import type { Executor, Transaction } from "../../../database/connection.ts";
import { favouriteSessions, programmeSessions } from "./tables.ts";

export function listFavourites(executor: Executor, userId: string): Promise<Favourite[]> {
  return executor
    .select({ eventId: programmeSessions.eventId, sessionId: programmeSessions.id })
    .from(favouriteSessions)
    .innerJoin(programmeSessions, eq(programmeSessions.id, favouriteSessions.sessionId))
    .where(eq(favouriteSessions.userId, userId))
    .orderBy(programmeSessions.start, programmeSessions.id);
}

/** Skips a session that has been deleted. The lock keeps the others until the commit. */
export async function insertFavourites(
  transaction: Transaction,
  userId: string,
  sessionIds: string[]
): Promise<void> {
  const sessions = await transaction
    .select({ sessionId: programmeSessions.id })
    .from(programmeSessions)
    .where(inArray(programmeSessions.id, sessionIds))
    // Only a deletion holds a conflicting lock, and waiting for one that spans several sessions can deadlock.
    .for("key share", { skipLocked: true });
  if (sessions.length === 0) return;

  await transaction
    .insert(favouriteSessions)
    .values(sessions.map(({ sessionId }) => ({ userId, sessionId })))
    .onConflictDoNothing();
}

export async function deleteFavourites(
  executor: Executor,
  userId: string,
  sessionIds: string[]
): Promise<void> {
  await executor
    .delete(favouriteSessions)
    .where(and(eq(favouriteSessions.userId, userId), inArray(favouriteSessions.sessionId, sessionIds)));
}

export async function deleteUserFavourites(executor: Executor, userId: string): Promise<void> {
  await executor.delete(favouriteSessions).where(eq(favouriteSessions.userId, userId));
}
