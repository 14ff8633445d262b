import { eventDatesSchema, type EventDates } from "@rueda/shared/schemas/events";

import { convertZodError } from "../../../appError.ts";

/** The validated dates after `changes`. An earlier `endDate` moves a `lastDueDate` that `changes` omits. */
export function resolveEventDates(current: EventDates, changes: Partial<EventDates>): EventDates {
  const { endDate = current.endDate } = changes;
  const lastDueDate = current.lastDueDate > endDate ? endDate : current.lastDueDate;
  const dates = eventDatesSchema.safeParse({ ...current, lastDueDate, ...changes });
  if (!dates.success) throw convertZodError(dates.error);
  return dates.data;
}
