import { and, eq, sql } from "drizzle-orm";

import type { Transaction } from "../../../database/connection.ts";
import type { BookingRow } from "../../bookings/index.ts";
import { roomAssignments, type RoomAssignmentRow } from "./tables.ts";

/** Locks all of the event's assignments, after the booking's own lock, and returns the booking's. */
export async function lockAssignment(
  transaction: Transaction,
  { id, eventId }: BookingRow
): Promise<RoomAssignmentRow> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${`room-assignments:${eventId}`}))`);
  const [assignment] = await transaction
    .select()
    .from(roomAssignments)
    .where(eq(roomAssignments.bookingId, id));
  return assignment ?? { bookingId: id, eventId, roommateBookingId: null, roomNumber: null, version: 0 };
}

/** Saves the assignment and the matching row of its roommate. */
export async function saveAssignment(transaction: Transaction, assignment: RoomAssignmentRow): Promise<void> {
  const { bookingId, roommateBookingId } = assignment;
  const rows = roommateBookingId
    ? [assignment, { ...assignment, bookingId: roommateBookingId, roommateBookingId: bookingId }]
    : [assignment];
  for (const row of rows) {
    await transaction
      .insert(roomAssignments)
      .values(row)
      .onConflictDoUpdate({ target: roomAssignments.bookingId, set: row });
  }
}

export function listRoomOccupants(
  transaction: Transaction,
  eventId: string,
  roomNumber: string
): Promise<RoomAssignmentRow[]> {
  return transaction
    .select()
    .from(roomAssignments)
    .where(and(eq(roomAssignments.eventId, eventId), eq(roomAssignments.roomNumber, roomNumber)));
}

/** The booking's roommate keeps the room number. */
export async function deleteAssignment(transaction: Transaction, bookingId: string): Promise<void> {
  await transaction.delete(roomAssignments).where(eq(roomAssignments.bookingId, bookingId));
  await transaction
    .update(roomAssignments)
    .set({ roommateBookingId: null })
    .where(eq(roomAssignments.roommateBookingId, bookingId));
}
