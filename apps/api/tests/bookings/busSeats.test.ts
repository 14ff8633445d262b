import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { runTransaction } from "../../src/database/connection.ts";
import { movePassengers } from "../../src/modules/bookings/index.ts";
import {
  advanceClock,
  createBookingFixture,
  createEventFixture,
  createUser,
  database,
  fakes,
  requireData,
  runJob,
  staff
} from "../support/harness.ts";
import {
  addSeat,
  cancelAsStaff,
  createCompanionFixture,
  createSeatRoute,
  listBookedSeats
} from "./salesFixtures.ts";

/** A booking with a seat from the first stop of `route`, and none on `returnRoute`. */
async function createPassengerFixture(request = {}) {
  const eventFixture = await createEventFixture();
  const route = await createSeatRoute(eventFixture.event, { seatCount: 1 });
  const returnRoute = await createSeatRoute(eventFixture.event, { name: "To Madrid", priceCents: 2_500 });
  const fixture = await createBookingFixture({ eventFixture, busStopIds: [route.stops[0].id], ...request });
  return { ...fixture, route, returnRoute };
}

test("includes a seat in the instalments", async () => {
  const { booking } = await createPassengerFixture({ instalmentCount: 2 });

  assert.deepEqual(
    booking.instalments.map(({ amountCents }) => amountCents),
    [16_750, 16_750]
  );
});

test("answers a booking with seats as a later read does", async () => {
  const { event, roomOption } = await createEventFixture();
  const routes = [await createSeatRoute(event, { name: "To Madrid" }), await createSeatRoute(event)];
  const user = await createUser();

  const booking = await requireData(
    user.createBooking({ roomOptionId: roomOption.id, busStopIds: routes.map(({ stops }) => stops[0].id) })
  );

  assert.deepEqual(booking, await user.getBooking(booking.id));
});

test("gives a companion their own stop", async () => {
  const eventFixture = await createEventFixture();
  const { stops } = await createSeatRoute(eventFixture.event);

  const { companionBooking } = await createCompanionFixture({
    eventFixture,
    companionFields: { busStopIds: [stops[1].id] }
  });

  assert.partialDeepStrictEqual(companionBooking.busSeats, [
    { routeName: "From Madrid", stop: { name: "Getafe" } }
  ]);
});

test("rejects two stops of one route", async () => {
  const { event, roomOption } = await createEventFixture();
  const busStopIds = (await createSeatRoute(event)).stops.map(({ id }) => id);

  const { error } = await (await createUser()).createBooking({ roomOptionId: roomOption.id, busStopIds });

  assert.equal(error.code, "BUS_SEAT_DUPLICATE");
});

const refusedRoutes = {
  "a full bus": [(event) => createSeatRoute(event, { seatCount: 0 }), "BUS_FULL"],
  "a free shuttle": [(event) => createSeatRoute(event, { seatCount: null }), "BUS_SEATS_NOT_SOLD"],
  "another event's bus": [async () => createSeatRoute((await createEventFixture()).event), "NOT_FOUND"]
};
for (const [description, [createRoute, expectedCode]] of Object.entries(refusedRoutes)) {
  test(`rejects a seat on ${description}`, async () => {
    const { event, attendee, booking } = await createBookingFixture();
    const { stops } = await createRoute(event);

    assert.equal((await addSeat(attendee, booking, stops[0])).error.code, expectedCode);
  });
}

test("omits a free shuttle from the event's busRoutes", async () => {
  const { event } = await createEventFixture();

  await createSeatRoute(event, { seatCount: null });

  assert.deepEqual(await listBookedSeats(event), {});
});

test("adds a return seat to the total", async () => {
  const { attendee, booking, returnRoute } = await createPassengerFixture();

  assert.equal((await requireData(addSeat(attendee, booking, returnRoute.stops[0]))).totalCents, 36_000);
});

test("rejects a seat at another total than expectedTotalCents", async () => {
  const { attendee, booking, returnRoute } = await createPassengerFixture();

  const { error } = await addSeat(attendee, booking, returnRoute.stops[0], { expectedTotalCents: 35_000 });

  assert.equal(error.code, "PRICE_CHANGED");
});

test("does not add a removed seat again for a repeated request", async () => {
  const { attendee, booking, returnRoute } = await createPassengerFixture();
  const request = { id: randomUUID() };
  await requireData(addSeat(attendee, booking, returnRoute.stops[0], request));
  await requireData(staff.patch(`/bookings/${booking.id}`, { busStopIds: [] }));

  const { busSeats } = await requireData(addSeat(attendee, booking, returnRoute.stops[0], request));

  assert.deepEqual(busSeats, []);
});

