import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import {
  cancelBooking,
  createBookingFixture,
  requireData,
  runConcurrently,
  staff
} from "../support/harness.ts";

/** A cancelled booking with €100 paid in cash. */
async function createRefundFixture() {
  const fixture = await createBookingFixture();
  const payment = await requireData(
    fixture.collaborator.createCashPayment(fixture.booking.id, { amountCents: 10_000 })
  );
  await cancelBooking(fixture);
  return { ...fixture, payment };
}

function recordRefund(booking, amountCents, id = randomUUID()) {
  return staff.post(`/bookings/${booking.id}/refunds`, { id, amountCents });
}

function getRefundList(event) {
  return requireData(staff.get(`/events/${event.id}/bookings?filter=refund_due`));
}

test("keeps the booking cancelled and lists a card payment that settles afterwards", async () => {
  const fixture = await createBookingFixture();
  const { attendee, booking, event } = fixture;
  const payment = await requireData(attendee.createCardPayment(booking.id, { amountCents: 10_000 }));
  await cancelBooking(fixture);

  await attendee.post(`/dev/payments/${payment.id}`, { outcome: "succeed" });

  assert.partialDeepStrictEqual(await getRefundList(event), [
    { id: booking.id, status: "cancelled", refundDueCents: 10_000 }
  ]);
});

test("removes a booking from the refund list once it is refunded", async () => {
  const { booking, event } = await createRefundFixture();

  await requireData(recordRefund(booking, 10_000));

  assert.deepEqual(await getRefundList(event), []);
});

test("records a repeated refund id once", async () => {
  const { booking, event } = await createRefundFixture();
  const id = randomUUID();

  await runConcurrently(2, () => requireData(recordRefund(booking, 4_000, id)));

  assert.equal((await getRefundList(event))[0].refundDueCents, 6_000);
});

test("rejects amountCents above refundDueCents", async () => {
  const { booking } = await createRefundFixture();

  const response = await recordRefund(booking, 10_001);

  assert.equal(response.error.code, "AMOUNT_ABOVE_REFUND_DUE");
});

test("refuses to void cash that was already refunded", async () => {
  const { booking, payment } = await createRefundFixture();
  await recordRefund(booking, 10_000);

  const response = await staff.post(`/payments/${payment.id}/void`, { note: "Wrong dancer" });

  assert.equal(response.error.code, "PAYMENT_NOT_VOIDABLE");
});
