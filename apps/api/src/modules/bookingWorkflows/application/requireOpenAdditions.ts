import type { User } from "@rueda/shared/schemas/accounts";

import type { Executor } from "../../../database/connection.ts";
import type { BookingRow } from "../../bookings/index.ts";
import { requireEvent, requireOpenEvent } from "../../events/index.ts";
import { requireOngoingEvent } from "../domain/requireSalesAccess.ts";

/** The user who controls a booking can add items to it for as long as they could have made it. */
export async function requireOpenAdditions(
  executor: Executor,
  booking: BookingRow,
  user: User,
  now: Date
): Promise<void> {
  const event = await requireEvent(executor, booking.eventId);
  const isOrganiser = user.role === "staff" || booking.origin !== "companion";
  if (user.id !== booking.userId && isOrganiser) requireOngoingEvent(event, now);
  else requireOpenEvent(event, now);
}
