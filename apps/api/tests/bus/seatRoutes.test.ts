import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";

import { isBoardingPeriod } from "@rueda/shared/rules/busStops";

import { listNotifications } from "../bookingLinks/linkFixtures.ts";
import { addSeat, cancelAsStaff, createSeatRoute, listBookedSeats } from "../bookings/salesFixtures.ts";
import { fetchExport, readCsvExport, readXlsxExport } from "../reports/exportFiles.ts";
import { createBookingFixture, createUser, fakes, getEvent, requireData, staff } from "../support/harness.ts";
import { listRoutes } from "./busFixtures.ts";
import { createPassengerFixture, updateStop } from "./passengerFixtures.ts";

function duplicateEvent(event) {
  return requireData(
    staff.post(`/events/${event.id}/duplicate`, { name: "Winter", startDate: "2027-12-03" })
  );
}

test("returns the route for a PATCH of seatCount alone", async () => {
  const { route } = await createPassengerFixture();

  const { data } = await staff.patch(`/bus-routes/${route.id}`, { seatCount: 1 });

  assert.partialDeepStrictEqual(data, { name: "From Madrid", seatCount: 1, booked: 1, priceCents: 3_500 });
});

describe("return route", () => {
  const request = { name: "To Madrid", departureTime: "2027-07-11T21:45:00.000Z" };
  const createReturnRoute = (route, fields) =>
    staff.post(`/bus-routes/${route.id}/return-route`, { ...request, ...fields });

  test("has the outbound seats, price and stops in reverse, and no passenger", async () => {
    const { route } = await createPassengerFixture();

    assert.partialDeepStrictEqual(await requireData(createReturnRoute(route)), {
      seatCount: 10,
      priceCents: 3_500,
      booked: 0,
      stops: [
        { name: "Getafe", time: "2027-07-11T21:45:00.000Z" },
        { name: "Atocha", time: "2027-07-11T22:15:00.000Z" }
      ]
    });
  });

  test("returns the first result for a repeated id", async () => {
    const { route } = await createPassengerFixture();
    const returnRoute = await requireData(createReturnRoute(route));

    assert.deepEqual(await requireData(createReturnRoute(route, { id: returnRoute.id })), returnRoute);
  });

  test("rejects a reused id with another departureTime", async () => {
    const { route } = await createPassengerFixture();
    const { id } = await requireData(createReturnRoute(route));

    const { error } = await createReturnRoute(route, { id, departureTime: "2027-07-12T09:00:00Z" });

    assert.equal(error.code, "IDEMPOTENCY_CONFLICT");
  });
});

describe("deletion with passengers", () => {
  for (const recordName of ["stop", "route"]) {
    const getPath = (fixture) => `/bus-${recordName}s/${fixture[recordName].id}`;

    test(`rejects a ${recordName} without replacementStopId`, async () => {
      const { error } = await staff.delete(getPath(await createPassengerFixture()));

      assert.partialDeepStrictEqual(error, { code: "BUS_HAS_PASSENGERS", details: { passengerCount: 1 } });
    });

    test(`rejects an outdated expectedVersion of the ${recordName}`, async () => {
      const { error } = await staff.delete(`${getPath(await createPassengerFixture())}?expectedVersion=0`);

      assert.equal(error.code, "VERSION_CONFLICT");
    });

    test(`rejects a replacementStopId that is deleted with the ${recordName}`, async () => {
      const fixture = await createPassengerFixture();

      const { error } = await staff.delete(`${getPath(fixture)}?replacementStopId=${fixture.stop.id}`);

      assert.equal(error.code, "VALIDATION_FAILED");
    });

    test(`accepts exactly one of a sale and the concurrent deletion of its ${recordName}`, async () => {
      const { event, attendee, booking } = await createPassengerFixture();
      const route = await createSeatRoute(event, { name: "Second bus" });
      const [stop] = route.stops;

      const responses = await Promise.all([
        addSeat(attendee, booking, stop),
        staff.delete(getPath({ route, stop }))
      ]);

      assert.match(
        responses.flatMap(({ error }) => error?.code ?? []).join(),
        /^(NOT_FOUND|BUS_HAS_PASSENGERS)$/
      );
    });
  }

  test("tells a moved passenger the new stop and time", async () => {
    const { attendee, stop, nextStop } = await createPassengerFixture();

    await requireData(staff.delete(`/bus-stops/${stop.id}?replacementStopId=${nextStop.id}`));

    const [{ body }] = await listNotifications(attendee, "bus_changed");
    assert.match(body, /^Getafe, .* 09:30/);
  });

  test("moves a route's passengers to another bus", async () => {
    const { event, route } = await createPassengerFixture();
    const { stops } = await createSeatRoute(event, { name: "Second bus" });

    await requireData(staff.delete(`/bus-routes/${route.id}?replacementStopId=${stops[0].id}`));

    assert.deepEqual(await listBookedSeats(event), { "Second bus": 1 });
  });

  test("keeps the route when the other bus is full", async () => {
    const { event, route } = await createPassengerFixture();
    const { stops } = await createSeatRoute(event, { name: "Second bus", seatCount: 0 });

    const { error } = await staff.delete(`/bus-routes/${route.id}?replacementStopId=${stops[0].id}`);

    assert.equal(error.code, "BUS_FULL");
    assert.deepEqual(await listBookedSeats(event), { "From Madrid": 1, "Second bus": 0 });
  });

  test("rejects a replacementStopId of another event", async () => {
    const { stop } = await createPassengerFixture();
    const { nextStop } = await createPassengerFixture();

    const { error } = await staff.delete(`/bus-stops/${stop.id}?replacementStopId=${nextStop.id}`);

    assert.equal(error.code, "NOT_FOUND");
  });
});

