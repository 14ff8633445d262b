import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { UserClient } from "@rueda/dev-api/client/UserClient";
import { addDaysToDate } from "@rueda/shared/rules/eventTime";
import { languages } from "@rueda/shared/schemas/fields";

import { runTransaction } from "../../src/database/connection.ts";
import { bookAttendees } from "../../src/modules/bookingWorkflows/index.ts";
import { enqueueAnnouncementEmails } from "../../src/modules/notifications/index.ts";
import { recordOpeningBalances } from "../../src/modules/payments/index.ts";
import {
  assertContains,
  claimBooking,
  configureBankAccount,
  createCompanionFixture,
  createEmailAddress,
  FORMATTED_IBAN,
  listEmails
} from "../bookingLinks/linkFixtures.ts";
import {
  api,
  cancelBooking,
  createBookingFixture,
  createEventFixture,
  createUser,
  database,
  requireData,
  staff,
  startSecondApi
} from "../support/harness.ts";

const { dependencies } = api;
await configureBankAccount();

async function requireEmail({ user }, subjectPattern) {
  const emails = await listEmails(user.email, subjectPattern);
  assert.equal(emails.length, 1);
  return emails[0];
}

function assertBothPartsContain({ text, html }, expectedParts) {
  assertContains(text, expectedParts);
  assertContains(html, expectedParts);
}

test("the confirmation has the organiser, the reference, the balance and how to pay", async () => {
  const { attendee, booking } = await createBookingFixture();

  const email = await requireEmail(attendee, /^Booking received · Cádiz Salsa Weekend$/);

  assertBothPartsContain(email, [
    dependencies.settings.organiserName,
    booking.reference,
    "€300.00",
    FORMATTED_IBAN,
    booking.paymentReference
  ]);
});

test("a repeated booking request sends one confirmation", async () => {
  const { attendee, booking, roomOption } = await createBookingFixture();

  await requireData(attendee.createBooking({ id: booking.id, roomOptionId: roomOption.id }));

  await requireEmail(attendee, /^Booking/);
});

test("a card, a cash and a bank payment each send one receipt", async () => {
  const { attendee, booking, collaborator } = await createBookingFixture({ paidCents: 1_000 });
  await requireData(collaborator.createCashPayment(booking.id, { amountCents: 2_000 }));
  const transfer = {
    id: randomUUID(),
    amountCents: 3_000,
    method: "bank_transfer",
    receivedDate: "2027-01-15"
  };
  await requireData(staff.post(`/bookings/${booking.id}/bank-payments`, transfer));

  const emails = await listEmails(attendee.user.email, /^Payment received/);

  const receipts = await requireData(attendee.get(`/bookings/${booking.id}/receipts`));
  const emailedNumbers = emails.map(({ text }) => /^Receipt (.+)$/m.exec(text)[1]);
  assert.equal(receipts.length, 3);
  assert.deepEqual(
    emailedNumbers.sort(),
    receipts.map(({ receiptNo }) => receiptNo)
  );
});

test("a paid booking has no payment instructions", async () => {
  const { attendee } = await createBookingFixture({ paidCents: 30_000 });

  const { text } = await requireEmail(attendee, /^Payment received/);

  assert.match(text, /Left to pay: €0.00/);
  assert.doesNotMatch(text, /How to pay/);
});

test("the cancellation notice shows the refund due", async () => {
  const fixture = await createBookingFixture({ paidCents: 10_000 });

  await cancelBooking(fixture);

  assert.match((await requireEmail(fixture.attendee, /^Booking cancelled/)).text, /To be refunded: €100.00/);
});

test("the refund notice shows the refunded amount", async () => {
  const fixture = await createBookingFixture({ paidCents: 10_000 });
  await cancelBooking(fixture);

  await requireData(
    staff.post(`/bookings/${fixture.booking.id}/refunds`, { id: randomUUID(), amountCents: 10_000 })
  );

  assert.match((await requireEmail(fixture.attendee, /^Refund/)).text, /Refunded: €100.00/);
});

