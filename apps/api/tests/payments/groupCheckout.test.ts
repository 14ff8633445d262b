import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import {
  advanceClock,
  api,
  createBookingFixture,
  createUser,
  fakes,
  requireData,
  runConcurrently,
  runJob,
  staff
} from "../support/harness.ts";
import { createCompanionFixture, getReceipts } from "./paymentFixtures.ts";

const gateway = fakes.paymentGateway;

/** €100 for the booker and €150 for the companion. */
function buildPayments({ booking, companionBooking }, companionFields) {
  return [
    { id: randomUUID(), bookingId: booking.id, amountCents: 10_000 },
    { id: randomUUID(), bookingId: companionBooking.id, amountCents: 15_000, ...companionFields }
  ];
}

function openCheckout({ attendee }, payments) {
  return attendee.post("/card-payments", { payments });
}

/** Without `outcome`, the checkout is unused. The server has not asked the gateway yet. */
async function createCheckoutFixture(outcome) {
  const fixture = await createCompanionFixture();
  const payments = buildPayments(fixture);
  const payment = await requireData(openCheckout(fixture, payments));
  if (outcome) gateway.submitCard(payment.id, outcome);
  return { ...fixture, payments, payment };
}

async function createPaidFixture() {
  const fixture = await createCheckoutFixture("succeed");
  await confirmPayment(fixture);
  return fixture;
}

function confirmPayment({ attendee, payment }) {
  return requireData(attendee.post(`/payments/${payment.id}/confirmation`));
}

async function readBookingField({ booking, companionBooking }, name) {
  return [(await staff.getBooking(booking.id))[name], (await staff.getBooking(companionBooking.id))[name]];
}

async function claimCompanionBooking({ attendee, companionBooking }) {
  const claimant = await createUser({ name: "Beatriz Soler" });
  const { code } = await requireData(attendee.post(`/bookings/${companionBooking.id}/access-links`));
  await requireData(claimant.post("/me/booking-claims", { code }));
  return claimant;
}

test("asks the gateway for the sum of the payments", async () => {
  const { payment } = await createCheckoutFixture();

  assert.equal(gateway.checkouts.get(payment.id).amountCents, 25_000);
});

test("credits each booking with its own amount", async () => {
  assert.deepEqual(await readBookingField(await createPaidFixture(), "paidCents"), [10_000, 15_000]);
});

test("names the payer and the companion on the companion's receipt", async () => {
  const { attendee, companionBooking } = await createPaidFixture();

  assert.partialDeepStrictEqual(await getReceipts(attendee, companionBooking), [
    { amountCents: 15_000, payerName: "Ana García", beneficiaryName: "Bea Soler" }
  ]);
});

test("issues one receipt each when the webhook, the job and both confirmations race", async () => {
  const fixture = await createCheckoutFixture("succeed");

  await Promise.all([
    api.app.inject(gateway.buildWebhook(fixture.payment.id)),
    runJob("reconcile-payments"),
    ...fixture.payments.map((payment) => confirmPayment({ ...fixture, payment }))
  ]);

  assert.equal((await requireData(fixture.attendee.get("/me/receipts"))).length, 2);
});

test("releases every booking after a decline", async () => {
  const fixture = await createCheckoutFixture("fail");

  await confirmPayment(fixture);

  assert.deepEqual(await readBookingField(fixture, "pendingPaymentId"), [null, null]);
});

test("credits every booking when a cancelled checkout succeeds late", async () => {
  const fixture = await createCheckoutFixture("abandon-authentication");
  advanceClock({ minutes: 16 });
  await runJob("reconcile-payments");
  gateway.checkouts.get(fixture.payment.id).status = "succeeded";

  await runJob("reconcile-payments");

  assert.deepEqual(await readBookingField(fixture, "paidCents"), [10_000, 15_000]);
});

test("returns the charged checkout to a retry with new ids", async () => {
  const fixture = await createCheckoutFixture("succeed");

  const payment = await requireData(openCheckout(fixture, buildPayments(fixture)));

  assert.partialDeepStrictEqual(payment, { state: "succeeded", checkoutCents: 25_000, checkoutUrl: null });
});

test("returns the same checkout to a repeated request", async () => {
  const fixture = await createCheckoutFixture();

  assert.deepEqual(await requireData(openCheckout(fixture, fixture.payments)), fixture.payment);
});

test("rejects adding a payment to an existing checkout", async () => {
  const fixture = await createCheckoutFixture();
  const { booking } = await createBookingFixture({ attendee: fixture.attendee });
  const addedPayment = { id: randomUUID(), bookingId: booking.id, amountCents: 30_000 };

  const response = await openCheckout(fixture, [...fixture.payments, addedPayment]);

  assert.equal(response.error.code, "IDEMPOTENCY_CONFLICT");
});

