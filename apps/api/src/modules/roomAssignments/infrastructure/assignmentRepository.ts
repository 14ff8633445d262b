import { and, eq, isNotNull, sql } from "drizzle-orm";
import { compact } from "es-toolkit";

import { splitIntoBatches } from "../../../database/batches.ts";
import type { Transaction } from "../../../database/connection.ts";
import { roomAssignments, type RoomAssignmentRow } from "./tables.ts";

export type Assignment = Omit<RoomAssignmentRow, "eventId">;

/**
 * Locks all of the event's assignments. It follows a booking's lock and precedes the counters'. A booking
 * cannot close, change its option or be transferred without this lock.
 */
export async function lockAssignments(transaction: Transaction, eventId: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${`room-assignments:${eventId}`}))`);
}

/** Calls `lockAssignments`. Returns the booking's assignment, followed by those of its roommates. */
export async function lockRoom(
  transaction: Transaction,
  { id: bookingId, eventId }: { id: string; eventId: string }
): Promise<[Assignment, ...Assignment[]]> {
  await lockAssignments(transaction, eventId);
  const [assignment] = await transaction
    .select()
    .from(roomAssignments)
    .where(eq(roomAssignments.bookingId, bookingId));
  if (!assignment?.roomId) return [assignment ?? { bookingId, roomId: null, roomNumber: null, version: 0 }];

  const occupants = await transaction
    .select()
    .from(roomAssignments)
    .where(eq(roomAssignments.roomId, assignment.roomId));
  return [assignment, ...occupants.filter((occupant) => occupant.bookingId !== bookingId)];
}

/** Increments each `version`. */
export async function saveAssignments(
  transaction: Transaction,
  eventId: string,
  assignments: Omit<Assignment, "version">[]
): Promise<void> {
  const rows = assignments.map(({ bookingId, roomId, roomNumber }) => ({
    bookingId,
    eventId,
    roomId,
    roomNumber
  }));
  const set = {
    roomId: sql`excluded.room_id`,
    roomNumber: sql`excluded.room_number`,
    version: sql`${roomAssignments.version} + 1`
  };
  for (const batch of splitIntoBatches(rows)) {
    await transaction
      .insert(roomAssignments)
      .values(batch)
      .onConflictDoUpdate({ target: roomAssignments.bookingId, set });
  }
}

export async function listRoomNumbers(transaction: Transaction, eventId: string): Promise<string[]> {
  const rows = await transaction
    .selectDistinct({ roomNumber: roomAssignments.roomNumber })
    .from(roomAssignments)
    .where(and(eq(roomAssignments.eventId, eventId), isNotNull(roomAssignments.roomNumber)));
  return compact(rows.map((row) => row.roomNumber));
}
