import { deburr, uniq, uniqBy } from "es-toolkit";

/** Includes the middle dot of Catalan names such as Marcel·lí. */
const APOSTROPHES = /['`´‘’ʼ·]/g;
const HYPHENS = /[-\u2010-\u2013]/g;
const digraphsByLetter: Record<string, string> = { ä: "ae", ö: "oe", ü: "ue", ø: "oe", å: "aa" };

/** A shorter number is a booking number, and would occur in many phone numbers. */
export const MIN_PHONE_DIGIT_COUNT = 5;

/** Splits `text` into lower-case words without accents or punctuation. */
export function getSearchWords(text: string): string[] {
  return (
    deburr(text)
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** The words of each way to type `text`: `o brien` and `obrien`, or `muller` and `mueller`. */
export function listSpellings(text: string): string[][] {
  const lowerCaseText = text.normalize().toLowerCase();
  const textWithDigraphs = lowerCaseText.replace(/[^a-z]/g, (letter) => digraphsByLetter[letter] ?? letter);
  const variants = uniq([lowerCaseText, textWithDigraphs]).flatMap((variant) => [
    variant.replace(APOSTROPHES, " "),
    variant.replace(APOSTROPHES, ""),
    variant.replace(APOSTROPHES, "").replace(HYPHENS, "")
  ]);
  return uniqBy(uniq(variants).map(getSearchWords), (words) => words.join());
}

/** Every word by which `name` can be found. */
export function listIndexWords(name: string): string[] {
  return uniq(listSpellings(name).flat());
}

/** True when, in some spelling, each word of `query` starts a word of `name`, in any order. */
export function matchesName(name: string, query: string): boolean {
  const nameWords = listIndexWords(name);
  return listSpellings(query).some((queryWords) =>
    queryWords.every((queryWord) => nameWords.some((word) => word.startsWith(queryWord)))
  );
}

/** Reads the serial number of `B-0042`, `b 42` or `42`. Returns null for any other text. */
export function parseBookingNumber(text: string): number | null {
  const match = /^b?[\s-]*(\d{1,12})$/i.exec(text.trim());
  return match ? Number(match[1]) : null;
}

/** The digits of a whole or partial phone number, without a `00` or `0` prefix. Null for any other text. */
export function parsePhoneDigits(text: string): string | null {
  // A number that is copied from the contacts app contains invisible formatting characters.
  const digits = text.replace(/[\s+()./\p{Pd}\p{Cf}]/gu, "").replace(/^0+/, "");
  return /^\d+$/.test(digits) && digits.length >= MIN_PHONE_DIGIT_COUNT ? digits : null;
}

/** The offline counterpart of the server's search by name, booking number or phone number. */
export function matchesGuest(
  guest: { name: string; reference: string; phone?: string },
  query: string
): boolean {
  const bookingNumber = parseBookingNumber(query);
  if (bookingNumber !== null && bookingNumber === parseBookingNumber(guest.reference)) return true;

  const phoneDigits = parsePhoneDigits(query);
  if (phoneDigits !== null && guest.phone?.includes(phoneDigits)) return true;

  return matchesName(`${guest.name} ${guest.reference}`, query);
}
