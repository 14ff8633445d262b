import { MAX_FAVOURITE_CHANGES } from "@rueda/shared/schemas/favourites";

import { useChangeFavouritesMutation, useListFavouritesQuery } from "../api/favouritesApi";
import { useCachedEntryBookings } from "../hooks/checkIn/useCachedEntryBookings";
import { useAppSelector } from "../hooks/useAppStore";
import { useForegroundInterval } from "../hooks/useForegroundInterval";
import { useNetworkStatus } from "../hooks/useNetworkStatus";
import { selectFavouriteChanges, type FavouriteChange } from "../store/programme/favouriteChangesSlice";

const RETRY_INTERVAL_MS = 5_000;

function FavouriteUploader({ changes }: { changes: FavouriteChange[] }) {
  const [changeFavourites, { isLoading }] = useChangeFavouritesMutation();

  useForegroundInterval(async () => {
    if (!isLoading) await changeFavourites({ changes: changes.slice(0, MAX_FAVOURITE_CHANGES) });
  }, RETRY_INTERVAL_MS);

  return null;
}

/** Uploads queued changes, and fetches the favourites of a user whose booked event has a programme. */
export function FavouriteSyncTask() {
  const { isOffline } = useNetworkStatus();
  const changes = useAppSelector(selectFavouriteChanges);
  const hasProgramme = useCachedEntryBookings().some(({ event }) => event.programmeEndsAt !== null);
  useListFavouritesQuery(undefined, { skip: !hasProgramme });

  return changes.length > 0 && !isOffline ? <FavouriteUploader changes={changes} /> : null;
}
