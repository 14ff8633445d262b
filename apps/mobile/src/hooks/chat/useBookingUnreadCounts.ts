import { isBookingConfirmed } from "@rueda/shared/rules/bookingBalance";
import { getAdminChannel, getEventChannel } from "@rueda/shared/rules/chatChannels";
import { getEventEnd } from "@rueda/shared/rules/eventTime";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { differenceInDays } from "date-fns/differenceInDays";

import { selectChatSummary } from "../../store/chat/summariesSlice";
import { useCurrentUser } from "../accounts/useCurrentUser";
import { useAppSelector } from "../useAppStore";
import { useNow } from "../useNow";
import { useChannelSubscription } from "../useRealtime";

/** Bounds the subscriptions of a user with many past bookings. */
const MAX_DAYS_AFTER_EVENT = 60;

/** The subscription fetches the summary only if the channel has messages. */
function useUnreadCount(channel: string | null): number {
  useChannelSubscription(channel);
  return useAppSelector((state) => (channel ? (selectChatSummary(state, channel)?.unreadCount ?? 0) : 0));
}

/** The live unread counts of the chats that the user's own `booking` gives access to. */
export function useBookingUnreadCounts(booking: Booking): { event: number; admin: number } {
  const { id: userId } = useCurrentUser();
  const isRecent = differenceInDays(useNow(), getEventEnd(booking.event)) < MAX_DAYS_AFTER_EVENT;

  return {
    event: useUnreadCount(isRecent && isBookingConfirmed(booking) ? getEventChannel(booking.eventId) : null),
    admin: useUnreadCount(isRecent ? getAdminChannel(booking.eventId, userId) : null)
  };
}
