import { randomUUID } from "node:crypto";

import {
  cancelBooking,
  createBookingFixture,
  createEventFixture,
  fakes,
  requireData
} from "../../support/harness.ts";
import { everyone, ownerAndStaff, ownerOnly, signedInUsers, staffOnly } from "../support/actors.ts";
import { targetBooking, targetEvent, targetEventUser, targetRecord } from "../support/requests.ts";

const buildPaymentBody = () => ({ id: randomUUID(), amountCents: 1_000 });

async function createChargedPayment({ owner, booking }) {
  const payment = await requireData(owner.createCardPayment(booking.id, buildPaymentBody()));
  fakes.paymentGateway.submitCard(payment.id, "succeed");
  return payment;
}

function createCashPayment({ assignedCollaborator, booking }) {
  return requireData(assignedCollaborator.createCashPayment(booking.id, buildPaymentBody()));
}

function createRefundDue({ owner, booking }) {
  return cancelBooking({ attendee: owner, booking });
}

async function createRefundEntry(scenario) {
  const entry = buildPaymentBody();
  await createRefundDue(scenario);
  await requireData(scenario.staff.post(`/bookings/${scenario.booking.id}/refunds`, entry));
  return entry;
}

function buildBankPaymentBody(method) {
  return { ...buildPaymentBody(), method, receivedDate: "2027-01-14", note: "From her mother" };
}

/** A `pending` booking of `owner` that holds less than its event's minimum first payment. */
async function createShortTransfer({ owner, staff }) {
  await requireData(staff.patch("/organiser-settings", { bizumPhone: "+34600100200" }));
  const eventFixture = await createEventFixture({ minFirstPaymentCents: 5_000 });
  const { booking } = await createBookingFixture({ eventFixture, attendee: owner });
  await requireData(staff.post(`/bookings/${booking.id}/bank-payments`, buildBankPaymentBody("bizum")));
  return booking;
}

const cashAccountReaders = ["assignedCollaborator", "staff"];
const targetCashAccount = targetEventUser("assignedCollaborator");

async function buildHandoverRequest(scenario) {
  await createCashPayment(scenario);
  return { ...targetCashAccount(scenario), body: buildPaymentBody() };
}

async function createHandover(scenario) {
  const { params, body } = await buildHandoverRequest(scenario);
  return requireData(
    scenario.staff.post(`/events/${params.id}/cash-accounts/${params.userId}/handovers`, body)
  );
}

async function buildSignedWebhook(scenario) {
  const { payload, headers } = fakes.paymentGateway.buildWebhook((await createChargedPayment(scenario)).id);
  return { body: JSON.parse(payload), headers };
}

export const paymentCases = {
  "GET /payment-accounts": { allowed: signedInUsers },
  "GET /organiser-settings": { allowed: staffOnly },
  "PATCH /organiser-settings": {
    allowed: staffOnly,
    buildRequest: () => ({ body: { accountHolder: "Rueda Eventos SL", iban: "ES9121000418450200051332" } })
  },

  "GET /bookings/:id/payments": { allowed: ownerAndStaff, buildRequest: targetBooking() },
  "GET /bookings/:id/receipts": { allowed: ownerAndStaff, buildRequest: targetBooking() },
  "POST /bookings/:id/card-payments": { allowed: ownerOnly, buildRequest: targetBooking(buildPaymentBody) },
  "GET /me/receipts": { allowed: signedInUsers },
  "POST /card-payments": {
    allowed: ownerOnly,
    buildRequest: ({ booking }) => ({
      body: { payments: [{ ...buildPaymentBody(), bookingId: booking.id }] }
    })
  },
  "POST /payments/:id/confirmation": { allowed: ownerOnly, buildRequest: targetRecord(createChargedPayment) },
  "GET /payments/return": { allowed: everyone, expectedStatus: 302 },
  "POST /payments/webhook": { allowed: everyone, buildRequest: buildSignedWebhook },

  "POST /bookings/:id/cash-payments": {
    allowed: ["assignedCollaborator"],
    buildRequest: targetBooking(buildPaymentBody)
  },
  "POST /bookings/:id/bank-payments": {
    allowed: staffOnly,
    buildRequest: targetBooking(() => buildBankPaymentBody("bank_transfer"))
  },
  "POST /bookings/:id/bank-payments (Bizum)": {
    allowed: ["assignedCollaborator", "staff"],
    buildRequest: targetBooking(() => buildBankPaymentBody("bizum"))
  },
  "POST /bookings/:id/payment-report": {
    allowed: ownerOnly,
    buildRequest: targetRecord(createShortTransfer)
  },
  "POST /bookings/:id/minimum-waiver": {
    allowed: staffOnly,
    buildRequest: targetRecord(createShortTransfer, () => ({ expectedOutstandingCents: 29_000 }))
  },
  "GET /events/:id/payment-reviews": { allowed: staffOnly, buildRequest: targetEvent() },
  "GET /events/:id/refunds-due": { allowed: staffOnly, buildRequest: targetEvent() },
  "POST /payments/:id/void": {
    allowed: staffOnly,
    buildRequest: targetRecord(createCashPayment, () => ({ note: "Wrong booking" }))
  },
  "POST /payments/:id/resolution": {
    allowed: staffOnly,
    buildRequest: targetRecord(
      ({ owner, booking }) => owner.payByCard(booking.id, 1_000, "stay-processing"),
      () => ({ state: "failed", note: "Not at the provider" })
    )
  },
  "POST /bookings/:id/refunds": {
    allowed: staffOnly,
    buildRequest: targetRecord(createRefundDue, buildPaymentBody)
  },
  "POST /bookings/:id/retained-amounts": {
    allowed: staffOnly,
    buildRequest: targetRecord(createRefundDue, () => ({ ...buildPaymentBody(), note: "Cancellation fee" }))
  },
  "GET /bookings/:id/refund-entries": { allowed: staffOnly, buildRequest: targetBooking() },
  "POST /refund-entries/:id/void": {
    allowed: staffOnly,
    buildRequest: targetRecord(createRefundEntry, () => ({ note: "Wrong booking" }))
  },

  "GET /exports/accounting.:format": {
    allowed: staffOnly,
    buildRequest: () => ({
      params: { format: "csv" },
      querystring: { startDate: "2027-01-01", endDate: "2027-03-31" }
    })
  },

  "GET /events/:id/cash-accounts": { allowed: staffOnly, buildRequest: targetEvent() },
  "GET /events/:id/cash-accounts/:userId": { allowed: cashAccountReaders, buildRequest: targetCashAccount },
  "GET /events/:id/cash-accounts/:userId/payments": {
    allowed: cashAccountReaders,
    buildRequest: targetCashAccount
  },
  "GET /events/:id/cash-accounts/:userId/handovers": {
    allowed: cashAccountReaders,
    buildRequest: targetCashAccount
  },
  "POST /events/:id/cash-accounts/:userId/handovers": {
    allowed: staffOnly,
    buildRequest: buildHandoverRequest
  },
  "POST /cash-handovers/:id/void": { allowed: staffOnly, buildRequest: targetRecord(createHandover) }
};
