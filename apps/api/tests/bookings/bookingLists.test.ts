import assert from "node:assert/strict";
import { test } from "node:test";

import {
  advanceClock,
  createBookingFixture,
  createEventFixture,
  createUser,
  requireData,
  runConcurrently,
  staff
} from "../support/harness.ts";

async function listBookingIds(event, queryString) {
  return (await requireData(staff.get(`/events/${event.id}/bookings?${queryString}`))).map((item) => item.id);
}

/** María's booking, beside a paid booking that no search in this file should match. */
async function createSearchFixture(options) {
  const eventFixture = await createEventFixture();
  await createBookingFixture({
    eventFixture,
    attendee: await createUser({ name: "María López" }),
    paidCents: 30_000
  });
  return createBookingFixture({
    eventFixture,
    attendee: await createUser({ name: "María de la Cruz Díaz" }),
    ...options
  });
}

for (const suffix of ["", "/receipts", "/payments"]) {
  test(`answers 404 to another user's GET /bookings/:id${suffix}`, async () => {
    const { booking } = await createBookingFixture({ paidCents: 10_000 });

    const response = await (await createUser()).get(`/bookings/${booking.id}${suffix}`);

    assert.equal(response.status, 404);
  });
}

test("searches names regardless of case, accents and word order", async () => {
  const { event, booking } = await createSearchFixture();

  assert.deepEqual(await listBookingIds(event, "query=diaz MARIA"), [booking.id]);
});

test("searches by reference", async () => {
  const { event, booking } = await createSearchFixture();

  assert.deepEqual(await listBookingIds(event, `query=${booking.reference.toLowerCase()}`), [booking.id]);
});

test("treats search operators in query as punctuation", async () => {
  const { event, booking } = await createSearchFixture();

  assert.deepEqual(await listBookingIds(event, `query=${encodeURIComponent("!diaz' | %:*")}`), [booking.id]);
});

test("filters by status", async () => {
  const { event, booking } = await createSearchFixture();

  assert.deepEqual(await listBookingIds(event, "status=pending"), [booking.id]);
});

test("filters overdue bookings", async () => {
  const { event, booking } = await createSearchFixture({ instalmentCount: 3, paidCents: 10_000 });
  advanceClock({ months: 1, days: 1 });

  assert.deepEqual(await listBookingIds(event, "filter=overdue"), [booking.id]);
});

test("filters cancellation requests", async () => {
  const { event, booking, attendee } = await createSearchFixture();
  await attendee.post(`/bookings/${booking.id}/cancellation-request`);

  assert.deepEqual(await listBookingIds(event, "filter=cancellation_requested"), [booking.id]);
});

test("continues a list at nextCursor", async () => {
  const eventFixture = await createEventFixture();
  await runConcurrently(3, () => createBookingFixture({ eventFixture }));
  const { event } = eventFixture;
  const { nextCursor } = await staff.get(`/events/${event.id}/bookings?limit=2`);

  const remainingIds = await listBookingIds(event, `cursor=${nextCursor}`);

  assert.deepEqual(remainingIds, (await listBookingIds(event, "")).slice(2));
});

test("rejects a limit above 200, naming the field and the limit", async () => {
  const { event } = await createEventFixture();

  const response = await staff.get(`/events/${event.id}/bookings?limit=201`);

  assert.match(response.error.message, /limit.*200/);
});

test("shows a collaborator only the name, city, reference and balance", async () => {
  const { event, collaborator } = await createBookingFixture();

  const { data } = await collaborator.get(`/events/${event.id}/bookings`);

  assert.deepEqual(Object.keys(data[0]), ["id", "reference", "name", "city", "outstandingCents"]);
});

test("records who changed what in the history", async () => {
  const { booking, collaborator } = await createBookingFixture();
  const payment = await requireData(collaborator.createCashPayment(booking.id, { amountCents: 5_000 }));
  await staff.post(`/payments/${payment.id}/void`, { note: "Wrong dancer" });

  const { data } = await staff.get(`/bookings/${booking.id}/history`);

  assert.deepEqual(
    data.map(({ action, actorName }) => `${action}: ${actorName}`),
    ["payment_voided: Carmen Ortega", "cash_paid: Yoel Marrero", "created: Ana García"]
  );
});

test("returns the first page for an empty cursor", async () => {
  const { event } = await createBookingFixture();

  const { data } = await staff.get(`/events/${event.id}/bookings?cursor=`);

  assert.equal(data.length, 1);
});
