import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

import {
  api,
  createBookingFixture,
  createEventFixture,
  fakes,
  requireData,
  runJob,
  staff
} from "../support/harness.ts";

export const FORMATTED_IBAN = "ES91 2100 0418 4502 0005 1332";

let addressCount = 0;

/** Wrong guesses are counted per address, so each test guesses from its own. */
export function createAddress() {
  addressCount += 1;
  return `203.0.113.${addressCount}`;
}

export function createLink(client, booking) {
  return requireData(client.post(`/bookings/${booking.id}/access-links`));
}

/** Ana García, the `booker`, has booked the €300 `booking` for Bea Soler, paid `paidCents` of it and created its `link`. */
export async function createCompanionFixture({ paidCents = 10_000, details, ...eventFields } = {}) {
  const eventFixture = await createEventFixture(eventFields);
  const id = randomUUID();
  const { attendee: booker, booking: bookerBooking } = await createBookingFixture({
    eventFixture,
    instalmentCount: 3,
    acceptedConditions: eventFields.conditions,
    companions: [{ id, name: "Bea Soler", roomOptionId: eventFixture.roomOption.id, extras: [] }]
  });
  if (details) await requireData(booker.patch(`/bookings/${id}/attendee`, details));
  if (paidCents > 0) await booker.payByCard(id, paidCents);
  const booking = await booker.getBooking(id);
  return { ...eventFixture, booker, bookerBooking, booking, link: await createLink(booker, booking) };
}

export function createAssistedBooking(booker, { roomOption }, attendee = { name: "Bea Soler" }) {
  return requireData(
    booker.createBooking({ roomOptionId: roomOption.id, method: "cash", instalmentCount: 3, attendee })
  );
}

export function claimBooking(user, { code }, fields = {}) {
  return user.post("/me/booking-claims", { code, ...fields });
}

export function openPage({ code }, { query = "", remoteAddress = createAddress(), headers = {} } = {}) {
  return api.app.inject({ url: `/b/${code}${query}`, remoteAddress, headers });
}

export async function listNotifications(user, expectedKind) {
  const notifications = await requireData(user.get("/me/notifications"));
  return notifications.filter(({ kind }) => kind === expectedKind);
}

/** Delivers the queued e-mails, and returns those to `address` whose subject matches. */
export async function listEmails(address, subjectPattern = /./) {
  await runJob("deliver-email");
  return fakes.mailer.emails.filter(({ to, subject }) => to === address && subjectPattern.test(subject));
}

export function createEmailAddress() {
  return `${randomUUID()}@rueda.test`;
}

export function configureBankAccount() {
  return requireData(
    staff.patch("/organiser-settings", { accountHolder: "Rueda Eventos", iban: FORMATTED_IBAN })
  );
}

export function assertContains(text, expectedParts) {
  const missingParts = expectedParts.filter((part) => !text.includes(part));
  assert.deepEqual(missingParts, []);
}
