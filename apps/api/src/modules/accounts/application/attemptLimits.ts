import type { Dependencies } from "../../../dependencies.ts";
import { hashSecret, isDeviceTokenValid } from "../infrastructure/tokens.ts";
import { createLimiter } from "./createLimiter.ts";

/**
 * Every limit is for one e-mail address. A client cannot exhaust `maxPerAccount` alone, so it cannot lock
 * the owner out, and any number of clients cannot exceed it.
 */
const attemptLimits = {
  wrongPassword: { maxPerClient: 10, maxPerAccount: 30, windowMinutes: 15 },
  resetRequest: { maxPerClient: 5, maxPerAccount: 15, windowMinutes: 60 },
  resetCode: { maxPerClient: 5, maxPerAccount: 15, windowMinutes: 60 },
  dailyResetCode: { maxPerClient: 15, maxPerAccount: 45, windowMinutes: 24 * 60 }
};
type AttemptKind = keyof typeof attemptLimits;

export interface ClientInput {
  /** The IP address of the request. */
  clientAddress: string;
}

interface Attempt extends ClientInput {
  email: string;
  /** Undefined when `email` has no account. */
  userId: string | undefined;
  deviceToken?: string;
}

/** A phone that has signed in before has its own counter, even on a network that it shares with others. */
function getLimitsByKey(secret: string, kind: AttemptKind, attempt: Attempt): Map<string, number> {
  const { email, userId, clientAddress, deviceToken } = attempt;
  const { maxPerClient, maxPerAccount } = attemptLimits[kind];
  const hashKey = (scope: string) => hashSecret(secret, "attempt-key", `${kind}:${email}:${scope}`);

  if (userId && deviceToken && isDeviceTokenValid(secret, deviceToken, userId)) {
    return new Map([[hashKey("known-device"), maxPerClient]]);
  }
  // The client's counter is first, so that its refused attempts do not count for the account.
  return new Map([
    [hashKey(clientAddress), maxPerClient],
    [hashKey("account"), maxPerAccount]
  ]);
}

export function getAttemptLimiter(dependencies: Dependencies, kind: AttemptKind, attempt: Attempt) {
  const limitsByKey = getLimitsByKey(dependencies.settings.tokenSecret, kind, attempt);
  return createLimiter(dependencies, { kind, limitsByKey, windowMinutes: attemptLimits[kind].windowMinutes });
}
