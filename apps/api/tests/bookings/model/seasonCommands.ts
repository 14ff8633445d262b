// Each command calls the API, asserts that it accepts exactly what the model allows, and updates the model.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

import { addDaysToDate } from "@rueda/shared/rules/eventTime";

import { advanceClock, requireData, runJob, staff } from "../../support/harness.ts";
import { assertOutcome, loadView } from "./staleViews.ts";

/** Half of the amounts are the whole of the balance that the client sees, so that balances do reach 0. */
async function chooseAmount(step, balanceName) {
  const expectedCents = (await loadView(step))[balanceName];
  const amountCents = (step.cents % 2 === 0 && expectedCents) || step.cents;
  const isAllowed = expectedCents === step.booking[balanceName] && amountCents <= expectedCents;
  return { amountCents, expectedCents, isAllowed };
}

async function choosePaymentAmount(step) {
  const choice = await chooseAmount(step, "outstandingCents");
  return { ...choice, isAllowed: choice.isAllowed && choice.amountCents >= step.booking.minPaymentCents };
}

export async function payByCard(step) {
  const { booking, outcome } = step;
  const { amountCents, expectedCents, isAllowed } = await choosePaymentAmount(step);
  const response = booking.owner.createCardPayment(booking.id, {
    amountCents,
    expectedOutstandingCents: expectedCents
  });
  const payment = await assertOutcome(step, isAllowed, response);
  if (!payment) return;
  await booking.owner.post(`/dev/payments/${payment.id}`, { outcome });
  await booking.owner.post(`/payments/${payment.id}/confirmation`);
  await runJob("reconcile-payments");
  if (outcome !== "fail") booking.payments.push(payment);
}

export async function payInCash(step) {
  const { booking, collaborator } = step;
  const { amountCents, expectedCents, isAllowed } = await choosePaymentAmount(step);
  const response = collaborator.createCashPayment(booking.id, {
    amountCents,
    expectedOutstandingCents: expectedCents
  });
  const payment = await assertOutcome(step, isAllowed, response);
  if (payment) booking.payments.push(payment);
}

/** Sends a fifth of the other commands' amounts, which is below the minimum first payment. */
export async function payByTransfer(step) {
  const { model, booking } = step;
  const cents = 100 + Math.floor(step.cents / 5);
  const { amountCents, expectedCents, isAllowed } = await chooseAmount(
    { ...step, cents },
    "outstandingCents"
  );
  const response = staff.post(`/bookings/${booking.id}/bank-payments`, {
    id: randomUUID(),
    amountCents,
    method: "bank_transfer",
    receivedDate: model.today,
    expectedOutstandingCents: expectedCents
  });
  const payment = await assertOutcome(step, isAllowed, response);
  if (payment) booking.payments.push(payment);
}

export async function voidLastPayment(step) {
  const { payments } = step.booking;
  const payment = payments.at(-1);
  if (!payment) return;
  const response = staff.post(`/payments/${payment.id}/void`, { note: "Wrong entry" });
  const isAllowed = payment.method !== "card" && payment.amountCents <= step.booking.netPaidCents;
  if (await assertOutcome(step, isAllowed, response)) payments.pop();
}

/** Returns the amount that was recorded. */
async function recordRefundEntry(step, path) {
  const { amountCents, expectedCents, isAllowed } = await chooseAmount(step, "refundDueCents");
  const body = { id: randomUUID(), amountCents, expectedRefundDueCents: expectedCents, note: "As agreed" };
  const data = await assertOutcome(step, isAllowed, staff.post(`/bookings/${step.booking.id}/${path}`, body));
  return data ? amountCents : 0;
}

export async function recordRefund(step) {
  step.booking.refundedCents += await recordRefundEntry(step, "refunds");
}

export async function retainAmount(step) {
  step.booking.retainedCents += await recordRefundEntry(step, "retained-amounts");
}

/** Applies `modelChanges` if the API accepts `body`. A request that changes nothing passes with any version. */
async function changeBooking(step, { body, modelChanges, isUnchanged, isPossible }) {
  const { booking } = step;
  const view = await loadView(step);
  const isAllowed = !booking.closedStatus && (isUnchanged || (view.isCurrentVersion && isPossible));
  const response = staff.patch(`/bookings/${booking.id}`, { ...body, expectedVersion: view.version });
  if ((await assertOutcome(step, isAllowed, response)) && !isUnchanged) booking.applyChange(modelChanges);
}

export function changeRoomOption(step) {
  const { model, booking, roomOption } = step;
  return changeBooking(step, {
    body: { roomOptionId: roomOption.id },
    modelChanges: {
      roomOption,
      roomPrices: { [roomOption.id]: model.getCurrentPrice(roomOption), ...booking.roomPrices }
    },
    isUnchanged: roomOption === booking.roomOption,
    isPossible: model.countFreeBeds(roomOption) > 0
  });
}

export function setDiscount(step) {
  const { booking, cents } = step;
  const roomDiscountCents = Math.min(cents, booking.netRoomCents);
  return changeBooking(step, {
    body: { discountCents: cents, note: "Volunteer" },
    modelChanges: { roomDiscountCents, extrasDiscountCents: cents - roomDiscountCents },
    isUnchanged: cents === booking.discountCents,
    isPossible: cents <= booking.subtotalCents
  });
}

