import { requireData, START_TIME, startEvent } from "../../support/harness.ts";
import { attendees, attendeesAndStaff, signedInUsers, staffOnly } from "../support/actors.ts";
import { targetEvent, targetRecord } from "../support/requests.ts";

const broadcasters = ["busCrew", "staff"];

const buildCoordinates = () => ({ lat: 36.5271, lng: -6.2886 });
const buildPointBody = () => ({ ...buildCoordinates(), kind: "class", name: "Main hall" });
const buildRouteBody = () => ({ name: "Airport" });
const buildStopBody = () => ({ ...buildCoordinates(), name: "Terminal", time: START_TIME });

function createVenuePoint({ staff, event }) {
  return requireData(staff.post(`/events/${event.id}/venue-points`, buildPointBody()));
}

function createBusRoute({ staff, event }) {
  return requireData(staff.post(`/events/${event.id}/bus-routes`, buildRouteBody()));
}

async function createBusStop(scenario) {
  const route = await createBusRoute(scenario);
  return requireData(scenario.staff.post(`/bus-routes/${route.id}/stops`, buildStopBody()));
}

async function createBroadcastingRoute(scenario, client) {
  const route = await createBusRoute(scenario);
  await requireData(client.put(`/bus-routes/${route.id}/broadcast`, buildCoordinates()));
  return route;
}

async function startLocationSharing({ event }, client) {
  await startEvent(event);
  await requireData(client.put(`/events/${event.id}/location-share`, { enabled: true }));
  return event;
}

export const mapCases = {
  "GET /events/:id/venue-points": { allowed: attendeesAndStaff, buildRequest: targetEvent() },
  "POST /events/:id/venue-points": { allowed: staffOnly, buildRequest: targetEvent(buildPointBody) },
  "PUT /venue-points/:id": {
    allowed: staffOnly,
    buildRequest: targetRecord(createVenuePoint, buildPointBody)
  },
  "DELETE /venue-points/:id": { allowed: staffOnly, buildRequest: targetRecord(createVenuePoint) },

  "GET /events/:id/bus-routes": { allowed: [...attendees, ...broadcasters], buildRequest: targetEvent() },
  "POST /events/:id/bus-routes": { allowed: staffOnly, buildRequest: targetEvent(buildRouteBody) },
  "PATCH /bus-routes/:id": { allowed: staffOnly, buildRequest: targetRecord(createBusRoute, buildRouteBody) },
  "DELETE /bus-routes/:id": { allowed: staffOnly, buildRequest: targetRecord(createBusRoute) },
  "POST /bus-routes/:id/return-route": {
    allowed: staffOnly,
    buildRequest: targetRecord(createBusRoute, () => ({ name: "Return", departureTime: START_TIME }))
  },
  "POST /bus-routes/:id/stops": {
    allowed: staffOnly,
    buildRequest: targetRecord(createBusRoute, buildStopBody)
  },
  "PUT /bus-stops/:id": { allowed: staffOnly, buildRequest: targetRecord(createBusStop, buildStopBody) },
  "DELETE /bus-stops/:id": { allowed: staffOnly, buildRequest: targetRecord(createBusStop) },
  "PUT /bus-routes/:id/broadcast": {
    allowed: broadcasters,
    buildRequest: targetRecord(createBusRoute, buildCoordinates)
  },
  "PUT /bus-routes/:id/position": {
    allowed: broadcasters,
    buildRequest: targetRecord(createBroadcastingRoute, buildCoordinates)
  },
  // It ends only the caller's own broadcast.
  "DELETE /bus-routes/:id/broadcast": { allowed: signedInUsers, buildRequest: targetRecord(createBusRoute) },

  "GET /me/location-shares": { allowed: signedInUsers },
  "PUT /events/:id/location-share": {
    allowed: attendees,
    buildRequest: targetRecord(
      ({ event }) => startEvent(event),
      () => ({ ...buildCoordinates(), enabled: true })
    )
  },
  "PUT /events/:id/location-share/position": {
    allowed: attendees,
    buildRequest: targetRecord(startLocationSharing, buildCoordinates)
  },
  // It lists only the caller's own connections.
  "GET /events/:id/locations": { allowed: signedInUsers, buildRequest: targetEvent() }
};
