import type { ResourceTag } from "@rueda/shared/schemas/changes";
import type { RoomAssignment } from "@rueda/shared/schemas/roomAssignments";

const noRoom: RoomAssignment = { roomNumber: null, roommateName: null, version: 0 };

/** What each route answers a user who has no record of its resource, as most users do. */
const emptyResults: { pathPattern: RegExp; tag: ResourceTag; data: unknown }[] = [
  { pathPattern: /^\/me\/bookings$/, tag: "Booking", data: [] },
  { pathPattern: /^\/me\/crew-assignments$/, tag: "Crew", data: [] },
  { pathPattern: /^\/me\/notifications\/unread-count$/, tag: "Notification", data: { unreadCount: 0 } },
  { pathPattern: /^\/me\/transfers$/, tag: "Transfer", data: [] },
  { pathPattern: /^\/me\/waitlist-entries$/, tag: "Waitlist", data: [] },
  { pathPattern: /^\/bookings\/[^/]+\/room-assignment$/, tag: "RoomAssignment", data: noRoom }
];

export function findEmptyResult(path: string, emptyTags: ResourceTag[]): { data: unknown } | undefined {
  return emptyResults.find(({ pathPattern, tag }) => emptyTags.includes(tag) && pathPattern.test(path));
}
