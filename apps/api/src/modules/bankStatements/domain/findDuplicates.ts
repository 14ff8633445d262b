import { maxBy } from "es-toolkit";

import { pairRows, type PairingRule } from "../../tableImport/index.ts";
import {
  areDistinct,
  buildFingerprint,
  countSharedWords,
  haveDifferentBalances,
  haveDifferentFormats,
  haveSameBalance,
  haveSimilarDescriptions,
  isAbbreviation,
  type Fingerprint
} from "./compareCredits.ts";
import { createNearbyFinder, getDatedAmountKey, getPeriod, isCredit, type Movement } from "./movement.ts";

/** One format can date a transfer on the day it was sent, and another on the next working day. */
export const MAX_DATE_SHIFT_DAYS = 4;

interface StoredCredit extends Movement {
  id: string;
  dismissalReason: string | null;
}

export interface Duplicates {
  /** The file's credits that are already stored. */
  duplicates: Set<Movement>;
  /** For each credit that only staff can decide, the id of the stored one that it may repeat. */
  similarCreditIds: Map<Movement, string>;
}

type StoredFingerprint = Fingerprint<StoredCredit>;

/** A credit that staff dismissed as a duplicate is no transfer of its own, so only an exact copy pairs with it. */
function isOwnTransfer({ credit }: StoredFingerprint): boolean {
  return credit.dismissalReason !== "duplicate";
}

function isSameTransfer(line: Fingerprint, stored: StoredFingerprint): boolean {
  return (
    isOwnTransfer(stored) &&
    !areDistinct(line, stored) &&
    !haveDifferentBalances(line, stored) &&
    haveSimilarDescriptions(line, stored)
  );
}

/** From the strongest evidence to the weakest. Each also requires the same date and amount. */
const pairingRules: PairingRule<Fingerprint, StoredFingerprint>[] = [
  {
    getKey: (line) =>
      [getDatedAmountKey(line), line.text, line.credit.balanceCents, line.credit.account].join()
  },
  { getKey: (line) => [getDatedAmountKey(line), line.text].join(), isMatch: isSameTransfer },
  { getKey: (line) => [getDatedAmountKey(line), ...line.serialNumbers].join(), isMatch: isSameTransfer },
  { getKey: getDatedAmountKey, isMatch: isSameTransfer }
];

/** Returns a predicate for a line and a stored credit that have the same amount and that no rule has paired. */
function createRepeatCheck(movements: Movement[]) {
  const { startDate, endDate } = getPeriod(movements);
  const fileBalances = new Set(movements.map((movement) => movement.balanceCents));

  /** The file starts exactly where the stored credit left the balance. */
  function continuesAfter(line: Movement, stored: Movement): boolean {
    if (line.balanceCents === null || fileBalances.has(stored.balanceCents)) return false;
    return line.balanceCents - line.amountCents === stored.balanceCents;
  }

  /** They share a date, or the file lacks the stored credit although it covers its day. */
  function mayBeRedated(line: Movement, stored: Movement): boolean {
    const sharesDate = [line.date, line.valueDate].some(
      (date) => date && [stored.date, stored.valueDate].includes(date)
    );
    return sharesDate || (stored.date >= startDate && stored.date <= endDate);
  }

  return (line: Fingerprint, stored: StoredFingerprint): boolean => {
    if (areDistinct(line, stored) || continuesAfter(line.credit, stored.credit)) return false;
    const isSimilar = haveSimilarDescriptions(line, stored);
    if (line.credit.date !== stored.credit.date) {
      const isRedated = haveDifferentFormats(line, stored) && mayBeRedated(line.credit, stored.credit);
      return isSimilar && (isRedated || haveSameBalance(line, stored));
    }
    if (isSimilar || haveSameBalance(line, stored) || haveDifferentFormats(line, stored)) return true;
    return !haveDifferentBalances(line, stored) && isAbbreviation(line, stored);
  };
}

/**
 * Pairs the credits of a file one to one with stored credits, so that the second of two identical transfers
 * is new. `movements` is the whole file, debits included.
 */
export function findDuplicates(movements: Movement[], storedCredits: StoredCredit[]): Duplicates {
  const lines = movements.filter(isCredit).map(buildFingerprint);
  const { pairs, unpairedRows, unpairedRecords } = pairRows(
    lines,
    storedCredits.map(buildFingerprint),
    pairingRules
  );

  const mayRepeat = createRepeatCheck(movements);
  const listNearbyCredits = createNearbyFinder(unpairedRecords.filter(isOwnTransfer), MAX_DATE_SHIFT_DAYS);

  const similarCreditIds = new Map<Movement, string>();
  for (const line of unpairedRows) {
    const candidates = listNearbyCredits(line).filter((stored) => mayRepeat(line, stored));
    const closest = maxBy(candidates, (stored) => countSharedWords(line, stored));
    if (closest) similarCreditIds.set(line.credit, closest.credit.id);
  }
  return { duplicates: new Set(pairs.keys().map((line) => line.credit)), similarCreditIds };
}
