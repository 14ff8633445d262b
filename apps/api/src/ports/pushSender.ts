import type { PushTokenRequest } from "@rueda/shared/schemas/accounts";
import type { NotificationTarget } from "@rueda/shared/schemas/notifications";

export const MAX_PUSH_BATCH_SIZE = 100;

export interface Push extends PushTokenRequest {
  title: string;
  body: string;
  data: NotificationTarget;
}

export interface PushResult {
  /** Tokens whose delivery failed and can be retried. */
  failedTokens: string[];
  /** Tokens that the platform no longer accepts. */
  invalidTokens: string[];
}

export interface PushSender {
  /** Sends at most `MAX_PUSH_BATCH_SIZE` pushes. Rejects when none was accepted. */
  sendPushes(pushes: Push[]): Promise<PushResult>;
}
