import { getLocalTime } from "@rueda/shared/rules/eventTime";
import { isTimeAfterMidnight } from "@rueda/shared/rules/programme";
import { isEventScheduled } from "@rueda/shared/rules/publication";
import type { BusStop } from "@rueda/shared/schemas/bus";
import type { Event } from "@rueda/shared/schemas/events";
import { isAfter } from "date-fns/isAfter";

import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import type { JobDefinition } from "../../../jobs/jobQueue.ts";
import { processEachRow } from "../../../jobs/processEachRow.ts";
import { requireStop } from "../../busSchedule/index.ts";
import { listAllEvents, lockEvent } from "../../events/index.ts";
import { getReminderWindow } from "../domain/reminderWindow.ts";
import { claimSeatReminders, listStopsToRemind } from "../infrastructure/passengerRepository.ts";
import { notifyPassengers } from "./notifyPassengers.ts";

const JOB_NAME = "remind-passengers";

function remindStopPassengers(dependencies: Dependencies, listedStop: BusStop, today: string): Promise<void> {
  return runTransaction(dependencies.database, async (transaction) => {
    // Every edit of a stop holds the event's lock, so a reminder with the old time cannot follow its notice.
    const { timeZone } = await lockEvent(transaction, listedStop.eventId);
    const stop = await requireStop(transaction, listedStop.id);
    if (stop.time !== listedStop.time) return;

    const isTonight = isTimeAfterMidnight(getLocalTime(new Date(stop.time), timeZone));
    await notifyPassengers(transaction, dependencies, {
      reason: isTonight ? "leavesTonight" : "leavesTomorrow",
      stop,
      bookingIds: await claimSeatReminders(transaction, stop.id, today)
    });
  });
}

async function remindEventPassengers(
  dependencies: Dependencies,
  event: Pick<Event, "id" | "timeZone">
): Promise<void> {
  const { database, clock, logger } = dependencies;
  const window = getReminderWindow(clock.now(), event.timeZone);
  if (!window) return;
  const stops = await listStopsToRemind(database, event.id, window);
  await processEachRow(logger, JOB_NAME, stops, (stop) =>
    remindStopPassengers(dependencies, stop, window.today)
  );
}

export const remindPassengersJob: JobDefinition = {
  name: JOB_NAME,
  cron: "*/15 * * * *",
  async run(dependencies) {
    const { database, clock, logger } = dependencies;
    const events = (await listAllEvents(database)).filter(
      (event) => isEventScheduled(event) && event.busEndsAt !== null && isAfter(event.busEndsAt, clock.now())
    );
    await processEachRow(logger, JOB_NAME, events, (event) => remindEventPassengers(dependencies, event));
  }
};
