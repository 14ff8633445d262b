import type { ChangeFavouritesRequest, Favourite } from "@rueda/shared/schemas/favourites";

import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireActiveUser } from "../../accounts/index.ts";
import { deleteFavourites, insertFavourites, listFavourites } from "../infrastructure/favouriteRepository.ts";

/** Returns all of the user's favourites. */
export function changeFavourites(
  { database }: Dependencies,
  { userId, changes }: ChangeFavouritesRequest & { userId: string }
): Promise<Favourite[]> {
  const listSessionIds = (isFavourite: boolean) =>
    changes.filter((change) => change.isFavourite === isFavourite).map((change) => change.sessionId);

  return runTransaction(database, async (transaction) => {
    await requireActiveUser(transaction, userId);
    await deleteFavourites(transaction, userId, listSessionIds(false));
    await insertFavourites(transaction, userId, listSessionIds(true));
    return listFavourites(transaction, userId);
  });
}
