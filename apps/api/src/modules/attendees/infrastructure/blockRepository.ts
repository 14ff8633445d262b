import type { BlockedUser } from "@rueda/shared/schemas/attendees";
import { and, eq, or } from "drizzle-orm";

import type { Executor } from "../../../database/connection.ts";
import { users } from "../../accounts/index.ts";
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

/** The users that `blockerId` has blocked. */
export function listBlockedUsers(executor: Executor, blockerId: string): Promise<BlockedUser[]> {
  return executor
    .select({ id: users.id, name: users.name, photoUrl: users.photoUrl })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.blockerId, blockerId))
    .orderBy(users.name);
}

/** A subquery for the users that `userId` has blocked or is blocked by. */
export function selectHiddenUserIds(executor: Executor, userId: string) {
  return executor
    .select({ id: blocks.blockedId })
    .from(blocks)
    .where(eq(blocks.blockerId, userId))
    .unionAll(executor.select({ id: blocks.blockerId }).from(blocks).where(eq(blocks.blockedId, userId)));
}
