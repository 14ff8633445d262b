import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";

import { countBy } from "es-toolkit";

import {
  buildCheckInRequest,
  buildOfflineScan,
  createGuestFixture,
  scanBooking
} from "../checkIn/doorFixtures.ts";
import {
  cancelBooking,
  createEventFixture,
  requireData,
  runConcurrently,
  staff,
  START_TIME
} from "../support/harness.ts";
import { createSeatedRoute } from "./busFixtures.ts";

/** An event with two routes, and a confirmed booking with a seat on `route`. */
async function createPassengerFixture({ hasReturnSeat = false, ...bookingOptions } = {}) {
  const eventFixture = await createEventFixture();
  const route = await createSeatedRoute(staff, eventFixture.event, "From Madrid", ["Atocha"]);
  const returnRoute = await createSeatedRoute(staff, eventFixture.event, "To Madrid", ["Hotel"]);
  const busStopIds = (hasReturnSeat ? [route, returnRoute] : [route]).map(({ stops }) => stops[0].id);
  return {
    ...(await createGuestFixture({ eventFixture, busStopIds, ...bookingOptions })),
    route,
    returnRoute
  };
}

function postBoarding({ route, booking }, fields = {}) {
  return staff.post(`/bus-routes/${route.id}/boardings`, {
    id: randomUUID(),
    qrToken: booking.qrToken,
    ...fields
  });
}

function boardPassenger(fixture, fields) {
  return requireData(postBoarding(fixture, fields));
}

function uploadBoardings(route, scans) {
  return requireData(staff.post(`/bus-routes/${route.id}/offline-boardings`, { sentAt: START_TIME, scans }));
}

function undoBoarding(route, boardingId) {
  return requireData(staff.delete(`/bus-routes/${route.id}/boardings/${boardingId}`));
}

function listPassengers(route) {
  return requireData(staff.get(`/bus-routes/${route.id}/passengers`));
}

describe("POST /bus-routes/:id/boardings", () => {
  test("returns valid for one of 8 concurrent scans and used for the rest", async () => {
    const fixture = await createPassengerFixture();

    const outcomes = await runConcurrently(8, () => boardPassenger(fixture));

    assert.deepEqual(
      countBy(outcomes, ({ result }) => result),
      { valid: 1, used: 7 }
    );
  });

  test("returns the first outcome for a repeated id", async () => {
    const fixture = await createPassengerFixture();
    const id = randomUUID();
    const firstOutcome = await boardPassenger(fixture, { id });

    assert.deepEqual(await boardPassenger(fixture, { id }), firstOutcome);
  });

  test("rejects a reused id with another code", async () => {
    const fixture = await createPassengerFixture();
    const id = randomUUID();
    await boardPassenger(fixture, { id });

    assert.equal((await postBoarding(fixture, { id, qrToken: "other" })).error.code, "IDEMPOTENCY_CONFLICT");
  });

  test("leaves the code valid for entry", async () => {
    const fixture = await createPassengerFixture();

    await boardPassenger(fixture);

    assert.equal((await requireData(scanBooking(fixture.booking))).result, "valid");
  });

  test("accepts the code on the return route after the outbound boarding and the entry", async () => {
    const { booking, route, returnRoute } = await createPassengerFixture({ hasReturnSeat: true });
    await boardPassenger({ booking, route });
    await scanBooking(booking);

    assert.equal((await boardPassenger({ booking, route: returnRoute })).result, "valid");
  });

  test("names the route and stop of another bus's passenger", async () => {
    const { booking, returnRoute } = await createPassengerFixture();

    assert.partialDeepStrictEqual(await boardPassenger({ booking, route: returnRoute }), {
      result: "invalid",
      reason: "other_route",
      passenger: { seats: [{ routeName: "From Madrid", stop: { name: "Atocha" }, boarding: null }] }
    });
  });

  test("refuses a booking without a seat and omits its phone number", async () => {
    const outcome = await boardPassenger(await createPassengerFixture({ busStopIds: [] }));

    assert.partialDeepStrictEqual(outcome, { reason: "no_seat", passenger: { contact: null } });
  });

  test("refuses an unpaid booking", async () => {
    assert.equal((await boardPassenger(await createPassengerFixture({ paidCents: 0 }))).reason, "unpaid");
  });

  test("refuses another event's code and discloses no name", async () => {
    const { route } = await createPassengerFixture();
    const { booking } = await createGuestFixture();

    assert.deepEqual(await boardPassenger({ route, booking }), { result: "invalid", reason: "other_event" });
  });

  test("refuses a list item whose tokenHash is outdated", async () => {
    const { route, booking } = await createPassengerFixture();
    const body = buildCheckInRequest({ ...booking, qrToken: "replaced" });

    const outcome = await requireData(staff.post(`/bus-routes/${route.id}/manual-boardings`, body));

    assert.equal(outcome.reason, "unknown_code");
  });
});

