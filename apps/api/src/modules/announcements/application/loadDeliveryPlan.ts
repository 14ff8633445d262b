import { getLocalDate } from "@rueda/shared/rules/eventTime";
import type { RecipientCounts, RecipientCountsQuery } from "@rueda/shared/schemas/announcements";

import { AppError } from "../../../appError.ts";
import type { Executor } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireEvent } from "../../events/index.ts";
import { planDelivery, type DeliveryOptions, type DeliveryPlan } from "../domain/planDelivery.ts";
import { listMatchingBookings } from "../infrastructure/announcementRepository.ts";

export async function loadDeliveryPlan(
  executor: Executor,
  { clock, mailer }: Dependencies,
  { eventId, ...options }: DeliveryOptions & { eventId: string }
): Promise<DeliveryPlan> {
  if (options.isEmailed && !mailer) {
    throw new AppError("FEATURE_UNAVAILABLE", "isEmailed is true, but no mailer is configured");
  }
  const { timeZone } = await requireEvent(executor, eventId);
  const today = getLocalDate(clock.now(), timeZone);
  return planDelivery(await listMatchingBookings(executor, { ...options.audience, eventId, today }), options);
}

export async function countRecipients(
  dependencies: Dependencies,
  { eventId, isEmailed = false, ...audience }: RecipientCountsQuery & { eventId: string }
): Promise<RecipientCounts> {
  const plan = await loadDeliveryPlan(dependencies.database, dependencies, { eventId, audience, isEmailed });
  return plan.counts;
}
