import { getUnpaidCents } from "@rueda/shared/rules/instalments";
import { isEventScheduled } from "@rueda/shared/rules/publication";
import type { Event } from "@rueda/shared/schemas/events";
import { chunk, sumBy } from "es-toolkit";

import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import type { JobDefinition } from "../../../jobs/jobQueue.ts";
import { processEachRow } from "../../../jobs/processEachRow.ts";
import { listAllEvents } from "../../events/index.ts";
import { formatDayAndMonth, formatEuros } from "../../notifications/index.ts";
import { getReminderKind, getReminderWindow } from "../domain/reminderKind.ts";
import { dueReminderTexts, overdueReminderTexts } from "../domain/reminderTexts.ts";
import {
  claimReminders,
  listReminderCandidates,
  type ReminderBatch
} from "../infrastructure/reminderRepository.ts";
import { notifyBookingOwners } from "./notifyBookingOwner.ts";

const JOB_NAME = "send-reminders";

/** Bounds the time that a payment can wait for an instalment's row lock. */
const REMINDER_BATCH_SIZE = 100;

async function listReminderBatches(
  { database, clock }: Dependencies,
  event: Pick<Event, "id" | "timeZone">
): Promise<ReminderBatch[]> {
  const window = getReminderWindow(clock.now(), event.timeZone);
  if (!window) return [];
  const candidates = await listReminderCandidates(database, event.id, window.maxDueDate);

  return [...Map.groupBy(candidates, (candidate) => candidate.dueDate)].flatMap(([dueDate, instalments]) => {
    const kind = getReminderKind(dueDate, window.today);
    const pendingBookingIds = instalments
      .filter((instalment) => instalment.lastReminderKind !== kind)
      .map((instalment) => instalment.bookingId);
    return chunk(pendingBookingIds, REMINDER_BATCH_SIZE).map((bookingIds) => ({ bookingIds, dueDate, kind }));
  });
}

function sendReminderBatch(
  dependencies: Dependencies,
  event: Pick<Event, "id" | "name">,
  batch: ReminderBatch
): Promise<void> {
  const texts = batch.kind === "overdue" ? overdueReminderTexts : dueReminderTexts;

  return runTransaction(dependencies.database, async (transaction) => {
    const reminders = await claimReminders(transaction, batch);
    // A booking's instalments that are due on the same day share one reminder.
    const sumUnpaidCents = (bookingId: string) =>
      sumBy(
        reminders.filter((reminder) => reminder.bookingId === bookingId),
        getUnpaidCents
      );
    await notifyBookingOwners(transaction, dependencies, {
      event,
      kind: "reminder",
      bookingIds: reminders.map((reminder) => reminder.bookingId),
      getText: (language, bookingId) =>
        texts[language]({
          eventName: event.name,
          amount: formatEuros(sumUnpaidCents(bookingId), language),
          date: formatDayAndMonth(batch.dueDate, language)
        })
    });
  });
}

/** A batch that fails is repeated one booking at a time, so that only the failing booking is left out. */
async function sendEventReminders(
  dependencies: Dependencies,
  event: Pick<Event, "id" | "name" | "timeZone">
): Promise<void> {
  for (const batch of await listReminderBatches(dependencies, event)) {
    try {
      await sendReminderBatch(dependencies, event, batch);
    } catch {
      const rows = batch.bookingIds.map((id) => ({ id }));
      await processEachRow(dependencies.logger, JOB_NAME, rows, ({ id }) =>
        sendReminderBatch(dependencies, event, { ...batch, bookingIds: [id] })
      );
    }
  }
}

export const sendRemindersJob: JobDefinition = {
  name: JOB_NAME,
  cron: "*/15 * * * *",
  async run(dependencies) {
    const events = (await listAllEvents(dependencies.database)).filter(isEventScheduled);
    await processEachRow(dependencies.logger, JOB_NAME, events, (event) =>
      sendEventReminders(dependencies, event)
    );
  }
};
