export interface CalendarEntry {
  /** Identifies the entry within its Rueda event. Matches `[\w-]+`. */
  key: string;
  title: string;
  location?: string;
  /** An instant, or `YYYY-MM-DD` for an all-day entry. */
  start: string;
  /** Exclusive, in the format of `start`. */
  end: string;
}

export type CalendarFailure = "permission_denied" | "no_calendar";

export interface Calendar {
  /** Makes `entries` the calendar's entries of `eventId`. Those of an earlier call are updated or removed. */
  replaceEntries(eventId: string, entries: CalendarEntry[]): Promise<"saved" | CalendarFailure>;
}
