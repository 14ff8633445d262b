import { addDaysToDate } from "@rueda/shared/rules/eventTime";
import type { Instalment } from "@rueda/shared/schemas/bookings";
import type { Event } from "@rueda/shared/schemas/events";
import type { ProgrammeSession } from "@rueda/shared/schemas/programme";

import type { CalendarEntry } from "../device/types/calendar";

export function buildEventEntry({ name, city, startDate, endDate }: Event): CalendarEntry {
  return {
    key: "event",
    title: name,
    location: city,
    start: startDate,
    end: addDaysToDate(endDate, 1)
  };
}

/** The key uses `index`, because a booking change may replace the instalment and its `id`. */
export function buildInstalmentEntry({ index, dueDate }: Instalment, title: string): CalendarEntry {
  return {
    key: `instalment-${index}`,
    title,
    start: dueDate,
    end: addDaysToDate(dueDate, 1)
  };
}

export function buildSessionEntry({ id, title, room, start, end }: ProgrammeSession): CalendarEntry {
  return { key: `session-${id}`, title, location: room, start, end };
}
