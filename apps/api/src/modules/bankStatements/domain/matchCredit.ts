import { splitCredit } from "@rueda/shared/rules/splitCredit";
import type { CreditLine, CreditSuggestion, RecordedPayment } from "@rueda/shared/schemas/bankStatements";
import { orderBy } from "es-toolkit";

import { findBookingNumbers, findReferences } from "./findReferences.ts";
import { findRecordedPayments } from "./recordedPayments.ts";
import { splitByDueDate, type PayableBooking, type Share } from "./payableBooking.ts";

const MAX_SUGGESTION_COUNT = 3;

/** The bookings that a credit points to for one reason. */
export interface Candidates {
  reason: CreditSuggestion["reason"];
  serialNumbers: number[];
  /** The references are uncertain when one of these bookings exists. */
  alternativeSerialNumbers?: number[];
}

export interface MatchContext {
  listCandidates(credit: CreditLine): Candidates[];
  bookingsBySerialNumber: Map<number, PayableBooking>;
  recordedPaymentsByBookingId: Map<string, RecordedPayment[]>;
}

export interface CreditMatch {
  /** The payments to record without asking staff. Only valid references produce them. */
  certainShares?: Share[];
  suggestions: CreditSuggestion[];
  namedBookings: PayableBooking[];
}

/** Each returns serial numbers. */
export interface BookingFinders {
  findByName(description: string): number[];
  /** The bookings with a bank payment of this amount that staff recorded around this date. */
  findByAmount(credit: CreditLine): number[];
}

/** Most reliable first. A valid reference excludes every other reason. */
export function listCandidates(
  credit: CreditLine,
  { findByName, findByAmount }: BookingFinders
): Candidates[] {
  const { description } = credit;
  const { serialNumbers, alternativeSerialNumbers, isValid } = findReferences(description);
  if (isValid) return [{ reason: "reference", serialNumbers, alternativeSerialNumbers }];
  return [
    { reason: "uncertain_reference", serialNumbers },
    { reason: "booking_number", serialNumbers: findBookingNumbers(description) },
    { reason: "payer_name", serialNumbers: findByName(description) },
    { reason: "amount", serialNumbers: findByAmount(credit) }
  ];
}

function listBookings(serialNumbers: number[], context: MatchContext): PayableBooking[] {
  return serialNumbers.flatMap((serialNumber) => context.bookingsBySerialNumber.get(serialNumber) ?? []);
}

/** `shares` is empty when the amount cannot be split among `bookings`. */
function buildSuggestion(
  credit: CreditLine,
  reason: CreditSuggestion["reason"],
  bookings: PayableBooking[],
  context: MatchContext
) {
  const shares =
    splitCredit(credit.amountCents, bookings) ?? splitByDueDate(credit.amountCents, bookings) ?? [];
  const payments = bookings.flatMap(({ id }) => context.recordedPaymentsByBookingId.get(id) ?? []);
  return { reason, shares, recordedPayments: findRecordedPayments(credit, shares, payments) };
}

/** One suggestion for each booking, since namesakes are alternatives. */
function suggestEach(
  credit: CreditLine,
  { reason, serialNumbers }: Candidates,
  context: MatchContext
): CreditMatch {
  const isAmountDue = (booking: PayableBooking) =>
    [booking.nextInstalmentCents, booking.outstandingCents].includes(credit.amountCents);
  const suggestions = orderBy(
    listBookings(serialNumbers, context),
    [isAmountDue, "outstandingCents"],
    ["desc", "desc"]
  )
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((booking) => buildSuggestion(credit, reason, [booking], context));
  return { suggestions, namedBookings: [] };
}

/** One suggestion for all bookings, since the payer has listed them. */
function suggestTogether(
  credit: CreditLine,
  { reason, serialNumbers }: Candidates,
  context: MatchContext
): CreditMatch {
  const bookings = listBookings(serialNumbers, context);
  const hasUnknownReference = reason === "reference" && bookings.length < serialNumbers.length;
  const suggestion = buildSuggestion(
    credit,
    hasUnknownReference ? "uncertain_reference" : reason,
    bookings,
    context
  );
  const isRecorded = suggestion.recordedPayments.length > 0;
  if (suggestion.shares.length === 0)
    return { suggestions: isRecorded ? [suggestion] : [], namedBookings: bookings };

  const isCertain = suggestion.reason === "reference" && !isRecorded;
  return {
    certainShares: isCertain ? suggestion.shares : undefined,
    suggestions: [suggestion],
    namedBookings: []
  };
}

export function matchCredit(credit: CreditLine, context: MatchContext): CreditMatch {
  const candidates = context
    .listCandidates(credit)
    .find(({ serialNumbers }) => listBookings(serialNumbers, context).length > 0);
  if (!candidates) return { suggestions: [], namedBookings: [] };

  const { serialNumbers, alternativeSerialNumbers = [] } = candidates;
  if (listBookings(alternativeSerialNumbers, context).length > 0) {
    const reason = "uncertain_reference";
    return serialNumbers.length === 1
      ? suggestEach(
          credit,
          { reason, serialNumbers: [...serialNumbers, ...alternativeSerialNumbers] },
          context
        )
      : suggestTogether(credit, { reason, serialNumbers }, context);
  }

  const areAlternatives = candidates.reason === "payer_name" || candidates.reason === "amount";
  return areAlternatives
    ? suggestEach(credit, candidates, context)
    : suggestTogether(credit, candidates, context);
}
