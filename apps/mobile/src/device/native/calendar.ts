import { addMonths } from "date-fns/addMonths";
import { max } from "date-fns/max";
import { min } from "date-fns/min";
import { parseISO } from "date-fns/parseISO";
import { subSeconds } from "date-fns/subSeconds";
import * as ExpoCalendar from "expo-calendar";
import { Platform } from "react-native";
import type { Calendar, CalendarEntry } from "../types/calendar";

/** An earlier entry is still found after its date has moved by this much. */
const SEARCH_MARGIN_MONTHS = 12;

async function findDefaultCalendar(): Promise<ExpoCalendar.ExpoCalendar | undefined> {
  if (Platform.OS === "ios") return ExpoCalendar.getDefaultCalendarSync();

  const calendars = await ExpoCalendar.getCalendars();
  const candidates = calendars.filter((candidate) => candidate.allowsModifications && candidate.isVisible);
  return candidates.find((candidate) => candidate.isPrimary) ?? candidates[0];
}

function getPeriod({ start, end }: CalendarEntry) {
  if (start.includes("T")) return { allDay: false, startDate: new Date(start), endDate: new Date(end) };

  // Android stores whole days as UTC midnights. iOS uses the local days that the period touches.
  return Platform.OS === "android"
    ? { allDay: true, startDate: new Date(start), endDate: new Date(end), timeZone: "UTC" }
    : { allDay: true, startDate: parseISO(start), endDate: subSeconds(parseISO(end), 1) };
}

export const calendar: Calendar = {
  async replaceEntries(eventId, entries) {
    // With iOS's write-only access, earlier entries could not be found and would be duplicated.
    const { granted } = await ExpoCalendar.requestCalendarPermissions();
    if (!granted) return "permission_denied";
    const target = await findDefaultCalendar();
    if (!target) return "no_calendar";

    // An entry's notes link to its event. The link also identifies the entry, after a reinstall too.
    const linkPrefix = `rueda://events/${eventId}?entry=`;
    const readKey = (notes?: string | null) => notes?.split(linkPrefix)[1]?.match(/^[\w-]+/)?.[0];
    const nearbyItems = await target.listEvents(
      addMonths(min(entries.map(({ start }) => start)), -SEARCH_MARGIN_MONTHS),
      addMonths(max(entries.map(({ end }) => end)), SEARCH_MARGIN_MONTHS)
    );

    for (const entry of entries) {
      const details = { title: entry.title, location: entry.location, ...getPeriod(entry) };
      const item = nearbyItems.find(({ notes }) => readKey(notes) === entry.key);
      if (item) await item.update(details);
      else await target.createEvent({ ...details, notes: linkPrefix + entry.key });
    }
    for (const item of nearbyItems) {
      const key = readKey(item.notes);
      if (key && !entries.some((entry) => entry.key === key)) await item.delete();
    }
    return "saved";
  }
};
