import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { deleteUserBlocks, deleteUserConnections } from "../../attendees/index.ts";
import { clearRoommateNames, deleteUserAnswers } from "../../bookings/index.ts";
import { endBroadcasts } from "../../busSchedule/index.ts";
import { deleteUserChatData } from "../../chat/index.ts";
import { deleteUserDuties } from "../../events/index.ts";
import { deleteUserLocationShares } from "../../locations/index.ts";
import { deleteUserNotifications } from "../../notifications/index.ts";
import { deleteUserPhotos } from "../../photos/index.ts";
import { deleteUserFavourites } from "../../programme/index.ts";

/** Deletes the user's rows that are not financial records. It can be repeated. */
export async function deletePersonalRecords(
  transaction: Transaction,
  dependencies: Dependencies,
  userId: string
): Promise<void> {
  await clearRoommateNames(transaction, userId);
  await deleteUserAnswers(transaction, userId);
  await deleteUserBlocks(transaction, userId);
  await deleteUserConnections(transaction, userId);
  await deleteUserDuties(transaction, userId);
  await deleteUserFavourites(transaction, userId);
  await endBroadcasts(transaction, userId);
  await deleteUserLocationShares(transaction, userId);
  await deleteUserNotifications(transaction, userId);
  // Late, because it locks the user's chats until the commit. It copies the photos of reported messages.
  await deleteUserChatData(transaction, userId, dependencies.clock.now());
  await deleteUserPhotos(transaction, userId);
}
