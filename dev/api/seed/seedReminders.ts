import { getInstant, getLocalDate } from "@rueda/shared/rules/eventTime";
import { subHours } from "date-fns";

import { requireData } from "../client/ApiClient.ts";
import type { SeedContext } from "./seedContext.ts";

/** Runs the reminder job at the most recent 10:00, event time. */
export async function seedReminders({
  staff,
  clock,
  now,
  openEvent: { timeZone }
}: SeedContext): Promise<void> {
  clock.setTime(getInstant(getLocalDate(subHours(now, 10), timeZone), "10:00", timeZone));
  await requireData(staff.post("/dev/jobs/send-reminders"));
}
