import { and, eq, gte, or, sql, type SQL } from "drizzle-orm";
import { compact, uniq } from "es-toolkit";

import type { Executor } from "../../../database/connection.ts";
import { users } from "../../accounts/index.ts";
import { bookings } from "../../bookings/index.ts";
import { events } from "../../events/index.ts";
import type { NamedBooking } from "../domain/createNameFinder.ts";
import { isOwing } from "./bookingQueries.ts";

/** For more descriptions, reading every name is faster than searching for each. */
const MAX_NAME_QUERY_COUNT = 200;

/** `tsquery` alternatives for any two of `words`: one word from each half, or two from the same half. */
function listPairQueries(words: string[]): string[] {
  if (words.length < 2) return [];
  const middleIndex = Math.floor(words.length / 2);
  const halves = [words.slice(0, middleIndex), words.slice(middleIndex)];
  return [halves.map((half) => `(${half.join(" | ")})`).join(" & "), ...halves.flatMap(listPairQueries)];
}

/** `tsquery` alternatives for each word that an initial follows. */
function listInitialQueries(words: string[]): string[] {
  return words.slice(1).flatMap((word, index) => (word.length === 1 ? `${words[index]} & ${word}:*` : []));
}

function buildNameQuery(words: string[]): string {
  return [...listPairQueries(words), ...listInitialQueries(words)].join(" | ");
}

/** Excludes the names that share neither two words nor a word and an initial with any of `wordLists`. */
function buildNameCondition(wordLists: string[][]): SQL | undefined {
  if (wordLists.length > MAX_NAME_QUERY_COUNT) return undefined;
  const nameQueries = uniq(compact(wordLists.map(buildNameQuery)));
  return sql`${bookings.userId} = any(array(
    select ${users.id} from unnest(${sql.param(nameQueries)}::tsquery[]) name_query
    join ${users} on ${users.searchVector} @@ name_query))`;
}

/**
 * Includes every booking that `createNameFinder` can return for one of `wordLists`. Each owes money or is
 * for an event that ends on or after `minEndDate`.
 */
export function listBookingNames(
  executor: Executor,
  wordLists: string[][],
  minEndDate: string
): Promise<NamedBooking[]> {
  return executor
    .select({ serialNumber: bookings.serialNumber, attendeeName: users.name })
    .from(bookings)
    .innerJoin(users, eq(users.id, bookings.userId))
    .innerJoin(events, eq(events.id, bookings.eventId))
    .where(and(buildNameCondition(wordLists), or(isOwing, gte(events.endDate, minEndDate))))
    .orderBy(bookings.serialNumber);
}
