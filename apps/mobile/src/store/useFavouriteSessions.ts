import type { ProgrammeSession } from "@rueda/shared/schemas/programme";

import { selectFavouriteIdsByEventId } from "./favouritesSlice";
import { useAppSelector } from "./hooks";

/** The favourites among `sessions`. */
export function useFavouriteSessions(sessions: ProgrammeSession[]): ProgrammeSession[] {
  const favouriteIdsByEventId = useAppSelector(selectFavouriteIdsByEventId);
  return sessions.filter(({ id, eventId }) => favouriteIdsByEventId[eventId]?.includes(id));
}
