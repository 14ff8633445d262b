import assert from "node:assert/strict";
import { test } from "node:test";

import { deleteAccount, listTablesContaining } from "../accounts/accountFixtures.ts";
import { offerTransfer, setState } from "../bookingTransfers/transferFixtures.ts";
import { scanBooking } from "../checkIn/doorFixtures.ts";
import {
  api,
  cancelBooking,
  createBookingFixture,
  createEventFixture,
  createUser,
  requireData,
  runConcurrently,
  staff
} from "../support/harness.ts";
import {
  claimBooking,
  createAddress,
  createAssistedBooking,
  createCompanionFixture,
  createEmailAddress,
  createLink,
  listNotifications,
  openPage
} from "./linkFixtures.ts";

async function createClaimedFixture(options) {
  const fixture = await createCompanionFixture(options);
  const claimant = await createUser({ name: "Beatriz Soler" });
  return { ...fixture, claimant, claimedBooking: await requireData(claimBooking(claimant, fixture.link)) };
}

function listErrorCodes(responses) {
  return responses.flatMap(({ error }) => error?.code ?? []);
}

test("moves the booking with its payments, room and check-in", async () => {
  const { link, booking } = await createCompanionFixture();
  await requireData(staff.put(`/bookings/${booking.id}/room-number`, { roomNumber: "214" }));
  await requireData(scanBooking(booking));
  const claimant = await createUser();

  await requireData(claimBooking(claimant, link));

  const [{ id, userId, paidCents, checkedInAt }] = await requireData(claimant.get("/me/bookings"));
  assert.deepEqual([id, userId, paidCents], [booking.id, claimant.id, 10_000]);
  assert.notEqual(checkedInAt, null);
  assert.equal((await requireData(claimant.get(`/bookings/${id}/room-assignment`))).roomNumber, "214");
});

test("replaces the QR token and revokes the link", async () => {
  const { booking, claimedBooking, link } = await createClaimedFixture();

  assert.equal((await scanBooking(booking)).data.result, "invalid");
  assert.equal((await scanBooking(claimedBooking)).data.result, "valid");
  assert.equal((await openPage(link)).statusCode, 404);
});

test("notifies the booker, who loses the booking and keeps the receipt", async () => {
  const { booker, booking } = await createClaimedFixture();

  const [notification] = await listNotifications(booker, "booking_claimed");

  assert.match(notification.body, /^Beatriz Soler now manages the booking that you made for Bea Soler/);
  assert.equal((await booker.get(`/bookings/${booking.id}`)).status, 404);
  assert.equal((await requireData(booker.get(`/bookings/${notification.bookingId}/receipts`))).length, 1);
});

test("gives the claimant the receipt of the cash that they paid", async () => {
  const eventFixture = await createEventFixture();
  const { collaborator } = eventFixture;
  const booking = await createAssistedBooking(collaborator, eventFixture);
  await requireData(collaborator.createCashPayment(booking.id, { amountCents: 5_000 }));
  const claimant = await createUser();

  await requireData(claimBooking(claimant, await createLink(collaborator, booking)));

  const receipts = await requireData(claimant.get(`/bookings/${booking.id}/receipts`));
  assert.deepEqual(
    receipts.map((receipt) => receipt.payerName),
    ["Bea Soler"]
  );
});

test("erases the contact address", async () => {
  const email = createEmailAddress();

  await createClaimedFixture({ details: { email } });

  assert.deepEqual(await listTablesContaining(email), []);
});

test("a repeated claim returns the same booking", async () => {
  const { claimant, link, claimedBooking } = await createClaimedFixture();

  assert.deepEqual(await requireData(claimBooking(claimant, link)), claimedBooking);
});

test("accepts the code in lower case, without hyphens and inside a message", async () => {
  const { code, url } = (await createCompanionFixture()).link;
  const user = await createUser();

  for (const text of [code.toLowerCase(), code.replaceAll("-", " "), `Hi Bea! ${url}?lang=es Enjoy`]) {
    const preview = await requireData(user.post("/me/booking-claims/preview", { code: text }));
    assert.equal(preview.attendeeName, "Bea Soler");
  }
});

test("refuses a user who has a booking for the event, and keeps the link", async () => {
  const fixture = await createCompanionFixture();
  const { attendee } = await createBookingFixture({ eventFixture: fixture });

  const { error } = await claimBooking(attendee, fixture.link);

  assert.equal(error.code, "ALREADY_BOOKED");
  assert.equal((await openPage(fixture.link)).statusCode, 200);
});

test("refuses a cancelled booking", async () => {
  const { link, booker, booking } = await createCompanionFixture();
  await cancelBooking({ attendee: booker, booking });

  assert.equal((await claimBooking(await createUser(), link)).error.code, "BOOKING_INACTIVE");
});

