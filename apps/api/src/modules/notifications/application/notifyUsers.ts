import type { Language } from "@rueda/shared/schemas/fields";
import { notificationKinds, type NotificationTarget } from "@rueda/shared/schemas/notifications";
import { chunk } from "es-toolkit";
import { z } from "zod";

import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { enqueueJobs } from "../../../jobs/jobQueue.ts";
import { defineSignal, publishSignal } from "../../../realtime/signals.ts";
import { listUsersByIds } from "../../accounts/index.ts";
import type { NotificationText } from "../domain/notificationText.ts";
import { insertNotifications } from "../infrastructure/notificationRepository.ts";
import { deliverEmailJob } from "./deliverEmail.ts";
import { deliverPushJob } from "./deliverPush.ts";

/** The ids of one batch fit in a NOTIFY payload. */
const RECIPIENT_BATCH_SIZE = 100;

export const inboxChangedSignal = defineSignal(
  "inbox_changed",
  z.object({ userIds: z.array(z.string()), kind: z.enum(notificationKinds) })
);

export interface NotificationRequest {
  userIds: string[];
  target: NotificationTarget;
  getText(language: Language): NotificationText;
}

/** Groups the recipients by language. Deleted accounts are omitted. */
async function buildBatches(transaction: Transaction, request: NotificationRequest) {
  const usersByLanguage = Map.groupBy(
    await listUsersByIds(transaction, request.userIds),
    (user) => user.language
  );
  return [...usersByLanguage].flatMap(([language, users]) =>
    chunk(users, RECIPIENT_BATCH_SIZE).map((batch) => ({
      ...request.getText(language),
      target: request.target,
      userIds: batch.map((user) => user.id)
    }))
  );
}

/** Enqueues a push without an inbox item. */
export async function pushToUsers(
  transaction: Transaction,
  { jobQueue }: Dependencies,
  request: NotificationRequest
): Promise<void> {
  await enqueueJobs(transaction, jobQueue, deliverPushJob, await buildBatches(transaction, request));
}

/** Stores the inbox items and enqueues their pushes. A reminder is also e-mailed. */
export async function notifyUsers(
  transaction: Transaction,
  { jobQueue, clock }: Dependencies,
  request: NotificationRequest
): Promise<void> {
  const createdAt = clock.now().toISOString();
  const batches = await buildBatches(transaction, request);

  for (const { userIds, target, title, body } of batches) {
    const items = userIds.map((userId) => ({ userId, title, body }));
    await insertNotifications(
      transaction,
      items.map((item) => ({ ...item, ...target, createdAt }))
    );
    await publishSignal(transaction, inboxChangedSignal, { userIds, kind: target.kind });
    if (target.kind === "reminder") await enqueueJobs(transaction, jobQueue, deliverEmailJob, items);
  }
  await enqueueJobs(transaction, jobQueue, deliverPushJob, batches);
}
