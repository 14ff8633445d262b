import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { createChatFixture, listMessages } from "../chat/chatFixtures.ts";
import {
  advanceClock,
  createBookingFixture,
  getEvent,
  requireData,
  runJob,
  staff,
  startEvent
} from "../support/harness.ts";
import { deleteAccount, listTablesContaining } from "./accountFixtures.ts";

async function createDeletedFixture(options) {
  const fixture = await createBookingFixture(options);
  await deleteAccount(fixture.attendee);
  return fixture;
}

function scanBooking({ event, booking }) {
  return requireData(staff.post(`/events/${event.id}/scans`, { id: randomUUID(), qrToken: booking.qrToken }));
}

test("cancels an unpaid booking and erases the name at once", async () => {
  const { booking } = await createDeletedFixture();

  assert.partialDeepStrictEqual(await staff.getBooking(booking.id), {
    status: "cancelled",
    attendeeName: ""
  });
});

test("releases the bed of an unpaid booking", async () => {
  const { event } = await createDeletedFixture();

  assert.equal((await getEvent(event.id)).roomOptions[0].booked, 0);
});

test("lists an upcoming booking with money as a named cancellation request", async () => {
  const { event, booking } = await createDeletedFixture({ paidCents: 10_000 });

  const requests = await requireData(staff.get(`/events/${event.id}/bookings?filter=cancellation_requested`));

  assert.partialDeepStrictEqual(requests, [{ id: booking.id, name: "Ana García" }]);
});

test("invalidates the QR code of an upcoming booking with money", async () => {
  const fixture = await createDeletedFixture({ paidCents: 10_000 });

  assert.equal((await scanBooking(fixture)).result, "invalid");
});

test("does not cancel a booking whose card payment is pending", async () => {
  const { attendee, booking } = await createBookingFixture();
  await requireData(attendee.createCardPayment(booking.id, { amountCents: 10_000 }));

  await deleteAccount(attendee);

  assert.partialDeepStrictEqual(await staff.getBooking(booking.id), {
    status: "pending",
    attendeeName: "Ana García"
  });
});

test("gives staff the name and phone number while a refund is due", async () => {
  const { attendee, booking } = await createDeletedFixture({ paidCents: 10_000 });
  await requireData(staff.post(`/bookings/${booking.id}/cancellation-approval`));

  await runJob("complete-account-deletions");

  const user = await requireData(staff.get(`/users/${attendee.id}`));
  assert.partialDeepStrictEqual(user, { name: "Ana García", phone: "+34600111222" });
});

test("erases the e-mail address before the settlement", async () => {
  const { attendee } = await createDeletedFixture({ paidCents: 10_000 });

  assert.deepEqual(await listTablesContaining(attendee.user.email), []);
});

test("omits a retained user from the user list", async () => {
  const { attendee } = await createDeletedFixture({ paidCents: 10_000 });

  const users = await requireData(staff.get("/users"));

  assert.equal(
    users.some(({ id }) => id === attendee.id),
    false
  );
});

test("does not show a retained name in the event chat", async () => {
  const { sender, recipient, channel } = await createChatFixture();
  const message = await sender.chat.sendMessage({ text: "Hola" });
  await recipient.chat.sendMessage({ text: "Vale", replyToId: message.id });

  await deleteAccount(sender.attendee);

  assert.partialDeepStrictEqual(await listMessages(recipient.attendee, channel), [
    { senderName: "" },
    { replyTo: { senderName: "" } }
  ]);
});

test("erases the name after the event when staff rejected the request", async () => {
  const { booking } = await createDeletedFixture({ paidCents: 10_000 });
  await requireData(staff.post(`/bookings/${booking.id}/cancellation-rejection`));
  await runJob("complete-account-deletions");
  assert.equal((await staff.getBooking(booking.id)).attendeeName, "Ana García");

  advanceClock({ days: 190 });
  await runJob("complete-account-deletions");

  assert.equal((await staff.getBooking(booking.id)).attendeeName, "");
});

test("leaves a checked-in booking unchanged", async () => {
  const fixture = await createBookingFixture({ paidCents: 30_000 });
  await startEvent(fixture.event);
  await scanBooking(fixture);

  await deleteAccount(fixture.attendee);

  assert.partialDeepStrictEqual(await staff.getBooking(fixture.booking.id), {
    status: "paid",
    cancellationRequestedAt: null,
    attendeeName: ""
  });
});
