import { isEventChannel } from "@rueda/shared/rules/chatChannels";
import type { User } from "@rueda/shared/schemas/accounts";
import type { Message, MessageListQuery } from "@rueda/shared/schemas/chat";

import type { Executor } from "../../../database/connection.ts";
import { buildPage, type Page } from "../../../database/paging.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { listMessagesAfter, listMessagesBefore } from "../infrastructure/messageViews.ts";
import { listFurthestCursors } from "../infrastructure/readCursorRepository.ts";
import { requireChannelMember } from "./channelAccess.ts";

// The longest `readBy`. Listing 2,000 readers would add 78 KB to every message.
const MAX_EVENT_READER_COUNT = 10;
const MAX_ADMIN_READER_COUNT = 200;

async function loadPage(
  executor: Executor,
  channel: string,
  query: MessageListQuery
): Promise<Page<Message>> {
  const limit = query.limit + 1;
  const after = query.afterRevision ?? query.afterSequence;
  if (after === undefined) {
    const rows = await listMessagesBefore(executor, channel, { sequence: query.cursor, limit });
    const { data, nextCursor } = buildPage(rows, query, (message) => message.sequence);
    return { data: data.toReversed(), nextCursor };
  }
  const field = query.afterRevision === undefined ? "sequence" : "revision";
  const rows = await listMessagesAfter(executor, channel, { field, after: query.cursor ?? after, limit });
  return buildPage(rows, query, (message) => message[field]);
}

export async function listMessages(
  { database }: Dependencies,
  { user, channel, query }: { user: User; channel: string; query: MessageListQuery }
): Promise<Page<Message>> {
  await requireChannelMember(database, user, channel);
  const [page, cursors] = await Promise.all([
    loadPage(database, channel, query),
    listFurthestCursors(
      database,
      channel,
      isEventChannel(channel) ? MAX_EVENT_READER_COUNT : MAX_ADMIN_READER_COUNT
    )
  ]);

  const data = page.data.map((message) => ({
    ...message,
    readBy: cursors
      .filter(({ userId, sequence }) => sequence >= message.sequence && userId !== message.senderId)
      .map(({ userId }) => userId)
  }));
  return { ...page, data };
}
