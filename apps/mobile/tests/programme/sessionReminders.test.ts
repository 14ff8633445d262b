import { addHours } from "date-fns/addHours";

import { buildSessionReminder, replaceSessionReminders } from "../../src/hooks/programme/sessionReminders";
import { createFakeNotifications } from "../support/fakeDeviceServices/createFakeNotifications";

const now = new Date("2027-04-03T08:00Z");

function buildReminder(hoursUntilStart) {
  return buildSessionReminder(
    { id: String(hoursUntilStart), start: addHours(now, hoursUntilStart).toISOString() },
    ""
  );
}

test("schedules only the 64 earliest reminders", async () => {
  const notifications = createFakeNotifications();
  const reminders = Array.from({ length: 70 }, (_, index) => buildReminder(index + 1));

  await replaceSessionReminders(notifications, reminders.toReversed(), now);

  expect([...notifications.scheduledById.values()]).toEqual(reminders.slice(0, 64));
});

test("does not schedule a reminder whose time has passed", async () => {
  const notifications = createFakeNotifications();

  await replaceSessionReminders(notifications, [buildReminder(0)], now);

  expect(await notifications.listScheduledIds()).toEqual([]);
});

test("keeps a notification that is not a session reminder", async () => {
  const notifications = createFakeNotifications();
  await notifications.scheduleNotification({ ...buildReminder(1), id: "other" });

  await replaceSessionReminders(notifications, [], now);

  expect(await notifications.listScheduledIds()).toEqual(["other"]);
});
