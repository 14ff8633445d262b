import assert from "node:assert/strict";
import { test } from "node:test";

import { sql } from "drizzle-orm";

import {
  advanceClock,
  api,
  cancelBooking,
  createBookingFixture,
  database,
  fakes,
  requireData,
  runConcurrently,
  runJob,
  staff
} from "../support/harness.ts";
import {
  createCardPaymentFixture,
  getLatestHistoryEntry,
  getLatestNotification,
  getPaymentState,
  runPaymentJobs
} from "./paymentFixtures.ts";

const gateway = fakes.paymentGateway;
const note = "Checked at the provider";

function createProcessingFixture() {
  return createCardPaymentFixture("stay-processing");
}

function resolvePayment({ payment }, state) {
  return staff.post(`/payments/${payment.id}/resolution`, { state, note });
}

function voidPayment({ payment }) {
  return staff.post(`/payments/${payment.id}/void`, { note });
}

function getBooking({ booking }) {
  return staff.getBooking(booking.id);
}

test("shows a payment of unknown outcome on its booking", async () => {
  const fixture = await createCardPaymentFixture("timeout");

  assert.partialDeepStrictEqual(await getBooking(fixture), {
    pendingPaymentId: fixture.payment.id,
    pendingPaymentCents: 10_000
  });
});

for (const outcome of ["succeed", "fail"]) {
  test(`clears the pending payment after outcome ${outcome}`, async () => {
    const booking = await getBooking(await createCardPaymentFixture(outcome));

    assert.partialDeepStrictEqual(booking, { pendingPaymentId: null, pendingPaymentCents: 0 });
  });
}

test("redirects a checkout's return to the app with its ids only", async () => {
  const { booking, payment } = await createCardPaymentFixture("succeed");

  const response = await api.app.inject(`${gateway.checkouts.get(payment.id).returnUrl}&status=succeeded`);

  assert.equal(
    response.headers.location,
    `rueda://payment-return?bookingId=${booking.id}&paymentId=${payment.id}`
  );
});

test("redirects a return with malformed ids to the app without them", async () => {
  const response = await api.app.inject("/payments/return?bookingId=..%2Fprofile&paymentId=1");

  assert.equal(response.headers.location, "rueda://payment-return");
});

test("cancels the open checkout of a cancelled booking before its lifetime ends", async () => {
  const fixture = await createBookingFixture();
  const payment = await requireData(
    fixture.attendee.createCardPayment(fixture.booking.id, { amountCents: 10_000 })
  );
  await cancelBooking(fixture);

  await runJob("reconcile-payments");

  assert.equal(await gateway.getCheckoutStatus(payment.id), "failed");
});

test("withholds the checkout URL of a booking that is cancelled while the gateway creates it", async (context) => {
  const fixture = await createBookingFixture();
  const createCheckout = gateway.createCheckout.bind(gateway);
  context.mock.method(gateway, "createCheckout", async (request) => {
    await cancelBooking(fixture);
    return createCheckout(request);
  });

  const response = await fixture.attendee.createCardPayment(fixture.booking.id, { amountCents: 10_000 });

  assert.partialDeepStrictEqual(response.data, { state: "failed", checkoutUrl: null });
});

test("reconciles the other payments when one row fails", async (context) => {
  const olderFixtures = await runConcurrently(4, () => createCardPaymentFixture("timeout"));
  const { payment } = await createCardPaymentFixture("timeout");
  await database.execute(
    sql.raw(`alter table payments add constraint failing_row check (id <> '${payment.id}') not valid`)
  );
  context.after(() => database.execute(sql`alter table payments drop constraint failing_row`));
  const logError = context.mock.method(api.dependencies.logger, "error", () => {});

  await runJob("reconcile-payments");

  assert.deepEqual(await Promise.all(olderFixtures.map(getPaymentState)), Array(4).fill("succeeded"));
  assert.equal(logError.mock.calls[0].arguments[0].rowId, payment.id);
});

for (const [minutes, expectedCount] of [
  [29, 0],
  [31, 1]
]) {
  test(`lists ${expectedCount} unresolved payments in the dashboard after ${minutes} minutes`, async () => {
    const { event } = await createProcessingFixture();
    advanceClock({ minutes });
    await runPaymentJobs();

    const dashboard = await requireData(staff.get(`/events/${event.id}/dashboard`));

    assert.equal(dashboard.unresolvedPaymentBookingIds.length, expectedCount);
  });
}

test("accepts a new payment after staff resolve a 30-day-old one as failed", async () => {
  const fixture = await createProcessingFixture();
  advanceClock({ days: 30 });
  await requireData(resolvePayment(fixture, "failed"));
  await runPaymentJobs();

  const payment = await fixture.attendee.payByCard(fixture.booking.id, 10_000);

  assert.equal(payment.state, "succeeded");
});

test("resolves a pending payment as failed when staff void it", async () => {
  const response = await voidPayment(await createProcessingFixture());

  assert.equal(response.data.state, "failed");
});

test("credits a payment that staff resolve as succeeded, once", async () => {
  const fixture = await createProcessingFixture();

  await runConcurrently(2, () => requireData(resolvePayment(fixture, "succeeded")));

  assert.partialDeepStrictEqual(await getBooking(fixture), { status: "confirmed", paidCents: 10_000 });
});

for (const [state, action] of [
  ["failed", "card_payment_cancelled"],
  ["succeeded", "card_paid"]
]) {
  test(`records who resolved a payment as ${state}`, async () => {
    const fixture = await createProcessingFixture();

    await resolvePayment(fixture, state);

    assert.partialDeepStrictEqual(await getLatestHistoryEntry(fixture), {
      action,
      note,
      actorName: staff.user.name
    });
  });
}

test("notifies the attendee of a resolution", async () => {
  const fixture = await createProcessingFixture();

  await resolvePayment(fixture, "failed");

  assert.equal((await getLatestNotification(fixture.attendee)).title, "Card payment not completed");
});

for (const [gatewayStatus, state, expectedCode] of [
  ["succeeded", "failed", "PAYMENT_ALREADY_SUCCEEDED"],
  ["failed", "succeeded", "PAYMENT_ALREADY_FAILED"]
]) {
  test(`refuses state ${state} when the gateway reports ${gatewayStatus}`, async () => {
    const fixture = await createProcessingFixture();
    gateway.checkouts.get(fixture.payment.id).status = gatewayStatus;

    const response = await resolvePayment(fixture, state);

    assert.equal(response.error.code, expectedCode);
  });
}

test("reverses a manual settlement that staff void", async () => {
  const fixture = await createProcessingFixture();
  await resolvePayment(fixture, "succeeded");

  await requireData(voidPayment(fixture));

  assert.equal((await getBooking(fixture)).paidCents, 0);
});

test("restores the receipt of a voided manual settlement when the gateway reports the charge", async () => {
  const fixture = await createProcessingFixture();
  const { receiptNo } = await requireData(resolvePayment(fixture, "succeeded"));
  await requireData(voidPayment(fixture));

  await api.app.inject(gateway.buildWebhook(fixture.payment.id, "succeeded"));

  const receipts = await requireData(staff.get(`/bookings/${fixture.booking.id}/receipts`));
  assert.partialDeepStrictEqual(receipts, [{ receiptNo, voidedAt: null }]);
});
