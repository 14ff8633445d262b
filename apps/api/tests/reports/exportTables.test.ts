import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";

import {
  cancelBooking,
  createBookingFixture,
  createConfirmedAttendee,
  createEventFixture,
  requireData,
  staff
} from "../support/harness.ts";
import { readCsvExport } from "./exportFiles.ts";

/** An event with one confirmed shared-double booking per name. */
async function createGuestsFixture(names) {
  const eventFixture = await createEventFixture({
    roomOptions: [{ type: "shared_double", priceCents: 20_000, capacity: 10 }]
  });
  const bookingIds = {};
  for (const name of names)
    bookingIds[name] = (await createConfirmedAttendee(eventFixture, { name })).booking.id;
  return { event: eventFixture.event, bookingIds };
}

async function readColumn(event, table, columnName) {
  return (await readCsvExport(event, table)).map((row) => row[columnName]);
}

test("bookings: lists each balance in euros", async () => {
  const { event } = await createBookingFixture({ totalCents: 30_000, paidCents: 10_050 });

  const [row] = await readCsvExport(event, "bookings");

  assert.partialDeepStrictEqual(row, {
    status: "confirmed",
    total: "300",
    paid: "100.5",
    outstanding: "199.5"
  });
});

test("bookings: summarises the extras in one cell", async () => {
  const eventFixture = await createEventFixture();
  const extraId = eventFixture.extra.id;
  await createBookingFixture({
    eventFixture,
    extras: [
      { extraId, size: "S", qty: 2 },
      { extraId, size: "L", qty: 1 }
    ]
  });

  assert.deepEqual(await readColumn(eventFixture.event, "bookings", "extras"), [
    "2 × T-shirt (S); 1 × T-shirt (L)"
  ]);
});

test("bookings: has no personal data of a deleted account whose booking holds no money", async () => {
  const { event, attendee } = await createBookingFixture();
  await requireData(attendee.delete("/me", { password: TEST_PASSWORD }));

  const [row] = await readCsvExport(event, "bookings");

  assert.partialDeepStrictEqual(row, { name: "", email: "", phone: "", total: "300" });
});

test("payments: nets a void to zero and a refund to a negative amount", async () => {
  const fixture = await createBookingFixture({ paidCents: 10_000 });
  const { event, booking, collaborator } = fixture;
  const cashPayment = await requireData(collaborator.createCashPayment(booking.id, { amountCents: 5_000 }));
  await staff.post(`/payments/${cashPayment.id}/void`, { note: "Wrong dancer" });
  await cancelBooking(fixture);
  await staff.post(`/bookings/${booking.id}/refunds`, { id: randomUUID(), amountCents: 4_000 });

  const rows = await readCsvExport(event, "payments");

  assert.partialDeepStrictEqual(rows, [
    { state: "succeeded", amount: "100", netAmount: "100" },
    { state: "voided", amount: "50", netAmount: "0" },
    { state: "refund", amount: "40", netAmount: "-40" }
  ]);
});

test("payments: omits a failed card attempt", async () => {
  const { event, attendee, booking } = await createBookingFixture({ paidCents: 10_000 });

  await attendee.payByCard(booking.id, 5_000, "fail");

  assert.deepEqual(await readColumn(event, "payments", "amount"), ["100"]);
});

test("extras: sums active bookings by size, in the event's size order", async () => {
  const eventFixture = await createEventFixture();
  const bookShirts = (size, qty, paidCents = 0) =>
    createBookingFixture({
      eventFixture,
      paidCents,
      extras: [{ extraId: eventFixture.extra.id, size, qty }]
    });
  await bookShirts("L", 1);
  await bookShirts("S", 2, 10_000);
  await bookShirts("S", 1);
  await cancelBooking(await bookShirts("M", 4));

  assert.deepEqual(await readCsvExport(eventFixture.event, "extras"), [
    { extra: "T-shirt", size: "S", quantity: "3", confirmedQuantity: "2" },
    { extra: "T-shirt", size: "L", quantity: "1", confirmedQuantity: "0" }
  ]);
});

test("rooming-list: orders room numbers numerically, before unnumbered guests", async () => {
  const { event, bookingIds } = await createGuestsFixture(["Ana", "Bea", "Carla"]);
  await requireData(staff.put(`/bookings/${bookingIds.Bea}/room-number`, { roomNumber: "10" }));
  await requireData(staff.put(`/bookings/${bookingIds.Carla}/room-number`, { roomNumber: "9" }));

  assert.deepEqual(await readColumn(event, "rooming-list", "roomNumber"), ["9", "10", ""]);
});

test("rooming-list: keeps roommates adjacent before they have a room number", async () => {
  const { event, bookingIds } = await createGuestsFixture(["Ana", "Bea", "Zoe"]);
  await requireData(staff.put(`/bookings/${bookingIds.Ana}/roommate`, { roommateBookingId: bookingIds.Zoe }));

  assert.deepEqual(await readColumn(event, "rooming-list", "name"), ["Ana", "Zoe", "Bea"]);
});

test("door-list: sorts names regardless of case and accents", async () => {
  const { event } = await createGuestsFixture(["Zoe", "bea", "Álvaro"]);

  assert.deepEqual(await readColumn(event, "door-list", "name"), ["Álvaro", "bea", "Zoe"]);
});

test("door-list: omits pending and cancelled bookings", async () => {
  const eventFixture = await createEventFixture();
  await createConfirmedAttendee(eventFixture, { name: "Bea" });
  await createBookingFixture({ eventFixture });
  await cancelBooking(await createConfirmedAttendee(eventFixture));

  assert.deepEqual(await readColumn(eventFixture.event, "door-list", "name"), ["Bea"]);
});
