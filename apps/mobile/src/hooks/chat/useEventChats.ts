import { getAdminChannel, getEventChannel } from "@rueda/shared/rules/chatChannels";

import { useListChatsQuery } from "../../api/chatApi";
import { useCurrentUser } from "../accounts/useCurrentUser";
import { useChannelSubscription } from "../useRealtime";
import { useStaffChatSummary } from "./useStaffChatSummary";

/** The event's two chat tabs, with live unread counts. For staff, the admin tab counts unread conversations. */
export function useEventChats(eventId: string) {
  const user = useCurrentUser();
  const { currentData: summaries } = useListChatsQuery(eventId);
  const { unreadConversationCount } = useStaffChatSummary(eventId);

  function describeChat(channel: string) {
    const summary = summaries?.find((candidate) => candidate.channel === channel);
    return { channel, summary, unreadCount: summary?.unreadCount ?? 0 };
  }
  const event = describeChat(getEventChannel(eventId));
  const admin = describeChat(getAdminChannel(eventId, user.id));

  useChannelSubscription(event.summary?.channel ?? null);
  useChannelSubscription(admin.summary?.channel ?? null);

  return { event, admin: user.role === "staff" ? { ...admin, unreadCount: unreadConversationCount } : admin };
}
