import { getLocalDate } from "@rueda/shared/rules/eventTime";

import type { Executor } from "../../../database/connection.ts";
import { listEventTimeZones } from "../infrastructure/changeRepository.ts";

/** Every time zone's midnight falls on a multiple of this. */
const QUARTER_HOUR_MS = 15 * 60_000;

/** An event starts running, and an instalment becomes overdue, at the event's midnight and without a write. */
export async function hasLocalDateChanged(executor: Executor, sinceMs: number, now: Date): Promise<boolean> {
  if (Math.floor(sinceMs / QUARTER_HOUR_MS) === Math.floor(now.getTime() / QUARTER_HOUR_MS)) return false;
  const timeZones = await listEventTimeZones(executor);
  return timeZones.some(
    (timeZone) => getLocalDate(new Date(sinceMs), timeZone) !== getLocalDate(now, timeZone)
  );
}
