import { addDaysToDate, countDaysBetween, getInstant, getLocalDate } from "@rueda/shared/rules/eventTime";
import type { DailySales } from "@rueda/shared/schemas/reports";
import { and, count, eq, max, min, sql } from "drizzle-orm";
import { range } from "es-toolkit";

import { sumIntegers } from "../../../database/aggregates.ts";
import type { Executor } from "../../../database/connection.ts";
import { bookings, isActiveBooking } from "../../bookings/index.ts";
import type { EventRow } from "../../events/index.ts";

/** Computes the day boundaries outside SQL: PostgreSQL does not know every zone name that `Intl` accepts. */
export async function listDailySales(executor: Executor, { id, timeZone }: EventRow): Promise<DailySales[]> {
  const isSale = and(eq(bookings.eventId, id), isActiveBooking);
  const [period] = await executor
    .select({ start: min(bookings.createdAt), end: max(bookings.createdAt) })
    .from(bookings)
    .where(isSale);
  if (!period?.start || !period.end) return [];

  const firstDate = getLocalDate(new Date(period.start), timeZone);
  const lastDate = getLocalDate(new Date(period.end), timeZone);
  const dayEnds = range(countDaysBetween(firstDate, lastDate) + 1).map((index) =>
    getInstant(addDaysToDate(firstDate, index + 1), "00:00", timeZone)
  );

  const dayIndex = sql<number>`width_bucket(${bookings.createdAt}, ${sql.param(dayEnds)})`.as("day_index");
  const rows = await executor
    .select({ dayIndex, bookingCount: count(), totalCents: sumIntegers(bookings.totalCents) })
    .from(bookings)
    .where(isSale)
    .groupBy(dayIndex)
    .orderBy(dayIndex);
  return rows.map((row) => ({ ...row, date: addDaysToDate(firstDate, row.dayIndex) }));
}
