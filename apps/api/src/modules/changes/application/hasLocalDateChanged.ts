import { getLocalDate, getQuarterHourIndex } from "@rueda/shared/rules/eventTime";

import type { Executor } from "../../../database/connection.ts";
import { listEventTimeZones } from "../infrastructure/changeRepository.ts";

/** An event starts running, and an instalment becomes overdue, at the event's midnight and without a write. */
export async function hasLocalDateChanged(executor: Executor, sinceMs: number, now: Date): Promise<boolean> {
  if (getQuarterHourIndex(sinceMs) === getQuarterHourIndex(now.getTime())) return false;
  const timeZones = await listEventTimeZones(executor);
  return timeZones.some(
    (timeZone) => getLocalDate(new Date(sinceMs), timeZone) !== getLocalDate(now, timeZone)
  );
}