test("changes the stop on a full bus at the price that was paid", async () => {
  const { attendee, booking, route } = await createPassengerFixture();
  await requireData(staff.patch(`/bus-routes/${route.id}`, { name: route.name, priceCents: 9_000 }));

  const { busSeats } = await requireData(addSeat(attendee, booking, route.stops[1]));

  assert.partialDeepStrictEqual(busSeats, [{ priceCents: 3_500, stop: { name: "Getafe" } }]);
});

test("lets only staff add a seat after sales have closed", async () => {
  const { event, attendee, booking, returnRoute } = await createPassengerFixture();
  await requireData(staff.patch(`/events/${event.id}`, { status: "closed" }));

  const responses = [
    await addSeat(attendee, booking, returnRoute.stops[0]),
    await addSeat(staff, booking, returnRoute.stops[0])
  ];

  assert.deepEqual(
    responses.map(({ error }) => error?.code),
    ["EVENT_NOT_OPEN", undefined]
  );
});

test("rejects a stop whose time has passed", async () => {
  const { attendee, booking, route } = await createPassengerFixture({ paidCents: 10_000 });
  await requireData(
    staff.put(`/bus-stops/${route.stops[1].id}`, { ...route.stops[1], time: fakes.clock.now() })
  );

  assert.equal((await addSeat(attendee, booking, route.stops[1])).error.code, "BUS_DEPARTED");
});

test("moves the counters when staff change the route", async () => {
  const { event, booking, returnRoute } = await createPassengerFixture();

  await requireData(staff.patch(`/bookings/${booking.id}`, { busStopIds: [returnRoute.stops[0].id] }));

  assert.deepEqual(await listBookedSeats(event), { "From Madrid": 0, "To Madrid": 1 });
});

test("puts the price of a removed, paid seat on the refund list", async () => {
  const { booking } = await createPassengerFixture({ paidCents: 33_500 });

  const { refundDueCents } = await requireData(staff.patch(`/bookings/${booking.id}`, { busStopIds: [] }));

  assert.equal(refundDueCents, 3_500);
});

test("releases the seat of an expired booking", async () => {
  const { event } = await createPassengerFixture();

  advanceClock({ minutes: 61 });
  await runJob("expire-bookings");

  assert.equal((await listBookedSeats(event))["From Madrid"], 0);
});

test("keeps a cancelled booking's seat as a line after its route is deleted", async () => {
  const { booking, route } = await createPassengerFixture();
  await cancelAsStaff(booking);

  await requireData(staff.delete(`/bus-routes/${route.id}`));

  assert.partialDeepStrictEqual((await staff.getBooking(booking.id)).busSeats, [
    { routeName: "From Madrid", priceCents: 3_500, stop: null }
  ]);
});

test("keeps the seat on a transfer", async () => {
  const { attendee, booking } = await createPassengerFixture({ paidCents: 10_000 });
  const recipient = await createUser();
  const id = randomUUID();

  await requireData(attendee.post(`/bookings/${booking.id}/transfers`, { id, email: recipient.user.email }));
  await requireData(recipient.patch(`/transfers/${id}`, { state: "accepted" }));
  await requireData(staff.patch(`/transfers/${id}`, { state: "approved" }));

  assert.deepEqual((await recipient.getBooking(booking.id)).busSeats, booking.busSeats);
});

for (const seatCount of [0, null]) {
  test(`rejects seatCount ${seatCount} for a route with a passenger`, async () => {
    const { route } = await createPassengerFixture();

    const { error } = await staff.patch(`/bus-routes/${route.id}`, { name: route.name, seatCount });

    assert.equal(error.code, "CAPACITY_BELOW_BOOKED");
  });
}

test("moves passengers to another route at the price that they paid", async () => {
  const { event, booking, route, returnRoute } = await createPassengerFixture();
  const move = {
    eventId: event.id,
    fromStopIds: [route.stops[0].id],
    toStopId: returnRoute.stops[1].id,
    actorId: staff.id
  };

  await runTransaction(database, (transaction) => movePassengers(transaction, move, fakes.clock.now()));

  assert.partialDeepStrictEqual((await staff.getBooking(booking.id)).busSeats, [
    { routeId: returnRoute.id, priceCents: 3_500, stop: { name: "Getafe" } }
  ]);
});
