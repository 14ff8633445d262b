import type { PersistedState } from "../migrations";
import { mapCachedResponses } from "./mapCachedResponses";

/** No stored record has version 0, so an edit of a cached copy conflicts instead of overwriting. */
const addVersion = (record: object) => ({ ...record, version: 0 });
const upgradeEvent = (event: object) => ({ ...addVersion(event), cancellationNote: null });

function upgradeEventDetail(event: { roomOptions: object[]; extras: object[] }) {
  return {
    ...upgradeEvent(event),
    roomOptions: event.roomOptions.map(addVersion),
    extras: event.extras.map(addVersion)
  };
}

function upgradeEmbeddedEvents(items: { event: object }[]) {
  return items.map((item) => ({ ...item, event: upgradeEvent(item.event) }));
}

export function addEventVersions(storedState: PersistedState): PersistedState {
  let state = mapCachedResponses(storedState, ["getEvent"], upgradeEventDetail);
  state = mapCachedResponses(state, ["getEvents"], (events: object[]) => events.map(upgradeEvent));
  state = mapCachedResponses(state, ["getMyBookings", "listCrewAssignments"], upgradeEmbeddedEvents);
  return mapCachedResponses(state, ["getRoomAssignment"], addVersion);
}
