import type { User } from "@rueda/shared/schemas/accounts";

import type { Executor } from "../../../database/connection.ts";
import type { BookingRow } from "../../bookings/index.ts";
import { requireEvent, requireOpenEvent } from "../../events/index.ts";
import { requireOngoingEvent } from "../domain/requireSalesAccess.ts";

/** `user` controls `booking`. A dancer adds items while sales are open; staff and collaborators, until the end. */
export async function requireOpenAdditions(
  executor: Executor,
  booking: BookingRow,
  user: User,
  now: Date
): Promise<void> {
  const event = await requireEvent(executor, booking.eventId);
  const isCollaboratorSale = !booking.isAttendeeRegistered && booking.origin !== "companion";
  if (user.role === "staff" || isCollaboratorSale) requireOngoingEvent(event, now);
  else requireOpenEvent(event, now);
}
