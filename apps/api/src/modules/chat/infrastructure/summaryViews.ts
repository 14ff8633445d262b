import type { EventStaffChatSummary } from "@rueda/shared/schemas/chat";
import { and, eq, notInArray } from "drizzle-orm";

import type { Executor } from "../../../database/connection.ts";
import { events } from "../../events/index.ts";
import { countUnreadAdminChats } from "./adminChatRepository.ts";
import { countUnreadMessages } from "./readCursorRepository.ts";
import { countReportedMessages } from "./reportRepository.ts";
import { channelCounters, messages } from "./tables.ts";

/** Selects the messages that are unread for one reader. */
export interface UnreadCriteria {
  readSequence: number;
  senderId?: string;
  excludedSenderIds?: string[];
}

/** One statement reads both values, so `unreadCount` includes exactly the changes up to `revision`. */
export async function getUnreadState(
  executor: Executor,
  channel: string,
  { readSequence, senderId, excludedSenderIds = [] }: UnreadCriteria
): Promise<{ revision: number; unreadCount: number }> {
  const senderCondition = and(
    senderId ? eq(messages.senderId, senderId) : undefined,
    notInArray(messages.senderId, excludedSenderIds)
  );
  const [state] = await executor
    .select({
      revision: channelCounters.revision,
      unreadCount: countUnreadMessages(executor, { channel, readSequence, senderCondition })
    })
    .from(channelCounters)
    .where(eq(channelCounters.channel, channel));
  return state ?? { revision: 0, unreadCount: 0 };
}

/** Omits an event that has neither an unread admin chat nor an open report. */
export async function listStaffChatSummaries(executor: Executor): Promise<EventStaffChatSummary[]> {
  const summaries = await executor
    .select({
      eventId: events.id,
      unreadConversationCount: countUnreadAdminChats(executor, events.id),
      openReportCount: countReportedMessages(executor, events.id)
    })
    .from(events);
  return summaries.filter((summary) => summary.unreadConversationCount + summary.openReportCount > 0);
}
