import type { Favourite } from "@rueda/shared/schemas/favourites";
import { and, eq, inArray, isNotNull, or, sql } from "drizzle-orm";

import type { Executor, Transaction } from "../../../database/connection.ts";
import { users } from "../../accounts/index.ts";
import { bookings, isActiveBooking } from "../../bookings/index.ts";
import { favouriteSessions, programmeSessions } from "./tables.ts";

export function listFavourites(executor: Executor, userId: string): Promise<Favourite[]> {
  return executor
    .select({ eventId: programmeSessions.eventId, sessionId: programmeSessions.id })
    .from(favouriteSessions)
    .innerJoin(programmeSessions, eq(programmeSessions.id, favouriteSessions.sessionId))
    .where(eq(favouriteSessions.userId, userId))
    .orderBy(programmeSessions.start, programmeSessions.id);
}

/** Groups staff and the holders of the event's active bookings by their favourites among `sessionIds`. */
export function groupUsersByFavourites(executor: Executor, eventId: string, sessionIds: string[]) {
  const { userId, sessionId } = favouriteSessions;
  const userFavourites = executor
    .select({
      userId,
      sessionIds: sql<string[]>`array_agg(${sessionId} order by ${sessionId})`.as("session_ids")
    })
    .from(favouriteSessions)
    .innerJoin(users, eq(users.id, userId))
    .leftJoin(bookings, and(eq(bookings.userId, userId), eq(bookings.eventId, eventId), isActiveBooking))
    .where(
      and(
        sql`${sessionId} = any(${sql.param(sessionIds)})`,
        or(isNotNull(bookings.id), eq(users.role, "staff"))
      )
    )
    .groupBy(userId)
    .as("user_favourites");
  return executor
    .select({
      sessionIds: userFavourites.sessionIds,
      userIds: sql<string[]>`array_agg(${userFavourites.userId})`
    })
    .from(userFavourites)
    .groupBy(sql`${userFavourites.sessionIds}`);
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
