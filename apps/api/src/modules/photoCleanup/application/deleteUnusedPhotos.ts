import { subDays } from "date-fns/subDays";

import type { JobDefinition } from "../../../jobs/jobQueue.ts";
import { deleteUnreferencedPhotos } from "../../photos/index.ts";
import { photoUrlColumns } from "../infrastructure/photoUrlColumns.ts";

/** A phone can upload a photo and stay offline for a whole event before it sends the message. */
const UNUSED_PHOTO_RETENTION_DAYS = 7;

export const deleteUnusedPhotosJob: JobDefinition = {
  name: "delete-unused-photos",
  cron: "20 * * * *",
  run: ({ database, clock }) =>
    deleteUnreferencedPhotos(database, photoUrlColumns, subDays(clock.now(), UNUSED_PHOTO_RETENTION_DAYS))
};
