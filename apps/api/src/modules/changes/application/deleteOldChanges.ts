import type { JobDefinition } from "../../../jobs/jobQueue.ts";
import { MAX_CURSOR_AGE_HOURS } from "../domain/changeCursor.ts";
import { deleteOldChanges } from "../infrastructure/changeRepository.ts";

/** A row's time is the start of its transaction, which can precede a cursor that has not seen it. */
const RETENTION_HOURS = MAX_CURSOR_AGE_HOURS + 1;

export const deleteOldChangesJob: JobDefinition = {
  name: "delete-old-changes",
  cron: "7 * * * *",
  run: ({ database }) => deleteOldChanges(database, RETENTION_HOURS)
};
