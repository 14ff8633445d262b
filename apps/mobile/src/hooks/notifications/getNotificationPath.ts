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

/** Without `bookingId`, a notification for `recipientRole` is a summary of several bookings. */
function getBookingPath({ eventId, bookingId, recipientRole }: Omit<NotificationTarget, "kind">): Href {
  if (recipientRole === "staff") {
    return bookingId ? `/manage/bookings/${bookingId}` : `/manage/events/${eventId}/bookings`;
  }
  if (bookingId) return `/bookings/${bookingId}`;
  return recipientRole === "collaborator" ? `/events/${eventId}/my-dancers` : INBOX_PATH;
}

/** The route that a push or an inbox item opens for the user `userId`. */
export function getNotificationPath(
  { kind, eventId, bookingId, channel, recipientRole }: NotificationTarget,
  userId: string
): Href {
  switch (kind) {
    case "announcement":
      return INBOX_PATH;
    case "chat_message":
      return channel ? getChatPath(channel, userId) : INBOX_PATH;
    case "connection_request":
      return `/events/${eventId}/people`;
    case "programme_changed":
      return `/events/${eventId}/programme`;
    case "transfer_approval_requested":
      return `/manage/events/${eventId}/transfers`;
    case "sales_opened":
    case "waitlist_offer":
    case "waitlist_ended":
      return `/events/${eventId}`;
    case "transfer_offered":
    case "transfer_updated":
      // The booking may belong to the other party.
      return "/bookings";
    case "booking_claimed":
      return bookingId ? `/bookings/${bookingId}/receipts` : INBOX_PATH;
    default:
      return getBookingPath({ eventId, bookingId, recipientRole });
  }
}
