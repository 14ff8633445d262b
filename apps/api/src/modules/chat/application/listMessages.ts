import type { User } from "@rueda/shared/schemas/accounts";
import type { Message, MessageListQuery } from "@rueda/shared/schemas/chat";

import type { Executor } from "../../../database/connection.ts";
import { buildPage, type Page } from "../../../database/paging.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { listMessagesAfter, listMessagesBefore } from "../infrastructure/messageViews.ts";
import { listFurthestCursors } from "../infrastructure/readCursorRepository.ts";
import { requireChannelMember } from "./channelAccess.ts";

/** Returns undefined for a page that moves backward. */
function getForwardRange({ cursor, afterSequence, afterRevision }: MessageListQuery) {
  const [field, after] = cursor?.split(":") ?? [];
  if (field === "sequence" || field === "revision") return { field, after: Number(after) } as const;
  if (afterRevision !== undefined) return { field: "revision", after: afterRevision } as const;
  if (afterSequence !== undefined) return { field: "sequence", after: afterSequence } as const;
  return undefined;
}

async function loadPage(
  executor: Executor,
  channel: string,
  query: MessageListQuery
): Promise<Page<Message>> {
  const limit = query.limit + 1;
  const range = getForwardRange(query);
  if (range) {
    const rows = await listMessagesAfter(executor, channel, { ...range, limit });
    const { data, nextCursor } = buildPage(rows, query, (message) => message[range.field]);
    return { data, nextCursor: nextCursor && `${range.field}:${nextCursor}` };
  }
  const sequence = query.cursor ? Number(query.cursor) : undefined;
  const rows = await listMessagesBefore(executor, channel, { sequence, limit });
  const { data, nextCursor } = buildPage(rows, query, (message) => message.sequence);
  return { data: data.toReversed(), nextCursor };
}

export async function listMessages(
  { database }: Dependencies,
  { user, channel, query }: { user: User; channel: string; query: MessageListQuery }
): Promise<Page<Message>> {
  await requireChannelMember(database, user, channel);
  const [page, cursors] = await Promise.all([
    loadPage(database, channel, query),
    listFurthestCursors(database, channel)
  ]);

  const data = page.data.map((message) => ({
    ...message,
    readBy: cursors
      .filter(({ userId, sequence }) => sequence >= message.sequence && userId !== message.senderId)
      .map(({ userId }) => userId)
  }));
  return { ...page, data };
}
