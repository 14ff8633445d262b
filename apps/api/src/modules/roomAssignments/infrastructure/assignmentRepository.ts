import { and, eq, sql } from "drizzle-orm";

import type { Transaction } from "../../../database/connection.ts";
import type { BookingRow } from "../../bookings/index.ts";
import { roomAssignments, type RoomAssignmentRow } from "./tables.ts";

/** Locks all of the event's assignments, after the booking's own lock, and returns the booking's. */
export async function lockAssignment(
  transaction: Transaction,
  { id, eventId }: Pick<BookingRow, "id" | "eventId">
): Promise<RoomAssignmentRow> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${`room-assignments:${eventId}`}))`);
  const [assignment] = await transaction
    .select()
    .from(roomAssignments)
    .where(eq(roomAssignments.bookingId, id));
  return assignment ?? { bookingId: id, eventId, roommateBookingId: null, roomNumber: null, version: 0 };
}

/** Increments `version`. */
export async function saveAssignment(transaction: Transaction, assignment: RoomAssignmentRow): Promise<void> {
  const row = { ...assignment, version: assignment.version + 1 };
  await transaction
    .insert(roomAssignments)
    .values(row)
    .onConflictDoUpdate({ target: roomAssignments.bookingId, set: row });
}

export function countRoomOccupants(
  transaction: Transaction,
  eventId: string,
  roomNumber: string
): Promise<number> {
  return transaction.$count(
    roomAssignments,
    and(eq(roomAssignments.eventId, eventId), eq(roomAssignments.roomNumber, roomNumber))
  );
}
