import { createSeatedRoute } from "../../boarding/busFixtures.ts";
import { requireData } from "../../support/harness.ts";
import { targetEvent, targetRecord } from "../support/requests.ts";
import { buildCheckInBody, buildOfflineScansBody, buildScanBody } from "./checkInCases.ts";

const allowed = ["busCrew", "staff"];

async function createBookedRoute({ staff, event, booking }) {
  const route = await createSeatedRoute(staff, event, "From Madrid", ["Atocha"]);
  await requireData(staff.patch(`/bookings/${booking.id}`, { busStopIds: [route.stops[0].id] }));
  return route;
}

const targetRoute = (buildBody) => targetRecord(createBookedRoute, buildBody);

async function buildUndoRequest(scenario, client) {
  const route = await createBookedRoute(scenario);
  const body = buildScanBody(scenario);
  await requireData(client.post(`/bus-routes/${route.id}/boardings`, body));
  return { params: { id: route.id, boardingId: body.id } };
}

export const boardingCases = {
  "GET /events/:id/passengers": { allowed, buildRequest: targetEvent() },
  "GET /bus-routes/:id/passengers": { allowed, buildRequest: targetRoute() },
  "POST /bus-routes/:id/boardings": { allowed, buildRequest: targetRoute(buildScanBody) },
  "POST /bus-routes/:id/manual-boardings": { allowed, buildRequest: targetRoute(buildCheckInBody) },
  "POST /bus-routes/:id/offline-boardings": { allowed, buildRequest: targetRoute(buildOfflineScansBody) },
  "DELETE /bus-routes/:id/boardings/:boardingId": { allowed, buildRequest: buildUndoRequest }
};
