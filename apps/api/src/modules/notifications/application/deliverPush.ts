import type { NotificationTarget } from "@rueda/shared/schemas/notifications";
import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { chunk } from "es-toolkit";
import truncate from "es-toolkit/compat/truncate";

import { RETRY_DELAY_SECONDS } from "../../../jobs/enqueueJobs.ts";
import type { JobDefinition } from "../../../jobs/jobQueue.ts";
import { MAX_PUSH_BATCH_SIZE } from "../../../ports/pushSender.ts";
import { deletePushTokens, listPushTokens } from "../../accounts/index.ts";
import type { NotificationText } from "../domain/notificationText.ts";
import { getPushDeadline } from "../domain/pushDeadline.ts";

/** Keeps a push under the platforms' payload limit of 4 KB. The app has the full text. */
const MAX_BODY_LENGTH = 240;

interface PushJobPayload extends NotificationText {
  userIds: string[];
  target: NotificationTarget;
  /** Absent from the jobs that a version 1 database holds. */
  deadline?: string;
  /** Restricts a retry to the tokens that failed. */
  retryTokens?: string[];
}

/** Tokens are read at delivery, so a device that has signed out since receives nothing. */
export const deliverPushJob: JobDefinition<PushJobPayload> = {
  name: "deliver-push",
  async run({ database, pushSender, jobQueue, clock, logger }, payload) {
    if (!pushSender) return;
    const { userIds, title, target, retryTokens } = payload;
    const now = clock.now();
    const deadline = payload.deadline ?? getPushDeadline(target.kind, now);
    const timeToLiveSeconds = differenceInSeconds(deadline, now);
    if (timeToLiveSeconds <= 0) {
      logger.warn(
        { kind: target.kind, deadline, recipientCount: userIds.length },
        "push dropped after its deadline"
      );
      return;
    }

    const body = truncate(payload.body, { length: MAX_BODY_LENGTH });
    const pushes = (await listPushTokens(database, userIds))
      .filter(({ token }) => retryTokens?.includes(token) ?? true)
      .map(({ token, platform }) => ({ token, platform, title, body, data: target, timeToLiveSeconds }));

    const failedTokens: string[] = [];
    for (const batch of chunk(pushes, MAX_PUSH_BATCH_SIZE)) {
      const result = await pushSender.sendPushes(batch);
      failedTokens.push(...result.failedTokens);
      await deletePushTokens(database, result.invalidTokens);
    }

    if (failedTokens.length === 0) return;
    if (failedTokens.length === pushes.length) throw new Error(`all ${pushes.length} pushes failed`);
    await jobQueue.send(
      deliverPushJob.name,
      { ...payload, retryTokens: failedTokens },
      { startAfter: RETRY_DELAY_SECONDS }
    );
  }
};
