import type {
  BankCredit,
  CreditBooking,
  CreditListQuery,
  CreditSummary
} from "@rueda/shared/schemas/bankStatements";

import type { Executor } from "../../../database/connection.ts";
import type { Page } from "../../../database/paging.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { findReferences } from "../domain/findReferences.ts";
import { getUnassignedCents } from "../domain/getUnassignedCents.ts";
import { matchCredit } from "../domain/matchCredit.ts";
import { listAssignments } from "../infrastructure/assignmentRepository.ts";
import { loadBookingsBySerialNumber, searchPayableBookings } from "../infrastructure/bookingQueries.ts";
import { getCreditSummary, listCreditPage, listCreditsByIds } from "../infrastructure/creditRepository.ts";
import type { CreditRow } from "../infrastructure/tables.ts";
import { loadMatchContext } from "./loadMatchContext.ts";

async function addAssignments(executor: Executor, credits: CreditRow[]) {
  const assignments = await listAssignments(
    executor,
    credits.map((credit) => credit.id)
  );
  const assignmentsByCreditId = Map.groupBy(assignments, (assignment) => assignment.creditId);
  const bookings = await loadBookingsBySerialNumber(
    executor,
    assignments.map((assignment) => assignment.serialNumber)
  );

  return credits.map((credit) => {
    const ownAssignments = assignmentsByCreditId.get(credit.id) ?? [];
    return {
      ...credit,
      unassignedCents: getUnassignedCents(credit, ownAssignments),
      hasVoidedPayment: ownAssignments.some(({ state }) => state === "voided"),
      assignments: ownAssignments.flatMap(({ serialNumber, state, amountCents, isAlreadyRecorded }) => {
        const booking = bookings.get(serialNumber);
        return booking && state === "succeeded" ? { booking, amountCents, isAlreadyRecorded } : [];
      })
    };
  });
}

/** Suggestions are derived on each read, so that they follow new bookings and payments. */
export async function loadCreditViews(executor: Executor, rows: CreditRow[]): Promise<BankCredit[]> {
  const credits = await addAssignments(executor, rows);
  const similarCredits = await listCreditsByIds(
    executor,
    rows.flatMap((row) => row.similarCreditId ?? [])
  );
  const remaindersById = new Map(
    credits
      .filter((credit) => credit.unassignedCents > 0 && !credit.dismissalReason)
      .map((credit) => [credit.id, { ...credit, amountCents: credit.unassignedCents }])
  );
  const context = await loadMatchContext(executor, [...remaindersById.values()]);

  return credits.map((credit) => {
    const remainder = remaindersById.get(credit.id);
    const match = remainder && matchCredit(remainder, context);
    return {
      ...credit,
      similarCredit: similarCredits.find(({ id }) => id === credit.similarCreditId) ?? null,
      suggestions: match?.suggestions ?? [],
      namedBookings: match?.namedBookings ?? []
    };
  });
}

export async function listCredits(
  { database }: Dependencies,
  query: CreditListQuery
): Promise<Page<BankCredit>> {
  const page = await listCreditPage(database, query);
  return { ...page, data: await loadCreditViews(database, page.data) };
}

export function summarizeCredits({ database }: Dependencies): Promise<CreditSummary> {
  return getCreditSummary(database);
}

/** `query` is a name, a booking number, a phone number or a payment reference. */
export function searchCreditBookings({ database }: Dependencies, query = ""): Promise<CreditBooking[]> {
  const [serialNumber] = findReferences(query).serialNumbers;
  return searchPayableBookings(database, serialNumber ? `B-${serialNumber}` : query);
}
