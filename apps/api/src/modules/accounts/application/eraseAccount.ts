import type { Transaction } from "../../../database/connection.ts";
import { publishAccessChange } from "../../../realtime/signals.ts";
import { deleteUserAuthSessions } from "../infrastructure/authSessionRepository.ts";
import { deletePasswordReset } from "../infrastructure/passwordResetRepository.ts";
import { updateUser } from "../infrastructure/userRepository.ts";
import { requireAnotherStaffAccount } from "./setRole.ts";

/** Blanks the user's row, except `name` and `phone`, and ends every session. Call it under `lockRoles`. */
export async function eraseAccount(transaction: Transaction, userId: string, now: Date): Promise<void> {
  await requireAnotherStaffAccount(transaction, userId);
  await updateUser(transaction, userId, {
    email: "",
    passwordHash: "",
    city: null,
    photoUrl: null,
    role: "attendee",
    listed: false,
    isSubscribedToNewEvents: false,
    deletedAt: now.toISOString()
  });
  await deletePasswordReset(transaction, userId);
  await deleteUserAuthSessions(transaction, userId);
  await publishAccessChange(transaction, userId);
}
