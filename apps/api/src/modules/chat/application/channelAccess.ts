import { isBookingConfirmed } from "@rueda/shared/rules/bookingBalance";
import type { User } from "@rueda/shared/schemas/accounts";
import type { Message } from "@rueda/shared/schemas/chat";
import { parseChannel } from "@rueda/shared/schemas/realtime";

import { AppError, createNotFoundError } from "../../../appError.ts";
import type { Executor } from "../../../database/connection.ts";
import { findUser } from "../../accounts/index.ts";
import { findActiveBooking } from "../../bookings/index.ts";
import { getPhotoUrl } from "../../photos/index.ts";
import { findAdminChat } from "../infrastructure/adminChatRepository.ts";
import { findLatestBooking, isEventStored } from "../infrastructure/memberRepository.ts";
import { listPhotoChannels } from "../infrastructure/messageRepository.ts";
import { findMessage } from "../infrastructure/messageViews.ts";
import { isReportCopyPhoto } from "../infrastructure/reportCopyRepository.ts";

/** The input of a use case in which `user` acts on one message. */
export interface MessageInput {
  user: User;
  messageId: string;
}

export async function isChannelMember(executor: Executor, user: User, channel: string): Promise<boolean> {
  const { eventId, attendeeId } = parseChannel(channel);
  const isStaff = user.role === "staff";

  if (attendeeId === undefined) {
    if (isStaff) return isEventStored(executor, eventId);
    const booking = await findActiveBooking(executor, eventId, user.id);
    return booking !== undefined && isBookingConfirmed(booking);
  }

  const isParty = attendeeId === user.id || (isStaff && (await findUser(executor, attendeeId)) !== undefined);
  if (!isParty) return false;
  // A booking of any status grants access to the admin chat. A chat with messages stays open after a transfer.
  return Boolean(
    (await findLatestBooking(executor, eventId, attendeeId)) ?? (await findAdminChat(executor, channel))
  );
}

export async function requireChannelMember(executor: Executor, user: User, channel: string): Promise<void> {
  if (await isChannelMember(executor, user, channel)) return;
  const { attendeeId = user.id } = parseChannel(channel);
  if (attendeeId !== user.id || user.role === "staff") throw createNotFoundError("channel", channel);
  throw new AppError("BOOKING_REQUIRED", `user ${user.id} has no booking that opens channel ${channel}`);
}

/** A message outside the user's channels gives the same error as an unknown id. */
export async function requireVisibleMessage(
  executor: Executor,
  { user, messageId }: MessageInput
): Promise<Message> {
  const message = await findMessage(executor, messageId);
  if (!message || !(await isChannelMember(executor, user, message.channel))) {
    throw createNotFoundError("message", messageId);
  }
  return message;
}

export async function canViewChatPhoto(executor: Executor, user: User, photoId: string): Promise<boolean> {
  const photoUrl = getPhotoUrl(photoId);
  for (const channel of await listPhotoChannels(executor, photoUrl)) {
    if (await isChannelMember(executor, user, channel)) return true;
  }
  return user.role === "staff" && isReportCopyPhoto(executor, photoUrl);
}
