import { addDaysToDate } from "@rueda/shared/rules/eventTime";
import type { Instalment } from "@rueda/shared/schemas/bookings";
import type { Event } from "@rueda/shared/schemas/events";
import type { ProgrammeSession } from "@rueda/shared/schemas/programme";

import type { CalendarEntry } from "./buildCalendarFile";

export function buildEventEntry({ id, name, city, startDate, endDate }: Event): CalendarEntry {
  return {
    uid: `event-${id}@rueda`,
    title: name,
    location: city,
    start: startDate,
    end: addDaysToDate(endDate, 1)
  };
}

/** The UID uses `index`, because a booking change may replace the instalment and its `id`. */
export function buildInstalmentEntry(
  { bookingId, index, dueDate }: Instalment,
  title: string
): CalendarEntry {
  return {
    uid: `instalment-${bookingId}-${index}@rueda`,
    title,
    start: dueDate,
    end: addDaysToDate(dueDate, 1)
  };
}

export function buildSessionEntry({ id, title, room, start, end }: ProgrammeSession): CalendarEntry {
  return { uid: `session-${id}@rueda`, title, location: room, start, end };
}
