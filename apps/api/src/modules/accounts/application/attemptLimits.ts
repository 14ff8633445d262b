import { addMinutes } from "date-fns/addMinutes";

import { AppError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import {
  deleteAttemptCounter,
  getAttemptCount,
  incrementAttemptCount
} from "../infrastructure/attemptRepository.ts";
import { hashSecret } from "../infrastructure/tokens.ts";

/** Limits are per account, not per IP address, which a whole hotel shares. */
const attemptLimits = {
  wrongPassword: { maxAttempts: 10, windowMinutes: 15 },
  resetRequest: { maxAttempts: 5, windowMinutes: 60 },
  resetCode: { maxAttempts: 5, windowMinutes: 60 }
};

export function getAttemptLimiter(
  { database, settings, clock }: Dependencies,
  kind: keyof typeof attemptLimits,
  email: string
) {
  const { maxAttempts, windowMinutes } = attemptLimits[kind];
  const keyHash = hashSecret(settings.tokenSecret, "attempt-key", `${kind}:${email}`);

  function requireWithinLimit(attemptCount: number): void {
    if (attemptCount > maxAttempts) {
      throw new AppError(
        "RATE_LIMITED",
        `more than ${maxAttempts} ${kind} attempts in ${windowMinutes} minutes`
      );
    }
  }

  return {
    async requireRemainingAttempt() {
      requireWithinLimit((await getAttemptCount(database, keyHash, clock.now())) + 1);
    },
    async recordAttempt() {
      const now = clock.now();
      requireWithinLimit(await incrementAttemptCount(database, keyHash, now, addMinutes(now, windowMinutes)));
    },
    resetAttempts: () => deleteAttemptCounter(database, keyHash)
  };
}
