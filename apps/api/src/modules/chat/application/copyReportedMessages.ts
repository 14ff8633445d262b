import { REPORT_COPY_RETENTION_DAYS } from "@rueda/shared/schemas/moderation";
import { addDays } from "date-fns/addDays";

import type { Transaction } from "../../../database/connection.ts";
import { copyPhoto, getPhotoId, getPhotoUrl } from "../../photos/index.ts";
import { lockMessages } from "../infrastructure/messageRepository.ts";
import { listMessagesByIds } from "../infrastructure/messageViews.ts";
import { insertReportCopy } from "../infrastructure/reportCopyRepository.ts";
import { filterReportedMessageIds } from "../infrastructure/reportRepository.ts";

/** Stores a staff-only copy of each of `messageIds` that has an open report and is not deleted yet. */
export async function copyReportedMessages(
  transaction: Transaction,
  messageIds: string[],
  now: Date
): Promise<void> {
  await lockMessages(transaction, messageIds);
  const reportedIds = await filterReportedMessageIds(transaction, messageIds);

  for (const message of await listMessagesByIds(transaction, reportedIds)) {
    if (message.deletedAt) continue;
    const photoId = message.photoUrl && (await copyPhoto(transaction, getPhotoId(message.photoUrl)));
    await insertReportCopy(transaction, {
      messageId: message.id,
      text: message.text,
      photoUrl: photoId ? getPhotoUrl(photoId) : null,
      photoAspectRatio: message.photoAspectRatio,
      expiresAt: addDays(now, REPORT_COPY_RETENTION_DAYS).toISOString()
    });
  }
}
