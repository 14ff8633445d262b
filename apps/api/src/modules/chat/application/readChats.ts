import { getAdminChannel, getEventChannel, isEventChannel } from "@rueda/shared/rules/chatChannels";
import type { User } from "@rueda/shared/schemas/accounts";
import type { AdminChat, ChatSummary } from "@rueda/shared/schemas/chat";
import { eq, notInArray } from "drizzle-orm";

import { createNotFoundError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { findUser } from "../../accounts/index.ts";
import { findAdminChat } from "../infrastructure/adminChatRepository.ts";
import { findLatestBooking, listBlockedIds } from "../infrastructure/memberRepository.ts";
import { filterMutedUserIds } from "../infrastructure/muteRepository.ts";
import { countUnreadMessages, getReadSequence } from "../infrastructure/readCursorRepository.ts";
import { messages } from "../infrastructure/tables.ts";
import { isChannelMember } from "./channelAccess.ts";

export async function listChatSummaries(
  { database }: Dependencies,
  { user, eventId }: { user: User; eventId: string }
): Promise<ChatSummary[]> {
  const summaries: ChatSummary[] = [];
  for (const channel of [getEventChannel(eventId), getAdminChannel(eventId, user.id)]) {
    if (!(await isChannelMember(database, user, channel))) continue;

    // Blocks and mutes apply to the event chat only.
    const isEventChat = isEventChannel(channel);
    const blockedIds = isEventChat ? await listBlockedIds(database, user.id) : [];
    const canBeMuted = isEventChat && user.role !== "staff";
    const isMuted = canBeMuted && (await filterMutedUserIds(database, eventId, [user.id])).length > 0;

    const readSequence = await getReadSequence(database, channel, user.id);
    const senderCondition = notInArray(messages.senderId, [user.id, ...blockedIds]);
    const unreadCount = await countUnreadMessages(database, { channel, readSequence, senderCondition });
    summaries.push({ channel, readSequence, unreadCount, isMuted });
  }
  return summaries;
}

export async function getAdminChat(
  { database }: Dependencies,
  { eventId, attendeeId }: { eventId: string; attendeeId: string }
): Promise<AdminChat> {
  const channel = getAdminChannel(eventId, attendeeId);
  const [attendee, booking, adminChat] = await Promise.all([
    findUser(database, attendeeId),
    findLatestBooking(database, eventId, attendeeId),
    findAdminChat(database, channel)
  ]);
  if (!attendee || !(booking || adminChat)) throw createNotFoundError("channel", channel);

  const readSequence = adminChat?.staffReadSequence ?? 0;
  const senderCondition = eq(messages.senderId, attendeeId);
  const unreadCount = await countUnreadMessages(database, { channel, readSequence, senderCondition });
  return { attendee, booking: booking ?? null, readSequence, unreadCount };
}
