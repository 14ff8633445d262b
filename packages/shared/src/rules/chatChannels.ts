import { parseChannel } from "../schemas/realtime.ts";

export function getEventChannel(eventId: string): string {
  return `event:${eventId}`;
}

export function getAdminChannel(eventId: string, attendeeId: string): string {
  return `admin:${eventId}:${attendeeId}`;
}

/** Carries no messages: it tells staff that the event's admin chats or reports have changed. */
export function getStaffChannel(eventId: string): string {
  return `staff:${eventId}`;
}

export function isEventChannel(channel: string): boolean {
  return parseChannel(channel).kind === "event";
}

/**
 * True when a read by `readerId` marks a message of `senderId` as read. In an admin chat all staff are one
 * party, so a colleague's read does not count.
 */
export function isRecipient(channel: string, senderId: string, readerId: string): boolean {
  const { attendeeId } = parseChannel(channel);
  const isStaffMessage = attendeeId !== undefined && senderId !== attendeeId;
  return isStaffMessage ? readerId === attendeeId : readerId !== senderId;
}
