import type { Message } from "@rueda/shared/schemas/chat";
import { parseChannel } from "@rueda/shared/schemas/realtime";

import { runTransaction, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import type { JobDefinition } from "../../../jobs/jobQueue.ts";
import { processEachRow } from "../../../jobs/processEachRow.ts";
import { publishSignal } from "../../../realtime/signals.ts";
import { deletePhoto, getPhotoId } from "../../photos/index.ts";
import { deleteTranslations } from "../../translations/index.ts";
import { lockMessages } from "../infrastructure/messageRepository.ts";
import { deleteReportCopy, listMessagesWithExpiredCopy } from "../infrastructure/reportCopyRepository.ts";
import { deleteReports } from "../infrastructure/reportRepository.ts";
import { chatsChangedSignal } from "../infrastructure/signals.ts";
import { requireVisibleMessage, type MessageInput } from "./channelAccess.ts";

/** Deletes the message's reports and, if its sender has deleted it, its staff-only copy. */
export async function resolveReports(
  transaction: Transaction,
  { id, channel }: Pick<Message, "id" | "channel">
): Promise<void> {
  await lockMessages(transaction, [id]);
  await deleteReports(transaction, id);
  const copy = await deleteReportCopy(transaction, id);
  if (copy) await deleteTranslations(transaction, [id]);
  if (copy?.photoUrl) await deletePhoto(transaction, getPhotoId(copy.photoUrl), "private");
  await publishSignal(transaction, chatsChangedSignal, { eventId: parseChannel(channel).eventId });
}

export async function dismissReports({ database }: Dependencies, input: MessageInput): Promise<void> {
  const message = await requireVisibleMessage(database, input);
  await runTransaction(database, (transaction) => resolveReports(transaction, message));
}

export const deleteExpiredReportCopiesJob: JobDefinition = {
  name: "delete-expired-report-copies",
  cron: "* * * * *",
  async run({ database, clock, logger }) {
    const messages = await listMessagesWithExpiredCopy(database, clock.now());
    await processEachRow(logger, deleteExpiredReportCopiesJob.name, messages, (message) =>
      runTransaction(database, (transaction) => resolveReports(transaction, message))
    );
  }
};
