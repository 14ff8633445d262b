import type { Dependencies } from "../../../dependencies.ts";
import { hashSecret } from "../infrastructure/tokens.ts";
import type { ClientInput } from "./attemptLimits.ts";
import { createLimiter } from "./createLimiter.ts";

const MAX_WRONG_GUESSES_PER_USER = 10;
/** A whole hotel can share one address, so this limit is higher and the window is short. */
const MAX_WRONG_GUESSES_PER_ADDRESS = 30;
const WINDOW_MINUTES = 5;

type Limit = [keyHash: string, maxAttemptCount: number];

interface Guess extends ClientInput {
  kind: "accessLink" | "claimCode" | "discountCode";
  /** Undefined on a public route. */
  userId?: string;
}

/**
 * Returns the result of `findRecord`, unless the client has guessed wrong too often. An undefined result
 * counts as a wrong guess. It uses its own connection, so call it outside a transaction.
 */
export async function throttleGuess<Result>(
  dependencies: Dependencies,
  { kind, userId, clientAddress }: Guess,
  findRecord: () => Promise<Result | undefined>
): Promise<Result | undefined> {
  const hashKey = (scope: string) =>
    hashSecret(dependencies.settings.tokenSecret, "attempt-key", `${kind}:${scope}`);
  const userLimits: Limit[] = userId ? [[hashKey(userId), MAX_WRONG_GUESSES_PER_USER]] : [];
  const allLimits: Limit[] = [...userLimits, [hashKey(clientAddress), MAX_WRONG_GUESSES_PER_ADDRESS]];
  const createGuessLimiter = (limits: Limit[]) =>
    createLimiter(dependencies, { kind, limitsByKey: new Map(limits), windowMinutes: WINDOW_MINUTES });

  const record = await findRecord();
  if (record === undefined) {
    await createGuessLimiter(allLimits).recordAttempt();
    return undefined;
  }

  // An access code has 80 bits, so the wrong guesses of others at the same address never block a valid one.
  await createGuessLimiter(kind === "discountCode" ? allLimits : userLimits).requireRemainingAttempt();
  return record;
}
