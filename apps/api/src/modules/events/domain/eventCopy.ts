import { addDaysToDate } from "@rueda/shared/rules/eventTime";
import { dateSchema } from "@rueda/shared/schemas/fields";

import { createValidationError } from "../../../appError.ts";

/** Relates a duplicate to its source, for the modules that copy their own rows. */
export interface EventCopy {
  sourceEventId: string;
  eventId: string;
  /** The days from the source's `startDate` to the duplicate's. */
  dayCount: number;
  timeZone: string;
  /** The id of each copied option, by the id of its source. */
  roomOptionIds: Map<string, string>;
}

export function moveCopiedDate(date: string, dayCount: number): string {
  const movedDate = addDaysToDate(date, dayCount);
  if (dateSchema.safeParse(movedDate).success) return movedDate;
  throw createValidationError([
    { field: "startDate", message: `moves ${date} to unsupported date ${movedDate}` }
  ]);
}
