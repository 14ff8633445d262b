import { randomUUID } from "node:crypto";

import { addDaysToDate } from "@rueda/shared/rules/eventTime";

import { createBookingFixture, createEventFixture, requireData, staff } from "../support/harness.ts";
import { buildCsv } from "./statementFiles.ts";

export const eventFixture = await createEventFixture({ priceCents: 18_000, capacity: 500 });

let lastDate = "2026-12-01";

/** A past date that is far from every other test's, so that no credits are compared across tests. */
export function takeDate() {
  lastDate = addDaysToDate(lastDate, -20);
  return lastDate;
}

/** A booking of €180 in three instalments, and a statement line that pays the first. */
export async function createPayer(options = {}) {
  const fixture = await createBookingFixture({ eventFixture, instalmentCount: 3, ...options });
  const description = `TRANSFERENCIA ${fixture.booking.paymentReference}`;
  return { ...fixture, line: { date: takeDate(), amountCents: 6_000, description } };
}

export function uploadStatement(content, query = "", client = staff) {
  return client.uploadFile(`/bank-statements${query}`, content, "movimientos");
}

/** Returns the state of each credit. */
export async function importLines(lines, buildFile = buildCsv) {
  return (await requireData(uploadStatement(buildFile(lines)))).map((credit) => credit.state);
}

export async function listCredits({ date }, status = "waiting") {
  const credits = await requireData(staff.get(`/bank-credits?status=${status}&limit=200`));
  return credits.filter((credit) => credit.date === date);
}

/** Imports a line that is not matched, and returns its credit. */
export async function importWaitingCredit(line) {
  await importLines([line]);
  return (await listCredits(line))[0];
}

export function postToCredit(credit, action, body = {}) {
  return staff.post(`/bank-credits/${credit.id}/${action}`, {
    id: randomUUID(),
    expectedVersion: credit.version,
    ...body
  });
}

export function listPayments(booking) {
  return requireData(staff.get(`/bookings/${booking.id}/payments`));
}

export async function getPaidCents(booking) {
  return (await staff.getBooking(booking.id)).paidCents;
}

export function recordByHand(booking, { date, amountCents }) {
  const payment = { id: randomUUID(), method: "bank_transfer", receivedDate: date, amountCents };
  return requireData(staff.post(`/bookings/${booking.id}/bank-payments`, payment));
}

export function voidPayment(payment) {
  return requireData(staff.post(`/payments/${payment.id}/void`, { note: "Wrong booking" }));
}
