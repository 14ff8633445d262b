import assert from "node:assert/strict";
import { test } from "node:test";

import {
  advanceClock,
  createBookingFixture,
  createEventFixture,
  fakes,
  requireData
} from "../support/harness.ts";
import { runPaymentJobs } from "./paymentFixtures.ts";

/** The outage lasts until `context.mock.restoreAll()` or the end of the test. */
function startOutage(context) {
  for (const method of ["createCheckout", "getCheckoutStatus", "cancelCheckout", "cancelAuthentication"]) {
    context.mock.method(fakes.paymentGateway, method, () => Promise.reject(new Error("ECONNREFUSED")));
  }
}

/** A booking whose only card payment got no checkout. */
async function createOutageFixture(context, options) {
  const fixture = await createBookingFixture(options);
  startOutage(context);
  const response = await fixture.attendee.createCardPayment(fixture.booking.id, { amountCents: 10_000 });
  assert.equal(response.error.code, "GATEWAY_UNAVAILABLE");
  return fixture;
}

async function runJobsAfter(duration) {
  advanceClock(duration);
  await runPaymentJobs();
}

test("accepts cash during the outage", async (context) => {
  const { collaborator, booking } = await createOutageFixture(context);

  const response = await collaborator.createCashPayment(booking.id, { amountCents: 10_000 });

  assert.equal(response.data.state, "succeeded");
});

test("shows no pending payment without a checkout", async (context) => {
  const { attendee, booking } = await createOutageFixture(context);

  assert.equal((await attendee.getBooking(booking.id)).pendingPaymentId, null);
});

test("lets a buyer who got no checkout pay 55 minutes after a one-hour outage", async (context) => {
  const { attendee, booking } = await createOutageFixture(context);
  await runJobsAfter({ minutes: 61 });
  context.mock.restoreAll();
  await runJobsAfter({ minutes: 55 });

  await attendee.payByCard(booking.id, 10_000);

  assert.equal((await attendee.getBooking(booking.id)).status, "confirmed");
});

test("expires a booking without a checkout at the end of its extended hold, during the outage too", async (context) => {
  const { attendee, booking } = await createOutageFixture(context);
  await runJobsAfter({ minutes: 10 });

  await runJobsAfter({ minutes: 126 });

  assert.equal((await attendee.getBooking(booking.id)).status, "expired");
});

test("holds a booking with an open checkout beyond an outage of any length", async (context) => {
  const { attendee, booking } = await createBookingFixture();
  await requireData(attendee.createCardPayment(booking.id, { amountCents: 10_000 }));
  startOutage(context);
  await runJobsAfter({ hours: 5 });
  context.mock.restoreAll();

  await runJobsAfter({ hours: 1 });

  assert.partialDeepStrictEqual(await attendee.getBooking(booking.id), {
    status: "pending",
    pendingPaymentId: null
  });
});

test("does not shorten a longer hold", async (context) => {
  const eventFixture = await createEventFixture({ cardHoldMinutes: 600 });

  const { attendee, booking } = await createOutageFixture(context, { eventFixture });

  assert.equal((await attendee.getBooking(booking.id)).expiresAt, booking.expiresAt);
});
