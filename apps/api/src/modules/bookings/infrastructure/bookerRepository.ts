import { and, eq, ne, or, type SQL } from "drizzle-orm";

import type { Executor, Transaction } from "../../../database/connection.ts";
import { bookings } from "./tables.ts";

async function clearBookedBy(executor: Executor, userId: string, condition?: SQL): Promise<void> {
  await executor
    .update(bookings)
    .set({ bookedBy: null })
    .where(and(eq(bookings.bookedBy, userId), condition));
}

/** Leaves every booking that the user made for another person to staff. */
export function clearBooker(executor: Executor, userId: string): Promise<void> {
  return clearBookedBy(executor, userId);
}

/** The same for a former collaborator, who keeps their companions. Without `eventId`, it applies to every event. */
export async function clearCollaboratorAsBooker(
  transaction: Transaction,
  { collaboratorId, eventId }: { collaboratorId: string; eventId?: string }
): Promise<void> {
  const isOfEvent = eventId ? eq(bookings.eventId, eventId) : undefined;
  // The caller also changes the bookings that they collect for, so both sets are locked in one id order.
  await transaction
    .select({ id: bookings.id })
    .from(bookings)
    .where(
      and(or(eq(bookings.bookedBy, collaboratorId), eq(bookings.collaboratorId, collaboratorId)), isOfEvent)
    )
    .orderBy(bookings.id)
    .for("no key update");
  await clearBookedBy(transaction, collaboratorId, and(ne(bookings.origin, "companion"), isOfEvent));
}
