import { subMinutes } from "date-fns/subMinutes";

import { runTransaction } from "../../../database/connection.ts";
import type { JobDefinition } from "../../../jobs/jobQueue.ts";
import { processEachRow } from "../../../jobs/processEachRow.ts";
import { listIncompleteDeletions } from "../../accounts/index.ts";
import { shortenLockTimeout } from "../infrastructure/shortenLockTimeout.ts";
import { deletePersonalRecords } from "./deletePersonalRecords.ts";
import { eraseContactIfSettled } from "./settleBookings.ts";

const JOB_NAME = "complete-account-deletions";

/** A request that was authenticated before a deletion, such as a slow upload, can store a row for this long. */
const LATE_WRITE_MINUTES = 5;

export const completeAccountDeletionsJob: JobDefinition = {
  name: JOB_NAME,
  cron: "* * * * *",
  async run(dependencies) {
    const { database, clock, logger } = dependencies;
    const now = clock.now();
    const deletedUsers = await listIncompleteDeletions(database, subMinutes(now, LATE_WRITE_MINUTES));

    await processEachRow(logger, JOB_NAME, deletedUsers, ({ id, isRecent }) =>
      runTransaction(database, async (transaction) => {
        await shortenLockTimeout(transaction);
        await eraseContactIfSettled(transaction, id, now);
        if (isRecent) await deletePersonalRecords(transaction, dependencies, id);
      })
    );
  }
};
