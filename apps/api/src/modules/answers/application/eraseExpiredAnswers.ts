import { getLocalDate } from "@rueda/shared/rules/eventTime";
import { hasAnswerRetentionEnded } from "@rueda/shared/rules/questions";

import type { JobDefinition } from "../../../jobs/jobQueue.ts";
import { processEachRow } from "../../../jobs/processEachRow.ts";
import { deleteEventAnswers } from "../../bookings/index.ts";
import { listPastEventsWithAnswers } from "../infrastructure/answerViews.ts";

const JOB_NAME = "erase-expired-answers";

export const eraseExpiredAnswersJob: JobDefinition = {
  name: JOB_NAME,
  cron: "0 * * * *",
  async run({ database, clock, logger }) {
    const now = clock.now();
    const events = await listPastEventsWithAnswers(database, getLocalDate(now, "UTC"));
    const expiredEvents = events.filter((event) => hasAnswerRetentionEnded(event, now));
    await processEachRow(logger, JOB_NAME, expiredEvents, ({ id }) => deleteEventAnswers(database, id));
  }
};
