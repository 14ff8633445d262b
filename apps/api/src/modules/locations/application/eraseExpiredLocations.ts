import type { JobDefinition } from "../../../jobs/jobQueue.ts";
import { isSharingAllowed } from "../domain/sharingWindow.ts";
import {
  deleteEventLocationShares,
  selectEventsWithShares
} from "../infrastructure/locationShareRepository.ts";

/** Reads and writes check the cutoff themselves; this job removes the stored coordinates. */
export const eraseExpiredLocationsJob: JobDefinition = {
  name: "erase-expired-locations",
  cron: "* * * * *",
  async run({ database, clock }) {
    const events = await selectEventsWithShares(database);
    const expiredEventIds = events
      .filter((event) => !isSharingAllowed(event, clock.now()))
      .map(({ id }) => id);
    await deleteEventLocationShares(database, expiredEventIds);
  }
};
