import { runTransaction } from "../../../database/connection.ts";
import type { JobDefinition } from "../../../jobs/jobQueue.ts";
import { listAwaitedRoomOptions, listObsoleteEntries } from "../infrastructure/waitlistRepository.ts";
import { offerFreeBeds } from "./offerFreeBeds.ts";
import { removeWaitlistEntry } from "./removeWaitlistEntry.ts";

export const expireWaitlistHoldsJob: JobDefinition = {
  name: "expire-waitlist-holds",
  cron: "* * * * *",
  async run(dependencies) {
    const { database, clock } = dependencies;
    for (const entry of await listObsoleteEntries(database, clock.now())) {
      await runTransaction(database, (transaction) => removeWaitlistEntry(transaction, dependencies, entry));
    }
    // Offers the beds that were freed while the event's sales were closed.
    for (const { roomOptionId } of await listAwaitedRoomOptions(database)) {
      await runTransaction(database, (transaction) => offerFreeBeds(transaction, dependencies, roomOptionId));
    }
  }
};
