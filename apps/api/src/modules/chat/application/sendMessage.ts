import { isEventChannel } from "@rueda/shared/rules/chatChannels";
import type { User } from "@rueda/shared/schemas/accounts";
import type { Message, MessageFrame, QuotedMessage } from "@rueda/shared/schemas/chat";
import { parseChannel } from "@rueda/shared/schemas/realtime";

import { AppError, createNotFoundError } from "../../../appError.ts";
import type { Executor } from "../../../database/connection.ts";
import { isUniqueViolation } from "../../../database/rows.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireSameRequest } from "../../../idempotency.ts";
import { requireOwnPhoto } from "../../photos/index.ts";
import { buildQuotedMessage } from "../domain/buildQuotedMessage.ts";
import type { UnnumberedMessage } from "../infrastructure/appendMessage.ts";
import { getSendState } from "../infrastructure/messageRepository.ts";
import { findMessage } from "../infrastructure/messageViews.ts";
import { requireChannelMember } from "./channelAccess.ts";
import { storeMessage } from "./storeMessage.ts";

interface SendInput {
  user: User;
  frame: MessageFrame;
}

interface SendResult {
  message: Message;
  isRepeat: boolean;
}

function getContent({ text, photoUrl, replyToId }: MessageFrame) {
  return { text: text || null, photoUrl: photoUrl ?? null, replyToId: replyToId ?? null };
}

async function requireQuotedMessage(
  executor: Executor,
  channel: string,
  replyToId: string
): Promise<QuotedMessage> {
  const original = await findMessage(executor, replyToId);
  if (original?.channel !== channel) throw createNotFoundError("replyToId", replyToId);
  return buildQuotedMessage(original);
}

async function buildMessage(
  executor: Executor,
  { user, frame }: SendInput,
  now: Date
): Promise<UnnumberedMessage> {
  const photo = frame.photoUrl ? await requireOwnPhoto(executor, user.id, frame.photoUrl) : null;
  return {
    id: frame.id,
    channel: frame.channel,
    senderId: user.id,
    senderName: user.name,
    senderPhotoUrl: user.photoUrl,
    isFromStaff: user.role === "staff",
    ...getContent(frame),
    photoAspectRatio: photo && photo.width / photo.height,
    replyTo: frame.replyToId ? await requireQuotedMessage(executor, frame.channel, frame.replyToId) : null,
    sentAt: now.toISOString(),
    deletedAt: null,
    readBy: []
  };
}

async function resolveRepeat(executor: Executor, { user, frame }: SendInput): Promise<SendResult> {
  const message = await findMessage(executor, frame.id);
  if (!message) throw createNotFoundError("message", frame.id);
  // A deleted message has no content left to compare.
  const content = message.deletedAt ? {} : getContent(frame);
  requireSameRequest(message, { senderId: user.id, channel: frame.channel, ...content });
  return { message, isRepeat: true };
}

export async function sendMessage(dependencies: Dependencies, input: SendInput): Promise<SendResult> {
  const { database, clock } = dependencies;
  const { user, frame } = input;

  const [{ isStored, isMuted }] = await Promise.all([
    getSendState(database, {
      messageId: frame.id,
      senderId: user.id,
      eventId: parseChannel(frame.channel).eventId
    }),
    requireChannelMember(database, user, frame.channel)
  ]);
  if (isStored) return resolveRepeat(database, input);

  if (isMuted && isEventChannel(frame.channel) && user.role !== "staff") {
    throw new AppError("CHAT_MUTED", `user ${user.id} is muted in channel ${frame.channel}`);
  }

  try {
    return {
      message: await storeMessage(dependencies, await buildMessage(database, input, clock.now())),
      isRepeat: false
    };
  } catch (error) {
    // Another socket stored the same id after the check above.
    if (isUniqueViolation(error)) return resolveRepeat(database, input);
    throw error;
  }
}
