import { addDaysToDate, countDaysBetween } from "@rueda/shared/rules/eventTime";
import type { DailySales } from "@rueda/shared/schemas/reports";

const MIN_DAY_COUNT = 7;

/** The running booking count on each day from `startDate`, which precedes the first sale, to `today`. */
export function accumulateSales(dailySales: DailySales[], today: string) {
  const dayCount = Math.max(MIN_DAY_COUNT, countDaysBetween(dailySales[0]?.date ?? today, today) + 1);
  const startDate = addDaysToDate(today, -dayCount);
  const countsByDate = new Map(dailySales.map((sales) => [sales.date, sales.bookingCount]));

  const runningCounts: number[] = [];
  for (let dayIndex = 0; dayIndex <= dayCount; dayIndex++) {
    const bookingCount = countsByDate.get(addDaysToDate(startDate, dayIndex)) ?? 0;
    runningCounts.push((runningCounts.at(-1) ?? 0) + bookingCount);
  }
  return { startDate, runningCounts };
}
