// Each command calls the API, asserts that it accepts exactly what the model allows, and updates the model.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

import { advanceClock, requireData, runJob, staff } from "../../support/harness.ts";
import { ModelBooking } from "./seasonModel.ts";

async function assertOutcome(isExpectedToSucceed, pendingResponse) {
  const { status, error, data } = await pendingResponse;
  assert.equal(
    Math.floor(status / 100),
    isExpectedToSucceed ? 2 : 4,
    error?.message ?? "request was accepted"
  );
  return data;
}

/** Half of the payments are for the exact balance, so that bookings do reach `paid`. */
function choosePayment({ booking, cents }) {
  const amountCents = (cents % 2 === 0 && booking.outstandingCents) || cents;
  return { amountCents, isPayable: amountCents <= booking.outstandingCents };
}

export async function createBooking({ model, user, roomOption, count }) {
  const isAllowed = !model.hasActiveBooking(user) && model.hasFreeBed(roomOption);
  const data = await assertOutcome(
    isAllowed,
    user.createBooking({ roomOptionId: roomOption.id, instalmentCount: count })
  );
  if (data) model.bookings.push(new ModelBooking(data.id, user, roomOption));
}

export async function payByCard(step) {
  const { booking, outcome } = step;
  const { amountCents, isPayable } = choosePayment(step);
  const payment = await assertOutcome(
    isPayable,
    booking.owner.createCardPayment(booking.id, { amountCents })
  );
  if (!payment) return;
  await booking.owner.post(`/dev/payments/${payment.id}`, { outcome });
  await booking.owner.post(`/payments/${payment.id}/confirmation`);
  await runJob("reconcile-payments");
  if (outcome !== "fail") booking.payments.push(payment);
}

export async function payInCash(step) {
  const { booking, collaborator } = step;
  const { amountCents, isPayable } = choosePayment(step);
  const payment = await assertOutcome(isPayable, collaborator.createCashPayment(booking.id, { amountCents }));
  if (payment) booking.payments.push(payment);
}

export async function voidLastPayment({ booking }) {
  const payment = booking.payments.at(-1);
  if (!payment) return;
  const response = staff.post(`/payments/${payment.id}/void`, { note: "Wrong entry" });
  if (await assertOutcome(payment.method === "cash", response)) booking.payments.pop();
}

export async function changeRoomOption({ model, booking, roomOption }) {
  const isAllowed =
    !booking.closedStatus && (booking.roomOption === roomOption || model.hasFreeBed(roomOption));
  if (
    !(await assertOutcome(isAllowed, staff.patch(`/bookings/${booking.id}`, { roomOptionId: roomOption.id })))
  )
    return;
  booking.roomOption = roomOption;
  booking.discountCents = Math.min(booking.discountCents, booking.subtotalCents);
}

export async function setDiscount({ booking, cents }) {
  const response = staff.patch(`/bookings/${booking.id}`, { discountCents: cents, note: "Volunteer" });
  if (await assertOutcome(!booking.closedStatus && cents <= booking.subtotalCents, response))
    booking.discountCents = cents;
}

export async function addShirts({ model, booking, extra, count }) {
  const response = booking.owner.post(`/bookings/${booking.id}/extras`, {
    id: randomUUID(),
    extras: [{ extraId: extra.id, size: "M", qty: count }]
  });
  if (await assertOutcome(!booking.closedStatus && count <= model.remainingShirtCount, response))
    booking.shirtCount += count;
}

export async function transferBooking({ model, booking, user }) {
  const response = booking.owner.post(`/bookings/${booking.id}/transfers`, {
    id: randomUUID(),
    email: user.user.email
  });
  const transfer = await assertOutcome(!booking.closedStatus && !model.hasActiveBooking(user), response);
  if (!transfer) return;
  await requireData(user.patch(`/transfers/${transfer.id}`, { state: "accepted" }));
  await requireData(staff.patch(`/transfers/${transfer.id}`, { state: "approved" }));
  booking.owner = user;
}

export async function cancelBooking({ booking }) {
  const response = booking.owner.post(`/bookings/${booking.id}/cancellation-request`);
  if (!(await assertOutcome(!booking.closedStatus, response))) return;
  await requireData(staff.post(`/bookings/${booking.id}/cancellation-approval`));
  booking.closedStatus = "cancelled";
}

/** Advances the clock past every hold. */
export async function expireBookings({ model }) {
  advanceClock({ days: 8 });
  await runJob("expire-bookings");
  for (const booking of model.bookings) {
    if (booking.status === "pending") booking.closedStatus = "expired";
  }
}
