import type { Push, PushResult, PushSender } from "@rueda/api/ports/pushSender";

export class FakePushSender implements PushSender {
  readonly pushes: Push[] = [];
  /** Tokens whose delivery fails until they are removed from this set. */
  readonly failingTokens = new Set<string>();
  readonly invalidTokens = new Set<string>();

  async sendPushes(pushes: Push[]): Promise<PushResult> {
    const result: PushResult = { failedTokens: [], invalidTokens: [] };
    for (const push of pushes) {
      if (this.failingTokens.has(push.token)) result.failedTokens.push(push.token);
      else if (this.invalidTokens.has(push.token)) result.invalidTokens.push(push.token);
      else this.pushes.push(push);
    }
    return result;
  }
}
