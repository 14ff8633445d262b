import { DEFAULT_PAGE_SIZE } from "@rueda/shared/limits";
import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

import type { ChatMessage } from "../../store/chat/outboxSlice";
import { loadHistoryFrom } from "../../store/chat/timelineThunks";
import { useAppDispatch } from "../useAppStore";
import { useToast } from "../useToast";

const HIGHLIGHT_DURATION_MS = 2_500;

/** Within this share of the list's height from its end, new messages scroll into view. */
export const END_THRESHOLD = 0.2;

export function useMessageScrolling(channel: string, messages: ChatMessage[], firstSequence: number) {
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const listRef = useRef<FlashListRef<ChatMessage>>(null);
  const previousOffset = useRef(0);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [historyError, setHistoryError] = useState<unknown>();
  const [highlightedSequence, setHighlightedSequence] = useState<number>();

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceFromEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distanceFromEnd <= layoutMeasurement.height * END_THRESHOLD) setIsAtEnd(true);
    // Growing content also moves the end away, so only an upward scroll counts as leaving it.
    else if (contentOffset.y < previousOffset.current) setIsAtEnd(false);
    previousOffset.current = contentOffset.y;
  }

  /** FlashList follows new messages by itself, but not rows that grow when their translations arrive. */
  function handleContentSizeChange(_width: number, contentHeight: number) {
    if (isAtEnd && highlightedSequence === undefined)
      listRef.current?.scrollToOffset({ offset: contentHeight, animated: false });
  }

  async function loadEarlierPage() {
    setHistoryError(undefined);
    await dispatch(loadHistoryFrom(channel, firstSequence - DEFAULT_PAGE_SIZE)).catch(setHistoryError);
  }

  const scrollToSequence = useCallback(
    (sequence: number) =>
      dispatch(loadHistoryFrom(channel, sequence)).then(() => setHighlightedSequence(sequence), showError),
    [channel, dispatch, showError]
  );

  const scrollToHighlight = useEffectEvent(() => {
    const index = messages.findIndex(({ sequence }) => sequence === highlightedSequence);
    if (index >= 0) void listRef.current?.scrollToIndex({ index, animated: true, viewPosition: 0.5 });
  });
  useEffect(() => {
    if (highlightedSequence === undefined) return;
    scrollToHighlight();
    const timer = setTimeout(() => setHighlightedSequence(undefined), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlightedSequence]);

  const scrollToEnd = useCallback(() => void listRef.current?.scrollToEnd({ animated: true }), []);

  const lastMessage = messages.at(-1);
  const lastQueuedId = lastMessage?.sequence === null ? lastMessage.id : undefined;
  useEffect(() => {
    if (lastQueuedId) scrollToEnd();
  }, [lastQueuedId, scrollToEnd]);

  return {
    listRef,
    isAtEnd,
    historyError,
    highlightedSequence,
    handleScroll,
    handleContentSizeChange,
    loadEarlierPage,
    scrollToSequence,
    scrollToEnd
  };
}
