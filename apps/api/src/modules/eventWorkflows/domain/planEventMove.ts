import { countDaysBetween, type ScheduleMove } from "@rueda/shared/rules/eventTime";
import type { EventDates } from "@rueda/shared/schemas/events";

type EventPeriod = EventDates & { timeZone: string };

interface EventMovePlan {
  /** Null when sessions and stops keep their instants. */
  scheduleMove: ScheduleMove | null;
  /** False for a postponement, which leaves the agreed due dates as they are. */
  shouldRefitDueDates: boolean;
  /** True when `startDate` or `endDate` changes. */
  hasNewDays: boolean;
}

/** The effects of a change of dates or time zone. The preview and the change both follow this plan. */
export function planEventMove(previous: EventPeriod, next: EventPeriod): EventMovePlan {
  const startOffset = countDaysBetween(previous.startDate, next.startDate);
  const endOffset = countDaysBetween(previous.endDate, next.endDate);
  // Unless both ends move in the same direction, the event is only extended or shortened.
  const dayCount = Math.sign(startOffset) === Math.sign(endOffset) ? startOffset : 0;
  const isScheduleMoved = dayCount !== 0 || previous.timeZone !== next.timeZone;

  return {
    scheduleMove: isScheduleMoved
      ? { dayCount, fromTimeZone: previous.timeZone, toTimeZone: next.timeZone }
      : null,
    shouldRefitDueDates: startOffset < 0 || next.lastDueDate < previous.lastDueDate,
    hasNewDays: startOffset !== 0 || endOffset !== 0
  };
}
