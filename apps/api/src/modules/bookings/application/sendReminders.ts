import { getUnpaidCents } from "@rueda/shared/rules/instalments";
import type { Event } from "@rueda/shared/schemas/events";
import { chunk } from "es-toolkit";

import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import type { JobDefinition } from "../../../jobs/jobQueue.ts";
import { listAllEvents } from "../../events/index.ts";
import {
  formatDayAndMonth,
  formatEuros,
  notifyUsers,
  type NotificationRequest
} from "../../notifications/index.ts";
import { getReminderKind, getReminderWindow } from "../domain/reminderKind.ts";
import { dueReminderTexts, overdueReminderTexts } from "../domain/reminderTexts.ts";
import {
  claimReminders,
  listReminderCandidates,
  type ReminderBatch
} from "../infrastructure/reminderRepository.ts";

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
    const requests = reminders.map((reminder): NotificationRequest => ({
      userIds: [reminder.userId],
      target: { kind: "reminder", eventId: event.id, bookingId: reminder.bookingId },
      getText: (language) =>
        texts[language]({
          eventName: event.name,
          amount: formatEuros(getUnpaidCents(reminder), language),
          date: formatDayAndMonth(batch.dueDate, language)
        })
    }));
    await notifyUsers(transaction, dependencies, ...requests);
  });
}

export const sendRemindersJob: JobDefinition = {
  name: "send-reminders",
  cron: "*/15 * * * *",
  async run(dependencies) {
    for (const event of await listAllEvents(dependencies.database)) {
      for (const batch of await listReminderBatches(dependencies, event))
        await sendReminderBatch(dependencies, event, batch);
    }
  }
};
