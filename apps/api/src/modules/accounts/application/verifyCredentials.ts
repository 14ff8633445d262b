import type { LoginRequest, User } from "@rueda/shared/schemas/accounts";

import type { Dependencies } from "../../../dependencies.ts";
import { verifyPassword } from "../infrastructure/passwords.ts";
import { findCredentials } from "../infrastructure/userRepository.ts";
import { getAttemptLimiter } from "./attemptLimits.ts";

/** Returns the user, or null when the e-mail address or the password is wrong. */
export async function verifyCredentials(
  dependencies: Dependencies,
  { email, password }: LoginRequest
): Promise<User | null> {
  const limiter = getAttemptLimiter(dependencies, "wrongPassword", email);
  await limiter.requireRemainingAttempt();

  const credentials = await findCredentials(dependencies.database, email);
  if (!credentials || !(await verifyPassword(credentials.passwordHash, password))) {
    await limiter.recordAttempt();
    return null;
  }

  // Concurrent guesses all pass the first check. The second refuses a correct one past the limit.
  await limiter.requireRemainingAttempt();
  return credentials.user;
}
