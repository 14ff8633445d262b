import type { ResetPasswordRequest, SignInResult } from "@rueda/shared/schemas/accounts";

import { AppError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { publishAccessChange } from "../../../realtime/signals.ts";
import { deleteUserAuthSessions } from "../infrastructure/authSessionRepository.ts";
import { consumePasswordReset } from "../infrastructure/passwordResetRepository.ts";
import { hashPassword } from "../infrastructure/passwords.ts";
import { hashSecret } from "../infrastructure/tokens.ts";
import { findUserByEmail, updateUser } from "../infrastructure/userRepository.ts";
import type { AccountHooks } from "./accountHooks.ts";
import { getAttemptLimiter, type ClientInput } from "./attemptLimits.ts";
import { startAuthSession } from "./authSessions.ts";

/** Ends every existing session of the account and starts a new one. */
export async function resetPassword(
  dependencies: Dependencies,
  hooks: AccountHooks,
  input: ResetPasswordRequest & ClientInput
): Promise<SignInResult> {
  const { database, settings, clock } = dependencies;
  // First, so that a request that the hash queue refuses does not count as an attempt.
  const passwordHash = await hashPassword(input.password);
  const codeHash = hashSecret(settings.tokenSecret, "reset-code", input.code);

  const userId = (await findUserByEmail(database, input.email))?.id;
  const attempt = { ...input, userId };
  await getAttemptLimiter(dependencies, "resetCode", attempt).recordAttempt();
  await getAttemptLimiter(dependencies, "dailyResetCode", attempt).recordAttempt();

  const user = await runTransaction(database, async (transaction) => {
    // The user row is locked before the code's, as in every other transaction. A wrong code rolls it back.
    const updatedUser = userId && (await updateUser(transaction, userId, { passwordHash }));
    if (!updatedUser || !(await consumePasswordReset(transaction, updatedUser.id, codeHash, clock.now()))) {
      throw new AppError("RESET_CODE_INVALID", "code is incorrect or has expired");
    }
    await deleteUserAuthSessions(transaction, updatedUser.id);
    await hooks.onSignOut(transaction, updatedUser.id);
    await publishAccessChange(transaction, updatedUser.id);
    return updatedUser;
  });

  await getAttemptLimiter(dependencies, "wrongPassword", attempt).resetAttempts();
  return startAuthSession(dependencies, user);
}