test("the notice of new dates has the balance and how to pay", async () => {
  const { attendee, event, booking } = await createBookingFixture({ paidCents: 10_000 });

  await requireData(staff.patch(`/events/${event.id}`, { endDate: addDaysToDate(event.endDate, 1) }));

  assertBothPartsContain(await requireEmail(attendee, /^New dates/), [
    booking.reference,
    "€200.00",
    FORMATTED_IBAN
  ]);
});

test("writes in the recipient's language", async () => {
  const eventFixture = await createEventFixture();
  const subjects = new Set();

  for (const language of languages) {
    const { attendee } = await createBookingFixture({
      eventFixture,
      attendee: await createUser({ language })
    });
    const { subject, html } = await requireEmail(attendee);
    assert.match(html, new RegExp(`<html lang="${language}">`));
    subjects.add(subject);
  }

  assert.equal(subjects.size, languages.length);
});

test("escapes a name in the HTML part only", async () => {
  const { attendee } = await createBookingFixture({ attendee: await createUser({ name: "<b>Ana</b>" }) });

  const { text, html } = await requireEmail(attendee);

  assert.match(text, /Name: <b>Ana<\/b>/);
  assert.doesNotMatch(html, /<b>/);
});

test("the contact address gets the confirmation and the receipt, without the link or the QR token", async () => {
  const email = createEmailAddress();
  const { link, booking } = await createCompanionFixture({ details: { email } });

  const emails = await listEmails(email);

  assert.deepEqual(emails.map(({ subject }) => subject.split(" · ")[0]).sort(), [
    "Booking confirmed",
    "Payment received"
  ]);
  assert.doesNotMatch(JSON.stringify(emails), new RegExp(`${link.code}|${booking.qrToken}`));
});

test("a receipt that is delivered after the claim omits the booking's balance", async () => {
  const { booker, link } = await createCompanionFixture();

  await requireData(claimBooking(await createUser(), link));

  assert.doesNotMatch((await requireEmail(booker, /^Payment received/)).text, /Left to pay/);
});

test("an announcement keeps its line breaks", async () => {
  const { attendee, booking } = await createBookingFixture();

  await runTransaction(database, (transaction) =>
    enqueueAnnouncementEmails(transaction, dependencies, [booking], {
      title: "Pool party",
      body: "At 16:00\nBring a towel"
    })
  );

  assert.match((await requireEmail(attendee, /^Pool party/)).html, /At 16:00<br>Bring a towel/);
});

test("an import and its opening balance send nothing", async () => {
  const { event, roomOption } = await createEventFixture();
  const attendee = { name: "Bea Soler", email: createEmailAddress() };
  const entry = { id: randomUUID(), attendee, roomOptionId: roomOption.id, extras: [] };
  const order = {
    booker: staff.user,
    eventId: event.id,
    origin: "import",
    requestHash: "",
    method: "cash",
    instalmentCount: 1,
    entries: [entry]
  };
  const balances = [{ bookingId: entry.id, amountCents: 5_000 }];

  await runTransaction(database, async (transaction) => {
    await bookAttendees(transaction, dependencies, order);
    await recordOpeningBalances(transaction, dependencies, { recordedBy: staff.id, balances });
  });

  assert.deepEqual(await listEmails(attendee.email), []);
});

test("enqueues nothing without a mailer", async (context) => {
  const { url } = await startSecondApi(context, { mailer: null });
  const attendee = await UserClient.signIn(url, (await createUser()).user.email);

  await createBookingFixture({ attendee, paidCents: 10_000 });

  assert.deepEqual(await listEmails(attendee.user.email), []);
});

test("enqueues the confirmations of a couple in one statement", async (context) => {
  const { mock } = context.mock.method(dependencies.jobQueue, "insert");

  await createCompanionFixture({ paidCents: 0 });

  assert.equal(mock.callCount(), 1);
});
