import type { RoomType } from "@rueda/shared/schemas/events";
import { keyBy } from "es-toolkit";

import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { notifyBookingOwners, recordBookingHistories, type BookingRow } from "../../bookings/index.ts";
import { requireEvent } from "../../events/index.ts";
import { buildRoomChangeText } from "../domain/roomChangeTexts.ts";
import { lockRoom, saveAssignments, type Assignment } from "../infrastructure/assignmentRepository.ts";

interface AssignmentChange {
  eventId: string;
  roomType: RoomType;
  /** The locked rows, with their new values. */
  assignments: Assignment[];
  action: "room_assigned" | "room_unassigned";
  actorId: string | null;
  /** A booking whose attendee is not notified. */
  unnotifiedBookingId?: string;
}

/** Saves the assignments, records their history and notifies their attendees. */
export async function changeAssignments(
  transaction: Transaction,
  dependencies: Dependencies,
  { eventId, roomType, assignments, action, actorId, unnotifiedBookingId }: AssignmentChange
): Promise<void> {
  const historyEntries = assignments.map(({ bookingId, roomNumber }) => ({
    bookingId,
    action,
    actorId,
    note: action === "room_assigned" ? roomNumber : null
  }));
  await saveAssignments(transaction, eventId, assignments);
  await recordBookingHistories(transaction, historyEntries, dependencies.clock.now());

  const event = await requireEvent(transaction, eventId);
  if (event.publicationStatus === "cancelled") return;
  const assignmentsById = keyBy(assignments, (assignment) => assignment.bookingId);
  await notifyBookingOwners(transaction, dependencies, {
    event,
    kind: "room_changed",
    actorId,
    bookingIds: Object.keys(assignmentsById).filter((bookingId) => bookingId !== unnotifiedBookingId),
    getText: (language, bookingId) =>
      buildRoomChangeText(language, { ...assignmentsById[bookingId], eventName: event.name, roomType })
  });
}

/**
 * Takes a locked booking out of its room. Its roommates keep the room and are notified. The booking's own
 * attendee is not notified by default, because the cancellation, change or transfer has its own notice.
 */
export async function releaseRoomAssignment(
  transaction: Transaction,
  dependencies: Dependencies,
  booking: BookingRow,
  actorId: string | null,
  { shouldNotify = false } = {}
): Promise<void> {
  const [assignment, ...roommates] = await lockRoom(transaction, booking);
  if (!assignment.roomId && !assignment.roomNumber) return;

  const roomId = roommates.length > 1 ? assignment.roomId : null;
  await changeAssignments(transaction, dependencies, {
    eventId: booking.eventId,
    roomType: booking.roomType,
    assignments: [
      { ...assignment, roomId: null, roomNumber: null },
      ...roommates.map((roommate) => ({ ...roommate, roomId }))
    ],
    action: "room_unassigned",
    actorId,
    unnotifiedBookingId: shouldNotify ? undefined : booking.id
  });
}
