import { hasPeopleClosed, PEOPLE_DAYS_AFTER_END } from "@rueda/shared/rules/eventTime";
import type { User } from "@rueda/shared/schemas/accounts";

import { AppError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireConfirmedBooking } from "../../bookings/index.ts";
import { requireEvent } from "../../events/index.ts";

/** Passes for staff, and for the holder of a confirmed booking until the attendee list closes. */
export async function requirePeopleAccess(
  { database, clock }: Dependencies,
  eventId: string,
  user: User
): Promise<void> {
  if (user.role === "staff") return;
  await requireConfirmedBooking(database, eventId, user.id);
  const event = await requireEvent(database, eventId);
  if (hasPeopleClosed(event, clock.now())) {
    throw new AppError(
      "PEOPLE_CLOSED",
      `endDate ${event.endDate} of event ${eventId} is over ${PEOPLE_DAYS_AFTER_END} days ago`
    );
  }
}
