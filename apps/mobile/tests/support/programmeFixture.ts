import { requireData } from "@rueda/dev-api/client/ApiClient";

import { renderApp } from "./renderApp";
import { setDeviceTime } from "./setDeviceTime";
import { fixtures } from "./testApi";

const BOOKING_TIME = "2027-03-01T11:00:00.000Z";

/** Saturday 3 April, 10:00 to 11:00 in Madrid. */
export const sonClass = {
  title: "Son",
  start: "2027-04-03T08:00:00.000Z",
  end: "2027-04-03T09:00:00.000Z",
  room: "Sala Habana",
  teacher: "Yanet Fuentes",
  level: "Beginner"
};

/** A confirmed booking, made on 1 March 2027, for a three-day Madrid event with `sessionRequests`. */
export async function createProgrammeFixture(sessionRequests, startDate = "2027-04-02") {
  await fixtures.setServerTime(BOOKING_TIME);
  setDeviceTime(BOOKING_TIME);
  const fixture = await fixtures.createConfirmedAttendee(await fixtures.createEventFixture({ startDate }));
  const path = `/events/${fixture.event.id}/programme`;
  const sessions = await Promise.all(
    sessionRequests.map((request) => requireData(fixtures.staff.post(path, request)))
  );

  return {
    ...fixture,
    path,
    sessions,
    listSessions: () => requireData(fixtures.staff.get(path)),
    openProgramme: (options = {}) => renderApp({ user: fixture.attendee, path, ...options })
  };
}
