import { addMilliseconds } from "date-fns/addMilliseconds";
import { millisecondsInHour } from "date-fns/constants";
import { differenceInMilliseconds } from "date-fns/differenceInMilliseconds";
import { deburr, minBy } from "es-toolkit";

import type { Event } from "../schemas/events.ts";
import type { ProgrammeSession } from "../schemas/programme.ts";
import type { SessionWarning } from "../schemas/programmeImport.ts";
import {
  addDaysToDate,
  getInstant,
  getLocalDate,
  getLocalTime,
  moveInstant,
  type ScheduleMove
} from "./eventTime.ts";

const PROGRAMME_DAY_START = "06:00";
const LONG_DURATION_MS = 12 * millisecondsInHour;

export type SessionPeriod = Pick<ProgrammeSession, "start" | "end">;

/** A period as staff write it: the calendar date of the start, and two `HH:mm` times. */
export interface LocalPeriod {
  date: string;
  startTime: string;
  endTime: string;
}

/** True for an `HH:mm` time from 00:00 to 05:59, which belongs to the previous programme day. */
export function isTimeAfterMidnight(time: string): boolean {
  return time < PROGRAMME_DAY_START;
}

/** A programme day runs from 06:00 to 06:00, so Sunday 01:30 belongs to Saturday. */
export function getProgrammeDay(instant: string | Date, timeZone: string): string {
  const date = getLocalDate(new Date(instant), timeZone);
  return isTimeAfterMidnight(getLocalTime(new Date(instant), timeZone)) ? addDaysToDate(date, -1) : date;
}

/** Titles, rooms and levels are compared without case, accents, character width or a final period. */
export function normalizeLabel(label: string): string {
  return deburr(label.normalize("NFKC")).toLowerCase().replace(/\.$/, "");
}

/** An `endTime` before `startTime` is on the next day. */
export function buildSessionPeriod(
  { date, startTime, endTime }: LocalPeriod,
  timeZone: string
): SessionPeriod {
  const endDate = endTime < startTime ? addDaysToDate(date, 1) : date;
  return {
    start: getInstant(date, startTime, timeZone).toISOString(),
    end: getInstant(endDate, endTime, timeZone).toISOString()
  };
}

export function getLocalPeriod({ start, end }: SessionPeriod, timeZone: string): LocalPeriod {
  return {
    date: getLocalDate(new Date(start), timeZone),
    startTime: getLocalTime(new Date(start), timeZone),
    endTime: getLocalTime(new Date(end), timeZone)
  };
}

export function moveSessionPeriod(period: SessionPeriod, move: ScheduleMove): SessionPeriod {
  const start = moveInstant(period.start, move);
  const end = moveInstant(period.end, move);
  if (end > start) return { start, end };
  // A daylight saving transition can reverse the two local times. The duration is kept instead.
  const durationMs = differenceInMilliseconds(period.end, period.start);
  return { start, end: addMilliseconds(start, durationMs).toISOString() };
}

/** Valid values that are probably mistakes, such as a class from 19:30 to 18:30 of the next day. */
export function listSessionWarnings(
  { start, end }: SessionPeriod,
  { startDate, endDate, timeZone }: Pick<Event, "startDate" | "endDate" | "timeZone">
): SessionWarning[] {
  const warnings: SessionWarning[] = [];
  const day = getProgrammeDay(start, timeZone);
  if (differenceInMilliseconds(end, start) > LONG_DURATION_MS) warnings.push("LONG_DURATION");
  if (day < startDate || day > endDate) warnings.push("OUTSIDE_EVENT");
  return warnings;
}

export function hasSessionEnded(session: SessionPeriod, now: Date): boolean {
  return new Date(session.end) <= now;
}

export function isSessionRunning(session: SessionPeriod, now: Date): boolean {
  return new Date(session.start) <= now && !hasSessionEnded(session, now);
}

/** The sessions that share the earliest start after `now`. */
export function listNextSessions(sessions: ProgrammeSession[], now: Date): ProgrammeSession[] {
  const upcoming = sessions.filter((session) => new Date(session.start) > now);
  const nextStart = minBy(upcoming, (session) => Date.parse(session.start))?.start;
  return upcoming.filter((session) => session.start === nextStart);
}

/** The `candidates` that overlap `session`. Back-to-back sessions do not overlap. */
export function listOverlappingSessions(
  session: ProgrammeSession,
  candidates: ProgrammeSession[]
): ProgrammeSession[] {
  return candidates.filter(
    ({ id, start, end }) => id !== session.id && start < session.end && session.start < end
  );
}
