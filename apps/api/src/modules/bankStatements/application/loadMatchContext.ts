import type { CreditLine } from "@rueda/shared/schemas/bankStatements";
import { memoize, uniq } from "es-toolkit";

import type { Executor } from "../../../database/connection.ts";
import { createNameFinder, listDescriptionWords } from "../domain/createNameFinder.ts";
import { findReferences } from "../domain/findReferences.ts";
import { listCandidates, type BookingFinders, type MatchContext } from "../domain/matchCredit.ts";
import { createNearbyFinder, getPeriod } from "../domain/movement.ts";
import { RECORDED_WITHIN_DAYS } from "../domain/recordedPayments.ts";
import { loadBookingsBySerialNumber } from "../infrastructure/bookingQueries.ts";
import { listBookingNames } from "../infrastructure/listBookingNames.ts";
import {
  listRecordedBankPayments,
  listRecordedPaymentsOfBookings
} from "../infrastructure/recordedPaymentQueries.ts";

/** Runs no query when every credit has a valid reference. */
async function loadBookingFinders(executor: Executor, credits: CreditLine[]): Promise<BookingFinders> {
  const unreferencedCredits = credits.filter(({ description }) => !findReferences(description).isValid);
  if (unreferencedCredits.length === 0) return { findByName: () => [], findByAmount: () => [] };

  const period = getPeriod(unreferencedCredits, RECORDED_WITHIN_DAYS);
  const amountsCents = uniq(unreferencedCredits.map((credit) => credit.amountCents));
  const wordLists = unreferencedCredits.map((credit) => listDescriptionWords(credit.description));
  const listEqualPayments = createNearbyFinder(
    await listRecordedBankPayments(executor, period, amountsCents),
    RECORDED_WITHIN_DAYS
  );
  return {
    findByName: createNameFinder(await listBookingNames(executor, wordLists, period.startDate)),
    findByAmount: (credit) => uniq(listEqualPayments(credit).map((payment) => payment.serialNumber))
  };
}

/** Loads what `matchCredit` needs for any of `credits`, in a constant number of queries. */
export async function loadMatchContext(executor: Executor, credits: CreditLine[]): Promise<MatchContext> {
  const finders = await loadBookingFinders(executor, credits);
  const listCreditCandidates = memoize((credit: CreditLine) => listCandidates(credit, finders));
  const candidates = credits.flatMap((credit) => listCreditCandidates(credit));
  const serialNumbers = uniq(
    candidates.flatMap((candidate) => [
      ...candidate.serialNumbers,
      ...(candidate.alternativeSerialNumbers ?? [])
    ])
  );

  const recordedPayments = await listRecordedPaymentsOfBookings(executor, serialNumbers);
  return {
    listCandidates: listCreditCandidates,
    bookingsBySerialNumber: await loadBookingsBySerialNumber(executor, serialNumbers),
    recordedPaymentsByBookingId: Map.groupBy(recordedPayments, (payment) => payment.bookingId)
  };
}
