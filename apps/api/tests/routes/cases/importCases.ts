import { randomUUID } from "node:crypto";

import { bankCredits } from "../../../src/modules/bankStatements/infrastructure/tables.ts";
import { database, requireData, START_TIME } from "../../support/harness.ts";
import { staffOnly } from "../support/actors.ts";
import { targetRecord } from "../support/requests.ts";

const CREDIT_CENTS = 1_000;

function buildBookingFileRequest({ event }) {
  return {
    params: { id: event.id },
    file: { name: "bookings.csv", content: "name,option\nEva Gil,Single\n" }
  };
}

function buildStatementRequest() {
  return { file: { name: "statement.csv", content: "date,description,amount\n2027-01-14,Rent,10.00\n" } };
}

async function createCredit({ staff }) {
  const id = randomUUID();
  const line = { date: "2027-01-10", amountCents: CREDIT_CENTS, description: "Deposit" };
  await database
    .insert(bankCredits)
    .values({ ...line, id, isQueued: false, importedBy: staff.id, createdAt: START_TIME });
  return { id };
}

function buildAssignmentBody({ booking }) {
  return { id: randomUUID(), shares: [{ bookingId: booking.id, amountCents: CREDIT_CENTS }] };
}

async function buildLinkBody({ staff, booking }) {
  const payment = {
    id: randomUUID(),
    amountCents: CREDIT_CENTS,
    method: "bank_transfer",
    receivedDate: "2027-01-10"
  };
  await requireData(staff.post(`/bookings/${booking.id}/bank-payments`, payment));
  return { id: randomUUID(), paymentIds: [payment.id] };
}

export const importCases = {
  "POST /events/:id/bookings/import-preview": { allowed: staffOnly, buildRequest: buildBookingFileRequest },
  "POST /events/:id/bookings/import": { allowed: staffOnly, buildRequest: buildBookingFileRequest },
  "POST /bank-statements/preview": { allowed: staffOnly, buildRequest: buildStatementRequest },
  "POST /bank-statements": { allowed: staffOnly, buildRequest: buildStatementRequest },
  "GET /bank-credits": { allowed: staffOnly },
  "GET /bank-credits/summary": { allowed: staffOnly },
  "GET /bank-credits/bookings": { allowed: staffOnly },
  "POST /bank-credits/:id/payments": {
    allowed: staffOnly,
    buildRequest: targetRecord(createCredit, buildAssignmentBody)
  },
  "POST /bank-credits/:id/recorded-payments": {
    allowed: staffOnly,
    buildRequest: targetRecord(createCredit, buildLinkBody)
  },
  "POST /bank-credits/:id/dismissal": {
    allowed: staffOnly,
    buildRequest: targetRecord(createCredit, () => ({ reason: "ignored" }))
  },
  "POST /bank-credits/:id/reopening": {
    allowed: staffOnly,
    buildRequest: targetRecord(createCredit, () => ({}))
  }
};
