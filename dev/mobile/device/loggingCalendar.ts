import type { Calendar } from "@rueda/mobile/src/device/types/calendar";

/** Prints the entries to the console. */
export const loggingCalendar: Calendar = {
  async replaceEntries(eventId, entries) {
    console.info(`Calendar entries of event ${eventId}:`, entries);
    return "saved";
  }
};
