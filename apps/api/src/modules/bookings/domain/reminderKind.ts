import { addDaysToDate, countDaysBetween, getLocalDate, getLocalTime } from "@rueda/shared/rules/eventTime";

export const reminderKinds = ["three_days", "one_day", "overdue"] as const;
export type ReminderKind = (typeof reminderKinds)[number];

const EARLIEST_SENDING_TIME = "10:00";
const MAX_LEAD_DAYS = 3;

/** Returns null before 10:00 event time, when no reminder is sent. */
export function getReminderWindow(now: Date, timeZone: string): { today: string; maxDueDate: string } | null {
  if (getLocalTime(now, timeZone) < EARLIEST_SENDING_TIME) return null;
  const today = getLocalDate(now, timeZone);
  return { today, maxDueDate: addDaysToDate(today, MAX_LEAD_DAYS) };
}

/** The latest kind that applies to a `dueDate` inside the window, so that downtime skips the earlier ones. */
export function getReminderKind(dueDate: string, today: string): ReminderKind {
  const remainingDays = countDaysBetween(today, dueDate);
  if (remainingDays < 0) return "overdue";
  return remainingDays <= 1 ? "one_day" : "three_days";
}