test("requires the current conditions and stores them", async () => {
  const { link, event } = await createCompanionFixture({ conditions: "No refunds." });
  await requireData(staff.patch(`/events/${event.id}`, { conditions: "Refunds until May." }));
  const user = await createUser();

  const refusals = [
    await claimBooking(user, link),
    await claimBooking(user, link, { acceptedConditions: "No refunds." })
  ];
  const booking = await requireData(claimBooking(user, link, { acceptedConditions: "Refunds until May." }));

  assert.deepEqual(listErrorCodes(refusals), ["CONDITIONS_NOT_ACCEPTED", "CONDITIONS_CHANGED"]);
  assert.equal(booking.acceptedConditions, "Refunds until May.");
});

test("throttles a user after 10 wrong codes", async () => {
  const { link } = await createCompanionFixture();
  const user = await createUser();
  await runConcurrently(10, (index) => claimBooking(user, { code: `WRONG${index}` }));

  assert.equal((await claimBooking(user, link)).error.code, "RATE_LIMITED");
});

test("accepts a valid code from an address whose wrong codes are throttled", async () => {
  const { link } = await createCompanionFixture();
  const [claimant, ...otherUsers] = await runConcurrently(4, () => createUser());
  const remoteAddress = createAddress();
  const sendClaim = (user, code) =>
    api.app.inject({
      method: "POST",
      url: "/me/booking-claims",
      headers: { authorization: `Bearer ${user.accessToken}` },
      payload: { code },
      remoteAddress
    });
  await runConcurrently(30, (index) => sendClaim(otherUsers[index % 3], `WRONG${index}`));

  assert.equal((await sendClaim(claimant, link.code)).statusCode, 200);
});

test("one of five concurrent claimants gets the booking", async () => {
  const { link } = await createCompanionFixture();
  const users = await runConcurrently(5, () => createUser());

  const responses = await Promise.all(users.map((user) => claimBooking(user, link)));

  assert.deepEqual(listErrorCodes(responses), Array(4).fill("ACCESS_CODE_INVALID"));
});

test("a user who concurrently claims two bookings and books gets one", async () => {
  const eventFixture = await createEventFixture();
  const links = await runConcurrently(2, async () =>
    createLink(staff, await createAssistedBooking(staff, eventFixture))
  );
  const user = await createUser();

  const responses = await Promise.all([
    ...links.map((link) => claimBooking(user, link)),
    user.createBooking({ roomOptionId: eventFixture.roomOption.id })
  ]);

  assert.deepEqual(listErrorCodes(responses), ["ALREADY_BOOKED", "ALREADY_BOOKED"]);
});

test("a claim and a concurrent revocation do not both succeed", async () => {
  const { link, booker, booking } = await createCompanionFixture();
  const user = await createUser();

  const responses = await Promise.all([
    claimBooking(user, link),
    booker.delete(`/bookings/${booking.id}/access-links`)
  ]);

  assert.match(listErrorCodes(responses).join(), /^(ACCESS_CODE_INVALID|ATTENDEE_REGISTERED)$/);
});

test("a claim and a concurrent transfer approval do not both succeed", async () => {
  const { link, booker, booking } = await createCompanionFixture();
  const [claimant, recipient] = await runConcurrently(2, () => createUser());
  const transfer = await requireData(offerTransfer({ attendee: booker, booking }, recipient.user.email));
  await requireData(setState(recipient, { transfer }, "accepted"));

  const responses = await Promise.all([
    claimBooking(claimant, link),
    setState(staff, { transfer }, "approved")
  ]);

  assert.match(listErrorCodes(responses).join(), /^(ACCESS_CODE_INVALID|TRANSFER_STATE_INVALID)$/);
});

test("a claim succeeds during the booker's account deletion", async () => {
  const { link, booker } = await createCompanionFixture();
  const claimant = await createUser();

  const [booking] = await Promise.all([requireData(claimBooking(claimant, link)), deleteAccount(booker)]);

  assert.equal((await claimant.getBooking(booking.id)).status, "confirmed");
});

test("the claimant's account deletion erases the staff note and the names that the booker entered", async () => {
  const { booking, link } = await createCompanionFixture({ paidCents: 0, details: { name: "Bea Quiroga" } });
  await requireData(staff.put(`/bookings/${booking.id}/note`, { text: "Quiroga is coeliac" }));
  const claimant = await createUser();
  await requireData(claimBooking(claimant, link));

  await deleteAccount(claimant);

  const history = await requireData(staff.get(`/bookings/${booking.id}/history`));
  const note = await requireData(staff.get(`/bookings/${booking.id}/note`));
  assert.doesNotMatch(JSON.stringify([history, note]), /Quiroga/);
});
