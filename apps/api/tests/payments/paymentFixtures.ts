import { randomUUID } from "node:crypto";

import { cancelBooking, createBookingFixture, requireData, runJob, staff } from "../support/harness.ts";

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
