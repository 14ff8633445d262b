import type { FavouriteIdsByEventId } from "../../programme/favouritesSlice";
import type { PersistedState } from "../migrations";

/** Version 1 kept favourites on the phone only, so each one is queued for upload. */
export function queueFavourites(state: PersistedState): PersistedState {
  const favourites = (state.favourites ?? {}) as FavouriteIdsByEventId;
  const favouriteChanges = Object.entries(favourites).flatMap(([eventId, sessionIds]) =>
    sessionIds.map((sessionId) => ({ eventId, sessionId, isFavourite: true }))
  );
  return { ...state, favouriteChanges };
}