describe("duplicate of an event", () => {
  test("has the routes at their local times, without passengers", async () => {
    const draft = await duplicateEvent((await createPassengerFixture()).event);

    assert.partialDeepStrictEqual(await listRoutes(staff, draft), [
      {
        seatCount: 10,
        priceCents: 3_500,
        booked: 0,
        stops: [{ name: "Atocha", time: "2027-12-03T08:00:00.000Z" }]
      }
    ]);
  });

  test("can be deleted without affecting the source's seats", async () => {
    const { event } = await createPassengerFixture();
    const draft = await duplicateEvent(event);

    await requireData(staff.delete(`/events/${draft.id}`));

    assert.deepEqual(await listBookedSeats(event), { "From Madrid": 1 });
  });
});

describe("passenger export", () => {
  test("lists a seat with its stop and the passenger's phone number", async () => {
    const { event, attendee } = await createPassengerFixture();

    assert.partialDeepStrictEqual(await readXlsxExport(event, "passengers"), [
      { Route: "From Madrid", Stop: "Atocha", Name: attendee.user.name, Phone: attendee.user.phone }
    ]);
  });

  test("omits a cancelled booking", async () => {
    const { event, eventFixture, booking, stop } = await createPassengerFixture();
    await cancelAsStaff((await createBookingFixture({ eventFixture, busStopIds: [stop.id] })).booking);

    const references = (await readCsvExport(event, "passengers")).map((row) => row.reference);

    assert.deepEqual(references, [booking.reference]);
  });

  test("lists only the route of routeId", async () => {
    const { event, attendee, booking } = await createPassengerFixture();
    const route = await createSeatRoute(event, { name: "To Madrid" });
    await requireData(addSeat(attendee, booking, route.stops[0]));

    const response = await fetchExport(event, `passengers.csv?routeId=${route.id}`);

    assert.deepEqual((await response.text()).match(/\w+ Madrid/g), ["To Madrid"]);
  });
});

for (const [description, departureDate] of [
  ["before the hub opens", "2027-07-04"],
  ["after the event", "2027-07-13"]
]) {
  test(`lets the crew board, 30 minutes late, a bus that leaves ${description}`, async () => {
    const { event, route, stop, booking } = await createPassengerFixture();
    const crew = await createUser();
    await requireData(staff.put(`/events/${event.id}/crew/bus/${crew.id}`));
    await updateStop(stop, { time: `${departureDate}T09:00:00Z` });
    fakes.clock.setTime(`${departureDate}T09:30:00Z`);

    const scan = { id: randomUUID(), qrToken: booking.qrToken };
    const { result } = await requireData(crew.post(`/bus-routes/${route.id}/boardings`, scan));

    assert.equal(result, "valid");
    assert.equal((await requireData(crew.get("/me/crew-assignments"))).length, 1);
    assert.equal(isBoardingPeriod(await getEvent(event.id), fakes.clock.now()), true);
  });
}
