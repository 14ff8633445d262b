import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import {
  api,
  cancelBooking,
  createBookingFixture,
  createEventFixture,
  createUser,
  database,
  fakes,
  getEvent,
  requireData,
  runConcurrently,
  staff,
  startSecondApi
} from "../support/harness.ts";

const ADDRESS = "203.0.113.7";

/** An event on an API that allows two unpaid bookings per address. */
async function createLimitFixture(testContext) {
  const settings = { ...api.dependencies.settings, maxUnpaidBookingsPerAddress: 2 };
  const { app } = await startSecondApi(testContext, { settings });
  return { ...(await createEventFixture()), app };
}

/** Injects the request, so that it can come from any `remoteAddress`. */
async function bookFrom(
  { app, roomOption, collaborator },
  remoteAddress,
  { role = "attendee", method = "cash" } = {}
) {
  const user = await createUser({ role });
  const response = await app.inject({
    method: "POST",
    url: "/bookings",
    remoteAddress,
    headers: { authorization: `Bearer ${user.accessToken}` },
    payload: {
      id: randomUUID(),
      roomOptionId: roomOption.id,
      extras: [],
      instalmentCount: 1,
      method,
      collaboratorId: collaborator.id
    }
  });
  return { ...response.json(), user };
}

async function reachLimit(testContext, remoteAddress = ADDRESS) {
  const fixture = await createLimitFixture(testContext);
  const [{ data, user }] = await runConcurrently(2, () => bookFrom(fixture, remoteAddress));
  return { ...fixture, booking: data, attendee: user };
}

test("accepts exactly the limit of concurrent cash bookings from one address", async (testContext) => {
  const fixture = await createLimitFixture(testContext);

  await runConcurrently(6, () => bookFrom(fixture, ADDRESS));

  assert.equal((await getEvent(fixture.event.id)).roomOptions[0].booked, 2);
});

const equivalentAddresses = [
  [ADDRESS, `::ffff:${ADDRESS}`],
  ["2001:db8:0:1::1", "2001:db8:0:ff::2"]
];
for (const [firstAddress, secondAddress] of equivalentAddresses) {
  test(`counts ${secondAddress} with ${firstAddress}`, async (testContext) => {
    const { error } = await bookFrom(await reachLimit(testContext, firstAddress), secondAddress);

    assert.equal(error.code, "TOO_MANY_UNPAID_BOOKINGS");
  });
}

const exemptRequests = {
  "another address": (fixture) => bookFrom(fixture, "203.0.113.8"),
  "another event": async ({ app }) => bookFrom({ ...(await createEventFixture()), app }, ADDRESS),
  "a card booking": (fixture) => bookFrom(fixture, ADDRESS, { method: "card" }),
  "a collaborator": (fixture) => bookFrom(fixture, ADDRESS, { role: "collaborator" }),
  staff: (fixture) => bookFrom(fixture, ADDRESS, { role: "staff" })
};
for (const [description, sendRequest] of Object.entries(exemptRequests)) {
  test(`does not apply a reached limit to ${description}`, async (testContext) => {
    const { data } = await sendRequest(await reachLimit(testContext));

    assert.equal(data.status, "pending");
  });
}

test("stops counting a booking once it is paid", async (testContext) => {
  const fixture = await reachLimit(testContext);
  await requireData(fixture.collaborator.createCashPayment(fixture.booking.id, { amountCents: 1_000 }));

  assert.equal((await bookFrom(fixture, ADDRESS)).data.status, "pending");
});

test("deletes the address hash of a cancelled booking", async (testContext) => {
  const { id } = await cancelBooking(await reachLimit(testContext));

  const { rows } = await database.$client.query("select address_hash from bookings where id = $1", [id]);
  assert.deepEqual(rows, [{ address_hash: null }]);
});

function releaseBookings({ event }, fixtures) {
  const bookingIds = fixtures.map(({ booking }) => booking.id);
  return staff.post(`/events/${event.id}/bookings/release`, { bookingIds });
}

test("releases the beds of the selected unpaid bookings only", async () => {
  const eventFixture = await createEventFixture();
  const fixtures = await runConcurrently(3, () => createBookingFixture({ eventFixture }));

  await requireData(releaseBookings(eventFixture, fixtures.slice(0, 2)));

  assert.equal((await getEvent(eventFixture.event.id)).roomOptions[0].booked, 1);
});

test("keeps a selected booking that has been paid meanwhile", async () => {
  const fixture = await createBookingFixture({ paidCents: 1_000 });

  assert.deepEqual((await releaseBookings(fixture, [fixture])).data, { releasedCount: 0, keptCount: 1 });
});

test("cancels the open checkout of a released booking", async () => {
  const fixture = await createBookingFixture();
  const payment = await requireData(
    fixture.attendee.createCardPayment(fixture.booking.id, { amountCents: 1_000 })
  );

  await requireData(releaseBookings(fixture, [fixture]));

  assert.equal(await fakes.paymentGateway.getCheckoutStatus(payment.id), "failed");
});

test("returns the first result to a repeated release, and notifies once", async () => {
  const fixture = await createBookingFixture();
  await requireData(releaseBookings(fixture, [fixture]));

  const { data } = await releaseBookings(fixture, [fixture]);

  assert.deepEqual(data, { releasedCount: 1, keptCount: 0 });
  assert.equal((await requireData(fixture.attendee.get("/me/notifications"))).length, 1);
});

test("releases nothing when one booking belongs to another event", async () => {
  const [fixture, otherFixture] = await runConcurrently(2, () => createBookingFixture());

  const { status } = await releaseBookings(fixture, [fixture, otherFixture]);

  assert.equal(status, 404);
  assert.equal((await fixture.attendee.getBooking(fixture.booking.id)).status, "pending");
});
