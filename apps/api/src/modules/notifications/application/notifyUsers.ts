import type { Language } from "@rueda/shared/schemas/fields";
import { notificationKinds, type NotificationTarget } from "@rueda/shared/schemas/notifications";
import { chunk, keyBy, uniq } from "es-toolkit";
import { z } from "zod";

import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { enqueueJobs } from "../../../jobs/enqueueJobs.ts";
import { defineSignal, publishSignal } from "../../../realtime/signals.ts";
import { listUsersByIds } from "../../accounts/index.ts";
import type { NotificationText } from "../domain/notificationText.ts";
import { getPushDeadline } from "../domain/pushDeadline.ts";
import { insertNotifications } from "../infrastructure/notificationRepository.ts";
import { deliverPushJob } from "./deliverPush.ts";
import { enqueueEmails } from "./enqueueEmails.ts";

/** The ids of one batch fit in a NOTIFY payload. */
const RECIPIENT_BATCH_SIZE = 100;

export const inboxChangedSignal = defineSignal(
  "inbox_changed",
  z.object({ userIds: z.array(z.string()), kind: z.enum(notificationKinds) })
);

export interface NotificationRequest {
  userIds: string[];
  target: NotificationTarget;
  getText: (language: Language) => NotificationText;
  isEmailed?: boolean;
}

/** Groups each request's recipients by language. Users without an active account are omitted. */
async function buildBatches(transaction: Transaction, requests: NotificationRequest[], now: Date) {
  const recipientIds = requests.flatMap((request) => request.userIds);
  const usersById = keyBy(await listUsersByIds(transaction, recipientIds), (user) => user.id);

  return requests.flatMap(({ userIds, target, getText, isEmailed }) => {
    const recipients = uniq(userIds).flatMap((userId) => usersById[userId] ?? []);
    return [...Map.groupBy(recipients, (user) => user.language)].flatMap(([language, users]) =>
      chunk(users, RECIPIENT_BATCH_SIZE).map((batch) => ({
        ...getText(language),
        target,
        isEmailed,
        deadline: getPushDeadline(target.kind, now),
        userIds: batch.map((user) => user.id)
      }))
    );
  });
}

/** Enqueues a push without an inbox item. */
export async function pushToUsers(
  transaction: Transaction,
  { jobQueue, clock }: Dependencies,
  request: NotificationRequest
): Promise<void> {
  const batches = await buildBatches(transaction, [request], clock.now());
  await enqueueJobs(transaction, jobQueue, deliverPushJob, batches);
}

/** Stores the inbox items and enqueues their pushes and e-mails. */
export async function notifyUsers(
  transaction: Transaction,
  dependencies: Dependencies,
  ...requests: NotificationRequest[]
): Promise<void> {
  const { jobQueue, clock } = dependencies;
  const now = clock.now();
  const batches = await buildBatches(transaction, requests, now);
  const items = batches.flatMap(({ userIds, target, title, body }) =>
    userIds.map((userId) => ({ ...target, userId, title, body }))
  );

  for (const [kind, itemsOfKind] of Map.groupBy(items, (item) => item.kind)) {
    for (const itemBatch of chunk(itemsOfKind, RECIPIENT_BATCH_SIZE)) {
      await insertNotifications(transaction, itemBatch, now);
      const userIds = itemBatch.map((item) => item.userId);
      await publishSignal(transaction, inboxChangedSignal, { userIds, kind });
    }
  }

  const emails = batches
    .filter((batch) => batch.isEmailed)
    .flatMap(({ userIds, target: { bookingId }, title, body }) =>
      userIds.map((userId) => (bookingId ? { userId, title, body, bookingId } : { userId, title, body }))
    );
  await enqueueEmails(transaction, dependencies, emails);
  await enqueueJobs(transaction, jobQueue, deliverPushJob, batches);
}
