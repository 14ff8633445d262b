import type {
  PairRoommatesRequest,
  RoomNumberRequest,
  RoomRemovalQuery
} from "@rueda/shared/schemas/roomAssignments";
import { compact } from "es-toolkit";

import { AppError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireExpectedVersion } from "../../../preconditions.ts";
import {
  lockBooking,
  requireActiveStatus,
  type BookingInput,
  type BookingRow
} from "../../bookings/index.ts";
import { selectSharedRoomNumber } from "../domain/selectSharedRoomNumber.ts";
import { countRoomOccupants, lockAssignment } from "../infrastructure/assignmentRepository.ts";
import { changeAssignment, releaseRoomAssignment } from "./changeAssignment.ts";

function requirePairableBookings(first: BookingRow, second: BookingRow): void {
  const areSharedDoubles = first.roomType === "shared_double" && second.roomType === "shared_double";
  if (!areSharedDoubles || first.id === second.id || first.eventId !== second.eventId) {
    throw new AppError(
      "ROOM_ASSIGNMENT_INVALID",
      `bookings ${first.id} and ${second.id} are not two shared doubles of one event`
    );
  }
}

/** Pairing an existing pair changes nothing. */
export function pairRoommates(
  dependencies: Dependencies,
  { user, bookingId, roommateBookingId, roomNumber: selectedRoomNumber }: BookingInput & PairRoommatesRequest
): Promise<void> {
  return runTransaction(dependencies.database, async (transaction) => {
    for (const id of [bookingId, roommateBookingId].sort()) {
      requireActiveStatus(await lockBooking(transaction, id));
    }
    const booking = await lockBooking(transaction, bookingId);
    const roommateBooking = await lockBooking(transaction, roommateBookingId);
    requirePairableBookings(booking, roommateBooking);

    const first = await lockAssignment(transaction, booking);
    const second = await lockAssignment(transaction, roommateBooking);
    if (first.roommateBookingId === roommateBookingId) return;
    if (first.roommateBookingId || second.roommateBookingId) {
      throw new AppError(
        "ALREADY_PAIRED",
        `booking ${bookingId} or ${roommateBookingId} already has a roommate`
      );
    }

    const roomNumber = selectSharedRoomNumber(first.roomNumber, second.roomNumber, selectedRoomNumber);
    for (const assignment of [
      { ...first, roomNumber, roommateBookingId },
      { ...second, roomNumber, roommateBookingId: bookingId }
    ]) {
      await changeAssignment(transaction, dependencies, {
        assignment,
        action: "room_assigned",
        actorId: user.id
      });
    }
  });
}

/** Sets the number for the booking and its roommate. Setting the current number changes nothing. */
export function setRoomNumber(
  dependencies: Dependencies,
  { user, bookingId, ...request }: BookingInput & RoomNumberRequest
): Promise<void> {
  const roomNumber = request.roomNumber || null;
  return runTransaction(dependencies.database, async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    requireActiveStatus(booking);
    if (booking.roomType === "pass") {
      throw new AppError("ROOM_ASSIGNMENT_INVALID", `booking ${bookingId} has roomType pass`);
    }

    const { eventId } = booking;
    const current = await lockAssignment(transaction, booking);
    if (current.roomNumber === roomNumber) return;
    requireExpectedVersion(current.version, request.expectedVersion);
    if (roomNumber && (await countRoomOccupants(transaction, eventId, roomNumber)) > 0) {
      throw new AppError("ROOM_NUMBER_TAKEN", `roomNumber ${roomNumber} is already assigned`, { roomNumber });
    }

    for (const id of compact([bookingId, current.roommateBookingId])) {
      const assignment = { ...(await lockAssignment(transaction, { id, eventId })), roomNumber };
      await changeAssignment(transaction, dependencies, {
        assignment,
        action: "room_assigned",
        actorId: user.id
      });
    }
  });
}

export function removeFromRoom(
  dependencies: Dependencies,
  { user, bookingId, expectedVersion }: BookingInput & RoomRemovalQuery
): Promise<void> {
  return runTransaction(dependencies.database, async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    const { roomNumber, roommateBookingId, version } = await lockAssignment(transaction, booking);
    if (!roomNumber && !roommateBookingId) return;
    requireExpectedVersion(version, expectedVersion);
    await releaseRoomAssignment(transaction, dependencies, booking, user.id, { shouldNotify: true });
  });
}
