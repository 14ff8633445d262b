import { setTimeout } from "node:timers/promises";

import type { LoginRequest } from "@rueda/shared/schemas/accounts";

import { AppError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import { isDatabaseTimeout } from "../../../database/rows.ts";
import type { Dependencies } from "../../../dependencies.ts";
import {
  eraseAccount,
  lockRoles,
  requireCredentials,
  requireCurrentPassword,
  type ClientInput,
  type PasswordConfirmation
} from "../../accounts/index.ts";
import { reassignCollaboratorBookings } from "../../bookings/index.ts";
import { withdrawUserTransfers } from "../../bookingTransfers/index.ts";
import { removeUserWaitlistEntries } from "../../waitlist/index.ts";
import { shortenLockTimeout } from "../infrastructure/shortenLockTimeout.ts";
import { deletePersonalRecords } from "./deletePersonalRecords.ts";
import { reassignBookingsToStaff } from "./reassignBookingsToStaff.ts";
import { eraseContactIfSettled, withdrawUserBookings } from "./settleBookings.ts";

const MAX_ATTEMPT_COUNT = 10;
const RETRY_DELAY_MS = 100;

function runDeletionTransaction(dependencies: Dependencies, userId: string): Promise<void> {
  const now = dependencies.clock.now();
  return runTransaction(dependencies.database, async (transaction) => {
    await lockRoles(transaction);
    await shortenLockTimeout(transaction);
    // From here on, `lockActiveUser` makes other writes for this user wait, and then refuses them.
    await eraseAccount(transaction, userId, now);
    await reassignBookingsToStaff(transaction, dependencies, userId);
    await reassignCollaboratorBookings(transaction, dependencies, { collaboratorId: userId, actorId: null });
    await withdrawUserBookings(transaction, dependencies, userId);
    await withdrawUserTransfers(transaction, dependencies, userId);
    await removeUserWaitlistEntries(transaction, dependencies, userId);
    await eraseContactIfSettled(transaction, userId, now);
    await deletePersonalRecords(transaction, dependencies, userId);
  });
}

/**
 * A deletion spans the bookings, counters and chats of several events, so it cannot follow the lock order.
 * Instead of waiting for a lock while it holds others, it rolls back and starts again.
 */
async function deleteAccount(dependencies: Dependencies, userId: string): Promise<void> {
  for (let attemptCount = 1; attemptCount <= MAX_ATTEMPT_COUNT; attemptCount++) {
    try {
      return await runDeletionTransaction(dependencies, userId);
    } catch (error) {
      if (!isDatabaseTimeout(error)) throw error;
      await setTimeout(RETRY_DELAY_MS);
    }
  }
  throw new AppError("SERVER_BUSY", `rows of user ${userId} stayed locked for ${MAX_ATTEMPT_COUNT} attempts`);
}

export async function deleteSignedInAccount(
  dependencies: Dependencies,
  input: PasswordConfirmation
): Promise<void> {
  await requireCurrentPassword(dependencies, input);
  await deleteAccount(dependencies, input.user.id);
}

export async function deleteAccountByCredentials(
  dependencies: Dependencies,
  input: LoginRequest & ClientInput
): Promise<void> {
  const user = await requireCredentials(dependencies, input);
  await deleteAccount(dependencies, user.id);
}
