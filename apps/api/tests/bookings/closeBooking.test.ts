import assert from "node:assert/strict";
import { test } from "node:test";

import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";

import {
  advanceClock,
  cancelBooking,
  createBookingFixture,
  createEventFixture,
  createUser,
  getEvent,
  requireData,
  runJob,
  staff
} from "../support/harness.ts";

/** A booking with 2 of the 50 T-shirts, beside a paid booking without extras. */
async function createShirtBookingFixture() {
  const eventFixture = await createEventFixture({ stock: 50 });
  await createBookingFixture({ eventFixture, paidCents: 30_000 });
  return createBookingFixture({
    eventFixture,
    extras: [{ extraId: eventFixture.extra.id, size: "M", qty: 2 }]
  });
}

const releasedInventory = { roomOptions: [{ booked: 1 }], extras: [{ stock: 50 }] };

async function getStatusAfterExpiryJob({ attendee, booking }, duration) {
  advanceClock(duration);
  await runJob("expire-bookings");
  return (await attendee.getBooking(booking.id)).status;
}

async function listNotificationKinds(user) {
  return (await requireData(user.get("/me/notifications"))).map((notification) => notification.kind);
}

test("expires an unpaid card booking after 60 minutes", async () => {
  const fixture = await createBookingFixture();

  assert.equal(await getStatusAfterExpiryJob(fixture, { minutes: 59 }), "pending");
  assert.equal(await getStatusAfterExpiryJob(fixture, { minutes: 1 }), "expired");
});

test("expires an unpaid cash booking after 7 days", async () => {
  const eventFixture = await createEventFixture();
  const fixture = await createBookingFixture({
    eventFixture,
    method: "cash",
    collaboratorId: eventFixture.collaborator.id
  });

  assert.equal(await getStatusAfterExpiryJob(fixture, { days: 6 }), "pending");
  assert.equal(await getStatusAfterExpiryJob(fixture, { days: 1 }), "expired");
});

test("uses the event's own cardHoldMinutes", async () => {
  const fixture = await createBookingFixture({
    eventFixture: await createEventFixture({ cardHoldMinutes: 10 })
  });

  assert.equal(await getStatusAfterExpiryJob(fixture, { minutes: 10 }), "expired");
});

test("never expires a booking with money paid", async () => {
  const fixture = await createBookingFixture({ paidCents: 100 });

  assert.equal(await getStatusAfterExpiryJob(fixture, { months: 3 }), "confirmed");
});

test("releases the bed and extras of an expired booking", async () => {
  const fixture = await createShirtBookingFixture();

  await getStatusAfterExpiryJob(fixture, { hours: 1 });

  assert.partialDeepStrictEqual(await getEvent(fixture.event.id), releasedInventory);
});

test("notifies the attendee of an expiry", async () => {
  const fixture = await createBookingFixture();

  await getStatusAfterExpiryJob(fixture, { hours: 1 });

  assert.deepEqual(await listNotificationKinds(fixture.attendee), ["booking_expired"]);
});

test("changes nothing but cancellationRequestedAt on a request", async () => {
  const { attendee, booking } = await createBookingFixture({ paidCents: 10_000 });

  const { data } = await attendee.post(`/bookings/${booking.id}/cancellation-request`);

  assert.notEqual(data.cancellationRequestedAt, null);
  assert.deepEqual({ ...data, cancellationRequestedAt: null }, booking);
});

test("restores the booking when its request is withdrawn", async () => {
  const { attendee, booking } = await createBookingFixture();
  await attendee.post(`/bookings/${booking.id}/cancellation-request`);

  const { data } = await attendee.delete(`/bookings/${booking.id}/cancellation-request`);

  assert.deepEqual(data, booking);
});

test("restores the booking when its request is rejected", async () => {
  const { attendee, booking } = await createBookingFixture();
  await attendee.post(`/bookings/${booking.id}/cancellation-request`);

  const { data } = await staff.post(`/bookings/${booking.id}/cancellation-rejection`);

  assert.deepEqual(data, booking);
});

test("refuses an approval without a request", async () => {
  const { booking } = await createBookingFixture();

  const response = await staff.post(`/bookings/${booking.id}/cancellation-approval`);

  assert.equal(response.error.code, "CANCELLATION_NOT_REQUESTED");
});

test("returns the bed and extras once when two staff approve at once", async () => {
  const { attendee, booking, event } = await createShirtBookingFixture();
  const approvers = [staff, await createUser({ role: "staff" })];
  await attendee.post(`/bookings/${booking.id}/cancellation-request`);

  await Promise.all(
    approvers.map((approver) => requireData(approver.post(`/bookings/${booking.id}/cancellation-approval`)))
  );

  assert.partialDeepStrictEqual(await getEvent(event.id), releasedInventory);
});

test("notifies the attendee of a cancellation", async () => {
  const fixture = await createBookingFixture();

  await cancelBooking(fixture);

  assert.deepEqual(await listNotificationKinds(fixture.attendee), ["booking_cancelled"]);
});

test("refuses a payment for a cancelled booking", async () => {
  const fixture = await createBookingFixture();
  await cancelBooking(fixture);

  const response = await fixture.attendee.createCardPayment(fixture.booking.id, { amountCents: 10_000 });

  assert.equal(response.error.code, "BOOKING_INACTIVE");
});

test("keeps the receipts of a cancelled booking", async () => {
  const fixture = await createBookingFixture({ paidCents: 10_000 });
  await cancelBooking(fixture);

  const { data } = await fixture.attendee.get(`/bookings/${fixture.booking.id}/receipts`);

  assert.equal(data.length, 1);
});

test("releases the bed of a deleted account's booking when staff cancel it", async () => {
  const { attendee, booking, event } = await createBookingFixture({ paidCents: 1_000 });
  await requireData(attendee.delete("/me", { password: TEST_PASSWORD }));

  const { data } = await staff.post(`/bookings/${booking.id}/cancellation`);

  assert.partialDeepStrictEqual(data, { status: "cancelled", refundDueCents: 1_000 });
  assert.equal((await getEvent(event.id)).roomOptions[0].booked, 0);
});
