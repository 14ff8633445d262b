import type { PersistedState } from "../migrations";
import { mapCachedResponses } from "./mapCachedResponses";

function upgradeEvent(event: object) {
  return { hasQuestions: false, answerLeadDays: 0, asksDanceRole: false, maxRoleImbalance: null, ...event };
}

export function addQuestionFields(storedState: PersistedState): PersistedState {
  let state = mapCachedResponses(storedState, ["getEvents"], (events: object[]) => events.map(upgradeEvent));
  state = mapCachedResponses(state, ["getEvent"], (event: object) => ({
    questions: [],
    roleAllowance: null,
    ...upgradeEvent(event)
  }));
  state = mapCachedResponses(state, ["listCrewAssignments"], (assignments: { event: object }[]) =>
    assignments.map((assignment) => ({ ...assignment, event: upgradeEvent(assignment.event) }))
  );
  state = mapCachedResponses(state, ["getMyWaitlistEntries"], (entries: object[]) =>
    entries.map((entry) => ({ roomOptionName: null, danceRole: null, ...entry }))
  );
  return mapCachedResponses(state, ["getMyBookings"], (bookings: { event: object }[]) =>
    bookings.map((booking) => ({ danceRole: null, ...booking, event: upgradeEvent(booking.event) }))
  );
}
