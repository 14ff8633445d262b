import {
  listIndexWords,
  listSpellings,
  MIN_PHONE_DIGIT_COUNT,
  parseBookingNumber,
  parsePhoneDigits
} from "@rueda/shared/rules/nameSearch";
import { eq, or, sql, type Column, type SQL } from "drizzle-orm";
import { range } from "es-toolkit";

const MAX_E164_DIGIT_COUNT = 15;

interface PersonColumns {
  searchVector: Column;
  /** The booking's serial number. */
  serialNumber?: Column;
  /** Only in a search by staff: a match discloses whose number it is. */
  matchesPhone?: (digits: string) => SQL;
}

/** The `tsvector` literal to store beside `name`. */
export function buildSearchVector(name: string): string {
  return listIndexWords(name).join(" ");
}

/** True when, in some spelling, each word of `query` starts a word of the `tsvector` in `column`. */
export function matchesSearchQuery(column: Column, query: string): SQL {
  const alternatives = listSpellings(query)
    .filter((words) => words.length > 0)
    .map((words) => words.map((word) => `${word}:*`).join(" & "));
  return sql`${column} @@ ${alternatives.join(" | ")}::tsquery`;
}

/** The expression to index for `containsDigits`: every part of a number is the prefix of one of its suffixes. */
export function buildPhoneSuffixVector(phone: Column): SQL {
  const suffixes = range(MIN_PHONE_DIGIT_COUNT, MAX_E164_DIGIT_COUNT + 1).map(
    (length) => sql`right(${phone}, ${sql.raw(String(length))})`
  );
  return sql`array_to_tsvector(array_remove(array[${sql.join(suffixes, sql`, `)}], ''))`;
}

/** `digits` comes from `parsePhoneDigits`. */
export function containsDigits(phone: Column, digits: string): SQL {
  return sql`${buildPhoneSuffixVector(phone)} @@ ${`${digits}:*`}::tsquery`;
}

/** Compares a numeric `query` with the booking number and the phone number, and any other with the name. */
export function matchesPersonQuery(
  { searchVector, serialNumber, matchesPhone }: PersonColumns,
  query: string
): SQL {
  const bookingNumber = parseBookingNumber(query);
  const phoneDigits = parsePhoneDigits(query);
  const matchesNumber = or(
    serialNumber && bookingNumber !== null ? eq(serialNumber, bookingNumber) : undefined,
    phoneDigits === null ? undefined : matchesPhone?.(phoneDigits)
  );
  return matchesNumber ?? matchesSearchQuery(searchVector, query);
}
