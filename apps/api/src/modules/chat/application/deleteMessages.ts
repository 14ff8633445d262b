import type { Message } from "@rueda/shared/schemas/chat";
import { parseChannel } from "@rueda/shared/schemas/realtime";

import { AppError } from "../../../appError.ts";
import { runTransaction, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { publishSignal } from "../../../realtime/signals.ts";
import { deletePhoto, getPhotoId } from "../../photos/index.ts";
import { deleteTranslations } from "../../translations/index.ts";
import { deleteUserAdminChats, recalculateAttendeeSequence } from "../infrastructure/adminChatRepository.ts";
import { reserveRevisions } from "../infrastructure/counterRepository.ts";
import {
  clearMessages,
  deleteSendHistory,
  listPhotoChannels,
  listUserMessages
} from "../infrastructure/messageRepository.ts";
import { deleteMutes } from "../infrastructure/muteRepository.ts";
import { deleteUserReadCursors } from "../infrastructure/readCursorRepository.ts";
import { channelChangedSignal, chatsChangedSignal } from "../infrastructure/signals.ts";
import { requireVisibleMessage, type MessageInput } from "./channelAccess.ts";
import { copyReportedMessages } from "./copyReportedMessages.ts";
import { resolveReports } from "./resolveReports.ts";

interface Deletion {
  channel: string;
  messageIds: string[];
  /** A sender cannot remove a report. A deletion by staff resolves it. */
  isBySender: boolean;
  now: Date;
}

async function eraseMessages(
  transaction: Transaction,
  { channel, messageIds, isBySender, now }: Deletion
): Promise<void> {
  const revision = await reserveRevisions(transaction, channel, messageIds.length);
  if (isBySender) await copyReportedMessages(transaction, messageIds, now);
  await clearMessages(transaction, { messageIds, lastRevision: revision, now });
  await deleteTranslations(transaction, messageIds);
  await recalculateAttendeeSequence(transaction, channel);
  await publishSignal(transaction, channelChangedSignal, { channel, revision });
  await publishSignal(transaction, chatsChangedSignal, { eventId: parseChannel(channel).eventId });
}

/** Returns the message without its content. Its sender and staff may delete it. */
export async function deleteMessage(
  { database, clock }: Dependencies,
  input: MessageInput
): Promise<Message> {
  const { user, messageId } = input;
  const message = await requireVisibleMessage(database, input);
  const { channel, photoUrl } = message;
  const isBySender = message.senderId === user.id;
  if (!isBySender && user.role !== "staff") {
    throw new AppError("FORBIDDEN", `user ${user.id} is not the sender of message ${messageId}`);
  }

  return runTransaction(database, async (transaction) => {
    if (!message.deletedAt) {
      await eraseMessages(transaction, { channel, messageIds: [messageId], isBySender, now: clock.now() });
    }
    if (!isBySender) await resolveReports(transaction, message);
    if (photoUrl && (await listPhotoChannels(transaction, photoUrl)).length === 0) {
      await deletePhoto(transaction, getPhotoId(photoUrl), "private");
    }
    return requireVisibleMessage(transaction, input);
  });
}

/** Part of account deletion, which deletes the user's photos afterwards. Channels are locked in name order. */
export async function deleteUserChatData(transaction: Transaction, userId: string, now: Date): Promise<void> {
  const messagesByChannel = Map.groupBy(
    await listUserMessages(transaction, userId),
    (message) => message.channel
  );
  for (const [channel, channelMessages] of messagesByChannel) {
    const messageIds = channelMessages.map((message) => message.id);
    await eraseMessages(transaction, { channel, messageIds, isBySender: true, now });
  }
  await deleteUserAdminChats(transaction, userId);
  await deleteUserReadCursors(transaction, userId);
  await deleteSendHistory(transaction, userId);
  await deleteMutes(transaction, userId);
}
