import { isEventChannel } from "@rueda/shared/rules/chatChannels";
import type { ChatSummary } from "@rueda/shared/schemas/chat";
import { useIsFocused } from "expo-router";
import { useCallback, useEffect } from "react";

import { useRealtimeClient } from "../../realtime/RealtimeProvider";
import { updateChatSummary } from "../../store/chat/updateChatSummary";
import { useAppDispatch } from "../useAppStore";
import { useIsInBackground } from "../useIsInBackground";
import { useIsRealtimeConnected } from "../useRealtime";
import { useThrottledCallback } from "../useThrottledCallback";

const EVENT_READ_INTERVAL_MS = 3_000;
const ADMIN_READ_INTERVAL_MS = 300;

interface ReadState {
  /** The latest message on screen, or 0 while the user is scrolled up. */
  sequence: number;
  summary: Pick<ChatSummary, "unreadCount"> | undefined;
}

/** Marks the channel as read while its screen is focused and the app is in the foreground. */
export function useReadReceipts(channel: string, { sequence, summary }: ReadState): void {
  const dispatch = useAppDispatch();
  const client = useRealtimeClient();
  const isConnected = useIsRealtimeConnected();
  const isFocused = useIsFocused();
  const isInBackground = useIsInBackground();
  const readSequence = isFocused && !isInBackground ? sequence : 0;

  const sendRead = useThrottledCallback(
    useCallback(
      (value: number) => client.sendFrame({ type: "read", channel, sequence: value }),
      [channel, client]
    ),
    isEventChannel(channel) ? EVENT_READ_INTERVAL_MS : ADMIN_READ_INTERVAL_MS
  );

  useEffect(() => {
    if (isConnected && readSequence > 0) sendRead(readSequence);
  }, [isConnected, readSequence, sendRead]);

  // A refetch can restore a count from before the server stored the read. The dependency is `summary`
  // because its `unreadCount` can be cleared and restored between two renders.
  useEffect(() => {
    if (readSequence === 0) return;
    dispatch(
      updateChatSummary(channel, (summary) => Object.assign(summary, { readSequence, unreadCount: 0 }))
    );
  }, [channel, dispatch, readSequence, summary]);
}
