import { z } from "zod";

import type { Push, PushResult, PushSender } from "../../../ports/pushSender.ts";

export interface GorushOptions {
  url: string;
  iosBundleId: string;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 20_000;
const INVALID_TOKEN_ERROR = /Unregistered|BadDeviceToken|NotRegistered|Requested entity was not found/;

const responseSchema = z.object({
  counts: z.int(),
  logs: z.array(z.object({ type: z.string(), notif_id: z.string().optional(), error: z.string() }))
});

/** gorush masks tokens in its logs, so each notification has one token and its index as `notif_id`. */
function buildNotification({ token, platform, title, body, data }: Push, index: number, iosBundleId: string) {
  return {
    notif_id: String(index),
    tokens: [token],
    title,
    message: body,
    data: { body: data },
    sound: "default",
    priority: "high",
    // On Android, `topic` would broadcast the notification.
    ...(platform === "ios" ? { platform: 1, topic: iosBundleId } : { platform: 2 })
  };
}

async function sendBatch(options: GorushOptions, pushes: Push[]): Promise<PushResult> {
  const { url, iosBundleId, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const notifications = pushes.map((push, index) => buildNotification(push, index, iosBundleId));
  const response = await fetch(`${url}/api/push`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ notifications }),
    signal: AbortSignal.timeout(timeoutMs)
  });
  if (!response.ok) throw new Error(`gorush responded with status ${response.status}`);

  const { counts, logs } = responseSchema.parse(await response.json());
  if (counts < pushes.length) {
    throw new Error(`gorush accepted ${counts} of ${pushes.length} pushes; their platform may be disabled`);
  }

  const result: PushResult = { failedTokens: [], invalidTokens: [] };
  for (const [index, { token }] of pushes.entries()) {
    const failure = logs.find((log) => log.type === "failed-push" && log.notif_id === String(index));
    if (!failure) continue;
    if (INVALID_TOKEN_ERROR.test(failure.error)) result.invalidTokens.push(token);
    else result.failedTokens.push(token);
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
          rejectedBatchCount += 1;
          if (rejectedBatchCount === batches.size) throw error;
          result.failedTokens.push(...batch.map((push) => push.token));
        }
      }
      return result;
    }
  };
}
