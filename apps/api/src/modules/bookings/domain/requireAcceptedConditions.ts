import type { Booking } from "@rueda/shared/schemas/bookings";
import type { Event } from "@rueda/shared/schemas/events";

import { AppError } from "../../../appError.ts";

export type ConditionsAcceptance = Pick<Booking, "acceptedConditions" | "conditionsAcceptedAt">;

export const noAcceptance: ConditionsAcceptance = { acceptedConditions: null, conditionsAcceptedAt: null };

/** Compares the text that the user accepted with the event's, and returns what the booking stores. */
export function requireAcceptedConditions(
  event: Pick<Event, "id" | "conditions">,
  acceptedConditions: string | null | undefined,
  now: Date
): ConditionsAcceptance {
  if (event.conditions === null) return noAcceptance;
  if (!acceptedConditions) {
    throw new AppError("CONDITIONS_NOT_ACCEPTED", `acceptedConditions is required for event ${event.id}`);
  }
  if (acceptedConditions !== event.conditions) {
    throw new AppError(
      "CONDITIONS_CHANGED",
      `acceptedConditions differs from conditions of event ${event.id}`
    );
  }
  return { acceptedConditions, conditionsAcceptedAt: now.toISOString() };
}
