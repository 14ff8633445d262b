import type { LoginRequest, User } from "@rueda/shared/schemas/accounts";

import { AppError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { verifyPassword } from "../infrastructure/passwords.ts";
import { findCredentials } from "../infrastructure/userRepository.ts";
import { getAttemptLimiter, type ClientInput } from "./attemptLimits.ts";

export interface PasswordConfirmation extends ClientInput {
  user: User;
  password: string;
}

/** The only password check, so that one throttle covers them all. Returns null for wrong credentials. */
export async function verifyCredentials(
  dependencies: Dependencies,
  input: LoginRequest & ClientInput
): Promise<User | null> {
  const credentials = await findCredentials(dependencies.database, input.email);
  const limiter = getAttemptLimiter(dependencies, "wrongPassword", {
    ...input,
    userId: credentials?.user.id
  });
  await limiter.requireRemainingAttempt();

  if (!credentials || !(await verifyPassword(credentials.passwordHash, input.password))) {
    await limiter.recordAttempt();
    return null;
  }

  // Concurrent guesses all pass the first check. The second refuses a correct one past the limit.
  await limiter.requireRemainingAttempt();
  return credentials.user;
}

export async function requireCredentials(
  dependencies: Dependencies,
  input: LoginRequest & ClientInput
): Promise<User> {
  const user = await verifyCredentials(dependencies, input);
  if (!user) throw new AppError("INVALID_CREDENTIALS", "email or password is incorrect");
  return user;
}

/** For a signed-in user, to whom a 401 would mean that the session has ended. */
export async function requireCurrentPassword(
  dependencies: Dependencies,
  { user, password, clientAddress }: PasswordConfirmation
): Promise<void> {
  if (!(await verifyCredentials(dependencies, { email: user.email, password, clientAddress }))) {
    throw new AppError("PASSWORD_INCORRECT", "password is incorrect");
  }
}
