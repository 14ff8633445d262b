import { skipToken } from "@reduxjs/toolkit/query/react";
import { getStaffChannel } from "@rueda/shared/rules/chatChannels";
import type { StaffChatSummary } from "@rueda/shared/schemas/chat";

import { useGetStaffChatSummaryQuery } from "../../api/chatApi";
import { useCurrentUser } from "../accounts/useCurrentUser";
import { useChannelSubscription } from "../useRealtime";

const emptySummary: StaffChatSummary = { unreadConversationCount: 0, openReportCount: 0 };

/** Also keeps the event's other `StaffChat` queries current. The counts are 0 for other roles. */
export function useStaffChatSummary(eventId: string): StaffChatSummary {
  const isStaff = useCurrentUser().role === "staff";
  useChannelSubscription(isStaff ? getStaffChannel(eventId) : null);
  return useGetStaffChatSummaryQuery(isStaff ? eventId : skipToken).currentData ?? emptySummary;
}
