import assert from "node:assert/strict";
import { test } from "node:test";

import { ApiClient } from "@rueda/dev-api/client/ApiClient";

import {
  cancelBooking,
  createBookingFixture,
  createEventFixture,
  createUser,
  fakes,
  requireData,
  runJob,
  startSecondApi
} from "../support/harness.ts";

/** €100 is paid; €100 is due on 15 February and €100 on 15 March. */
function createReminderFixture(options) {
  return createBookingFixture({ totalCents: 30_000, instalmentCount: 3, paidCents: 10_000, ...options });
}

async function runRemindersAt(...madridTimes) {
  for (const madridTime of madridTimes) {
    fakes.clock.setTime(`${madridTime}+01:00`);
    await runJob("send-reminders");
  }
}

async function listReminderBodies({ attendee }) {
  const notifications = await requireData(attendee.get("/me/notifications"));
  return notifications
    .filter(({ kind }) => kind === "reminder")
    .map(({ body }) => body)
    .reverse();
}

const DUE_BODY = "€100.00 for Cádiz Salsa Weekend is due on 15 February.";
const OVERDUE_BODY = "€100.00 for Cádiz Salsa Weekend was due on 15 February.";

test("reminds 3 days before, 1 day before and on the overdue day", async () => {
  const fixture = await createReminderFixture();
  const countsByDay = {};

  for (const day of [11, 12, 13, 14, 15, 16, 17]) {
    await runRemindersAt(`2027-02-${day}T10:00`);
    countsByDay[day] = (await listReminderBodies(fixture)).length;
  }

  assert.deepEqual(countsByDay, { 11: 0, 12: 1, 13: 1, 14: 2, 15: 2, 16: 3, 17: 3 });
});

test("sends nothing before 10:00 event time", async () => {
  const fixture = await createReminderFixture();

  await runRemindersAt("2027-02-12T09:55");

  assert.deepEqual(await listReminderBodies(fixture), []);
});

test("sends one reminder, for the unpaid instalment only, when two API instances run the job", async (context) => {
  const fixture = await createReminderFixture();
  const secondApi = new ApiClient((await startSecondApi(context)).url);

  await Promise.all([
    runRemindersAt("2027-02-12T10:00"),
    requireData(secondApi.post("/dev/jobs/send-reminders"))
  ]);

  assert.deepEqual(await listReminderBodies(fixture), [DUE_BODY]);
});

test("sends only the latest applicable kind after downtime", async () => {
  const fixture = await createReminderFixture();

  await runRemindersAt("2027-02-20T10:00");

  assert.deepEqual(await listReminderBodies(fixture), [OVERDUE_BODY]);
});

test("states the unpaid amount in the recipient's language", async () => {
  const fixture = await createReminderFixture({
    attendee: await createUser({ language: "es" }),
    paidCents: 16_000
  });

  await runRemindersAt("2027-02-12T10:00");

  assert.match((await listReminderBodies(fixture))[0], /40,00\s€ .* vence el 15 de febrero/);
});

test("states each attendee's own amount when several instalments share a due date", async () => {
  const eventFixture = await createEventFixture();
  const first = await createReminderFixture({ eventFixture, paidCents: 12_000 });
  const second = await createReminderFixture({ eventFixture, paidCents: 17_000 });

  await runRemindersAt("2027-02-12T10:00");

  assert.deepEqual(await listReminderBodies(first), [DUE_BODY.replace("€100", "€80")]);
  assert.deepEqual(await listReminderBodies(second), [DUE_BODY.replace("€100", "€30")]);
});

test("reminds of an overdue and an upcoming instalment in one run, oldest first", async () => {
  const fixture = await createReminderFixture();

  await runRemindersAt("2027-03-12T10:00");

  assert.deepEqual(await listReminderBodies(fixture), [OVERDUE_BODY, DUE_BODY.replace("February", "March")]);
});

test("e-mails the reminder", async () => {
  const { attendee } = await createReminderFixture();

  await runRemindersAt("2027-02-12T10:00");

  const { text } = fakes.mailer.emails.find(
    ({ to, subject }) => to === attendee.user.email && /due soon/.test(subject)
  );
  assert.equal(text.split("\n")[0], DUE_BODY);
  assert.match(text, /Left to pay: €200.00\n\nHow to pay/);
});

test("sends nothing for a cancelled booking", async () => {
  const fixture = await createReminderFixture();
  await cancelBooking(fixture);

  await runRemindersAt("2027-02-12T10:00");

  assert.deepEqual(await listReminderBodies(fixture), []);
});
