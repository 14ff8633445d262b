import type { Message } from "@rueda/shared/schemas/chat";
import { parseChannel } from "@rueda/shared/schemas/realtime";

import { AppError } from "../../../appError.ts";
import { runTransaction, type Executor } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { publishSignal } from "../../../realtime/signals.ts";
import { findUser, listStaffIds } from "../../accounts/index.ts";
import { pushToUsers } from "../../notifications/index.ts";
import { photoLabels, replyTitles } from "../domain/pushTexts.ts";
import { SEND_LIMIT } from "../domain/sendLimit.ts";
import { recordLastMessage } from "../infrastructure/adminChatRepository.ts";
import { appendMessage, type UnnumberedMessage } from "../infrastructure/appendMessage.ts";
import { listBlockedIds } from "../infrastructure/memberRepository.ts";
import { chatsChangedSignal } from "../infrastructure/signals.ts";
import { isChannelMember } from "./channelAccess.ts";

/** An admin chat pushes to the other party. The event chat pushes a reply to the original's sender. */
async function listPushRecipientIds(
  executor: Executor,
  { channel, senderId, replyTo }: UnnumberedMessage
): Promise<string[]> {
  const { attendeeId } = parseChannel(channel);
  if (attendeeId === senderId)
    return (await listStaffIds(executor)).filter((staffId) => staffId !== senderId);
  if (attendeeId) return [attendeeId];

  if (!replyTo || replyTo.senderId === senderId) return [];
  const recipient = await findUser(executor, replyTo.senderId);
  if (!recipient || !(await isChannelMember(executor, recipient, channel))) return [];
  return (await listBlockedIds(executor, recipient.id)).includes(senderId) ? [] : [recipient.id];
}

async function appendWithinLimit(executor: Executor, newMessage: UnnumberedMessage): Promise<Message> {
  const message = await appendMessage(executor, newMessage);
  if (message) return message;
  if (!(await findUser(executor, newMessage.senderId))) {
    throw new AppError("UNAUTHENTICATED", `the account of user ${newMessage.senderId} is deleted`);
  }
  throw new AppError(
    "RATE_LIMITED",
    `more than ${SEND_LIMIT.messageCount} messages in ${SEND_LIMIT.windowSeconds} seconds`
  );
}

/** Commits a message together with its pushes and its entry in the staff inbox. */
export async function storeMessage(
  dependencies: Dependencies,
  newMessage: UnnumberedMessage
): Promise<Message> {
  const { database } = dependencies;
  const { channel, senderName, text } = newMessage;
  const { eventId, attendeeId } = parseChannel(channel);
  const userIds = await listPushRecipientIds(database, newMessage);
  if (!attendeeId && userIds.length === 0) return appendWithinLimit(database, newMessage);

  return runTransaction(database, async (transaction) => {
    // Pushes are enqueued first, because the channel is locked from `appendMessage` until the commit.
    await pushToUsers(transaction, dependencies, {
      userIds,
      target: { kind: "chat_message", eventId, channel },
      getText: (language) => ({
        title: attendeeId ? senderName : replyTitles[language](senderName),
        body: text ?? photoLabels[language]
      })
    });
    const message = await appendWithinLimit(transaction, newMessage);
    if (attendeeId) {
      await recordLastMessage(transaction, { eventId, attendeeId, message });
      await publishSignal(transaction, chatsChangedSignal, { eventId });
    }
    return message;
  });
}
