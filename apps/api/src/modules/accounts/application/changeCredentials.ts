import type { ChangeEmailRequest, ChangePasswordRequest, User } from "@rueda/shared/schemas/accounts";

import { createNotFoundError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import { isUniqueViolation } from "../../../database/rows.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { publishAccessChange } from "../../../realtime/signals.ts";
import { deleteOtherAuthSessions, type Identity } from "../infrastructure/authSessionRepository.ts";
import { deletePasswordReset } from "../infrastructure/passwordResetRepository.ts";
import { hashPassword } from "../infrastructure/passwords.ts";
import { updateUser } from "../infrastructure/userRepository.ts";
import type { AccountHooks } from "./accountHooks.ts";
import { createEmailTakenError } from "./createAccount.ts";
import { requireCurrentPassword, type PasswordConfirmation } from "./verifyCredentials.ts";

/** Also revokes a reset code that was sent to the previous address. */
export async function changeEmail(
  dependencies: Dependencies,
  input: ChangeEmailRequest & PasswordConfirmation
): Promise<User> {
  const { user, email } = input;
  await requireCurrentPassword(dependencies, input);

  return runTransaction(dependencies.database, async (transaction) => {
    const updatedUser = await updateUser(transaction, user.id, { email }).catch((error: unknown) => {
      throw isUniqueViolation(error) ? createEmailTakenError(email) : error;
    });
    if (!updatedUser) throw createNotFoundError("user", user.id);
    await deletePasswordReset(transaction, user.id);
    return updatedUser;
  });
}

/** Ends every session except the requesting one. */
export async function changePassword(
  dependencies: Dependencies,
  hooks: AccountHooks,
  input: ChangePasswordRequest & PasswordConfirmation & Identity
): Promise<void> {
  const { user, newPassword } = input;
  await requireCurrentPassword(dependencies, input);
  const passwordHash = await hashPassword(newPassword);

  await runTransaction(dependencies.database, async (transaction) => {
    if (!(await updateUser(transaction, user.id, { passwordHash })))
      throw createNotFoundError("user", user.id);
    await deletePasswordReset(transaction, user.id);
    if ((await deleteOtherAuthSessions(transaction, input)) === 0) return;
    await hooks.onSignOut(transaction, user.id);
    await publishAccessChange(transaction, user.id);
  });
}
