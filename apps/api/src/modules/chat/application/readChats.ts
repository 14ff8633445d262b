import {
  getAdminChannel,
  getEventChannel,
  isEventChannel,
  isRecipient
} from "@rueda/shared/rules/chatChannels";
import type { User } from "@rueda/shared/schemas/accounts";
import type { AdminChat, ChatSummary } from "@rueda/shared/schemas/chat";
import { parseChannel } from "@rueda/shared/schemas/realtime";

import { createNotFoundError } from "../../../appError.ts";
import type { Executor } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { findUser } from "../../accounts/index.ts";
import { findAdminChat } from "../infrastructure/adminChatRepository.ts";
import { findLatestBooking, listBlockedIds } from "../infrastructure/memberRepository.ts";
import { filterMutedUserIds } from "../infrastructure/muteRepository.ts";
import { getReadSequence, listFurthestCursors } from "../infrastructure/readCursorRepository.ts";
import { getUnreadState, type UnreadCriteria } from "../infrastructure/summaryViews.ts";
import { isChannelMember, requireChannelMember } from "./channelAccess.ts";

/** In another user's admin chat, all staff share one cursor. Blocks apply to the event chat only. */
async function loadUnreadCriteria(
  executor: Executor,
  userId: string,
  channel: string
): Promise<UnreadCriteria> {
  const { attendeeId = userId } = parseChannel(channel);
  if (attendeeId !== userId) {
    const adminChat = await findAdminChat(executor, channel);
    return { readSequence: adminChat?.staffReadSequence ?? 0, senderId: attendeeId };
  }
  const blockedIds = isEventChannel(channel) ? await listBlockedIds(executor, userId) : [];
  return {
    readSequence: await getReadSequence(executor, channel, userId),
    excludedSenderIds: [userId, ...blockedIds]
  };
}

async function loadChatSummary(executor: Executor, user: User, channel: string): Promise<ChatSummary> {
  const criteria = await loadUnreadCriteria(executor, user.id, channel);
  const cursors = await listFurthestCursors(executor, channel);
  const canBeMuted = isEventChannel(channel) && user.role !== "staff";
  const { eventId } = parseChannel(channel);

  return {
    channel,
    ...(await getUnreadState(executor, channel, criteria)),
    readSequence: criteria.readSequence,
    recipientReadSequence: cursors.find(({ userId }) => isRecipient(channel, user.id, userId))?.sequence ?? 0,
    isMuted: canBeMuted && (await filterMutedUserIds(executor, eventId, [user.id])).length > 0
  };
}

export async function getChatSummary(
  { database }: Dependencies,
  { user, channel }: { user: User; channel: string }
): Promise<ChatSummary> {
  await requireChannelMember(database, user, channel);
  return loadChatSummary(database, user, channel);
}

export async function listChatSummaries(
  { database }: Dependencies,
  { user, eventId }: { user: User; eventId: string }
): Promise<ChatSummary[]> {
  const summaries: ChatSummary[] = [];
  for (const channel of [getEventChannel(eventId), getAdminChannel(eventId, user.id)]) {
    if (await isChannelMember(database, user, channel))
      summaries.push(await loadChatSummary(database, user, channel));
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
  const { unreadCount } = await getUnreadState(database, channel, { readSequence, senderId: attendeeId });
  return { attendee, booking: booking ?? null, readSequence, unreadCount };
}
