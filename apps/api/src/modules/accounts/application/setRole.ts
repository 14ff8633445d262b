import type { Role, User } from "@rueda/shared/schemas/accounts";

import { AppError, createNotFoundError } from "../../../appError.ts";
import { runTransaction, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { publishAccessChange } from "../../../realtime/signals.ts";
import { lockStaffIds, updateUser } from "../infrastructure/userRepository.ts";

/** Locks the staff rows, so that two staff accounts cannot remove each other concurrently. */
export async function requireAnotherStaffAccount(transaction: Transaction, userId: string): Promise<void> {
  const staffIds = await lockStaffIds(transaction);
  if (staffIds.length === 1 && staffIds[0] === userId) {
    throw new AppError("LAST_STAFF_ACCOUNT", `user ${userId} is the last staff account`);
  }
}

export function setRole(
  { database }: Dependencies,
  { userId, role }: { userId: string; role: Role }
): Promise<User> {
  return runTransaction(database, async (transaction) => {
    if (role !== "staff") await requireAnotherStaffAccount(transaction, userId);
    const user = await updateUser(transaction, userId, { role });
    if (!user) throw createNotFoundError("user", userId);
    await publishAccessChange(transaction, userId);
    return user;
  });
}
