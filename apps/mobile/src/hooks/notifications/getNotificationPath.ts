import type { NotificationTarget } from "@rueda/shared/schemas/notifications";
import { parseChannel } from "@rueda/shared/schemas/realtime";
import type { Href } from "expo-router";

export const INBOX_PATH = "/inbox";

function getChatPath(channel: string, userId: string): Href {
  const { kind, eventId, attendeeId } = parseChannel(channel);
  const isStaffView = attendeeId !== undefined && attendeeId !== userId;
  return isStaffView
    ? `/manage/events/${eventId}/chats/${attendeeId}`
    : `/events/${eventId}/chat?tab=${kind}`;
}

/** The route that a push or an inbox item opens for the user `userId`. */
export function getNotificationPath(
  { kind, eventId, bookingId, channel }: NotificationTarget,
  userId: string
): Href {
  switch (kind) {
    case "announcement":
      return INBOX_PATH;
    case "chat_message":
      return channel ? getChatPath(channel, userId) : INBOX_PATH;
    case "connection_request":
      return `/events/${eventId}/hub/people`;
    case "waitlist_offer":
    case "waitlist_ended":
      return `/events/${eventId}`;
    case "transfer_offered":
    case "transfer_updated":
      // The booking may belong to the other party.
      return "/bookings";
    default:
      return bookingId ? `/bookings/${bookingId}` : INBOX_PATH;
  }
}
