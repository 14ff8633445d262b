import { ANDROID_CHANNEL_ID } from "@rueda/shared/schemas/notifications";
import { countBy } from "es-toolkit";
import type { Logger } from "pino";
import { z } from "zod";

import type { Push, PushResult, PushSender } from "../../../ports/pushSender.ts";

export interface GorushOptions {
  url: string;
  iosBundleId: string;
  logger: Logger;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 20_000;
const INVALID_TOKEN_ERROR =
  /Unregistered|BadDeviceToken|ExpiredToken|NotRegistered|Requested entity was not found|not a valid FCM registration token/;
/** APNs and FCM refuse the same request in the same way every time. */
const PERMANENT_ERROR =
  /^(Bad|Missing|Payload|Invalid|Forbidden|TopicDisallowed|DeviceTokenNotForTopic)|SenderId mismatch|invalid argument|too big/;

const responseSchema = z.object({
  counts: z.int(),
  logs: z.array(z.object({ type: z.string(), notif_id: z.string().optional(), error: z.string() }))
});

class GorushStatusError extends Error {
  readonly status: number;

  constructor(status: number, responseText: string) {
    super(`gorush responded with status ${status}: ${responseText.slice(0, 200)}`);
    this.status = status;
  }
}

/** gorush keeps sending after a timeout, ours or a proxy's, so a retry would deliver each push twice. */
function isRetryable(error: unknown): boolean {
  if (error instanceof GorushStatusError) return ![400, 504].includes(error.status);
  return !(error instanceof DOMException && error.name === "TimeoutError");
}

/** gorush masks tokens in its logs, so each notification has one token and its index as `notif_id`. */
function buildNotification(push: Push, index: number, iosBundleId: string) {
  const { token, platform, title, body, data, timeToLiveSeconds } = push;
  // On Android, `topic` would broadcast the notification.
  const iosFields = {
    platform: 1,
    topic: iosBundleId,
    expiration: Math.floor(Date.now() / 1000) + timeToLiveSeconds
  };
  const androidFields = { platform: 2, android: { ttl: `${timeToLiveSeconds}s` } };
  return {
    notif_id: String(index),
    tokens: [token],
    title,
    message: body,
    data: { body: data, channelId: ANDROID_CHANNEL_ID },
    sound: "default",
    priority: "high",
    ...(platform === "ios" ? iosFields : androidFields)
  };
}

async function sendBatch(options: GorushOptions, pushes: Push[]): Promise<PushResult> {
  const { url, iosBundleId, logger, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const notifications = pushes.map((push, index) => buildNotification(push, index, iosBundleId));
  const response = await fetch(`${url}/api/push`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ notifications }),
    signal: AbortSignal.timeout(timeoutMs)
  });
  if (!response.ok) throw new GorushStatusError(response.status, await response.text());

  const { counts, logs } = responseSchema.parse(await response.json());
  if (counts < pushes.length) {
    throw new Error(`gorush accepted ${counts} of ${pushes.length} pushes; their platform may be disabled`);
  }

  const failures = logs.filter((log) => log.type === "failed-push");
  if (failures.length > 0) logger.warn({ reasons: countBy(failures, (log) => log.error) }, "pushes failed");

  const result: PushResult = { failedTokens: [], invalidTokens: [] };
  for (const [index, { token }] of pushes.entries()) {
    const failure = failures.find((log) => log.notif_id === String(index));
    if (!failure) continue;
    if (INVALID_TOKEN_ERROR.test(failure.error)) result.invalidTokens.push(token);
    else if (!PERMANENT_ERROR.test(failure.error)) result.failedTokens.push(token);
  }
  return result;
}

export function createGorushPushSender(options: GorushOptions): PushSender {
  return {
    // One request per platform, because `counts` does not say which platform gorush dropped.
    async sendPushes(pushes) {
      const batches = Map.groupBy(pushes, (push) => push.platform);
      const result: PushResult = { failedTokens: [], invalidTokens: [] };
      let rejectedBatchCount = 0;

      for (const batch of batches.values()) {
        try {
          const { failedTokens, invalidTokens } = await sendBatch(options, batch);
          result.failedTokens.push(...failedTokens);
          result.invalidTokens.push(...invalidTokens);
        } catch (error) {
          options.logger.warn({ err: error, pushCount: batch.length }, "gorush request failed");
          if (!isRetryable(error)) continue;
          rejectedBatchCount += 1;
          if (rejectedBatchCount === batches.size) throw error;
          result.failedTokens.push(...batch.map((push) => push.token));
        }
      }
      return result;
    }
  };
}
