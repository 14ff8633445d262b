import { runTransaction } from "../../../database/connection.ts";
import type { JobDefinition } from "../../../jobs/jobQueue.ts";
import { processEachRow } from "../../../jobs/processEachRow.ts";
import { holdExpiredTexts, waitlistClosedTexts } from "../domain/entryEndTexts.ts";
import { listAwaitedEvents, listObsoleteEntries } from "../infrastructure/waitlistRepository.ts";
import { endWaitlistEntry } from "./endWaitlistEntries.ts";
import { offerFreeBeds } from "./offerFreeBeds.ts";

const JOB_NAME = "expire-waitlist-holds";

export const expireWaitlistHoldsJob: JobDefinition = {
  name: JOB_NAME,
  cron: "* * * * *",
  async run(dependencies) {
    const { database, clock, logger } = dependencies;
    await processEachRow(logger, JOB_NAME, await listObsoleteEntries(database, clock.now()), (entry) => {
      const texts = entry.heldUntil ? holdExpiredTexts : waitlistClosedTexts;
      return runTransaction(database, (transaction) =>
        endWaitlistEntry(transaction, dependencies, entry, texts)
      );
    });
    // Offers the beds that were released while the event's sales were closed.
    await processEachRow(logger, JOB_NAME, await listAwaitedEvents(database), ({ id }) =>
      runTransaction(database, (transaction) => offerFreeBeds(transaction, dependencies, id))
    );
  }
};
