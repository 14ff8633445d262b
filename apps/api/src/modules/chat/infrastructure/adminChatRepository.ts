import { MAX_UNREAD_COUNT, type AdminChatItem, type Message } from "@rueda/shared/schemas/chat";
import type { PageQuery } from "@rueda/shared/schemas/fields";
import { and, desc, eq, gt, isNull, max, sql, type SQLWrapper } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import type { Executor, Transaction } from "../../../database/connection.ts";
import { buildPage, isBeforeCursor, type Page } from "../../../database/paging.ts";
import { publicProfileColumns, users } from "../../accounts/index.ts";
import { buildQuotedMessage } from "../domain/buildQuotedMessage.ts";
import { countUnreadMessages } from "./readCursorRepository.ts";
import { adminChats, messages, UNREAD_RANK_OFFSET } from "./tables.ts";

const lastMessages = alias(messages, "last_messages");
const senders = alias(users, "senders");

export async function findAdminChat(executor: Executor, channel: string) {
  const [adminChat] = await executor.select().from(adminChats).where(eq(adminChats.channel, channel));
  return adminChat;
}

export async function recordLastMessage(
  transaction: Transaction,
  { eventId, attendeeId, message }: { eventId: string; attendeeId: string; message: Message }
): Promise<void> {
  const attendeeSequence = message.senderId === attendeeId ? message.sequence : 0;
  await transaction
    .insert(adminChats)
    .values({ channel: message.channel, eventId, attendeeId, lastMessageId: message.id, attendeeSequence })
    .onConflictDoUpdate({
      target: adminChats.channel,
      set: {
        lastMessageId: message.id,
        attendeeSequence: sql`greatest(${adminChats.attendeeSequence}, ${attendeeSequence})`,
        activityNumber: sql`excluded.activity_number`
      }
    });
}

/** After a deletion, so that a chat whose unread messages are all deleted no longer counts as unread. */
export async function recalculateAttendeeSequence(transaction: Transaction, channel: string): Promise<void> {
  const latestSequence = transaction
    .select({ sequence: max(messages.sequence) })
    .from(messages)
    .where(
      and(
        eq(messages.channel, channel),
        eq(messages.senderId, adminChats.attendeeId),
        isNull(messages.deletedAt)
      )
    );
  await transaction
    .update(adminChats)
    .set({ attendeeSequence: sql`coalesce(${latestSequence}, 0)` })
    .where(eq(adminChats.channel, channel));
}

export async function advanceStaffReadSequence(
  executor: Executor,
  channel: string,
  sequence: number
): Promise<void> {
  await executor
    .update(adminChats)
    .set({ staffReadSequence: sql`greatest(${adminChats.staffReadSequence}, ${sequence})` })
    .where(eq(adminChats.channel, channel));
}

export async function listAdminChats(
  executor: Executor,
  eventId: string,
  pageQuery: PageQuery
): Promise<Page<AdminChatItem>> {
  const rows = await executor
    .select({
      inboxRank: adminChats.inboxRank,
      attendee: publicProfileColumns,
      message: lastMessages,
      senderName: senders.name,
      unreadCount: countUnreadMessages(executor, {
        channel: adminChats.channel,
        readSequence: adminChats.staffReadSequence,
        senderCondition: eq(messages.senderId, adminChats.attendeeId)
      })
    })
    .from(adminChats)
    .innerJoin(users, eq(users.id, adminChats.attendeeId))
    .innerJoin(lastMessages, eq(lastMessages.id, adminChats.lastMessageId))
    .innerJoin(senders, eq(senders.id, lastMessages.senderId))
    .where(and(eq(adminChats.eventId, eventId), isBeforeCursor(adminChats.inboxRank, pageQuery)))
    .orderBy(desc(adminChats.inboxRank))
    .limit(pageQuery.limit + 1);

  const items = rows.map(({ message, senderName, ...row }) => ({
    ...row,
    lastMessage: { ...buildQuotedMessage({ ...message, senderName }), sentAt: message.sentAt }
  }));
  return buildPage(items, pageQuery, (item) => item.inboxRank);
}

/** Counts up to `MAX_UNREAD_COUNT`. Await the result, or select it as a correlated subquery. */
export function countUnreadAdminChats(executor: Executor, eventId: string | SQLWrapper) {
  const unreadChats = executor
    .select({ inboxRank: adminChats.inboxRank })
    .from(adminChats)
    .where(and(eq(adminChats.eventId, eventId), gt(adminChats.inboxRank, UNREAD_RANK_OFFSET)))
    .limit(MAX_UNREAD_COUNT);
  return executor.$count(unreadChats.as("unread_chats"));
}

export async function deleteUserAdminChats(executor: Executor, attendeeId: string): Promise<void> {
  await executor.delete(adminChats).where(eq(adminChats.attendeeId, attendeeId));
}
