import type { User } from "@rueda/shared/schemas/accounts";

import { AppError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { eraseAccount, verifyCredentials } from "../../accounts/index.ts";
import { deleteUserBlocks, deleteUserConnections } from "../../attendees/index.ts";
import { clearRoommateNames } from "../../bookings/index.ts";
import { endBroadcasts } from "../../bus/index.ts";
import { withdrawUserTransfers } from "../../bookingTransfers/index.ts";
import { deleteUserChatData } from "../../chat/index.ts";
import { deleteUserDuties } from "../../events/index.ts";
import { deleteUserLocationShares } from "../../locations/index.ts";
import { deleteUserNotifications } from "../../notifications/index.ts";
import { deleteUserPhotos } from "../../photos/index.ts";
import { removeUserWaitlistEntries } from "../../waitlist/index.ts";

/** Removes the user's personal data. Bookings, payments and receipts remain as financial records. */
export async function deleteAccount(
  dependencies: Dependencies,
  { user, password }: { user: User; password: string }
): Promise<void> {
  if (!(await verifyCredentials(dependencies, { email: user.email, password }))) {
    throw new AppError("PASSWORD_INCORRECT", "password is incorrect");
  }

  await runTransaction(dependencies.database, async (transaction) => {
    await eraseAccount(transaction, user.id, dependencies.clock.now());
    await clearRoommateNames(transaction, user.id);
    await deleteUserBlocks(transaction, user.id);
    await deleteUserConnections(transaction, user.id);
    await deleteUserDuties(transaction, user.id);
    await endBroadcasts(transaction, user.id);
    await deleteUserLocationShares(transaction, user.id);
    await deleteUserNotifications(transaction, user.id);
    await deleteUserPhotos(transaction, user.id);
    await withdrawUserTransfers(transaction, user.id);
    await removeUserWaitlistEntries(transaction, dependencies, user.id);
    // Last, because it locks the user's chats until the commit.
    await deleteUserChatData(transaction, user.id, dependencies.clock.now());
  });
}
