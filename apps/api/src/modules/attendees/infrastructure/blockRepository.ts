import type { BlockedUser } from "@rueda/shared/schemas/attendees";
import { and, eq, exists, or, sql } from "drizzle-orm";

import type { Executor } from "../../../database/connection.ts";
import { users } from "../../accounts/index.ts";
import { bookings, isConfirmedBooking } from "../../bookings/index.ts";
import { blocks, type Block } from "./tables.ts";

export async function insertBlock(executor: Executor, block: Block): Promise<void> {
  await executor.insert(blocks).values(block).onConflictDoNothing();
}

export async function deleteBlock(executor: Executor, { blockerId, blockedId }: Block): Promise<void> {
  await executor.delete(blocks).where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
}

export async function deleteUserBlocks(executor: Executor, userId: string): Promise<void> {
  await executor.delete(blocks).where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));
}

function selectAttendedEventIds(executor: Executor, userId: string | typeof users.id) {
  return executor
    .select({ eventId: bookings.eventId })
    .from(bookings)
    .where(and(eq(bookings.userId, userId), isConfirmedBooking));
}

/** Any id can be blocked, so a profile is returned only where the attendee list would show it. */
export function listBlockedUsers(executor: Executor, blockerId: string): Promise<BlockedUser[]> {
  const sharedEventIds = selectAttendedEventIds(executor, blockerId).intersect(
    selectAttendedEventIds(executor, users.id)
  );
  const name = sql<string>`coalesce(${users.name}, ${blocks.knownName})`;
  return executor
    .select({ id: blocks.blockedId, name, photoUrl: users.photoUrl })
    .from(blocks)
    .leftJoin(users, and(eq(users.id, blocks.blockedId), eq(users.listed, true), exists(sharedEventIds)))
    .where(eq(blocks.blockerId, blockerId))
    .orderBy(name);
}

/** A subquery for the users that `userId` has blocked or is blocked by. */
export function selectHiddenUserIds(executor: Executor, userId: string) {
  return executor
    .select({ id: blocks.blockedId })
    .from(blocks)
    .where(eq(blocks.blockerId, userId))
    .unionAll(executor.select({ id: blocks.blockerId }).from(blocks).where(eq(blocks.blockedId, userId)));
}
