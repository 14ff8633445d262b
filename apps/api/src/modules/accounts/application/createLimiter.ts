import { addMinutes } from "date-fns/addMinutes";
import { differenceInHours } from "date-fns/differenceInHours";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { maxBy } from "es-toolkit";

import { AppError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import {
  deleteAttemptCounters,
  incrementAttemptCounter,
  listAttemptCounters
} from "../infrastructure/attemptRepository.ts";

interface LimiterOptions {
  /** The `reason` of the `RATE_LIMITED` error. */
  kind: string;
  /** The maximum attempt count of each counter. `recordAttempt` stops at the first exhausted one. */
  limitsByKey: Map<string, number>;
  windowMinutes: number;
}

function createLimitError(kind: string, expiresAt: string, now: Date): AppError {
  return new AppError("RATE_LIMITED", `the ${kind} limit is reached until ${expiresAt}`, {
    reason: kind,
    retryAfterMinutes: differenceInMinutes(expiresAt, now, { roundingMethod: "ceil" }),
    retryAfterHours: differenceInHours(expiresAt, now, { roundingMethod: "ceil" })
  });
}

export function createLimiter(
  { database, clock }: Dependencies,
  { kind, limitsByKey, windowMinutes }: LimiterOptions
) {
  const keyHashes = [...limitsByKey.keys()];

  return {
    async requireRemainingAttempt() {
      const now = clock.now();
      const counters = await listAttemptCounters(database, keyHashes, now);
      const exhaustedCounter = maxBy(
        counters.filter(({ keyHash, attemptCount }) => attemptCount >= (limitsByKey.get(keyHash) ?? 0)),
        ({ expiresAt }) => Date.parse(expiresAt)
      );
      if (exhaustedCounter) throw createLimitError(kind, exhaustedCounter.expiresAt, now);
    },
    async recordAttempt() {
      const now = clock.now();
      const windowEnd = addMinutes(now, windowMinutes);
      for (const [keyHash, maxAttemptCount] of limitsByKey) {
        const { attemptCount, expiresAt } = await incrementAttemptCounter(database, keyHash, now, windowEnd);
        if (attemptCount > maxAttemptCount) throw createLimitError(kind, expiresAt, now);
      }
    },
    resetAttempts: () => deleteAttemptCounters(database, keyHashes)
  };
}
