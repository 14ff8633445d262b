import { randomUUID } from "node:crypto";

import type { ExpectedVersionQuery } from "@rueda/shared/schemas/preconditions";
import type { PairRoommatesRequest, RoomNumberRequest } from "@rueda/shared/schemas/roomAssignments";

import { AppError } from "../../../appError.ts";
import { runTransaction, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireExpectedVersion } from "../../../preconditions.ts";
import {
  lockBooking,
  requireActiveStatus,
  type BookingInput,
  type BookingRow
} from "../../bookings/index.ts";
import { selectSharedRoomNumber } from "../domain/selectSharedRoomNumber.ts";
import { listRoomNumbers, lockRoom, type Assignment } from "../infrastructure/assignmentRepository.ts";
import { listGuestsByIds } from "../infrastructure/roomGuestViews.ts";
import { changeAssignments, releaseRoomAssignment } from "./changeAssignments.ts";

function requirePairableBookings(first: BookingRow, second: BookingRow): void {
  const areShared = first.roomType === "shared_double" && second.roomType === "shared_double";
  if (!areShared || first.id === second.id || first.eventId !== second.eventId) {
    throw new AppError(
      "ROOM_ASSIGNMENT_INVALID",
      `bookings ${first.id} and ${second.id} are not two shared beds of one event`
    );
  }
}

async function requireSharableRoom(
  transaction: Transaction,
  roomOptionId: string,
  occupants: Assignment[]
): Promise<void> {
  const bookingIds = occupants.map((occupant) => occupant.bookingId);
  const guests = await listGuestsByIds(transaction, bookingIds);
  if (guests.some((guest) => guest.roomOptionId !== roomOptionId)) {
    const message = `bookings ${bookingIds.join(", ")} differ in roomOptionId`;
    throw new AppError("ROOM_ASSIGNMENT_INVALID", message, { reason: "option" });
  }
  if (guests.some((guest) => guest.bedsPerRoom < guests.length)) {
    throw new AppError(
      "ALREADY_PAIRED",
      `${guests.length} guests exceed bedsPerRoom of room option ${roomOptionId}`
    );
  }
}

/** Puts two guests, each with their current roommates, in one room. Pairing roommates changes nothing. */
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

    const firstRoom = await lockRoom(transaction, booking);
    if (firstRoom.some((occupant) => occupant.bookingId === roommateBookingId)) return;
    const secondRoom = await lockRoom(transaction, roommateBooking);
    const occupants = [...firstRoom, ...secondRoom];
    await requireSharableRoom(transaction, booking.roomOptionId, occupants);

    const roomId = randomUUID();
    const roomNumber = selectSharedRoomNumber(
      firstRoom[0].roomNumber,
      secondRoom[0].roomNumber,
      selectedRoomNumber
    );
    await changeAssignments(transaction, dependencies, {
      eventId: booking.eventId,
      roomType: booking.roomType,
      assignments: occupants.map((occupant) => ({ ...occupant, roomId, roomNumber })),
      action: "room_assigned",
      actorId: user.id
    });
  });
}

/** Sets the number for the booking and its roommates. Setting the current number changes nothing. */
export function setRoomNumber(
  dependencies: Dependencies,
  { user, bookingId, ...request }: BookingInput & RoomNumberRequest
): Promise<void> {
  const roomNumber = request.roomNumber || null;
  return runTransaction(dependencies.database, async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    const { eventId, roomType } = booking;
    requireActiveStatus(booking);
    if (roomType === "pass") {
      throw new AppError("ROOM_ASSIGNMENT_INVALID", `booking ${bookingId} has roomType pass`);
    }

    const occupants = await lockRoom(transaction, booking);
    const [current] = occupants;
    if (current.roomNumber === roomNumber) return;
    requireExpectedVersion(current.version, request.expectedVersion);
    if (roomNumber && (await listRoomNumbers(transaction, eventId)).includes(roomNumber)) {
      throw new AppError("ROOM_NUMBER_TAKEN", `roomNumber ${roomNumber} is already assigned`, { roomNumber });
    }

    await changeAssignments(transaction, dependencies, {
      eventId,
      roomType,
      assignments: occupants.map((occupant) => ({ ...occupant, roomNumber })),
      action: "room_assigned",
      actorId: user.id
    });
  });
}

export function removeFromRoom(
  dependencies: Dependencies,
  { user, bookingId, expectedVersion }: BookingInput & ExpectedVersionQuery
): Promise<void> {
  return runTransaction(dependencies.database, async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    const [{ roomNumber, roomId, version }] = await lockRoom(transaction, booking);
    if (!roomNumber && !roomId) return;
    requireExpectedVersion(version, expectedVersion);
    await releaseRoomAssignment(transaction, dependencies, booking, user.id, { shouldNotify: true });
  });
}
