import { isEventChannel } from "@rueda/shared/rules/chatChannels";
import { MAX_UNREAD_COUNT, type ReadCursor } from "@rueda/shared/schemas/chat";
import { and, desc, eq, gt, isNull, sql, type SQL, type SQLWrapper } from "drizzle-orm";

import type { Executor } from "../../../database/connection.ts";
import { messages, readCursors } from "./tables.ts";

// The longest `readBy`. Listing 2,000 readers would add 78 KB to every message.
const MAX_EVENT_READER_COUNT = 10;
const MAX_ADMIN_READER_COUNT = 200;

/** Returns the cursors that moved. A cursor never moves backward or past the channel's latest message. */
export async function advanceReadCursors(
  executor: Executor,
  channel: string,
  cursors: ReadCursor[]
): Promise<ReadCursor[]> {
  // Rows are locked in user order, so that the batches of two processes cannot deadlock.
  const { rows } = await executor.execute<ReadCursor>(sql`
    insert into read_cursors (channel, user_id, sequence)
    select channel, batch."userId", least(batch.sequence, channel_counters.sequence)
    from channel_counters, json_to_recordset(${JSON.stringify(cursors)}) as batch ("userId" uuid, sequence integer)
    where channel = ${channel}
    order by batch."userId"
    on conflict (user_id, channel) do update set sequence = excluded.sequence
    where read_cursors.sequence < excluded.sequence
    returning user_id as "userId", sequence`);
  return rows;
}

export function listFurthestCursors(executor: Executor, channel: string): Promise<ReadCursor[]> {
  return executor
    .select({ userId: readCursors.userId, sequence: readCursors.sequence })
    .from(readCursors)
    .where(eq(readCursors.channel, channel))
    .orderBy(desc(readCursors.sequence))
    .limit(isEventChannel(channel) ? MAX_EVENT_READER_COUNT : MAX_ADMIN_READER_COUNT);
}

export async function getReadSequence(executor: Executor, channel: string, userId: string): Promise<number> {
  const [cursor] = await executor
    .select()
    .from(readCursors)
    .where(and(eq(readCursors.userId, userId), eq(readCursors.channel, channel)));
  return cursor?.sequence ?? 0;
}

interface UnreadFilter {
  channel: string | SQLWrapper;
  readSequence: number | SQLWrapper;
  senderCondition: SQL | undefined;
}

/** Counts up to `MAX_UNREAD_COUNT`. Await the result, or select it as a correlated subquery. */
export function countUnreadMessages(
  executor: Executor,
  { channel, readSequence, senderCondition }: UnreadFilter
) {
  const unreadMessages = executor
    .select({ sequence: messages.sequence })
    .from(messages)
    .where(
      and(
        eq(messages.channel, channel),
        gt(messages.sequence, readSequence),
        isNull(messages.deletedAt),
        senderCondition
      )
    )
    .orderBy(desc(messages.sequence))
    .limit(MAX_UNREAD_COUNT);
  return executor.$count(unreadMessages.as("unread_messages"));
}

export async function deleteUserReadCursors(executor: Executor, userId: string): Promise<void> {
  await executor.delete(readCursors).where(eq(readCursors.userId, userId));
}
