import { compact } from "es-toolkit";

import { AppError } from "../../../appError.ts";
import { runTransaction, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import {
  lockBooking,
  recordBookingHistory,
  requireActiveStatus,
  type BookingInput,
  type BookingRow
} from "../../bookings/index.ts";
import {
  deleteAssignment,
  listRoomOccupants,
  lockAssignment,
  saveAssignment
} from "../infrastructure/assignmentRepository.ts";
import type { RoomAssignmentRow } from "../infrastructure/tables.ts";

function listBookingIds(assignment: RoomAssignmentRow): string[] {
  return compact([assignment.bookingId, assignment.roommateBookingId]);
}

async function saveWithHistory(
  transaction: Transaction,
  assignment: RoomAssignmentRow,
  actorId: string,
  now: Date
): Promise<void> {
  await saveAssignment(transaction, assignment);
  for (const bookingId of listBookingIds(assignment)) {
    await recordBookingHistory(
      transaction,
      { bookingId, action: "room_assigned", actorId, note: assignment.roomNumber },
      now
    );
  }
}

/** The pair takes the room number of `bookingId`, or else its roommate's. */
export function pairRoommates(
  { database, clock }: Dependencies,
  { user, bookingId, roommateBookingId }: BookingInput & { roommateBookingId: string }
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    for (const id of [bookingId, roommateBookingId].sort())
      requireActiveStatus(await lockBooking(transaction, id));
    const first = await lockBooking(transaction, bookingId);
    const second = await lockBooking(transaction, roommateBookingId);
    const areSharedDoubles = first.roomType === "shared_double" && second.roomType === "shared_double";
    if (!areSharedDoubles || first.id === second.id || first.eventId !== second.eventId) {
      throw new AppError(
        "ROOM_ASSIGNMENT_INVALID",
        `bookings ${first.id} and ${second.id} are not two shared doubles of one event`
      );
    }

    const firstAssignment = await lockAssignment(transaction, first);
    const secondAssignment = await lockAssignment(transaction, second);
    if (firstAssignment.roommateBookingId === roommateBookingId) return;
    if (firstAssignment.roommateBookingId || secondAssignment.roommateBookingId) {
      throw new AppError("ALREADY_PAIRED", `booking ${first.id} or ${second.id} already has a roommate`);
    }

    const roomNumber = firstAssignment.roomNumber ?? secondAssignment.roomNumber;
    await saveWithHistory(
      transaction,
      { ...firstAssignment, roommateBookingId, roomNumber },
      user.id,
      clock.now()
    );
  });
}

/** Sets the number for the booking and its roommate. */
export function setRoomNumber(
  { database, clock }: Dependencies,
  input: BookingInput & { roomNumber: string | null }
): Promise<void> {
  const roomNumber = input.roomNumber || null;
  return runTransaction(database, async (transaction) => {
    const booking = await lockBooking(transaction, input.bookingId);
    requireActiveStatus(booking);
    if (booking.roomType === "pass")
      throw new AppError("ROOM_ASSIGNMENT_INVALID", `booking ${booking.id} has roomType pass`);

    const assignment = await lockAssignment(transaction, booking);
    if (assignment.roomNumber === roomNumber) return;
    if (roomNumber && (await listRoomOccupants(transaction, booking.eventId, roomNumber)).length > 0) {
      throw new AppError("ROOM_NUMBER_TAKEN", `roomNumber ${roomNumber} is already assigned`, { roomNumber });
    }
    await saveWithHistory(transaction, { ...assignment, roomNumber }, input.user.id, clock.now());
  });
}

/** Takes a locked booking out of its room. Its roommate keeps the room and is unmatched again. */
export async function releaseRoomAssignment(
  transaction: Transaction,
  booking: BookingRow,
  actorId: string | null,
  now: Date
): Promise<void> {
  const assignment = await lockAssignment(transaction, booking);
  if (!assignment.roommateBookingId && !assignment.roomNumber) return;
  await deleteAssignment(transaction, booking.id);
  for (const bookingId of listBookingIds(assignment)) {
    await recordBookingHistory(transaction, { bookingId, action: "room_unassigned", actorId }, now);
  }
}

export function removeFromRoom(
  { database, clock }: Dependencies,
  { user, bookingId }: BookingInput
): Promise<void> {
  return runTransaction(database, async (transaction) =>
    releaseRoomAssignment(transaction, await lockBooking(transaction, bookingId), user.id, clock.now())
  );
}
