import type { ProgrammeSession } from "@rueda/shared/schemas/programme";
import { subMinutes } from "date-fns/subMinutes";
import { sortBy } from "es-toolkit";

import type { LocalNotification, Notifications } from "../../device/types/notifications";

export const REMINDER_LEAD_MINUTES = 15;

/** iOS keeps at most this many scheduled notifications. */
const MAX_REMINDER_COUNT = 64;
const REMINDER_ID_PREFIX = "session-reminder-";

export function buildSessionReminder(session: ProgrammeSession, body: string): LocalNotification {
  return {
    id: REMINDER_ID_PREFIX + session.id,
    title: session.title,
    body,
    triggerAt: subMinutes(session.start, REMINDER_LEAD_MINUTES),
    data: { path: `/events/${session.eventId}/programme` }
  };
}

/** Schedules the earliest of `reminders` that are after `now`, and cancels every other session reminder. */
export async function replaceSessionReminders(
  notifications: Notifications,
  reminders: LocalNotification[],
  now: Date
): Promise<void> {
  const futureReminders = reminders.filter((reminder) => reminder.triggerAt > now);
  const nextReminders = sortBy(futureReminders, ["triggerAt"]).slice(0, MAX_REMINDER_COUNT);

  for (const id of await notifications.listScheduledIds()) {
    const isObsolete =
      id.startsWith(REMINDER_ID_PREFIX) && !nextReminders.some((reminder) => reminder.id === id);
    if (isObsolete) await notifications.cancelNotification(id);
  }
  for (const reminder of nextReminders) await notifications.scheduleNotification(reminder);
}
