import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import {
  notifyBookingOwner,
  recordBookingHistory,
  requireBooking,
  type BookingRow
} from "../../bookings/index.ts";
import { requireEvent } from "../../events/index.ts";
import { buildRoomChangeText } from "../domain/roomChangeTexts.ts";
import { lockAssignment, saveAssignment } from "../infrastructure/assignmentRepository.ts";
import type { RoomAssignmentRow } from "../infrastructure/tables.ts";

interface AssignmentChange {
  /** The locked row, with its new values. */
  assignment: RoomAssignmentRow;
  action: "room_assigned" | "room_unassigned";
  actorId: string | null;
  shouldNotify?: boolean;
}

/** The only writer of assignments: saves one, records its history and notifies its attendee. */
export async function changeAssignment(
  transaction: Transaction,
  dependencies: Dependencies,
  { assignment, action, actorId, shouldNotify = true }: AssignmentChange
): Promise<void> {
  const { bookingId } = assignment;
  const booking = await requireBooking(transaction, bookingId);
  const note = action === "room_assigned" ? assignment.roomNumber : null;
  await saveAssignment(transaction, assignment);
  await recordBookingHistory(transaction, { bookingId, action, actorId, note }, dependencies.clock.now());
  if (!shouldNotify) return;

  await notifyBookingOwner(transaction, dependencies, {
    booking,
    kind: "room_changed",
    getText: (language, eventName) =>
      buildRoomChangeText(language, { ...assignment, eventName, roomType: booking.roomType })
  });
}

/**
 * Takes a locked booking out of its room. Its roommate keeps the room and is notified. The booking's own
 * attendee is not notified by default, because the cancellation, change or transfer has its own notice.
 */
export async function releaseRoomAssignment(
  transaction: Transaction,
  dependencies: Dependencies,
  booking: BookingRow,
  actorId: string | null,
  { shouldNotify = false } = {}
): Promise<void> {
  const assignment = await lockAssignment(transaction, booking);
  const { eventId, roommateBookingId, roomNumber } = assignment;
  if (!roommateBookingId && !roomNumber) return;

  await changeAssignment(transaction, dependencies, {
    assignment: { ...assignment, roommateBookingId: null, roomNumber: null },
    action: "room_unassigned",
    actorId,
    shouldNotify
  });
  if (!roommateBookingId) return;

  const roommateAssignment = await lockAssignment(transaction, { id: roommateBookingId, eventId });
  const event = await requireEvent(transaction, eventId);
  await changeAssignment(transaction, dependencies, {
    assignment: { ...roommateAssignment, roommateBookingId: null },
    action: "room_unassigned",
    actorId,
    shouldNotify: event.publicationStatus !== "cancelled"
  });
}
