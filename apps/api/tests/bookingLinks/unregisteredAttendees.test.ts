import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";

import { deleteAccount, listTablesContaining } from "../accounts/accountFixtures.ts";
import { offerTransfer, setState } from "../bookingTransfers/transferFixtures.ts";
import {
  anonymous,
  cancelBooking,
  createConfirmedAttendee,
  createUser,
  requireData,
  runJob,
  staff
} from "../support/harness.ts";
import {
  createCompanionFixture,
  createEmailAddress,
  listEmails,
  listNotifications,
  openPage
} from "./linkFixtures.ts";

async function createContactFixture() {
  const email = createEmailAddress();
  return { ...(await createCompanionFixture({ details: { email } })), email };
}

test("the contact address cannot sign in or receive a reset code", async () => {
  const { email } = await createContactFixture();
  const emailCount = (await listEmails(email)).length;

  const { error } = await anonymous.post("/auth/login", { email, password: TEST_PASSWORD });
  await requireData(anonymous.post("/auth/password-reset/request", { email }));

  assert.equal(error.code, "INVALID_CREDENTIALS");
  assert.equal((await listEmails(email)).length, emailCount);
});

test("signing up with the contact address claims nothing", async () => {
  const { email } = await createContactFixture();

  const user = await createUser({ email, name: "Bea Soler" });

  assert.deepEqual(await requireData(user.get("/me/bookings")), []);
});

test("a transfer cannot be offered to a contact address", async () => {
  const { email, booker, bookerBooking } = await createContactFixture();

  const { error } = await offerTransfer({ attendee: booker, booking: bookerBooking }, email);

  assert.equal(error.code, "RECIPIENT_NOT_FOUND");
});

test("is in neither the user list nor People", async () => {
  const fixture = await createCompanionFixture({ details: { name: "Zoe Quintana" } });
  const { attendee } = await createConfirmedAttendee(fixture);

  assert.deepEqual(await requireData(staff.get("/users?query=Zoe")), []);
  assert.deepEqual(await requireData(attendee.get(`/events/${fixture.event.id}/attendees`)), []);
});

test("cannot be given a role, a duty or a chat", async () => {
  const { eventId, userId } = (await createCompanionFixture()).booking;

  const responses = [
    await staff.put(`/users/${userId}/role`, { role: "staff" }),
    await staff.put(`/events/${eventId}/crew/door/${userId}`),
    await staff.get(`/channels/admin:${eventId}:${userId}/messages`)
  ];

  assert.deepEqual(
    responses.map(({ error }) => error?.message.split(" ")[0]),
    ["user", "user", "channel"]
  );
});

test("a corrected name is searchable and recorded in the history", async () => {
  const { event, booking } = await createCompanionFixture({ details: { name: "Beatriz Oliva" } });

  const matches = await requireData(staff.get(`/events/${event.id}/bookings?query=oliva`));
  const history = await requireData(staff.get(`/bookings/${booking.id}/history`));

  assert.deepEqual(
    matches.map(({ id }) => id),
    [booking.id]
  );
  assert.equal(history.find(({ action }) => action === "holder_renamed").note, "Bea Soler → Beatriz Oliva");
});

test("null clears one detail and leaves the others", async () => {
  const { booking } = await createCompanionFixture({ details: { phone: "600 11 22 33", city: "Jerez" } });

  const attendee = await requireData(staff.patch(`/bookings/${booking.id}/attendee`, { phone: null }));

  assert.partialDeepStrictEqual(attendee, { name: "Bea Soler", phone: null, city: "Jerez" });
});

test("refuses a stale correction but not a repeated one", async () => {
  const { booking, booker } = await createCompanionFixture();
  const saveCity = (client, city) =>
    client.patch(`/bookings/${booking.id}/attendee`, { city, expectedVersion: booking.version });

  const responses = [
    await saveCity(staff, "Jerez"),
    await saveCity(staff, "Jerez"),
    await saveCity(booker, "Vigo")
  ];

  assert.deepEqual(
    responses.map(({ error }) => error?.code),
    [undefined, undefined, "VERSION_CONFLICT"]
  );
});

test("staff take over when the booker deletes their account", async () => {
  const { booker, booking, link } = await createCompanionFixture();

  await deleteAccount(booker);

  assert.partialDeepStrictEqual(await staff.getBooking(booking.id), {
    status: "confirmed",
    bookedBy: null,
    qrToken: booking.qrToken
  });
  assert.partialDeepStrictEqual(await listNotifications(staff, "booking_changed"), [
    { bookingId: booking.id, recipientRole: "staff" }
  ]);
  assert.equal((await openPage(link)).statusCode, 200);
});

test("a deleted booker's phone number is kept until the refund of what they paid", async () => {
  const phone = "+34699887766";
  const { booker, booking } = await createCompanionFixture();
  await requireData(booker.patch("/me", { phone }));
  await cancelBooking({ attendee: booker, booking });

  await deleteAccount(booker);
  const tablesBeforeRefund = await listTablesContaining(phone);
  await requireData(staff.post(`/bookings/${booking.id}/refunds`, { id: randomUUID(), amountCents: 10_000 }));
  await runJob("complete-account-deletions");

  assert.deepEqual([tablesBeforeRefund, await listTablesContaining(phone)], [["users"], []]);
});

test("the booker's transfer gives the booking to an account and revokes the link", async () => {
  const { booker, booking, link } = await createCompanionFixture();
  const recipient = await createUser();
  const transfer = await requireData(offerTransfer({ attendee: booker, booking }, recipient.user.email));

  await requireData(setState(recipient, { transfer }, "accepted"));
  await requireData(setState(staff, { transfer }, "approved"));

  assert.equal((await recipient.getBooking(booking.id)).isAttendeeRegistered, true);
  assert.equal((await booker.get(`/bookings/${booking.id}`)).status, 404);
  assert.equal((await openPage(link)).statusCode, 404);
});

test("the recipient of a transfer must accept the conditions, which the booking then stores", async () => {
  const { booker, bookerBooking, event } = await createCompanionFixture({ conditions: "No refunds." });
  await requireData(staff.patch(`/events/${event.id}`, { conditions: "Refunds until May." }));
  const recipient = await createUser();
  const transfer = await requireData(
    offerTransfer({ attendee: booker, booking: bookerBooking }, recipient.user.email)
  );

  const { error } = await setState(recipient, { transfer }, "accepted");
  await requireData(
    recipient.patch(`/transfers/${transfer.id}`, {
      state: "accepted",
      acceptedConditions: transfer.conditions
    })
  );
  await requireData(setState(staff, { transfer }, "approved"));

  assert.equal(error.code, "CONDITIONS_NOT_ACCEPTED");
  assert.equal((await recipient.getBooking(bookerBooking.id)).acceptedConditions, "Refunds until May.");
});
