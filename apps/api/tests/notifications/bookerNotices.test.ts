import assert from "node:assert/strict";
import { test } from "node:test";

import { addDaysToDate } from "@rueda/shared/rules/eventTime";

import {
  claimBooking,
  createAssistedBooking,
  createCompanionFixture,
  createEmailAddress,
  listEmails,
  listNotifications
} from "../bookingLinks/linkFixtures.ts";
import {
  createEventFixture,
  createUser,
  fakes,
  requireData,
  runConcurrently,
  runJob,
  staff
} from "../support/harness.ts";

/** Three days before the second instalment. */
async function sendReminders() {
  fakes.clock.setTime("2027-02-12T10:00+01:00");
  await runJob("send-reminders");
}

async function createGroupFixture(studentCount, booker = null) {
  const eventFixture = await createEventFixture();
  const bookings = await runConcurrently(studentCount, (index) =>
    createAssistedBooking(booker ?? eventFixture.collaborator, eventFixture, { name: `Student ${index}` })
  );
  return { ...eventFixture, bookings };
}

test("the booker's reminder names the attendee", async () => {
  const { booker, booking } = await createCompanionFixture();

  await sendReminders();

  const reminder = (await listNotifications(booker, "reminder")).find(
    ({ bookingId }) => bookingId === booking.id
  );
  assert.equal(reminder.body, "Booking of Bea Soler: €100.00 for Cádiz Salsa Weekend is due on 15 February.");
  assert.equal((await listEmails(booker.user.email, /due soon · Bea Soler/)).length, 1);
});

test("the contact address gets the reminder in the attendee's language", async () => {
  const email = createEmailAddress();
  await createCompanionFixture({ details: { email, language: "es" } });

  await sendReminders();

  assert.equal((await listEmails(email, /^Tu plazo vence pronto/)).length, 1);
});

test("after the claim only the claimant is reminded", async () => {
  const email = createEmailAddress();
  const { booker, link } = await createCompanionFixture({ details: { email } });
  const claimant = await createUser({ name: "Beatriz Soler" });
  await requireData(claimBooking(claimant, link));

  await sendReminders();

  assert.equal((await listEmails(claimant.user.email, /due soon/)).length, 1);
  assert.deepEqual(await listEmails(booker.user.email, /due soon · (Bea|Beatriz)/), []);
  assert.deepEqual(await listEmails(email, /due soon/), []);
});

test("new dates reach the contact address", async () => {
  const email = createEmailAddress();
  const { event } = await createCompanionFixture({ details: { email } });

  await requireData(staff.patch(`/events/${event.id}`, { endDate: addDaysToDate(event.endDate, 1) }));

  assert.equal((await listEmails(email, /^New dates/)).length, 1);
});

test("a teacher gets one reminder for a whole group", async () => {
  const { collaborator, bookings } = await createGroupFixture(8);
  for (const { id } of bookings)
    await requireData(collaborator.createCashPayment(id, { amountCents: 10_000 }));

  await sendReminders();

  const reminders = await listNotifications(collaborator, "reminder");
  assert.equal(reminders.length, 1);
  assert.match(reminders[0].body, /several bookings .* including Student \d, Student \d and Student \d/);
  assert.equal((await listEmails(collaborator.user.email)).length, 1);
});

test("notices from separate transactions end in one summary", async () => {
  const { event } = await createGroupFixture(12, staff);

  await requireData(staff.post(`/events/${event.id}/cancellation`, { note: "The hotel closed." }));

  const notices = await listNotifications(staff, "booking_cancelled");
  assert.deepEqual(
    notices.map(({ bookingId }) => bookingId !== null),
    [false, ...Array(6).fill(true)]
  );
});

test("a teacher is not notified of the cash that they record", async () => {
  const { collaborator, bookings } = await createGroupFixture(1);

  await requireData(collaborator.createCashPayment(bookings[0].id, { amountCents: 10_000 }));

  assert.deepEqual(await listNotifications(collaborator, "cash_received"), []);
});
