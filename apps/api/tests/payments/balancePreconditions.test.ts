import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import {
  createBookingFixture,
  fakes,
  requireData,
  runConcurrently,
  runJob,
  staff
} from "../support/harness.ts";
import {
  createCardPaymentFixture,
  createRefundDueFixture,
  recordRefund,
  retainAmount
} from "./paymentFixtures.ts";

const gateway = fakes.paymentGateway;
const firstInstalment = { amountCents: 10_000, expectedOutstandingCents: 30_000 };

function listOutcomes(responses) {
  return responses.map(({ error }) => error?.code ?? "stored").toSorted();
}

/** A €300 booking whose €100 in cash was entered twice. */
async function createDuplicateCashFixture() {
  const fixture = await createBookingFixture();
  const { event, booking, collaborator } = fixture;
  const payments = await runConcurrently(2, () =>
    requireData(collaborator.createCashPayment(booking.id, { amountCents: 10_000 }))
  );
  const recordHandover = (request) =>
    staff.post(`/events/${event.id}/cash-accounts/${collaborator.id}/handovers`, {
      id: randomUUID(),
      amountCents: 5_000,
      ...request
    });
  return { ...fixture, payments, recordHandover };
}

test("opens no second checkout from a view that predates a reconciled charge", async () => {
  const { attendee, booking } = await createCardPaymentFixture("timeout");
  await runJob("reconcile-payments");
  const checkoutCount = gateway.checkouts.size;

  const response = await attendee.createCardPayment(booking.id, firstInstalment);

  assert.partialDeepStrictEqual(response, {
    status: 409,
    error: { code: "BALANCE_CHANGED", details: { outstandingCents: 20_000 } }
  });
  assert.equal(gateway.checkouts.size, checkoutCount);
});

test("returns the charged payment to a retry that settles it", async () => {
  const { attendee, booking, payment } = await createCardPaymentFixture("timeout");

  const response = await attendee.createCardPayment(booking.id, firstInstalment);

  assert.partialDeepStrictEqual(response.data, { id: payment.id, state: "succeeded" });
});

test("returns the first result to a repeated card payment id after the balance changed", async () => {
  const { attendee, booking, payment } = await createCardPaymentFixture("succeed");

  const response = await attendee.createCardPayment(booking.id, { ...firstInstalment, id: payment.id });

  assert.deepEqual(response.data, payment);
});

test("returns the first result to a repeated cash payment id after the balance changed", async () => {
  const { collaborator, booking } = await createBookingFixture();
  const payment = await requireData(collaborator.createCashPayment(booking.id, firstInstalment));

  const response = await collaborator.createCashPayment(booking.id, { ...firstInstalment, id: payment.id });

  assert.deepEqual(response.data, payment);
});

test("stores one of two cash entries made from the same view", async () => {
  const { collaborator, booking } = await createBookingFixture();

  const responses = await runConcurrently(2, () =>
    collaborator.createCashPayment(booking.id, firstInstalment)
  );

  assert.deepEqual(listOutcomes(responses), ["BALANCE_CHANGED", "stored"]);
});

test("leaves the attendee's checkout open when a stale cash entry is refused", async () => {
  const { attendee, collaborator, booking } = await createBookingFixture({ paidCents: 10_000 });
  const payment = await requireData(attendee.createCardPayment(booking.id, { amountCents: 10_000 }));

  await collaborator.createCashPayment(booking.id, firstInstalment);

  assert.equal(await gateway.getCheckoutStatus(payment.id), "unused");
});

test("voids one of two duplicate payments from the same view", async () => {
  const { payments } = await createDuplicateCashFixture();
  const request = { note: "Entered twice", expectedOutstandingCents: 10_000 };

  const responses = await Promise.all(payments.map(({ id }) => staff.post(`/payments/${id}/void`, request)));

  assert.deepEqual(listOutcomes(responses), ["BALANCE_CHANGED", "stored"]);
});

test("voids one of two duplicate payments of a cancelled booking from the same view", async () => {
  const { booking, payments } = await createDuplicateCashFixture();
  await requireData(staff.post(`/bookings/${booking.id}/cancellation`));
  const request = { note: "Entered twice", expectedOutstandingCents: 0, expectedRefundDueCents: 20_000 };

  const responses = await Promise.all(payments.map(({ id }) => staff.post(`/payments/${id}/void`, request)));

  assert.deepEqual(listOutcomes(responses), ["REFUND_DUE_CHANGED", "stored"]);
});

for (const recordEntry of [recordRefund, retainAmount]) {
  test(`${recordEntry.name} stores one of two entries made from the same view`, async () => {
    const fixture = await createRefundDueFixture();

    const responses = await runConcurrently(2, () =>
      recordEntry(fixture, { amountCents: 3_000, expectedRefundDueCents: 15_900 })
    );

    assert.deepEqual(listOutcomes(responses), ["REFUND_DUE_CHANGED", "stored"]);
  });
}

test("stores one of two handovers made from the same view", async () => {
  const { recordHandover } = await createDuplicateCashFixture();

  const responses = await runConcurrently(2, () => recordHandover({ expectedHeldCents: 20_000 }));

  assert.deepEqual(listOutcomes(responses), ["CASH_HELD_CHANGED", "stored"]);
});

test("voids one of two duplicate handovers from the same view", async () => {
  const { recordHandover } = await createDuplicateCashFixture();
  const handovers = await runConcurrently(2, () => requireData(recordHandover()));

  const responses = await Promise.all(
    handovers.map(({ id }) => staff.post(`/cash-handovers/${id}/void`, { expectedHeldCents: 10_000 }))
  );

  assert.deepEqual(listOutcomes(responses), ["CASH_HELD_CHANGED", "stored"]);
});
