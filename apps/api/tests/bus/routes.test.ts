import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { createUser, getEvent, requireData, staff } from "../support/harness.ts";
import { createRoute, createRouteFixture, listRoutes } from "./busFixtures.ts";

const MORNING = "2027-07-17T08:00:00.000Z";
const EVENING = "2027-07-17T18:00:00.000Z";
const atocha = { name: "Madrid Atocha", lat: 40.4066, lng: -3.6903 };

function createStop(route, time) {
  return requireData(staff.post(`/bus-routes/${route.id}/stops`, { ...atocha, time }));
}

test("orders a route's stops by time", async () => {
  const { event, attendee, route } = await createRouteFixture();
  const lastStop = await createStop(route, EVENING);
  const firstStop = await createStop(route, MORNING);

  assert.deepEqual(await listRoutes(attendee, event), [{ ...route, stops: [firstStop, lastStop] }]);
});

test("orders routes by departure, with empty routes last", async () => {
  const { event, attendee } = await createRouteFixture();
  await createStop(await createRoute(event, "Evening"), EVENING);
  await createStop(await createRoute(event, "Morning"), MORNING);

  const routes = await listRoutes(attendee, event);

  assert.deepEqual(
    routes.map(({ name }) => name),
    ["Morning", "Evening", "From Madrid"]
  );
});

test("converts a stop's time to UTC", async () => {
  const { route } = await createRouteFixture();

  assert.equal((await createStop(route, "2027-07-17T10:00:00+02:00")).time, MORNING);
});

test("renames a route", async () => {
  const { event, route } = await createRouteFixture();

  await staff.patch(`/bus-routes/${route.id}`, { name: "From Sevilla" });

  assert.deepEqual(await listRoutes(staff, event), [{ ...route, name: "From Sevilla", version: 2 }]);
});

test("sets busEndsAt to the latest stop of concurrently edited routes", async () => {
  const { event, route } = await createRouteFixture();
  const returnRoute = await createRoute(event, "To Madrid");

  await Promise.all([createStop(returnRoute, EVENING), createStop(route, MORNING)]);

  assert.equal((await getEvent(event.id)).busEndsAt, EVENING);
});

test("recomputes busEndsAt when a stop moves earlier", async () => {
  const { event, route } = await createRouteFixture();
  const stop = await createStop(route, EVENING);

  await staff.put(`/bus-stops/${stop.id}`, { ...atocha, time: MORNING });

  assert.equal((await getEvent(event.id)).busEndsAt, MORNING);
});

test("recomputes busEndsAt when the last stop is deleted", async () => {
  const { event, route } = await createRouteFixture();
  await createStop(route, MORNING);
  const lastStop = await createStop(route, EVENING);

  await staff.delete(`/bus-stops/${lastStop.id}`);

  assert.equal((await getEvent(event.id)).busEndsAt, MORNING);
});

test("clears busEndsAt when the only route is deleted", async () => {
  const { event, route } = await createRouteFixture();
  await createStop(route, EVENING);

  await staff.delete(`/bus-routes/${route.id}`);

  assert.equal((await getEvent(event.id)).busEndsAt, null);
});

test("refuses the routes to a user without a booking", async () => {
  const { event } = await createRouteFixture();
  const user = await createUser();

  assert.equal((await user.get(`/events/${event.id}/bus-routes`)).error.code, "BOOKING_REQUIRED");
});

test("returns 404 for a stop on an unknown route", async () => {
  assert.equal(
    (await staff.post(`/bus-routes/${randomUUID()}/stops`, { ...atocha, time: MORNING })).status,
    404
  );
});
