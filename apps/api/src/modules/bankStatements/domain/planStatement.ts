import type { StatementCredit } from "@rueda/shared/schemas/bankStatements";
import { sortBy } from "es-toolkit";

import type { Duplicates } from "./findDuplicates.ts";
import { matchCredit, type CreditMatch, type MatchContext } from "./matchCredit.ts";
import type { Movement } from "./movement.ts";
import { deductShare } from "./payableBooking.ts";

export type PlannedCredit = Movement & StatementCredit & { similarCreditId: string | null };

/** Oldest first, whichever way the statement lists its lines. */
export function sortChronologically<Line extends { date: string }>(lines: Line[]): Line[] {
  const isNewestFirst = (lines[0]?.date ?? "") > (lines.at(-1)?.date ?? "");
  return sortBy(isNewestFirst ? lines.toReversed() : lines, ["date"]);
}

export function buildMatchFields({
  certainShares,
  suggestions
}: CreditMatch): Pick<StatementCredit, "state" | "shares" | "isAlreadyRecorded"> {
  if (certainShares) return { state: "matched", shares: certainShares, isAlreadyRecorded: false };
  const isAlreadyRecorded = suggestions.some(({ recordedPayments }) => recordedPayments.length > 0);
  return { state: suggestions.length > 0 ? "suggested" : "unmatched", shares: [], isAlreadyRecorded };
}

/** The state of each of `credits`, in their order. A credit sees the balances that the older ones leave. */
export function planStatement(
  credits: Movement[],
  { duplicates, similarCreditIds }: Duplicates,
  initialContext: MatchContext
): PlannedCredit[] {
  const context = {
    ...initialContext,
    bookingsBySerialNumber: new Map(initialContext.bookingsBySerialNumber)
  };

  function planCredit(credit: Movement): PlannedCredit {
    const similarCreditId = similarCreditIds.get(credit) ?? null;
    const isPossibleDuplicate = similarCreditId !== null;
    const planned = { ...credit, similarCreditId, isPossibleDuplicate, isAlreadyRecorded: false, shares: [] };
    if (duplicates.has(credit)) return { ...planned, state: "duplicate" };
    if (isPossibleDuplicate) return { ...planned, state: "suggested" };

    const match = matchCredit(credit, context);
    for (const share of match.certainShares ?? []) {
      context.bookingsBySerialNumber.set(share.booking.serialNumber, deductShare(share));
    }
    return { ...planned, ...buildMatchFields(match) };
  }

  const plansByCredit = new Map(sortChronologically(credits).map((credit) => [credit, planCredit(credit)]));
  return credits.flatMap((credit) => plansByCredit.get(credit) ?? []);
}
