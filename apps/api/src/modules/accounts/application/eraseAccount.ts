import type { Transaction } from "../../../database/connection.ts";
import { publishAccessChange } from "../../../realtime/signals.ts";
import { deleteUserAuthSessions } from "../infrastructure/authSessionRepository.ts";
import { updateUser } from "../infrastructure/userRepository.ts";
import { requireAnotherStaffAccount } from "./setRole.ts";

/** Blanks the user's row and ends every session. */
export async function eraseAccount(transaction: Transaction, userId: string, now: Date): Promise<void> {
  await requireAnotherStaffAccount(transaction, userId);
  await updateUser(transaction, userId, {
    // Unique, and not an address that anyone can sign in with.
    email: `deleted:${userId}`,
    passwordHash: "",
    name: "",
    phone: "",
    city: null,
    photoUrl: null,
    role: "attendee",
    listed: false,
    deletedAt: now.toISOString()
  });
  await deleteUserAuthSessions(transaction, userId);
  await publishAccessChange(transaction, userId);
}
