import {
  listIndexWords,
  listSpellings,
  parseBookingNumber,
  parsePhoneDigits
} from "@rueda/shared/rules/nameSearch";
import { eq, like, or, sql, type Column, type SQL } from "drizzle-orm";

interface PersonColumns {
  searchVector: Column;
  /** The booking's serial number. */
  serialNumber?: Column;
  /** Only in a search by staff: a match discloses whose number it is. */
  phone?: Column;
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

/** Compares a numeric `query` with the booking number and the phone number, and any other with the name. */
export function matchesPersonQuery({ searchVector, serialNumber, phone }: PersonColumns, query: string): SQL {
  const bookingNumber = parseBookingNumber(query);
  const phoneDigits = parsePhoneDigits(query);
  const matchesNumber = or(
    serialNumber && bookingNumber !== null ? eq(serialNumber, bookingNumber) : undefined,
    phone && phoneDigits !== null ? like(phone, `%${phoneDigits}%`) : undefined
  );
  return matchesNumber ?? matchesSearchQuery(searchVector, query);
}
