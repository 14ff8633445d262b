import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { differenceInHours } from "date-fns/differenceInHours";

import {
  advanceClock,
  createBookingFixture,
  createEventFixture,
  fakes,
  requireData,
  runConcurrently,
  runJob,
  staff
} from "../support/harness.ts";
import {
  getLatestNotification,
  paymentAccounts,
  recordBankPayment,
  saveSettings,
  voidPayment
} from "./paymentFixtures.ts";

await requireData(saveSettings(paymentAccounts));

/** A `pending` €300 booking by transfer, at an event whose minimum first payment is €50. */
async function createPendingFixture() {
  const eventFixture = await createEventFixture({ minFirstPaymentCents: 5_000 });
  return createBookingFixture({ eventFixture, method: "bank_transfer" });
}

async function createShortTransferFixture() {
  const fixture = await createPendingFixture();
  return { ...fixture, payment: await requireData(recordBankPayment(fixture, { amountCents: 2_000 })) };
}

function reportPayment({ attendee, booking }) {
  return attendee.post(`/bookings/${booking.id}/payment-report`);
}

function waiveMinimum({ booking }, request = {}) {
  return staff.post(`/bookings/${booking.id}/minimum-waiver`, request);
}

async function listReviewIds({ event }) {
  return (await requireData(staff.get(`/events/${event.id}/payment-reviews`))).map((review) => review.id);
}

async function getStatusAfterDeadline({ booking }, delay) {
  fakes.clock.setTime(booking.expiresAt);
  advanceClock(delay);
  await runJob("expire-bookings");
  return (await staff.getBooking(booking.id)).status;
}

describe("a payment report", () => {
  test("extends the hold by 72 hours, however often it is sent", async () => {
    const fixture = await createPendingFixture();

    await runConcurrently(3, () => requireData(reportPayment(fixture)));

    const { expiresAt } = await staff.getBooking(fixture.booking.id);
    assert.equal(differenceInHours(expiresAt, fixture.booking.expiresAt), 72);
  });

  test("credits nothing", async () => {
    const booking = await requireData(reportPayment(await createPendingFixture()));

    assert.partialDeepStrictEqual(booking, { status: "pending", paidCents: 0 });
  });

  for (const [hours, expectedStatus] of [
    [71, "pending"],
    [73, "expired"]
  ]) {
    test(`leaves the booking ${expectedStatus} ${hours} hours after its first deadline`, async () => {
      const fixture = await createPendingFixture();
      await reportPayment(fixture);

      assert.equal(await getStatusAfterDeadline(fixture, { hours }), expectedStatus);
    });
  }

  test("lists only the reported booking for staff", async () => {
    const fixture = await createPendingFixture();
    await createBookingFixture({ eventFixture: fixture, method: "bizum" });

    await reportPayment(fixture);

    assert.deepEqual(await listReviewIds(fixture), [fixture.booking.id]);
  });

  test("is counted on the dashboard", async () => {
    const fixture = await createPendingFixture();

    await reportPayment(fixture);

    const dashboard = await requireData(staff.get(`/events/${fixture.event.id}/dashboard`));
    assert.equal(dashboard.paymentReviewCount, 1);
  });

  test("leaves the list when the money is recorded", async () => {
    const fixture = await createPendingFixture();
    await reportPayment(fixture);

    await recordBankPayment(fixture);

    assert.deepEqual(await listReviewIds(fixture), []);
  });

  test("is rejected for a confirmed booking", async () => {
    const fixture = await createPendingFixture();
    await recordBankPayment(fixture);

    assert.equal((await reportPayment(fixture)).error.code, "BOOKING_NOT_PENDING");
  });
});

describe("the minimum first payment", () => {
  const expectedError = { code: "AMOUNT_BELOW_MINIMUM", details: { minimumCents: 5_000 } };

  test("applies to a card payment", async () => {
    const { attendee, booking } = await createPendingFixture();

    const response = await attendee.createCardPayment(booking.id, { amountCents: 4_999 });

    assert.partialDeepStrictEqual(response.error, expectedError);
  });

  test("applies to cash", async () => {
    const { collaborator, booking } = await createPendingFixture();

    const response = await collaborator.createCashPayment(booking.id, { amountCents: 4_999 });

    assert.partialDeepStrictEqual(response.error, expectedError);
  });

  test("does not apply to a later payment", async () => {
    const { attendee, booking } = await createPendingFixture();
    await attendee.payByCard(booking.id, 5_000);

    assert.equal((await attendee.payByCard(booking.id, 100)).state, "succeeded");
  });

  test("is reached by a short transfer and the difference together", async () => {
    const { attendee, booking } = await createShortTransferFixture();

    await attendee.payByCard(booking.id, 3_000);

    assert.equal((await staff.getBooking(booking.id)).status, "confirmed");
  });
});

describe("a transfer below the minimum", () => {
  test("keeps the booking pending past its deadline", async () => {
    assert.equal(await getStatusAfterDeadline(await createShortTransferFixture(), { days: 1 }), "pending");
  });

  test("is listed for staff", async () => {
    const fixture = await createShortTransferFixture();

    assert.deepEqual(await listReviewIds(fixture), [fixture.booking.id]);
  });

  test("confirms the booking when staff waive the minimum", async () => {
    const booking = await requireData(waiveMinimum(await createShortTransferFixture()));

    assert.partialDeepStrictEqual(booking, { status: "confirmed", outstandingCents: 28_000 });
  });

  test("notifies the attendee of the waiver", async () => {
    const fixture = await createShortTransferFixture();

    await waiveMinimum(fixture);

    assert.equal((await getLatestNotification(fixture.attendee)).kind, "booking_changed");
  });

  test("cannot be accepted after a colleague has voided it", async () => {
    const fixture = await createShortTransferFixture();
    await voidPayment(fixture.payment);

    const response = await waiveMinimum(fixture, { expectedOutstandingCents: 28_000 });

    assert.equal(response.error.code, "BALANCE_CHANGED");
  });

  test("is required for a waiver", async () => {
    assert.equal((await waiveMinimum(await createPendingFixture())).error.code, "AMOUNT_BELOW_MINIMUM");
  });
});
