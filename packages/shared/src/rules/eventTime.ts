import { TZDate, tzOffset } from "@date-fns/tz";
import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { max } from "date-fns/max";
import { parseISO } from "date-fns/parseISO";

import type { Event, EventStatus } from "../schemas/events.ts";
import { memoizeDateFunction } from "./memoizeDateFunction.ts";

const HUB_LEAD_DAYS = 3;
export const PEOPLE_DAYS_AFTER_END = 14;

type EventPeriod = Pick<Event, "startDate" | "endDate" | "timeZone">;

/** True for an IANA name. A fixed offset is refused because it ignores daylight saving time. */
export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return /^[A-Z]/.test(timeZone);
  } catch {
    return false;
  }
}

/** Every time zone's midnight, and every change of its offset, falls on a multiple of this. */
const QUARTER_HOUR_MS = 15 * 60_000;

export function getQuarterHourIndex(epochMs: number): number {
  return Math.floor(epochMs / QUARTER_HOUR_MS);
}

function formatWallClock(instant: Date, timeZone: string): string {
  return addMinutes(instant.getTime(), tzOffset(timeZone, instant)).toISOString();
}

/** The `YYYY-MM-DD` date of `instant` in `timeZone`. */
export const getLocalDate = memoizeDateFunction(
  (instant: Date, timeZone: string) => formatWallClock(instant, timeZone).slice(0, 10),
  (instant, timeZone) => `${getQuarterHourIndex(instant.getTime())} ${timeZone}`
);

/** The `HH:mm` time of `instant` in `timeZone`. */
export function getLocalTime(instant: Date, timeZone: string): string {
  return formatWallClock(instant, timeZone).slice(11, 16);
}

/** The instant at which the clocks of `timeZone` show `date` (`YYYY-MM-DD`) and `time` (`HH:mm`). */
export function getInstant(date: string, time: string, timeZone: string): Date {
  const day = parseISO(date);
  const [hours = 0, minutes = 0] = time.split(":").map(Number);
  return new Date(
    new TZDate(day.getFullYear(), day.getMonth(), day.getDate(), hours, minutes, timeZone).getTime()
  );
}

export function addDaysToDate(date: string, dayCount: number): string {
  return formatISO(addDays(parseISO(date), dayCount), { representation: "date" });
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Clamps to the end of a shorter month: 31 January plus one month is 28 February. */
export const addMonthsToDate = memoizeDateFunction(
  (date: string, monthCount: number) =>
    formatISO(addMonths(parseISO(date), monthCount), { representation: "date" }),
  (date, monthCount) => `${date} ${monthCount}`
);

/** A change of an event's dates by `dayCount` days, of its time zone, or of both. */
export interface ScheduleMove {
  dayCount: number;
  fromTimeZone: string;
  toTimeZone: string;
}

/** Keeps the local time, so 10:00 stays 10:00 in another season and in another time zone. */
export function moveInstant(instant: string, { dayCount, fromTimeZone, toTimeZone }: ScheduleMove): string {
  const date = addDaysToDate(getLocalDate(new Date(instant), fromTimeZone), dayCount);
  return getInstant(date, getLocalTime(new Date(instant), fromTimeZone), toTimeZone).toISOString();
}

export function getEventStatus(
  event: EventPeriod & Pick<Event, "publicationStatus">,
  now: Date
): EventStatus {
  if (event.publicationStatus === "draft") return "draft";
  if (event.publicationStatus === "cancelled") return "cancelled";
  const today = getLocalDate(now, event.timeZone);
  if (today > event.endDate) return "finished";
  return today >= event.startDate ? "running" : event.publicationStatus;
}

/** The first instant after `endDate` 23:59 in the event's time zone. */
export function getEventEnd(event: Pick<Event, "endDate" | "timeZone">): Date {
  return getInstant(addDaysToDate(event.endDate, 1), "00:00", event.timeZone);
}

export function getHubOpeningDate(event: Pick<Event, "startDate">): string {
  return addDaysToDate(event.startDate, -HUB_LEAD_DAYS);
}

export type HubPeriod = EventPeriod & Pick<Event, "programmeEndsAt" | "busEndsAt">;

/** The hub closes once the event, its programme and its bus service have all ended. */
export function hasHubClosed(event: HubPeriod, now: Date): boolean {
  return now >= max([getEventEnd(event), event.programmeEndsAt ?? 0, event.busEndsAt ?? 0]);
}

/** The attendee list stays open for `PEOPLE_DAYS_AFTER_END` whole days after `endDate`. */
export function hasPeopleClosed(event: EventPeriod, now: Date): boolean {
  return getLocalDate(now, event.timeZone) > addDaysToDate(event.endDate, PEOPLE_DAYS_AFTER_END);
}

export function isHubOpen(event: HubPeriod, now: Date): boolean {
  return getLocalDate(now, event.timeZone) >= getHubOpeningDate(event) && !hasHubClosed(event, now);
}
