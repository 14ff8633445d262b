import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";

import { buildOfflineScan, listConflicts, uploadScans } from "../checkIn/doorFixtures.ts";
import { getLatestHistoryEntry, getLatestNotification, recordRefund } from "../payments/paymentFixtures.ts";
import { readCsvExport } from "../reports/exportFiles.ts";
import { cancelBooking, createBookingFixture, requireData, staff } from "../support/harness.ts";
import { createTransferFixture, setState } from "./transferFixtures.ts";

function grantDiscount({ booking }, discountCents) {
  return requireData(staff.patch(`/bookings/${booking.id}`, { discountCents, note: "Volunteer" }));
}

/** An accepted transfer whose sender is owed €25. */
async function createOverpaidFixture() {
  const fixture = await createTransferFixture("accepted");
  await grantDiscount(fixture, 22_500);
  return fixture;
}

/** A transfer that staff approved after refunding the sender. */
async function createRefundedFixture() {
  const fixture = { ...(await createOverpaidFixture()), refundId: randomUUID() };
  await requireData(recordRefund(fixture, { id: fixture.refundId, amountCents: 2_500 }));
  await requireData(setState(staff, fixture, "approved"));
  return fixture;
}

test("reports the state of a withdrawn transfer to its approval", async () => {
  const fixture = await createTransferFixture("accepted");
  await setState(fixture.attendee, fixture, "withdrawn");

  const response = await setState(staff, fixture, "approved");

  assert.deepEqual(response.error.details, { state: "withdrawn" });
});

test("refuses an acceptance from a view with another outstandingCents", async () => {
  const fixture = await createTransferFixture("offered");
  await grantDiscount(fixture, 5_000);

  const response = await fixture.recipient.patch(`/transfers/${fixture.transfer.id}`, {
    state: "accepted",
    expectedOutstandingCents: 20_000
  });

  assert.equal(response.error.code, "BALANCE_CHANGED");
});

test("refuses an approval while the sender is owed a refund", async () => {
  const response = await setState(staff, await createOverpaidFixture(), "approved");

  assert.partialDeepStrictEqual(response.error, {
    code: "TRANSFER_REFUND_DUE",
    details: { refundDueCents: 2_500 }
  });
});

test("refuses an approval while the sender's card payment is processing", async () => {
  const fixture = await createTransferFixture("accepted");
  await fixture.attendee.payByCard(fixture.booking.id, 10_000, "stay-processing");

  const response = await setState(staff, fixture, "approved");

  assert.equal(response.error.code, "PAYMENT_IN_PROGRESS");
});

test("names the sender on their refund in the payments export", async () => {
  const { event } = await createRefundedFixture();

  assert.partialDeepStrictEqual((await readCsvExport(event, "payments")).at(-1), {
    state: "refund",
    name: "Ana García"
  });
});

test("refuses to void the sender's refund after the transfer", async () => {
  const { refundId } = await createRefundedFixture();

  const response = await staff.post(`/refund-entries/${refundId}/void`, { note: "Wrong dancer" });

  assert.equal(response.error.code, "REFUND_ENTRY_NOT_VOIDABLE");
});

test("notifies the recipient when the booking is cancelled", async () => {
  const fixture = await createTransferFixture("accepted");

  await cancelBooking(fixture);

  assert.match((await getLatestNotification(fixture.recipient)).body, /is no longer available/);
});

test("notifies the sender when the recipient deletes their account", async () => {
  const { attendee, recipient } = await createTransferFixture("offered");

  await requireData(recipient.delete("/me", { password: TEST_PASSWORD }));

  assert.equal((await getLatestNotification(attendee)).title, "Transfer called off");
});

test("names the sender in the conflict of an offline scan of the old code", async () => {
  const { event, booking } = await createTransferFixture("approved");

  await requireData(uploadScans(event.id, [buildOfflineScan(booking)]));

  assert.partialDeepStrictEqual(await listConflicts(event.id), [
    { isCodeReplaced: true, guest: { name: "Ana García" } }
  ]);
});

test("records a holder's change of name in the booking's history", async () => {
  const fixture = await createBookingFixture();

  await requireData(fixture.attendee.patch("/me", { name: "Bea Soler" }));

  assert.partialDeepStrictEqual(await getLatestHistoryEntry(fixture), {
    action: "holder_renamed",
    note: "Ana García → Bea Soler"
  });
});

test("records no history entry for an unchanged name", async () => {
  const fixture = await createBookingFixture();

  await requireData(fixture.attendee.patch("/me", { name: "Ana García", city: "Jerez" }));

  assert.equal((await getLatestHistoryEntry(fixture)).action, "created");
});

test("removes the names from the history when the account is deleted", async () => {
  const { attendee, booking } = await createBookingFixture();
  await requireData(attendee.patch("/me", { name: "Bea Soler" }));

  await requireData(attendee.delete("/me", { password: TEST_PASSWORD }));

  const history = await requireData(staff.get(`/bookings/${booking.id}/history`));
  assert.equal(history.find(({ action }) => action === "holder_renamed").note, null);
});