describe("passenger lists", () => {
  test("lists a passenger on their own route only", async () => {
    const { route, returnRoute } = await createPassengerFixture();

    assert.equal((await listPassengers(route)).length, 1);
    assert.deepEqual(await listPassengers(returnRoute), []);
  });

  test("keeps a cancelled passenger in the event's list, without a seat", async () => {
    const fixture = await createPassengerFixture();

    await cancelBooking(fixture);

    const [{ status, seats }] = await requireData(staff.get(`/events/${fixture.event.id}/passengers`));
    assert.deepEqual({ status, seats }, { status: "cancelled", seats: [] });
  });

  test("gives the booker as the contact of a passenger without a phone number", async () => {
    const { collaborator, roomOption, returnRoute } = await createPassengerFixture();
    await requireData(
      collaborator.createBooking({
        roomOptionId: roomOption.id,
        method: "cash",
        attendee: { name: "Pau Roig" },
        busStopIds: [returnRoute.stops[0].id]
      })
    );

    const [{ contact }] = await listPassengers(returnRoute);

    assert.deepEqual(contact, { name: collaborator.user.name, phone: collaborator.user.phone });
  });
});

describe("offline boardings and undo", () => {
  test("keeps the earliest boarding of two offline phones", async () => {
    const { route, booking } = await createPassengerFixture();
    const earlierScan = buildOfflineScan(booking, { ageMinutes: 10 });
    await uploadBoardings(route, [buildOfflineScan(booking, { ageMinutes: 5 })]);

    const [{ seats }] = await uploadBoardings(route, [earlierScan]);

    assert.deepEqual(seats[0].boarding, { id: earlierScan.id, boardedAt: earlierScan.scannedAt });
  });

  test("ignores the repeat of an upload that was undone", async () => {
    const { route, booking } = await createPassengerFixture();
    const scan = buildOfflineScan(booking);
    await uploadBoardings(route, [{ ...scan, isUndone: true }]);

    const [{ seats }] = await uploadBoardings(route, [scan]);

    assert.equal(seats[0].boarding, null);
  });

  test("undoes the duplicates of a boarding with it", async () => {
    const { route, booking } = await createPassengerFixture();
    const scans = [buildOfflineScan(booking), buildOfflineScan(booking)];
    await uploadBoardings(route, scans);

    const { seats } = await undoBoarding(route, scans[0].id);

    assert.equal(seats[0].boarding, null);
  });

  test("keeps a later boarding when an undo is repeated", async () => {
    const fixture = await createPassengerFixture();
    const [firstId, laterId] = [randomUUID(), randomUUID()];
    await boardPassenger(fixture, { id: firstId });
    await undoBoarding(fixture.route, firstId);
    await boardPassenger(fixture, { id: laterId });

    const { seats } = await undoBoarding(fixture.route, firstId);

    assert.equal(seats[0].boarding.id, laterId);
  });
});
