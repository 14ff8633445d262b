import type { SetRoleRequest, User } from "@rueda/shared/schemas/accounts";

import { AppError, createNotFoundError } from "../../../appError.ts";
import { runTransaction, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { publishAccessChange } from "../../../realtime/signals.ts";
import { findUser, listStaffIds, lockRoles, updateUser } from "../infrastructure/userRepository.ts";
import type { AccountHooks } from "./accountHooks.ts";

/** Call it under `lockRoles`, so that two staff accounts cannot remove each other concurrently. */
export async function requireAnotherStaffAccount(transaction: Transaction, userId: string): Promise<void> {
  const staffIds = await listStaffIds(transaction);
  if (staffIds.length === 1 && staffIds[0] === userId) {
    throw new AppError("LAST_STAFF_ACCOUNT", `user ${userId} is the last staff account`);
  }
}

export function setRole(
  dependencies: Dependencies,
  hooks: AccountHooks,
  { userId, actorId, role, expectedRole }: SetRoleRequest & { userId: string; actorId: string }
): Promise<User> {
  return runTransaction(dependencies.database, async (transaction) => {
    await lockRoles(transaction);
    const user = await findUser(transaction, userId);
    if (!user) throw createNotFoundError("user", userId);
    if (user.role === role) return user;
    if (expectedRole && expectedRole !== user.role) {
      throw new AppError("VERSION_CONFLICT", `role ${user.role} differs from expectedRole ${expectedRole}`);
    }

    await requireAnotherStaffAccount(transaction, userId);
    await updateUser(transaction, userId, { role });
    if (role === "attendee")
      await hooks.onDemotion(transaction, dependencies, { collaboratorId: userId, actorId });
    await publishAccessChange(transaction, userId);
    return { ...user, role };
  });
}
