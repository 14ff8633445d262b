import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";

import { cancelBooking, createBookingFixture, createUser, requireData, staff } from "../support/harness.ts";
import { createTransferFixture, offerTransfer, setState } from "./transferFixtures.ts";

function scanCode({ event, booking }) {
  return requireData(staff.post(`/events/${event.id}/scans`, { id: randomUUID(), qrToken: booking.qrToken }));
}

test("gives the recipient the booking with its payments", async () => {
  const { recipient, booking } = await createTransferFixture("approved");

  assert.partialDeepStrictEqual(await recipient.getBooking(booking.id), {
    attendeeName: "Bea Soler",
    paidCents: 10_000
  });
});

test("takes the booking from the sender", async () => {
  const { attendee, booking } = await createTransferFixture("approved");

  assert.equal((await attendee.get(`/bookings/${booking.id}`)).status, 404);
});

test("invalidates the old QR code", async () => {
  const scan = await scanCode(await createTransferFixture("approved"));

  assert.equal(scan.result, "invalid");
});

test("shows each receipt to its own payer only", async () => {
  const { attendee, recipient, booking } = await createTransferFixture("approved");
  await recipient.payByCard(booking.id, 5_000);
  const listPayers = async (user) =>
    (await user.get(`/bookings/${booking.id}/receipts`)).data.map((receipt) => receipt.payerName);

  assert.deepEqual(await listPayers(attendee), ["Ana García"]);
  assert.deepEqual(await listPayers(recipient), ["Bea Soler"]);
});

test("leaves the booking unchanged until staff approve", async () => {
  const { attendee, booking } = await createTransferFixture("accepted");

  assert.deepEqual(await attendee.getBooking(booking.id), booking);
});

test("hides the recipient's name until they accept", async () => {
  const { transfer } = await createTransferFixture("offered");

  assert.equal(transfer.toName, null);
});

test("notifies the recipient of an offer", async () => {
  const { recipient } = await createTransferFixture("offered");

  assert.equal((await recipient.get("/me/notifications")).data[0].kind, "transfer_offered");
});

test("records each step in the booking's history", async () => {
  const { booking } = await createTransferFixture("approved");

  const { data } = await staff.get(`/bookings/${booking.id}/history`);

  assert.deepEqual(
    data.slice(0, 3).map((entry) => entry.action),
    ["transferred", "transfer_accepted", "transfer_offered"]
  );
});

test("refuses an approval before the recipient accepts", async () => {
  const response = await setState(staff, await createTransferFixture("offered"), "approved");

  assert.equal(response.error.code, "TRANSFER_STATE_INVALID");
});

test("refuses an acceptance by the sender", async () => {
  const fixture = await createTransferFixture("offered");

  assert.equal((await setState(fixture.attendee, fixture, "accepted")).status, 404);
});

test("refuses an approval by the recipient", async () => {
  const fixture = await createTransferFixture("accepted");

  assert.equal((await setState(fixture.recipient, fixture, "approved")).status, 404);
});

const approvalObstacles = [
  [
    "the sender withdraws",
    (fixture) => setState(fixture.attendee, fixture, "withdrawn"),
    "TRANSFER_STATE_INVALID"
  ],
  ["the booking is cancelled", cancelBooking, "TRANSFER_STATE_INVALID"],
  [
    "the recipient deletes the account",
    ({ recipient }) => recipient.delete("/me", { password: TEST_PASSWORD }),
    "TRANSFER_STATE_INVALID"
  ],
  [
    "the recipient books",
    ({ recipient, roomOption }) => recipient.createBooking({ roomOptionId: roomOption.id }),
    "RECIPIENT_ALREADY_BOOKED"
  ],
  ["the sender checks in", scanCode, "BOOKING_CHECKED_IN"]
];
for (const [description, applyObstacle, expectedCode] of approvalObstacles) {
  test(`refuses an approval after ${description}`, async () => {
    const fixture = await createTransferFixture("accepted");
    await applyObstacle(fixture);

    const response = await setState(staff, fixture, "approved");

    assert.equal(response.error.code, expectedCode);
  });
}

test("refuses an offer to an address without an account", async () => {
  const response = await offerTransfer(await createBookingFixture(), "unknown@rueda.test");

  assert.equal(response.error.code, "RECIPIENT_NOT_FOUND");
});

test("refuses a second open offer", async () => {
  const response = await offerTransfer(
    await createTransferFixture("offered"),
    (await createUser()).user.email
  );

  assert.equal(response.error.code, "TRANSFER_IN_PROGRESS");
});
