import { and, eq, getTableColumns, ne, not, or } from "drizzle-orm";

import type { Executor } from "../../../database/connection.ts";
import { users } from "../../accounts/index.ts";
import { bookings, buildOverdueCentsColumn, isActiveBooking } from "../../bookings/index.ts";

/**
 * The active bookings that name `collaboratorId` as their collaborator or are still controlled by that user,
 * except door sales. Ordered by `nextDueDate`, so overdue bookings are first and paid ones last.
 */
export function listCollaboratorBookings(
  executor: Executor,
  { eventId, collaboratorId, today }: { eventId: string; collaboratorId: string; today: string }
) {
  const isControlled = and(eq(bookings.bookedBy, collaboratorId), not(bookings.isAttendeeRegistered));
  return executor
    .select({
      ...getTableColumns(bookings),
      name: users.name,
      city: users.city,
      phone: users.phone,
      language: users.language,
      overdueCents: buildOverdueCentsColumn(today)
    })
    .from(bookings)
    .innerJoin(users, eq(users.id, bookings.userId))
    .where(
      and(
        eq(bookings.eventId, eventId),
        isActiveBooking,
        ne(bookings.origin, "door"),
        or(eq(bookings.collaboratorId, collaboratorId), isControlled)
      )
    )
    .orderBy(bookings.nextDueDate, users.name, bookings.serialNumber);
}
