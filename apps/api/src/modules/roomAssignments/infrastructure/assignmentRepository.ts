import { and, eq, sql } from "drizzle-orm";
import { chunk } from "es-toolkit";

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
  return (
    assignment ?? {
      bookingId: id,
      eventId,
      roommateBookingId: null,
      roomId: null,
      roomNumber: null,
      version: 0
    }
  );
}

/** Increments `version`. */
export async function saveAssignment(transaction: Transaction, assignment: RoomAssignmentRow): Promise<void> {
  const row = { ...assignment, version: assignment.version + 1 };
  await transaction
    .insert(roomAssignments)
    .values(row)
    .onConflictDoUpdate({ target: roomAssignments.bookingId, set: row });
}

/** Pairs new bookings, without a notification. Each group lists the booking ids of one room. */
export async function insertRoommateGroups(
  transaction: Transaction,
  eventId: string,
  groups: string[][]
): Promise<void> {
  const pairs = groups.flatMap((bookingIds) => chunk(bookingIds, 2)).filter((pair) => pair.length === 2);
  const rows = pairs.flatMap((pair) =>
    pair.map((bookingId, index) => ({ bookingId, eventId, roommateBookingId: pair[1 - index] }))
  );
  if (rows.length > 0) await transaction.insert(roomAssignments).values(rows);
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