export function removeShirts(step) {
  return changeBooking(step, {
    body: { extras: [] },
    modelChanges: { shirtCount: 0 },
    isUnchanged: step.booking.shirtCount === 0,
    isPossible: true
  });
}

export function removeSeat(step) {
  return changeBooking(step, {
    body: { busStopIds: [] },
    modelChanges: { hasSeat: false },
    isUnchanged: !step.booking.hasSeat,
    isPossible: true
  });
}

export async function addSeat(step) {
  const { model, booking, stop } = step;
  const response = booking.owner.post(`/bookings/${booking.id}/bus-seats`, {
    id: randomUUID(),
    stopId: stop.id
  });
  const isAllowed = !booking.closedStatus && (booking.hasSeat || model.hasFreeSeat);
  if ((await assertOutcome(step, isAllowed, response)) && !booking.hasSeat)
    booking.applyChange({ hasSeat: true });
}

export async function addShirts(step) {
  const { model, booking, extra, count } = step;
  const getNewTotal = (source) => source.copyWith({ shirtCount: source.shirtCount + count }).totalCents;
  const expectedTotalCents = getNewTotal((await loadView(step)).model);
  const response = booking.owner.post(`/bookings/${booking.id}/extras`, {
    id: randomUUID(),
    extras: [{ extraId: extra.id, size: "M", qty: count }],
    expectedTotalCents
  });
  const isAllowed =
    !booking.closedStatus &&
    count <= model.remainingShirtCount &&
    expectedTotalCents === getNewTotal(booking);
  if (!(await assertOutcome(step, isAllowed, response))) return;
  booking.applyChange({ shirtCount: booking.shirtCount + count });
}

export async function postponeLastInstalment(step) {
  const { model, booking } = step;
  const view = await loadView(step);
  const index = Math.max(0, view.instalments.length - 1);
  const dueDate = model.event.endDate;
  const isUnchanged = (await booking.owner.getBooking(booking.id)).instalments[index]?.dueDate === dueDate;
  const isAllowed =
    !booking.closedStatus && (isUnchanged || (view.isCurrentVersion && booking.outstandingCents > 0));
  const response = staff.patch(`/bookings/${booking.id}/instalments/${index}`, {
    dueDate,
    expectedVersion: view.version
  });
  if ((await assertOutcome(step, isAllowed, response)) && !isUnchanged) booking.revision += 1;
}

/** The event stays on sale, but `lastDueDate` comes within one to three months. */
export async function moveEvent(step) {
  const { model, count, cents } = step;
  const startDate = addDaysToDate("2029-01-01", cents % 300);
  const lastDueDate = addDaysToDate(model.today, count * 30);
  const dates = { startDate, endDate: addDaysToDate(startDate, 2), lastDueDate };
  await assertOutcome(step, true, staff.patch(`/events/${model.event.id}`, dates));
  const isEarlier = lastDueDate < model.event.lastDueDate;
  model.event = { ...model.event, ...dates };
  if (!isEarlier) return;

  for (const { id, owner } of model.activeBookings) {
    const { instalments } = await owner.getBooking(id);
    assert.deepEqual(
      instalments.filter(({ dueDate }) => dueDate > lastDueDate),
      []
    );
  }
}

export async function transferBooking(step) {
  const { model, booking, user } = step;
  if (!booking.isAttendeeRegistered) return;
  const response = booking.owner.post(`/bookings/${booking.id}/transfers`, {
    id: randomUUID(),
    email: user.user.email
  });
  const transfer = await assertOutcome(
    step,
    !booking.closedStatus && !model.hasActiveBooking(user),
    response
  );
  if (!transfer) return;

  const setState = (client, state) => client.patch(`/transfers/${transfer.id}`, { state });
  await requireData(setState(user, "accepted"));
  if (await assertOutcome(step, booking.refundDueCents === 0, setState(staff, "approved"))) {
    Object.assign(booking, { owner: user, userId: user.id, revision: booking.revision + 1 });
  } else {
    await requireData(setState(staff, "rejected"));
  }
}

export async function cancelBooking(step) {
  const { booking } = step;
  const response = booking.owner.post(`/bookings/${booking.id}/cancellation-request`);
  if (!(await assertOutcome(step, !booking.closedStatus, response))) return;
  await requireData(staff.post(`/bookings/${booking.id}/cancellation-approval`));
  booking.closedStatus = "cancelled";
}

/** Advances the clock past every hold. Only a first due date that is still ahead keeps a booking pending. */
export async function expireBookings({ model }) {
  advanceClock({ days: 8 });
  await runJob("expire-bookings");
  for (const booking of model.bookings) {
    if (booking.status !== "pending" || booking.netPaidCents > 0 || !booking.canExpire) continue;
    const { instalments } = await booking.owner.getBooking(booking.id);
    if (instalments[0].dueDate < model.today) booking.closedStatus = "expired";
  }
}