for (const [companionFields, expectedCode] of [
  [{ expectedOutstandingCents: 20_000 }, "BALANCE_CHANGED"],
  [{ amountCents: 30_001 }, "AMOUNT_ABOVE_BALANCE"]
]) {
  test(`stores no payment when one is rejected with ${expectedCode}`, async () => {
    const fixture = await createCompanionFixture();

    const response = await openCheckout(fixture, buildPayments(fixture, companionFields));

    assert.equal(response.error.code, expectedCode);
    assert.deepEqual(await requireData(staff.get(`/bookings/${fixture.booking.id}/payments`)), []);
  });
}

test("rejects a checkout that includes another user's booking", async () => {
  const fixture = await createCompanionFixture();
  const { booking } = await createBookingFixture();

  const response = await openCheckout(fixture, buildPayments(fixture, { bookingId: booking.id }));

  assert.equal(response.error.code, "NOT_FOUND");
});

test("cancels the whole checkout when cash is recorded for one booking", async () => {
  const fixture = await createCheckoutFixture();

  await requireData(
    fixture.collaborator.createCashPayment(fixture.companionBooking.id, { amountCents: 30_000 })
  );

  assert.equal(await gateway.getCheckoutStatus(fixture.payment.id), "failed");
});

test("cancels the whole checkout when one booking is cancelled", async () => {
  const fixture = await createCheckoutFixture();
  await requireData(staff.post(`/bookings/${fixture.companionBooking.id}/cancellation`));

  await runJob("reconcile-payments");

  assert.equal(await gateway.getCheckoutStatus(fixture.payment.id), "failed");
});

test("applies the resolution of one payment to the whole checkout", async () => {
  const fixture = await createCheckoutFixture("stay-processing");

  await staff.post(`/payments/${fixture.payments[1].id}/resolution`, { state: "succeeded", note: "Checked" });

  assert.deepEqual(await readBookingField(fixture, "paidCents"), [10_000, 15_000]);
});

test("extends the hold of every booking after a gateway failure", async () => {
  const fixture = await createCheckoutFixture("timeout");
  advanceClock({ minutes: 5 });

  await confirmPayment(fixture);

  const expectedExpiry = "2027-01-15T13:15:00.000Z";
  assert.deepEqual(await readBookingField(fixture, "expiresAt"), [expectedExpiry, expectedExpiry]);
});

test("leaves at most one payable checkout after concurrent requests in opposite orders", async () => {
  const fixture = await createCompanionFixture();

  const responses = await runConcurrently(6, (index) =>
    openCheckout(fixture, index % 2 ? buildPayments(fixture) : buildPayments(fixture).reverse())
  );

  const chargeCount = responses.filter(
    ({ data }) => data?.checkoutUrl && gateway.submitCard(data.id, "succeed")
  ).length;
  assert.deepEqual(
    responses.filter(({ status }) => status >= 500),
    []
  );
  assert.ok(chargeCount <= 1, `${chargeCount} checkouts were payable`);
});

test("keeps the payer's receipt after a claim", async () => {
  const fixture = await createPaidFixture();
  const expected = await getReceipts(fixture.attendee, fixture.companionBooking);

  await claimCompanionBooking(fixture);

  assert.deepEqual(await getReceipts(fixture.attendee, fixture.companionBooking), expected);
});

test("shows the claimant the receipt that was paid for them", async () => {
  const fixture = await createPaidFixture();

  const claimant = await claimCompanionBooking(fixture);

  assert.equal((await getReceipts(claimant, fixture.companionBooking)).length, 1);
});

test("hides the claimant's own receipts from the booker", async () => {
  const fixture = await createPaidFixture();
  const claimant = await claimCompanionBooking(fixture);

  await claimant.payByCard(fixture.companionBooking.id, 5_000);

  assert.equal((await getReceipts(fixture.attendee, fixture.companionBooking)).length, 1);
});

test("names each payer on the refund list", async () => {
  const fixture = await createPaidFixture();
  const claimant = await claimCompanionBooking(fixture);
  advanceClock({ minutes: 1 });
  await claimant.payByCard(fixture.companionBooking.id, 5_000);
  await staff.post(`/bookings/${fixture.companionBooking.id}/cancellation`);

  const [refund] = await requireData(staff.get(`/events/${fixture.event.id}/refunds-due`));

  assert.deepEqual(refund.payers, [
    { id: fixture.attendee.id, name: "Ana García", paidCents: 15_000 },
    { id: claimant.id, name: "Beatriz Soler", paidCents: 5_000 }
  ]);
});
