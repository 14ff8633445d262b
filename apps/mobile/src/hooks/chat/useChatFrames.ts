import { isEventChannel, isRecipient } from "@rueda/shared/rules/chatChannels";
import type { Message } from "@rueda/shared/schemas/chat";
import { parseChannel } from "@rueda/shared/schemas/realtime";
import { useCallback } from "react";

import { chatApi } from "../../api/chatApi";
import { useRealtimeClient } from "../../realtime/RealtimeProvider";
import { changeCounted, selectChatSummary, selectHasChatSummaries } from "../../store/chat/summariesSlice";
import { refreshOutdatedSummary } from "../../store/chat/summaryThunks";
import { messageReceived, recipientRead } from "../../store/chat/timelinesSlice";
import { useCurrentUser } from "../accounts/useCurrentUser";
import { useAppSelector, useAppStore } from "../useAppStore";
import { useFrameListener } from "../useRealtime";
import { useThrottledCallback } from "../useThrottledCallback";
import { useBlockedUserIds } from "./useBlockedUserIds";

const STAFF_REFETCH_INTERVAL_MS = 1_000;

/** Applies the chat frames of every subscribed channel to the store. */
export function useChatFrames(): void {
  const { dispatch, getState } = useAppStore();
  const client = useRealtimeClient();
  const { id: userId } = useCurrentUser();
  const blockedUserIds = useBlockedUserIds({ skip: !useAppSelector(selectHasChatSummaries) });
  const refetchStaffChats = useThrottledCallback(
    useCallback(() => dispatch(chatApi.util.invalidateTags(["StaffChat"])), [dispatch]),
    STAFF_REFETCH_INTERVAL_MS
  );

  function handleMessage({ message }: { message: Message }) {
    const { channel, senderId, revision } = message;
    const isHidden = isEventChannel(channel) && blockedUserIds.has(senderId);
    dispatch(messageReceived(message));
    dispatch(changeCounted({ message, isIncoming: isRecipient(channel, senderId, userId) && !isHidden }));
    void dispatch(refreshOutdatedSummary(channel, revision));
  }

  useFrameListener("message", handleMessage);
  useFrameListener("message_deleted", handleMessage);

  useFrameListener("read", ({ channel, userId: readerId, sequence }) => {
    if (isRecipient(channel, userId, readerId)) dispatch(recipientRead({ channel, sequence }));
  });

  useFrameListener("chats_changed", () => refetchStaffChats());

  // Frames that were sent before the subscription, or while the socket was down, are lost.
  useFrameListener("subscribed", ({ channel, revision }) => {
    if (parseChannel(channel).kind === "staff") refetchStaffChats();
    // The user may have read, and closed, the chat while offline.
    const sequence = selectChatSummary(getState(), channel)?.readSequence;
    if (sequence) client.sendFrame({ type: "read", channel, sequence });
    if (revision) void dispatch(refreshOutdatedSummary(channel, revision));
  });
}
