import type { PushTokenRequest } from "@rueda/shared/schemas/accounts";
import type { NotificationTarget } from "@rueda/shared/schemas/notifications";

export const MAX_PUSH_BATCH_SIZE = 100;

export interface Push extends PushTokenRequest {
  title: string;
  body: string;
  data: NotificationTarget;
  /** The platform discards the push when it cannot deliver it within this time. */
  timeToLiveSeconds: number;
}

export interface PushResult {
  /** Tokens that certainly received nothing, and for which a retry can succeed. */
  failedTokens: string[];
  /** Tokens that the platform no longer accepts. */
  invalidTokens: string[];
}

export interface PushSender {
  /** Sends at most `MAX_PUSH_BATCH_SIZE` pushes. Rejects only when it is certain that none was accepted. */
  sendPushes(pushes: Push[]): Promise<PushResult>;
}
