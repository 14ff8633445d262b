import type { PublicProfile } from "@rueda/shared/schemas/accounts";
import type { PageQuery } from "@rueda/shared/schemas/fields";
import { and, desc, eq, inArray } from "drizzle-orm";

import type { Executor } from "../../../database/connection.ts";
import { buildPage, isBeforeCursor, type Page } from "../../../database/paging.ts";
import { publicProfileColumns, users } from "../../accounts/index.ts";
import { chatMutes } from "./tables.ts";

export async function insertMute(executor: Executor, eventId: string, userId: string): Promise<void> {
  await executor.insert(chatMutes).values({ eventId, userId }).onConflictDoNothing();
}

/** Without `eventId`, deletes the user's mutes in every event. */
export async function deleteMutes(executor: Executor, userId: string, eventId?: string): Promise<void> {
  await executor
    .delete(chatMutes)
    .where(and(eq(chatMutes.userId, userId), eventId ? eq(chatMutes.eventId, eventId) : undefined));
}

/** Returns those of `userIds` who are muted in the event. */
export async function filterMutedUserIds(
  executor: Executor,
  eventId: string,
  userIds: string[]
): Promise<string[]> {
  const rows = await executor
    .select()
    .from(chatMutes)
    .where(and(eq(chatMutes.eventId, eventId), inArray(chatMutes.userId, userIds)));
  return rows.map((row) => row.userId);
}

export async function listMutedUsers(
  executor: Executor,
  eventId: string,
  pageQuery: PageQuery
): Promise<Page<PublicProfile>> {
  const rows = await executor
    .select({ ...publicProfileColumns, serialNumber: chatMutes.serialNumber })
    .from(chatMutes)
    .innerJoin(users, eq(users.id, chatMutes.userId))
    .where(and(eq(chatMutes.eventId, eventId), isBeforeCursor(chatMutes.serialNumber, pageQuery)))
    .orderBy(desc(chatMutes.serialNumber))
    .limit(pageQuery.limit + 1);
  return buildPage(rows, pageQuery, (row) => row.serialNumber);
}
