import { isEventChannel, isRecipient } from "@rueda/shared/rules/chatChannels";
import { useCallback, useEffect } from "react";

import { useRealtimeClient } from "../../realtime/RealtimeProvider";
import type { ChatMessage } from "../../store/chat/outboxSlice";
import { messagesRead } from "../../store/chat/summariesSlice";
import { useCurrentUser } from "../accounts/useCurrentUser";
import { useAppDispatch } from "../useAppStore";
import { useIsRealtimeConnected } from "../useRealtime";
import { useThrottledCallback } from "../useThrottledCallback";

const EVENT_READ_INTERVAL_MS = 3_000;
const ADMIN_READ_INTERVAL_MS = 300;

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

interface ReadState {
  messages: ChatMessage[];
  readSequence: number;
  viewedSequence: number;
}

/** Marks the messages up to `viewedSequence` as read. */
export function useReadReceipts(
  channel: string,
  { messages, readSequence, viewedSequence }: ReadState
): void {
  const dispatch = useAppDispatch();
  const { id: userId } = useCurrentUser();

  useReadFrames(channel, readSequence);

  useEffect(() => {
    if (viewedSequence <= readSequence) return;
    const unreadCount = messages.filter((message) => isUnread(message, userId, viewedSequence)).length;
    dispatch(messagesRead({ channel, readSequence: viewedSequence, unreadCount }));
  }, [channel, dispatch, messages, readSequence, userId, viewedSequence]);
}
