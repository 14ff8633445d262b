import { isEventChannel } from "@rueda/shared/rules/chatChannels";
import type { PageQuery } from "@rueda/shared/schemas/fields";
import type { ReportedMessage, ReportReason } from "@rueda/shared/schemas/moderation";
import { parseChannel } from "@rueda/shared/schemas/realtime";
import { sortBy, uniq } from "es-toolkit";

import { AppError, createNotFoundError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Page } from "../../../database/paging.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { publishSignal } from "../../../realtime/signals.ts";
import { isMessageDeleted } from "../infrastructure/messageRepository.ts";
import { listMessagesByIds } from "../infrastructure/messageViews.ts";
import { filterMutedUserIds } from "../infrastructure/muteRepository.ts";
import { listReportCopies } from "../infrastructure/reportCopyRepository.ts";
import { insertReport, listFirstReports, listReports } from "../infrastructure/reportRepository.ts";
import { chatsChangedSignal } from "../infrastructure/signals.ts";
import { requireVisibleMessage, type MessageInput } from "./channelAccess.ts";

export async function reportMessage(
  { database }: Dependencies,
  { user, messageId, reason }: MessageInput & { reason: ReportReason }
): Promise<void> {
  const { channel, senderId } = await requireVisibleMessage(database, { user, messageId });
  if (!isEventChannel(channel) || senderId === user.id) {
    throw new AppError("FORBIDDEN", `message ${messageId} is not another member's event chat message`);
  }
  const { eventId } = parseChannel(channel);
  await runTransaction(database, async (transaction) => {
    if (await isMessageDeleted(transaction, messageId)) throw createNotFoundError("message", messageId);
    await insertReport(transaction, { messageId, reporterId: user.id, eventId, reason });
    await publishSignal(transaction, chatsChangedSignal, { eventId });
  });
}

export async function listReportedMessages(
  { database }: Dependencies,
  { eventId, query }: { eventId: string; query: PageQuery }
): Promise<Page<ReportedMessage>> {
  const page = await listFirstReports(database, eventId, query);
  const messageIds = page.data.map((report) => report.messageId);
  const [messages, reports, copies] = await Promise.all([
    listMessagesByIds(database, messageIds),
    listReports(database, messageIds),
    listReportCopies(database, messageIds)
  ]);
  const senderIds = messages.map((message) => message.senderId);
  const mutedIds = await filterMutedUserIds(database, eventId, senderIds);

  const data = sortBy(messages, [({ id }) => messageIds.indexOf(id)]).map((message) => {
    const reasons = reports
      .filter((report) => report.messageId === message.id)
      .map((report) => report.reason);
    const copy = copies.find(({ messageId }) => messageId === message.id);
    return {
      message: { ...message, ...copy },
      reportCount: reasons.length,
      reasons: uniq(reasons),
      isSenderMuted: mutedIds.includes(message.senderId)
    };
  });
  return { data, nextCursor: page.nextCursor };
}
