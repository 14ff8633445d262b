import type { User } from "@rueda/shared/schemas/accounts";
import type { RoomType } from "@rueda/shared/schemas/events";
import {
  MAX_BULK_ROOM_COUNT,
  type RoomRange,
  type RoomRangeResult
} from "@rueda/shared/schemas/roomAssignments";
import { difference, range, uniqBy, zip } from "es-toolkit";

import { AppError, createNotFoundError } from "../../../appError.ts";
import { runTransaction, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireRoomOption } from "../../events/index.ts";
import { listRoomNumbers, lockAssignments } from "../infrastructure/assignmentRepository.ts";
import { listRoomGuests, type StoredGuest } from "../infrastructure/roomGuestViews.ts";
import { changeAssignments } from "./changeAssignments.ts";

type RangeInput = RoomRange & { user: User; eventId: string };

function listRangeNumbers({ firstNumber, lastNumber }: RoomRange): string[] {
  return range(firstNumber, lastNumber + 1).map(String);
}

/** Calls `lockAssignments`, and returns the type of the range's option. */
async function lockOptionRooms(
  transaction: Transaction,
  { eventId, roomOptionId }: RangeInput
): Promise<RoomType> {
  const { roomOption } = await requireRoomOption(transaction, roomOptionId);
  if (roomOption.eventId !== eventId) throw createNotFoundError("room option", roomOptionId);
  await lockAssignments(transaction, eventId);
  return roomOption.type;
}

/** The guests of each room, ordered by the room's oldest booking. */
async function listUnnumberedRooms(
  transaction: Transaction,
  { eventId, roomOptionId }: RangeInput
): Promise<StoredGuest[][]> {
  const guests = await listRoomGuests(transaction, eventId, { filter: "unnumbered", roomOptionId });
  return [...Map.groupBy(guests.toReversed(), (guest) => guest.roomId ?? guest.bookingId).values()];
}

/** Gives the range's free numbers to the option's rooms that have none. A repeat renumbers no room. */
export function numberRoomRange(dependencies: Dependencies, input: RangeInput): Promise<RoomRangeResult> {
  const { user, eventId, firstNumber, lastNumber } = input;
  return runTransaction(dependencies.database, async (transaction) => {
    const roomType = await lockOptionRooms(transaction, input);
    const rooms = await listUnnumberedRooms(transaction, input);
    const freeNumbers = difference(listRangeNumbers(input), await listRoomNumbers(transaction, eventId));
    if (rooms.length > 0 && freeNumbers.length === 0) {
      throw new AppError(
        "ROOM_RANGE_TAKEN",
        `every roomNumber from ${firstNumber} to ${lastNumber} is assigned`
      );
    }

    const changedCount = Math.min(rooms.length, freeNumbers.length, MAX_BULK_ROOM_COUNT);
    const assignments = zip(rooms, freeNumbers)
      .slice(0, changedCount)
      .flatMap(([guests, roomNumber]) => guests.map((guest) => ({ ...guest, roomNumber })));
    await changeAssignments(transaction, dependencies, {
      eventId,
      roomType,
      assignments,
      action: "room_assigned",
      actorId: user.id
    });
    return { changedCount, unnumberedCount: rooms.length - changedCount };
  });
}

/** Removes the range's numbers from the option's rooms. Roommates stay together. */
export function clearRoomRange(dependencies: Dependencies, input: RangeInput): Promise<RoomRangeResult> {
  const { user, eventId, roomOptionId } = input;
  const rangeNumbers = new Set(listRangeNumbers(input));
  return runTransaction(dependencies.database, async (transaction) => {
    const roomType = await lockOptionRooms(transaction, input);
    const optionGuests = await listRoomGuests(transaction, eventId, { roomOptionId });
    const guests = optionGuests.filter(({ roomNumber }) => roomNumber && rangeNumbers.has(roomNumber));
    const assignments = guests.map((guest) => ({ ...guest, roomNumber: null }));
    await changeAssignments(transaction, dependencies, {
      eventId,
      roomType,
      assignments,
      action: "room_unassigned",
      actorId: user.id
    });
    return {
      changedCount: uniqBy(guests, (guest) => guest.roomNumber).length,
      unnumberedCount: (await listUnnumberedRooms(transaction, input)).length
    };
  });
}
