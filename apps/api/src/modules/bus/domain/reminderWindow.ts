import { addDaysToDate, getInstant, getLocalDate, getLocalTime } from "@rueda/shared/rules/eventTime";

const REMINDER_START_TIME = "18:00";

export interface ReminderWindow {
  /** The current date in the event's time zone. */
  today: string;
  /** The passengers of the stops from `startTime` until before `endTime` are reminded. */
  startTime: string;
  endTime: string;
}

/** The next calendar day, so a bus at 00:30 is announced six and a half hours ahead. Null before the evening. */
export function getReminderWindow(now: Date, timeZone: string): ReminderWindow | null {
  if (getLocalTime(now, timeZone) < REMINDER_START_TIME) return null;
  const today = getLocalDate(now, timeZone);
  const getDayStart = (dayCount: number) =>
    getInstant(addDaysToDate(today, dayCount), "00:00", timeZone).toISOString();
  return { today, startTime: getDayStart(1), endTime: getDayStart(2) };
}
