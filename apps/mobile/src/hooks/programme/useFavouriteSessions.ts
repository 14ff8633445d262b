import type { ProgrammeSession } from "@rueda/shared/schemas/programme";

import { useListFavouritesQuery } from "../../api/favouritesApi";
import { selectFavouriteIdsByEventId } from "../../store/programme/favouritesSlice";
import { useAppSelector } from "../useAppStore";

/** The favourites among `sessions`. */
export function useFavouriteSessions(sessions: ProgrammeSession[]): ProgrammeSession[] {
  useListFavouritesQuery(undefined, { skip: sessions.length === 0 });
  const favouriteIdsByEventId = useAppSelector(selectFavouriteIdsByEventId);
  return sessions.filter(({ id, eventId }) => favouriteIdsByEventId[eventId]?.includes(id));
}
