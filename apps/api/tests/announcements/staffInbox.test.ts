import assert from "node:assert/strict";
import { test } from "node:test";

import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";

import { createAssistedBooking, listNotifications } from "../bookingLinks/linkFixtures.ts";
import { createTransferFixture, setState } from "../bookingTransfers/transferFixtures.ts";
import {
  createBookingFixture,
  createEventFixture,
  createUser,
  requireData,
  runConcurrently,
  staff
} from "../support/harness.ts";

const otherStaff = await createUser({ role: "staff", language: "es" });

function requestCancellation(user, booking) {
  return requireData(user.post(`/bookings/${booking.id}/cancellation-request`));
}

async function listEventItems(user, event, kind) {
  return (await listNotifications(user, kind)).filter(({ eventId }) => eventId === event.id);
}

function countStaffItems(event, kind) {
  return Promise.all(
    [staff, otherStaff].map(async (user) => (await listEventItems(user, event, kind)).length)
  );
}

test("the item of a cancellation request refers staff to the booking", async () => {
  const { event, attendee, booking } = await createBookingFixture({ paidCents: 10_000 });

  await requestCancellation(attendee, booking);

  assert.partialDeepStrictEqual(await listEventItems(otherStaff, event, "cancellation_requested"), [
    {
      bookingId: booking.id,
      recipientRole: "staff",
      body: `La reserva ${booking.reference} de Cádiz Salsa Weekend espera tu decisión.`
    }
  ]);
});

test("a repeated cancellation request notifies each staff account once", async () => {
  const { event, attendee, booking } = await createBookingFixture({ paidCents: 10_000 });

  await runConcurrently(3, () => requestCancellation(attendee, booking));

  assert.deepEqual(await countStaffItems(event, "cancellation_requested"), [1, 1]);
});

test("the cancellation request of a deleted account notifies staff", async () => {
  const { event, attendee } = await createBookingFixture({ paidCents: 10_000 });

  await requireData(attendee.delete("/me", { password: TEST_PASSWORD }));

  assert.deepEqual(await countStaffItems(event, "cancellation_requested"), [1, 1]);
});

test("a staff account is not notified of its own request", async () => {
  const eventFixture = await createEventFixture();

  await requestCancellation(staff, await createAssistedBooking(staff, eventFixture));

  assert.deepEqual(await countStaffItems(eventFixture.event, "cancellation_requested"), [0, 1]);
});

test("an offered transfer does not notify staff", async () => {
  const { event } = await createTransferFixture("offered");

  assert.deepEqual(await countStaffItems(event, "transfer_approval_requested"), [0, 0]);
});

test("a repeated acceptance of a transfer notifies each staff account once", async () => {
  const fixture = await createTransferFixture("offered");

  await runConcurrently(3, () => requireData(setState(fixture.recipient, fixture, "accepted")));

  assert.deepEqual(await countStaffItems(fixture.event, "transfer_approval_requested"), [1, 1]);
});
