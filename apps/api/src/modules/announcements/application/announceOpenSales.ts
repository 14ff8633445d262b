import { getEventStatus } from "@rueda/shared/rules/eventTime";
import type { Language } from "@rueda/shared/schemas/fields";
import { memoize } from "es-toolkit";

import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import type { JobDefinition } from "../../../jobs/jobQueue.ts";
import { processEachRow } from "../../../jobs/processEachRow.ts";
import type { EventRow } from "../../events/index.ts";
import { formatEventDays, notifyUsers } from "../../notifications/index.ts";
import { salesOpenedTexts } from "../domain/salesTexts.ts";
import {
  insertSalesNotice,
  listUnannouncedEvents,
  listUnbookedSubscriberIds
} from "../infrastructure/salesNoticeRepository.ts";

const JOB_NAME = "announce-open-sales";

function notifySubscribers(dependencies: Dependencies, event: EventRow): Promise<void> {
  const getText = memoize((language: Language) =>
    salesOpenedTexts[language]({
      eventName: event.name,
      city: event.city,
      days: formatEventDays(event, language)
    })
  );
  return runTransaction(dependencies.database, async (transaction) => {
    if (!(await insertSalesNotice(transaction, event.id))) return;
    await notifyUsers(transaction, dependencies, {
      userIds: await listUnbookedSubscriberIds(transaction, event.id),
      target: { kind: "sales_opened", eventId: event.id },
      getText
    });
  });
}

/** A job, because sales can open through the event's status, its dates or an option's `saleStatus`. */
export const announceOpenSalesJob: JobDefinition = {
  name: JOB_NAME,
  cron: "* * * * *",
  async run(dependencies) {
    const { database, clock, logger } = dependencies;
    const events = await listUnannouncedEvents(database);
    const openEvents = events.filter((event) => getEventStatus(event, clock.now()) === "open");
    await processEachRow(logger, JOB_NAME, openEvents, (event) => notifySubscribers(dependencies, event));
  }
};
