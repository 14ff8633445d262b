import { randomUUID } from "node:crypto";

import { runTransaction } from "../../src/database/connection.ts";
import { recordOpeningBalances } from "../../src/modules/payments/index.ts";
import {
  api,
  cancelBooking,
  createBookingFixture,
  createEventFixture,
  requireData,
  runJob,
  staff
} from "../support/harness.ts";

/** A €300 booking with a card payment of €100 that has `outcome`. */
export async function createCardPaymentFixture(outcome) {
  const fixture = await createBookingFixture({ totalCents: 30_000, instalmentCount: 3 });
  return { ...fixture, payment: await fixture.attendee.payByCard(fixture.booking.id, 10_000, outcome) };
}

/** A cancelled booking with €159 to refund. */
export async function createRefundDueFixture() {
  const fixture = await createBookingFixture({ paidCents: 15_900 });
  await cancelBooking(fixture);
  return fixture;
}

/** A €300 booking in 3 instalments, with an equal `companionBooking` for Bea Soler. */
export async function createCompanionFixture() {
  const eventFixture = await createEventFixture();
  const companion = {
    id: randomUUID(),
    name: "Bea Soler",
    roomOptionId: eventFixture.roomOption.id,
    extras: []
  };
  const fixture = await createBookingFixture({ eventFixture, instalmentCount: 3, companions: [companion] });
  return { ...fixture, companionBooking: await fixture.attendee.getBooking(companion.id) };
}

export const paymentAccounts = {
  accountHolder: "Asociación Rueda",
  iban: "ES9121000418450200051332",
  bizumPhone: "+34600100200"
};

export function saveSettings(fields) {
  return staff.patch("/organiser-settings", fields);
}

/** A transfer of €100 that arrived yesterday, unless `request` says otherwise. */
export function recordBankPayment({ booking }, request, client = staff) {
  const defaults = {
    id: randomUUID(),
    amountCents: 10_000,
    method: "bank_transfer",
    receivedDate: "2027-01-14"
  };
  return client.post(`/bookings/${booking.id}/bank-payments`, { ...defaults, ...request });
}

export function voidPayment(payment) {
  return staff.post(`/payments/${payment.id}/void`, { note: "Wrong booking" });
}

export function getReceipts(client, booking) {
  return requireData(client.get(`/bookings/${booking.id}/receipts`));
}

export function getCashAccount({ event, collaborator }) {
  return requireData(staff.get(`/events/${event.id}/cash-accounts/${collaborator.id}`));
}

/** Calls one of the functions that the module exports for use inside a caller's transaction. */
export function callInTransaction(operation, input) {
  return runTransaction(api.dependencies.database, (transaction) =>
    operation(transaction, api.dependencies, input)
  );
}

export async function recordOpeningBalance({ booking }, amountCents) {
  const balances = [{ bookingId: booking.id, amountCents }];
  await callInTransaction(recordOpeningBalances, { recordedBy: staff.id, balances });
  const payments = await requireData(staff.get(`/bookings/${booking.id}/payments`));
  return payments.find((payment) => payment.method === "opening_balance");
}

export function recordRefund({ booking }, request) {
  return staff.post(`/bookings/${booking.id}/refunds`, { id: randomUUID(), ...request });
}

export function retainAmount({ booking }, request) {
  const body = { id: randomUUID(), note: "Cancellation fee", ...request };
  return staff.post(`/bookings/${booking.id}/retained-amounts`, body);
}

export async function getPaymentState({ booking, payment }) {
  const payments = await requireData(staff.get(`/bookings/${booking.id}/payments`));
  return payments.find(({ id }) => id === payment.id).state;
}

export async function getLatestNotification(user) {
  return (await requireData(user.get("/me/notifications")))[0];
}

export async function getLatestHistoryEntry({ booking }) {
  return (await requireData(staff.get(`/bookings/${booking.id}/history`)))[0];
}

export async function runPaymentJobs() {
  await runJob("reconcile-payments");
  await runJob("expire-bookings");
}
