import type { PersistedState } from "../migrations";
import { mapCachedResponses } from "./mapCachedResponses";

function addVersions<Item extends object>(items: Item[]) {
  return items.map((item) => ({ ...item, version: 1 }));
}

/** Gives cached sessions, venue points, bus routes and stops the server's initial `version`. */
export function addScheduleVersions(state: PersistedState): PersistedState {
  const stateWithRoutes = mapCachedResponses(state, ["listBusRoutes"], (routes: { stops: object[] }[]) =>
    addVersions(routes).map((route) => ({ ...route, stops: addVersions(route.stops) }))
  );
  return mapCachedResponses<object[]>(stateWithRoutes, ["getProgramme", "listVenuePoints"], addVersions);
}
