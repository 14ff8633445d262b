import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { readCsvExport } from "../reports/exportFiles.ts";
import { createBookingFixture, requireData, staff } from "../support/harness.ts";
import {
  createRefundDueFixture,
  getLatestHistoryEntry,
  getLatestNotification,
  recordRefund,
  retainAmount
} from "./paymentFixtures.ts";

/** A cancelled booking with €159 paid, of which €129 is refunded and €30 retained. */
async function createSettledFixture() {
  const fixture = await createRefundDueFixture();
  const [refundId, retainedId] = [randomUUID(), randomUUID()];
  await requireData(recordRefund(fixture, { id: refundId, amountCents: 12_900 }));
  const booking = await requireData(retainAmount(fixture, { id: retainedId, amountCents: 3_000 }));
  return { ...fixture, booking, refundId, retainedId };
}

function voidEntry(entryId, request = {}) {
  return staff.post(`/refund-entries/${entryId}/void`, { note: "Wrong dancer", ...request });
}

test("leaves no refund due after €129 is refunded and €30 retained", async () => {
  const { booking } = await createSettledFixture();

  assert.partialDeepStrictEqual(booking, { refundedCents: 12_900, retainedCents: 3_000, refundDueCents: 0 });
});

test("counts a retained amount as collected in the dashboard", async () => {
  const { event } = await createSettledFixture();

  const dashboard = await requireData(staff.get(`/events/${event.id}/dashboard`));

  assert.partialDeepStrictEqual(dashboard, {
    collectedCents: 3_000,
    retainedCents: 3_000,
    refundDueCount: 0
  });
});

test("lists a retained amount in the payments export without counting it twice", async () => {
  const { event } = await createSettledFixture();

  const rows = await readCsvExport(event, "payments");

  assert.deepEqual(
    rows.map(({ state, amount, netAmount }) => `${state} ${amount} ${netAmount}`),
    ["succeeded 159 159", "refund 129 -129", "retained 30 0"]
  );
});

test("lists a retained amount in the bookings export", async () => {
  const { event } = await createSettledFixture();

  assert.equal((await readCsvExport(event, "bookings"))[0].retained, "30");
});

test("notifies the attendee of a refund", async () => {
  const fixture = await createRefundDueFixture();

  await recordRefund(fixture, { amountCents: 2_525 });

  assert.match((await getLatestNotification(fixture.attendee)).body, /refunded you €25\.25/);
});

test("notifies the attendee of a retained amount, with its note", async () => {
  const { attendee } = await createSettledFixture();

  assert.match((await getLatestNotification(attendee)).body, /keep €30\.00 .*: Cancellation fee/);
});

test("records a retained amount in the booking's history", async () => {
  const entry = await getLatestHistoryEntry(await createSettledFixture());

  assert.partialDeepStrictEqual(entry, {
    action: "amount_retained",
    amountCents: 3_000,
    note: "Cancellation fee"
  });
});

test("records a repeated id once", async () => {
  const fixture = await createSettledFixture();

  const response = await retainAmount(fixture, {
    id: fixture.retainedId,
    amountCents: 3_000,
    expectedRefundDueCents: 3_000
  });

  assert.equal(response.data.retainedCents, 3_000);
});

test("rejects a refund's id for a retained amount", async () => {
  const fixture = await createSettledFixture();

  const response = await retainAmount(fixture, { id: fixture.refundId, amountCents: 12_900 });

  assert.equal(response.error.code, "IDEMPOTENCY_CONFLICT");
});

test("rejects a retained amount without a note", async () => {
  const response = await retainAmount(await createRefundDueFixture(), {
    amountCents: 3_000,
    note: undefined
  });

  assert.equal(response.error.details.issues[0].field, "note");
});

test("refuses to retain money that counts towards an active booking", async () => {
  const response = await retainAmount(await createBookingFixture({ paidCents: 10_000 }), {
    amountCents: 100
  });

  assert.equal(response.error.code, "AMOUNT_ABOVE_REFUND_DUE");
});

test("does not credit a retained amount when the total rises again", async () => {
  const fixture = await createBookingFixture({ totalCents: 30_000, paidCents: 30_000 });
  const setDiscount = (discountCents) =>
    requireData(staff.patch(`/bookings/${fixture.booking.id}`, { discountCents, note: "Correction" }));
  await setDiscount(5_000);
  await retainAmount(fixture, { amountCents: 5_000 });

  const booking = await setDiscount(0);

  assert.equal(booking.outstandingCents, 5_000);
});

test("makes a voided retained amount due for refund again", async () => {
  const { retainedId } = await createSettledFixture();

  assert.partialDeepStrictEqual((await voidEntry(retainedId)).data, {
    retainedCents: 0,
    refundDueCents: 3_000
  });
});

test("makes a voided refund due again", async () => {
  const { refundId } = await createSettledFixture();

  assert.partialDeepStrictEqual((await voidEntry(refundId)).data, {
    refundedCents: 0,
    refundDueCents: 12_900
  });
});

test("accepts the repeat of a void", async () => {
  const { retainedId } = await createSettledFixture();
  await voidEntry(retainedId, { expectedRefundDueCents: 0 });

  const response = await voidEntry(retainedId, { expectedRefundDueCents: 0 });

  assert.equal(response.data.refundDueCents, 3_000);
});

test("refuses a void from a view that predates another void", async () => {
  const { refundId, retainedId } = await createSettledFixture();
  await voidEntry(refundId);

  const response = await voidEntry(retainedId, { expectedRefundDueCents: 0 });

  assert.equal(response.error.code, "REFUND_DUE_CHANGED");
});

test("omits a voided entry from the payments export", async () => {
  const { event, refundId } = await createSettledFixture();

  await voidEntry(refundId);

  assert.deepEqual(
    (await readCsvExport(event, "payments")).map((row) => row.state),
    ["succeeded", "retained"]
  );
});
