import type { Dependencies } from "../../../dependencies.ts";
import { hashSecret } from "../infrastructure/tokens.ts";
import type { ClientInput } from "./attemptLimits.ts";
import { createLimiter } from "./createLimiter.ts";

const MAX_WRONG_GUESSES_PER_USER = 10;
/** A whole hotel can share one address, so this limit is higher and the window is short. */
const MAX_WRONG_GUESSES_PER_ADDRESS = 30;
const WINDOW_MINUTES = 5;

interface Guess extends ClientInput {
  kind: "accessLink" | "claimCode" | "discountCode";
  /** Undefined on a public route. */
  userId?: string;
}

/**
 * Runs `findRecord` unless the client has guessed wrong too often. An undefined result counts as a wrong
 * guess. It uses its own connection, so call it outside a transaction.
 */
export async function throttleGuess<Result>(
  dependencies: Dependencies,
  { kind, userId, clientAddress }: Guess,
  findRecord: () => Promise<Result | undefined>
): Promise<Result | undefined> {
  const hashKey = (scope: string) =>
    hashSecret(dependencies.settings.tokenSecret, "attempt-key", `${kind}:${scope}`);
  const limitsByKey = new Map<string, number>();
  if (userId) limitsByKey.set(hashKey(userId), MAX_WRONG_GUESSES_PER_USER);
  limitsByKey.set(hashKey(clientAddress), MAX_WRONG_GUESSES_PER_ADDRESS);
  const limiter = createLimiter(dependencies, { kind, limitsByKey, windowMinutes: WINDOW_MINUTES });

  await limiter.requireRemainingAttempt();
  const record = await findRecord();
  if (record === undefined) await limiter.recordAttempt();
  return record;
}
