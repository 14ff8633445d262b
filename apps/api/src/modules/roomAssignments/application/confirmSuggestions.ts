import { randomUUID } from "node:crypto";

import type { User } from "@rueda/shared/schemas/accounts";
import type {
  ConfirmSuggestionsRequest,
  ConfirmSuggestionsResult
} from "@rueda/shared/schemas/roomAssignments";
import { compact, uniq } from "es-toolkit";

import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { suggestRooms } from "../domain/suggestRooms.ts";
import { lockAssignments } from "../infrastructure/assignmentRepository.ts";
import { listRoomGuests, type StoredGuest } from "../infrastructure/roomGuestViews.ts";
import { changeAssignments } from "./changeAssignments.ts";

function buildGroupKey(bookingIds: string[]): string {
  return bookingIds.toSorted().join();
}

/** Returns no assignments when staff must first choose among several room numbers. */
function buildSharedRoom(group: StoredGuest[]): StoredGuest[] {
  const [roomNumber = null, otherRoomNumber] = uniq(compact(group.map((guest) => guest.roomNumber)));
  const roomId = randomUUID();
  return otherRoomNumber ? [] : group.map((guest) => ({ ...guest, roomId, roomNumber }));
}

function countSharedRooms(groups: string[][], guests: StoredGuest[]): number {
  const roomIds = new Map(guests.map((guest) => [guest.bookingId, guest.roomId]));
  return groups
    .map((bookingIds) => uniq(bookingIds.map((bookingId) => roomIds.get(bookingId))))
    .filter(([roomId, ...otherRoomIds]) => roomId && otherRoomIds.length === 0).length;
}

/** Confirms those of `groups` that are still suggested, and so none that the user has not seen. */
export function confirmSuggestions(
  dependencies: Dependencies,
  { user, eventId, groups }: ConfirmSuggestionsRequest & { user: User; eventId: string }
): Promise<ConfirmSuggestionsResult> {
  const requestedKeys = new Set(groups.map(buildGroupKey));
  return runTransaction(dependencies.database, async (transaction) => {
    await lockAssignments(transaction, eventId);
    const assignments = suggestRooms(await listRoomGuests(transaction, eventId, { filter: "unmatched" }))
      .filter((group) => requestedKeys.has(buildGroupKey(group.map((guest) => guest.bookingId))))
      .flatMap(buildSharedRoom);
    await changeAssignments(transaction, dependencies, {
      eventId,
      roomType: "shared_double",
      assignments,
      action: "room_assigned",
      actorId: user.id
    });

    const confirmedCount = countSharedRooms(groups, await listRoomGuests(transaction, eventId));
    return { confirmedCount, skippedCount: groups.length - confirmedCount };
  });
}
