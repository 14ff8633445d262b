import type { AuthResult, ResetPasswordRequest } from "@rueda/shared/schemas/accounts";

import { AppError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { publishAccessChange } from "../../../realtime/signals.ts";
import { deleteUserAuthSessions } from "../infrastructure/authSessionRepository.ts";
import { consumePasswordReset } from "../infrastructure/passwordResetRepository.ts";
import { hashPassword } from "../infrastructure/passwords.ts";
import { hashSecret } from "../infrastructure/tokens.ts";
import { findUserByEmail, updateUser } from "../infrastructure/userRepository.ts";
import { getAttemptLimiter } from "./attemptLimits.ts";
import { startAuthSession } from "./authSessions.ts";

/** Ends every existing session of the account and starts a new one. */
export async function resetPassword(
  dependencies: Dependencies,
  { email, code, password }: ResetPasswordRequest
): Promise<AuthResult> {
  const { database, settings, clock } = dependencies;
  await getAttemptLimiter(dependencies, "resetCode", email).recordAttempt();
  const passwordHash = await hashPassword(password);
  const codeHash = hashSecret(settings.tokenSecret, "reset-code", code);

  const user = await runTransaction(database, async (transaction) => {
    const user = await findUserByEmail(transaction, email);
    if (!user || !(await consumePasswordReset(transaction, user.id, codeHash, clock.now()))) {
      throw new AppError("RESET_CODE_INVALID", "code is incorrect or has expired");
    }
    await updateUser(transaction, user.id, { passwordHash });
    await deleteUserAuthSessions(transaction, user.id);
    await publishAccessChange(transaction, user.id);
    return user;
  });

  await getAttemptLimiter(dependencies, "wrongPassword", email).resetAttempts();
  return startAuthSession(dependencies, user);
}
