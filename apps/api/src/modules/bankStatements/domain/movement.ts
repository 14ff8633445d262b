import { BYTES_PER_MEGABYTE } from "@rueda/shared/limits";
import { addDaysToDate } from "@rueda/shared/rules/eventTime";
import { memoize, range } from "es-toolkit";

/** Both exceed the table importer's defaults, because a statement also has debits and continuation records. */
export const MAX_MOVEMENT_COUNT = 10_000;
export const MAX_STATEMENT_BYTES = 5 * BYTES_PER_MEGABYTE;

const MAX_DESCRIPTION_LENGTH = 1_000;

/** One line of a statement, in any format. */
export interface Movement {
  date: string;
  valueDate: string | null;
  /** Negative for a debit. */
  amountCents: number;
  description: string;
  /** The running balance after the movement. Norma 43 has none. */
  balanceCents: number | null;
  /** Only Norma 43 names it. */
  account: string | null;
}

export type DatedAmount = Pick<Movement, "date" | "amountCents">;

export interface Period {
  startDate: string;
  endDate: string;
}

export function isCredit({ amountCents }: Movement): boolean {
  return amountCents > 0;
}

/** Joins the text fields of a movement into one line that PostgreSQL can store. */
export function buildDescription(texts: string[]): string {
  return texts
    .join(" ")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim()
    .slice(0, MAX_DESCRIPTION_LENGTH)
    .toWellFormed();
}

/** From the first to the last date of `lines`, widened by `marginDays` on each side. */
export function getPeriod(lines: DatedAmount[], marginDays = 0): Period {
  const dates = lines.map((line) => line.date).sort();
  const [firstDate, lastDate] = [dates.at(0), dates.at(-1)];
  if (!firstDate || !lastDate) throw new Error("lines must not be empty");
  return { startDate: addDaysToDate(firstDate, -marginDays), endDate: addDaysToDate(lastDate, marginDays) };
}

export function getDatedAmountKey({ date, amountCents }: DatedAmount): string {
  return `${date} ${amountCents}`;
}

/** Returns a function that lists the `items` with a line's amount, at most `maxDayCount` from its date. */
export function createNearbyFinder<Item extends DatedAmount>(items: Item[], maxDayCount: number) {
  const itemsByKey = Map.groupBy(items, getDatedAmountKey);
  const listNearbyDates = memoize((date: string) =>
    range(-maxDayCount, maxDayCount + 1).map((dayCount) => addDaysToDate(date, dayCount))
  );
  return ({ date: lineDate, amountCents }: DatedAmount): Item[] =>
    listNearbyDates(lineDate).flatMap(
      (date) => itemsByKey.get(getDatedAmountKey({ date, amountCents })) ?? []
    );
}
