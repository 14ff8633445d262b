import { getAdminChannel, getEventChannel } from "@rueda/shared/rules/chatChannels";

import { useListChatsQuery } from "../../api/chatApi";
import { useCurrentUser } from "../accounts/useCurrentUser";
import { useChatSummary } from "./useChatSummary";
import { useStaffChatSummary } from "./useStaffChatSummary";

function useChatTab(channel: string) {
  return { channel, unreadCount: useChatSummary(channel)?.unreadCount ?? 0 };
}

/** The event's two chat tabs, with live unread counts. For staff, the admin tab counts unread conversations. */
export function useEventChats(eventId: string) {
  const user = useCurrentUser();
  useListChatsQuery(eventId);
  const { unreadConversationCount } = useStaffChatSummary(eventId);
  const event = useChatTab(getEventChannel(eventId));
  const admin = useChatTab(getAdminChannel(eventId, user.id));

  return { event, admin: user.role === "staff" ? { ...admin, unreadCount: unreadConversationCount } : admin };
}
