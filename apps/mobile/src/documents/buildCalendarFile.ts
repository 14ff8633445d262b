import { millisecondsInMinute } from "date-fns/constants";
import ICAL from "ical.js";

export interface CalendarEntry {
  /** Equal in every export, so that a calendar updates the entry instead of duplicating it. */
  uid: string;
  title: string;
  location?: string;
  /** An instant, or `YYYY-MM-DD` for an all-day entry. */
  start: string;
  /** Exclusive, in the format of `start`. */
  end: string;
}

function convertToIcalTime(value: string): ICAL.Time {
  return value.includes("T") ? ICAL.Time.fromJSDate(new Date(value), true) : ICAL.Time.fromDateString(value);
}

function buildEventComponent({ uid, title, location, start, end }: CalendarEntry, now: Date): ICAL.Component {
  const component = new ICAL.Component("vevent");
  component.addPropertyWithValue("uid", uid);
  component.addPropertyWithValue("dtstamp", convertToIcalTime(now.toISOString()));
  // A calendar replaces an entry only with one that has a higher sequence number.
  component.addPropertyWithValue("sequence", Math.floor(now.getTime() / millisecondsInMinute));
  component.addPropertyWithValue("dtstart", convertToIcalTime(start));
  component.addPropertyWithValue("dtend", convertToIcalTime(end));
  component.addPropertyWithValue("summary", title);
  if (location) component.addPropertyWithValue("location", location);
  return component;
}

/** Returns the content of an RFC 5545 `.ics` file. */
export function buildCalendarFile(entries: CalendarEntry[], now: Date): string {
  const calendar = new ICAL.Component("vcalendar");
  calendar.addPropertyWithValue("version", "2.0");
  calendar.addPropertyWithValue("prodid", "-//Rueda//Rueda//EN");
  for (const entry of entries) calendar.addSubcomponent(buildEventComponent(entry, now));
  return ICAL.stringify(calendar.toJSON());
}
