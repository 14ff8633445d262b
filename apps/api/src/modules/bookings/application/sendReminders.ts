import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import { getUnpaidCents } from "@rueda/shared/rules/instalments";

import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import type { JobDefinition } from "../../../jobs/jobQueue.ts";
import { listAllEvents } from "../../events/index.ts";
import { formatDayAndMonth, formatEuros } from "../../notifications/index.ts";
import { getReminderKind, getReminderWindow, type ReminderKind } from "../domain/reminderKind.ts";
import { dueReminderTexts, overdueReminderTexts } from "../domain/reminderTexts.ts";
import { listInstalments, updateInstalment } from "../infrastructure/bookingItemRepository.ts";
import { lockBooking } from "../infrastructure/bookingRepository.ts";
import { listReminderCandidates } from "../infrastructure/reminderRepository.ts";
import { notifyBookingOwner } from "./notifyBookingOwner.ts";

/** Rechecks under the booking's lock, so that concurrent runs send each reminder once. */
function sendReminder(
  dependencies: Dependencies,
  { bookingId, index, kind }: { bookingId: string; index: number; kind: ReminderKind }
): Promise<void> {
  return runTransaction(dependencies.database, async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    const instalment = (await listInstalments(transaction, [bookingId]))[index];
    if (!isBookingActive(booking) || !instalment) return;
    if (instalment.lastReminderKind === kind || getUnpaidCents(instalment) === 0) return;

    await updateInstalment(transaction, instalment, { lastReminderKind: kind });
    const texts = kind === "overdue" ? overdueReminderTexts : dueReminderTexts;
    await notifyBookingOwner(transaction, dependencies, {
      booking,
      kind: "reminder",
      getText: (language, eventName) =>
        texts[language]({
          eventName,
          amount: formatEuros(getUnpaidCents(instalment), language),
          date: formatDayAndMonth(instalment.dueDate, language)
        })
    });
  });
}

export const sendRemindersJob: JobDefinition = {
  name: "send-reminders",
  cron: "*/15 * * * *",
  async run(dependencies) {
    const { database, clock } = dependencies;
    for (const event of await listAllEvents(database)) {
      const window = getReminderWindow(clock.now(), event.timeZone);
      if (!window) continue;
      for (const candidate of await listReminderCandidates(database, event.id, window.maxDueDate)) {
        const kind = getReminderKind(candidate.dueDate, window.today);
        if (kind !== candidate.lastReminderKind) await sendReminder(dependencies, { ...candidate, kind });
      }
    }
  }
};
