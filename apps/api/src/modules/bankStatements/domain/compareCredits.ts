import { getSearchWords } from "@rueda/shared/rules/nameSearch";

import { findReferences } from "./findReferences.ts";
import type { DatedAmount, Movement } from "./movement.ts";

/** The words that a bank adds, and abbreviates differently in each format. */
const BANK_WORD =
  /^(?:trans\w*|trf|bizum|abono|ingreso|recibid[ao]|inmediata|sepa|ordenante|concepto|favor|de|a|su|en|\d{7,})$/;

/** A first name alone does not identify a transfer. */
const MIN_IDENTIFYING_WORD_COUNT = 2;

/** A credit with the parts of its description that two statements can have in common. */
export interface Fingerprint<Credit extends Movement = Movement> extends DatedAmount {
  credit: Credit;
  /** Only its letters and digits. */
  text: string;
  words: Set<string>;
  serialNumbers: Set<number>;
}

export function buildFingerprint<Credit extends Movement>(credit: Credit): Fingerprint<Credit> {
  const words = getSearchWords(credit.description);
  const { serialNumbers, isValid } = findReferences(credit.description);
  return {
    credit,
    date: credit.date,
    amountCents: credit.amountCents,
    text: words.join(""),
    words: new Set(words.filter((word) => !BANK_WORD.test(word))),
    serialNumbers: new Set(isValid ? serialNumbers.sort() : [])
  };
}

function areBothSetAndDifferent<Value>(first: Value | null, second: Value | null): boolean {
  return first !== null && second !== null && first !== second;
}

/** True when the accounts or the references prove that these are two transfers. */
export function areDistinct(first: Fingerprint, second: Fingerprint): boolean {
  const haveReferences = first.serialNumbers.size > 0 && second.serialNumbers.size > 0;
  return (
    areBothSetAndDifferent(first.credit.account, second.credit.account) ||
    (haveReferences && first.serialNumbers.isDisjointFrom(second.serialNumbers))
  );
}

/** This is no proof of two transfers: a bank can reorder a day, or insert an earlier movement. */
export function haveDifferentBalances(first: Fingerprint, second: Fingerprint): boolean {
  return areBothSetAndDifferent(first.credit.balanceCents, second.credit.balanceCents);
}

export function haveSameBalance({ credit: first }: Fingerprint, { credit: second }: Fingerprint): boolean {
  return first.balanceCents !== null && first.balanceCents === second.balanceCents;
}

/** True when one is from a Norma 43 file and the other from a table. */
export function haveDifferentFormats(
  { credit: first }: Fingerprint,
  { credit: second }: Fingerprint
): boolean {
  return (first.account === null) !== (second.account === null);
}

export function countSharedWords(first: Fingerprint, second: Fingerprint): number {
  return first.words.intersection(second.words).size;
}

/** True when one description has every word of the other. */
export function isAbbreviation(first: Fingerprint, second: Fingerprint): boolean {
  return first.words.isSubsetOf(second.words) || second.words.isSubsetOf(first.words);
}

export function haveSimilarDescriptions(first: Fingerprint, second: Fingerprint): boolean {
  return (
    first.text === second.text ||
    !first.serialNumbers.isDisjointFrom(second.serialNumbers) ||
    (isAbbreviation(first, second) && countSharedWords(first, second) >= MIN_IDENTIFYING_WORD_COUNT)
  );
}
