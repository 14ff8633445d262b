import assert from "node:assert/strict";
import { test } from "node:test";

import {
  advanceClock,
  cancelBooking,
  createUser,
  requireData,
  SocketClient,
  staff,
  startSecondApi
} from "../support/harness.ts";
import { createRoute, createRouteFixture, listRoutes } from "./busFixtures.ts";

const madrid = { lat: 40.4066, lng: -3.6903 };
const albacete = { lat: 38.9998, lng: -1.8484 };

function startBroadcast(user, route, options = {}) {
  return user.put(`/bus-routes/${route.id}/broadcast`, { ...madrid, ...options });
}

function sendPosition(user, route) {
  return user.put(`/bus-routes/${route.id}/position`, albacete);
}

async function createCrewMember(event, duty) {
  const member = await createUser({ name: "Paco Ruiz" });
  await requireData(staff.put(`/events/${event.id}/crew/${duty}/${member.id}`));
  return member;
}

/** A route that a bus crew member is broadcasting. */
async function createBroadcastFixture() {
  const fixture = await createRouteFixture();
  const driver = await createCrewMember(fixture.event, "bus");
  return { ...fixture, driver, position: await requireData(startBroadcast(driver, fixture.route)) };
}

test("lists the latest position", async () => {
  const { event, route, driver, attendee } = await createBroadcastFixture();

  const { at } = await requireData(sendPosition(driver, route));

  const [{ position }] = await listRoutes(attendee, event);
  assert.deepEqual(position, { ...albacete, at });
});

test("keeps one position per route", async () => {
  const { event, attendee } = await createBroadcastFixture();

  await startBroadcast(staff, await createRoute(event, "To Madrid"), albacete);

  const routes = await listRoutes(attendee, event);
  assert.deepEqual(
    routes.map(({ position }) => position.lat),
    [madrid.lat, albacete.lat]
  );
});

test("names the broadcaster to staff but not to attendees", async () => {
  const { event, attendee } = await createBroadcastFixture();

  const [staffView] = await listRoutes(staff, event);
  const [attendeeView] = await listRoutes(attendee, event);

  assert.equal(staffView.broadcaster.name, "Paco Ruiz");
  assert.equal(attendeeView.broadcaster, null);
});

test("delivers bus_position to a subscriber on another API instance", async (testContext) => {
  const { event, route, driver, attendee } = await createBroadcastFixture();
  const channel = `bus:${event.id}`;
  const socket = await SocketClient.open(attendee, (await startSecondApi(testContext)).url);
  await socket.subscribe(channel);

  const position = await requireData(sendPosition(driver, route));

  assert.deepEqual(await socket.waitForFrame("bus_position"), {
    type: "bus_position",
    channel,
    eventId: event.id,
    routeId: route.id,
    ...position
  });
});

test("refuses the bus channel to a user without a booking", async () => {
  const { event } = await createRouteFixture();
  const socket = await SocketClient.open(await createUser());

  assert.equal((await socket.subscribe(`bus:${event.id}`)).code, "BOOKING_REQUIRED");
});

test("unsubscribes an attendee whose booking is cancelled", async () => {
  const fixture = await createRouteFixture();
  const channel = `bus:${fixture.event.id}`;
  const socket = await SocketClient.open(fixture.attendee);
  await socket.subscribe(channel);

  await cancelBooking(fixture);

  assert.equal((await socket.waitForFrame("unsubscribed")).channel, channel);
});

test("refuses a second broadcaster, naming the first", async () => {
  const { route } = await createBroadcastFixture();

  const { error } = await startBroadcast(staff, route);

  assert.partialDeepStrictEqual(error, { code: "BUS_ROUTE_HAS_BROADCASTER", details: { name: "Paco Ruiz" } });
});

test("accepts one of two concurrent broadcasters", async () => {
  const { event, route } = await createRouteFixture();
  const driver = await createCrewMember(event, "bus");

  const responses = await Promise.all([startBroadcast(driver, route), startBroadcast(staff, route)]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});

test("refuses positions from the previous broadcaster after takeOver", async () => {
  const { route, driver } = await createBroadcastFixture();

  await startBroadcast(staff, route, { takeOver: true });

  assert.equal((await sendPosition(driver, route)).error.code, "NOT_BUS_BROADCASTER");
});

test("accepts a new broadcaster once the position is stale", async () => {
  const { route } = await createBroadcastFixture();

  advanceClock({ minutes: 11 });

  assert.equal((await startBroadcast(staff, route)).status, 200);
});

test("keeps the last position after the broadcast stops", async () => {
  const { event, route, driver, position } = await createBroadcastFixture();

  await driver.delete(`/bus-routes/${route.id}/broadcast`);

  assert.deepEqual(await listRoutes(staff, event), [{ ...route, position, broadcaster: null }]);
});

test("ignores a stop request from anyone but the broadcaster", async () => {
  const { route, driver, attendee } = await createBroadcastFixture();

  await attendee.delete(`/bus-routes/${route.id}/broadcast`);

  assert.equal((await sendPosition(driver, route)).status, 200);
});

test("refuses a broadcast from an attendee", async () => {
  const { route, attendee } = await createRouteFixture();

  assert.equal((await startBroadcast(attendee, route)).error.code, "FORBIDDEN");
});

test("refuses a broadcast from door crew", async () => {
  const { event, route } = await createRouteFixture();

  assert.equal((await startBroadcast(await createCrewMember(event, "door"), route)).error.code, "FORBIDDEN");
});

test("refuses a broadcast from another event's bus crew", async () => {
  const { driver } = await createBroadcastFixture();
  const { route } = await createRouteFixture();

  assert.equal((await startBroadcast(driver, route)).error.code, "FORBIDDEN");
});

test("refuses route edits from bus crew", async () => {
  const { route, driver } = await createBroadcastFixture();

  assert.equal((await driver.delete(`/bus-routes/${route.id}`)).error.code, "FORBIDDEN");
});
