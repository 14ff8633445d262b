import assert from "node:assert/strict";
import { after, test } from "node:test";

import { createHyperswitchGateway } from "../../src/modules/payments/index.ts";
import { HyperswitchSimulator } from "../adapters/support/HyperswitchSimulator.ts";
import { advanceClock, api, createBookingFixture, requireData } from "../support/harness.ts";
import { getLatestNotification, getPaymentState, runPaymentJobs } from "./paymentFixtures.ts";

const hyperswitch = await HyperswitchSimulator.start();
after(() => hyperswitch.close());
api.dependencies.paymentGateway = createHyperswitchGateway(hyperswitch.options);
api.dependencies.settings.publicUrl = "https://api.rueda.test";

function payFirstInstalment({ attendee, booking }) {
  return attendee.createCardPayment(booking.id, { amountCents: 10_000, expectedOutstandingCents: 30_000 });
}

async function createPaymentFixture(status) {
  const fixture = await createBookingFixture({ totalCents: 30_000, instalmentCount: 3 });
  const payment = await requireData(payFirstInstalment(fixture));
  hyperswitch.setStatus(payment.id, status);
  return { ...fixture, payment };
}

/** A payment whose 3-D Secure page was still open at the end of the checkout's lifetime. */
async function createCancelledAuthenticationFixture() {
  const fixture = await createPaymentFixture("requires_customer_action");
  advanceClock({ minutes: 16 });
  await runPaymentJobs();
  assert.equal(await getPaymentState(fixture), "failed");
  return fixture;
}

function sendSuccessWebhook({ payment }) {
  hyperswitch.setStatus(payment.id, "succeeded");
  return api.app.inject({
    method: "POST",
    url: "/payments/webhook",
    ...hyperswitch.buildWebhook(payment.id)
  });
}

test("leaves 3-D Secure open during the checkout's lifetime", async () => {
  const { payment } = await createPaymentFixture("requires_customer_action");
  advanceClock({ minutes: 14 });

  await runPaymentJobs();

  assert.equal(hyperswitch.payments.get(payment.id).status, "requires_customer_action");
});

test("refuses a retry while 3-D Secure is open", async () => {
  const response = await payFirstInstalment(await createPaymentFixture("requires_customer_action"));

  assert.equal(response.error.code, "PAYMENT_IN_PROGRESS");
});

test("cancels 3-D Secure at the gateway after the checkout's lifetime", async () => {
  const { payment } = await createCancelledAuthenticationFixture();

  assert.equal(hyperswitch.payments.get(payment.id).status, "cancelled");
});

test("accepts cash after the checkout's lifetime without waiting for reconciliation", async () => {
  const { collaborator, booking } = await createPaymentFixture("requires_customer_action");
  advanceClock({ minutes: 16 });

  const response = await collaborator.createCashPayment(booking.id, { amountCents: 10_000 });

  assert.equal(response.data.state, "succeeded");
});

test("expires the booking of an abandoned 3-D Secure page", async () => {
  const { attendee, booking } = await createPaymentFixture("requires_customer_action");
  advanceClock({ minutes: 61 });

  await runPaymentJobs();

  assert.equal((await attendee.getBooking(booking.id)).status, "expired");
});

test("opens no checkout for a retry that follows a late webhook", async () => {
  const fixture = await createCancelledAuthenticationFixture();
  await sendSuccessWebhook(fixture);
  const checkoutCount = hyperswitch.payments.size;

  const response = await payFirstInstalment(fixture);

  assert.partialDeepStrictEqual(response.error, {
    code: "BALANCE_CHANGED",
    details: { outstandingCents: 20_000 }
  });
  assert.equal(hyperswitch.payments.size, checkoutCount);
});

test("opens no checkout for a retry that precedes the webhook of a late success", async () => {
  const fixture = await createCancelledAuthenticationFixture();
  hyperswitch.setStatus(fixture.payment.id, "succeeded");

  const response = await payFirstInstalment(fixture);

  assert.equal(response.error.code, "BALANCE_CHANGED");
});

test("returns the charge to a retry that precedes its webhook", async () => {
  const fixture = await createPaymentFixture("succeeded");

  const response = await payFirstInstalment(fixture);

  assert.partialDeepStrictEqual(response.data, { id: fixture.payment.id, state: "succeeded" });
});

test("cancels a retry's unused checkout when the first payment succeeds late", async () => {
  const fixture = await createCancelledAuthenticationFixture();
  const retry = await requireData(payFirstInstalment(fixture));

  await sendSuccessWebhook(fixture);

  assert.equal(hyperswitch.payments.get(retry.id).status, "cancelled");
});

test("notifies the payer of a late success", async () => {
  const fixture = await createCancelledAuthenticationFixture();

  await sendSuccessWebhook(fixture);

  assert.equal((await getLatestNotification(fixture.attendee)).title, "Card payment received");
});

test("finds a late success by reconciliation when its webhook is lost", async () => {
  const fixture = await createCancelledAuthenticationFixture();
  hyperswitch.setStatus(fixture.payment.id, "succeeded");

  await runPaymentJobs();

  assert.equal(await getPaymentState(fixture), "succeeded");
});

test("reports a late success to the payer who returns before its webhook", async () => {
  const { attendee, payment } = await createCancelledAuthenticationFixture();
  hyperswitch.setStatus(payment.id, "succeeded");

  const response = await attendee.post(`/payments/${payment.id}/confirmation`);

  assert.equal(response.data.state, "succeeded");
});

test("stops polling a cancelled payment after two hours", async () => {
  const { payment } = await createCancelledAuthenticationFixture();
  advanceClock({ minutes: 121 });
  hyperswitch.requests = [];

  await runPaymentJobs();

  assert.equal(hyperswitch.requests.filter(({ params }) => params.id === payment.id).length, 0);
});
