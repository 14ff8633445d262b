import { isEventChannel, isRecipient } from "@rueda/shared/rules/chatChannels";
import type { ViewToken } from "@shopify/flash-list";
import { useCallback, useEffect, useState } from "react";

import { useRealtimeClient } from "../../realtime/RealtimeProvider";
import type { ChatMessage } from "../../store/chat/outboxSlice";
import { messagesRead } from "../../store/chat/summariesSlice";
import { useCurrentUser } from "../accounts/useCurrentUser";
import { useAppDispatch } from "../useAppStore";
import { useIsRealtimeConnected } from "../useRealtime";
import { useThrottledCallback } from "../useThrottledCallback";

const EVENT_READ_INTERVAL_MS = 3_000;
const ADMIN_READ_INTERVAL_MS = 300;

/** About one line of a message must be on screen. */
const viewabilityConfig = { viewAreaCoveragePercentThreshold: 4 };

export function isUnread(
  { channel, senderId, sequence, deletedAt }: ChatMessage,
  userId: string,
  readSequence: number
): boolean {
  return (sequence ?? 0) > readSequence && !deletedAt && isRecipient(channel, senderId, userId);
}

/** Sends the cursor when it moves and after each reconnection. */
function useReadFrames(channel: string, readSequence: number): void {
  const client = useRealtimeClient();
  const isConnected = useIsRealtimeConnected();
  const sendRead = useThrottledCallback(
    useCallback(
      (sequence: number) => client.sendFrame({ type: "read", channel, sequence }),
      [channel, client]
    ),
    isEventChannel(channel) ? EVENT_READ_INTERVAL_MS : ADMIN_READ_INTERVAL_MS
  );

  useEffect(() => {
    if (isConnected && readSequence > 0) sendRead(readSequence);
  }, [isConnected, readSequence, sendRead]);
}

function getViewedSequence(messages: ChatMessage[], { key, index }: ViewToken<ChatMessage>): number {
  // Messages that were inserted above the row after it was reported have not been on screen.
  const viewedIndex = Math.min(
    index ?? -1,
    messages.findLastIndex(({ id }) => id === key)
  );
  return messages.slice(0, viewedIndex + 1).findLast(({ sequence }) => sequence !== null)?.sequence ?? 0;
}

interface ReadState {
  messages: ChatMessage[];
  readSequence: number;
  isEnabled: boolean;
}

/** Marks the messages up to the last one on screen as read. Returns the list's viewability props. */
export function useReadReceipts(channel: string, { messages, readSequence, isEnabled }: ReadState) {
  const dispatch = useAppDispatch();
  const { id: userId } = useCurrentUser();
  const [lastViewedRow, setLastViewedRow] = useState<ViewToken<ChatMessage>>();
  const viewedSequence = isEnabled && lastViewedRow ? getViewedSequence(messages, lastViewedRow) : 0;

  useReadFrames(channel, readSequence);

  useEffect(() => {
    if (viewedSequence <= readSequence) return;
    const unreadCount = messages.filter((message) => isUnread(message, userId, viewedSequence)).length;
    dispatch(messagesRead({ channel, readSequence: viewedSequence, unreadCount }));
  }, [channel, dispatch, messages, readSequence, userId, viewedSequence]);

  function onViewableItemsChanged({ viewableItems }: { viewableItems: ViewToken<ChatMessage>[] }) {
    setLastViewedRow(viewableItems.at(-1));
  }

  return { viewabilityConfig, onViewableItemsChanged };
}
