import type { BusStop } from "../schemas/bus.ts";
import type { Event, EventDetail } from "../schemas/events.ts";
import {
  addDaysToDate,
  getInstant,
  getLocalDate,
  getLocalTime,
  isHubOpen,
  type HubPeriod
} from "./eventTime.ts";
import { isTimeAfterMidnight } from "./programme.ts";

/** A bus can leave the day before the event and return the day after it. */
const TRAVEL_DAY_COUNT = 1;

/**
 * True for Saturday 00:30 on a route with a stop on Saturday at 23:00: a time after midnight that would be
 * closer to the route's other stops one day later.
 */
export function isStopOneDayEarly(
  { date, time }: { date: string; time: string },
  otherStops: Pick<BusStop, "time">[],
  timeZone: string
): boolean {
  if (!isTimeAfterMidnight(time)) return false;
  // Another stop after midnight can have the same mistake.
  const referenceTimes = otherStops
    .map((stop) => new Date(stop.time))
    .filter((instant) => !isTimeAfterMidnight(getLocalTime(instant, timeZone)));

  function calculateDistanceMs(candidateDate: string): number {
    const candidateMs = getInstant(candidateDate, time, timeZone).getTime();
    return Math.min(...referenceTimes.map((instant) => Math.abs(instant.getTime() - candidateMs)));
  }

  return calculateDistanceMs(addDaysToDate(date, 1)) < calculateDistanceMs(date);
}

export function isOutsideTravelDays(date: string, event: Pick<Event, "startDate" | "endDate">): boolean {
  return (
    date < addDaysToDate(event.startDate, -TRAVEL_DAY_COUNT) ||
    date > addDaysToDate(event.endDate, TRAVEL_DAY_COUNT)
  );
}

/** The hub's period for an event that sells seats. It begins earlier when a bus leaves before `startDate`. */
export function isBoardingPeriod(event: HubPeriod & Pick<EventDetail, "busRoutes">, now: Date): boolean {
  const stopDates = event.busRoutes
    .flatMap((route) => route.stops)
    .map((stop) => getLocalDate(new Date(stop.time), event.timeZone));
  if (stopDates.length === 0) return false;
  return [event.startDate, ...stopDates].some((startDate) => isHubOpen({ ...event, startDate }, now));
}
