import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { countBy } from "es-toolkit";

import {
  cancelBooking,
  createBookingFixture,
  createEventFixture,
  createUser,
  fakes,
  getEvent,
  requireData,
  runConcurrently,
  startEvent
} from "../support/harness.ts";

async function bookAsNewUser({ roomOption }, request = {}) {
  return (await createUser()).createBooking({ roomOptionId: roomOption.id, ...request });
}

function selectShirt({ extra }, qty = 1, size = "M") {
  return { extraId: extra.id, size, qty };
}

test("creates a pending booking priced as the room plus its extras", async () => {
  const eventFixture = await createEventFixture({ priceCents: 30_000 });

  const { data } = await bookAsNewUser(eventFixture, { extras: [selectShirt(eventFixture, 2)] });

  assert.partialDeepStrictEqual(data, { status: "pending", totalCents: 34_000, paidCents: 0 });
});

test("answers the creation with the same booking as a later read", async () => {
  const eventFixture = await createEventFixture();
  const attendee = await createUser();

  const { data } = await attendee.createBooking({
    roomOptionId: eventFixture.roomOption.id,
    extras: [selectShirt(eventFixture)],
    instalmentCount: 3,
    method: "cash",
    collaboratorId: eventFixture.collaborator.id
  });

  assert.deepEqual(data, await attendee.getBooking(data.id));
});

test("sells the last bed and one T-shirt to exactly 1 of 20 concurrent buyers", async () => {
  const eventFixture = await createEventFixture({ capacity: 1, stock: 50 });
  const buyers = await runConcurrently(20, () => createUser());
  const request = { roomOptionId: eventFixture.roomOption.id, extras: [selectShirt(eventFixture)] };

  const responses = await Promise.all(buyers.map((buyer) => buyer.createBooking(request)));

  assert.deepEqual(
    countBy(responses, ({ error }) => error?.code ?? "booked"),
    { booked: 1, ROOM_FULL: 19 }
  );
  assert.partialDeepStrictEqual(await getEvent(eventFixture.event.id), {
    roomOptions: [{ booked: 1 }],
    extras: [{ stock: 49 }]
  });
});

test("keeps the bed free when two sizes together exceed the stock", async () => {
  const eventFixture = await createEventFixture({ stock: 1 });

  const response = await bookAsNewUser(eventFixture, {
    extras: [selectShirt(eventFixture), selectShirt(eventFixture, 1, "L")]
  });

  assert.equal(response.error.code, "EXTRA_OUT_OF_STOCK");
  assert.equal((await getEvent(eventFixture.event.id)).roomOptions[0].booked, 0);
});

test("schedules €100 in 3 instalments from 31 January", async () => {
  fakes.clock.setTime("2027-01-31T10:00:00Z");

  const { booking } = await createBookingFixture({ totalCents: 10_000, instalmentCount: 3 });

  assert.deepEqual(
    booking.instalments.map(({ amountCents, dueDate }) => `${amountCents} ${dueDate}`),
    ["3334 2027-01-31", "3333 2027-02-28", "3333 2027-03-31"]
  );
});

test("rejects an instalmentCount that ends after lastDueDate", async () => {
  const eventFixture = await createEventFixture({ lastDueDate: "2027-03-14" });

  const response = await bookAsNewUser(eventFixture, { instalmentCount: 3 });

  assert.deepEqual(response.error.details, { maxInstalmentCount: 2 });
});

test("returns the first booking to 4 concurrent repeats that take the last bed", async () => {
  const { roomOption } = await createEventFixture({ capacity: 1 });
  const attendee = await createUser();
  const request = { id: randomUUID(), roomOptionId: roomOption.id };

  const bookings = await runConcurrently(4, () => requireData(attendee.createBooking(request)));

  assert.equal(new Set(bookings.map((booking) => booking.qrToken)).size, 1);
});

test("rejects a reused id with another body", async () => {
  const { attendee, booking, roomOption } = await createBookingFixture();

  const response = await attendee.createBooking({
    id: booking.id,
    roomOptionId: roomOption.id,
    instalmentCount: 2
  });

  assert.equal(response.error.code, "IDEMPOTENCY_CONFLICT");
});

test("rejects a reused id from another user", async () => {
  const fixture = await createBookingFixture();

  const response = await bookAsNewUser(fixture, { id: fixture.booking.id });

  assert.equal(response.error.code, "IDEMPOTENCY_CONFLICT");
});

test("rejects a second active booking for the same event", async () => {
  const { attendee, roomOption } = await createBookingFixture();

  const response = await attendee.createBooking({ roomOptionId: roomOption.id });

  assert.equal(response.error.code, "ALREADY_BOOKED");
});

test("accepts a new booking after a cancellation", async () => {
  const fixture = await createBookingFixture();
  await cancelBooking(fixture);

  const response = await fixture.attendee.createBooking({ roomOptionId: fixture.roomOption.id });

  assert.equal(response.data.status, "pending");
});

for (const [status, expectedCode] of Object.entries({ draft: "NOT_FOUND", closed: "EVENT_NOT_OPEN" })) {
  test(`rejects a booking for a ${status} event`, async () => {
    const response = await bookAsNewUser(await createEventFixture({ status }));

    assert.equal(response.error.code, expectedCode);
  });
}

test("rejects a booking for a running event", async () => {
  const eventFixture = await createEventFixture();
  await startEvent(eventFixture.event);

  const response = await bookAsNewUser(eventFixture);

  assert.equal(response.error.code, "EVENT_NOT_OPEN");
});

for (const size of [null, "XXL"]) {
  test(`rejects size ${size} for a T-shirt`, async () => {
    const eventFixture = await createEventFixture();

    const response = await bookAsNewUser(eventFixture, { extras: [selectShirt(eventFixture, 1, size)] });

    assert.equal(response.error.code, "EXTRA_SIZE_INVALID");
  });
}

test("rejects an extra of another event", async () => {
  const response = await bookAsNewUser(await createEventFixture(), {
    extras: [selectShirt(await createEventFixture())]
  });

  assert.equal(response.error.code, "NOT_FOUND");
});

test("rejects a cash booking with a collaborator of another event", async () => {
  const { collaborator } = await createEventFixture();

  const response = await bookAsNewUser(await createEventFixture(), {
    method: "cash",
    collaboratorId: collaborator.id
  });

  assert.equal(response.error.code, "COLLABORATOR_REQUIRED");
});

test("marks a free booking paid at once", async () => {
  const { booking } = await createBookingFixture({ totalCents: 0 });

  assert.partialDeepStrictEqual(booking, { status: "paid", expiresAt: null });
});

for (const role of ["collaborator", "staff"]) {
  test(`lets role ${role} book`, async () => {
    const { booking } = await createBookingFixture({ attendee: await createUser({ role }) });

    assert.equal(booking.status, "pending");
  });
}
