import { randomUUID } from "node:crypto";

import { MIN_BEDS_PER_ROOM, type RoomOption } from "@rueda/shared/schemas/events";
import { maxBy } from "es-toolkit";

import { AppError } from "../../../appError.ts";
import type { Transaction } from "../../../database/connection.ts";
import { lockAssignments, saveAssignments } from "../infrastructure/assignmentRepository.ts";
import { listGuestsByIds, listRoomGuests } from "../infrastructure/roomGuestViews.ts";

/** Drops the guests who no longer fit, because `bedsPerRoom` was reduced after `groups` was built. */
async function truncateGroups(
  transaction: Transaction,
  eventId: string,
  groups: string[][]
): Promise<string[][]> {
  const additionalIds = groups.flatMap((bookingIds) => bookingIds.slice(MIN_BEDS_PER_ROOM));
  if (additionalIds.length === 0) return groups;

  await lockAssignments(transaction, eventId);
  const guests = await listGuestsByIds(transaction, additionalIds);
  const bedCounts = new Map(guests.map((guest) => [guest.bookingId, guest.bedsPerRoom]));
  return groups.map((bookingIds) =>
    bookingIds.filter((id, index) => index < (bedCounts.get(id) ?? MIN_BEDS_PER_ROOM))
  );
}

/** Makes new bookings roommates, without a notification. Each group lists the booking ids of one room. */
export async function insertRoommateGroups(
  transaction: Transaction,
  eventId: string,
  groups: string[][]
): Promise<void> {
  const assignments = (await truncateGroups(transaction, eventId, groups))
    .filter((bookingIds) => bookingIds.length > 1)
    .flatMap((bookingIds) => {
      const roomId = randomUUID();
      return bookingIds.map((bookingId) => ({ bookingId, roomId, roomNumber: null }));
    });
  await saveAssignments(transaction, eventId, assignments);
}

/** Refuses a `bedsPerRoom` below the option's fullest room. Call it before any counter is locked. */
export async function requireBedsForOccupants(
  transaction: Transaction,
  { id, eventId, bedsPerRoom }: Pick<RoomOption, "id" | "eventId" | "bedsPerRoom">
): Promise<void> {
  await lockAssignments(transaction, eventId);
  const guests = await listRoomGuests(transaction, eventId, { roomOptionId: id });
  const occupantCount = 1 + (maxBy(guests, (guest) => guest.roommates.length)?.roommates.length ?? 0);
  if (bedsPerRoom < occupantCount) {
    const message = `bedsPerRoom ${bedsPerRoom} is below occupantCount ${occupantCount}`;
    throw new AppError("BEDS_BELOW_OCCUPANCY", message, { occupantCount });
  }
}
