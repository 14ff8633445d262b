import { DEFAULT_PAGE_SIZE } from "@rueda/shared/limits";
import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from "react-native";

import type { ChatMessage } from "../../store/chat/outboxSlice";
import { loadHistoryFrom } from "../../store/chat/timelineThunks";
import { useAppDispatch } from "../useAppStore";
import { useToast } from "../useToast";

const HIGHLIGHT_DURATION_MS = 2_500;

/** Within this share of the list's height from its end, new messages scroll into view. */
const END_THRESHOLD = 0.2;

interface ListContent {
  messages: ChatMessage[];
  firstSequence: number;
  /** The index of the first message that is still unread, or -1. */
  unreadIndex: number;
}

export function useMessageScrolling(channel: string, { messages, firstSequence, unreadIndex }: ListContent) {
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const listRef = useRef<FlashListRef<ChatMessage>>(null);
  const previousOffset = useRef(0);
  const heights = useRef({ content: 0, viewport: 0 });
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

  /** Keeps the end in view, unless that would scroll an unread message past the top. */
  function followNewMessages() {
    const list = listRef.current;
    const { content, viewport } = heights.current;
    if (!list || content === 0 || viewport === 0 || highlightedSequence !== undefined) return;

    const endOffset = Math.max(content - viewport, 0);
    if (!isAtEnd && previousOffset.current < endOffset) return;

    const unreadLayout = unreadIndex >= 0 ? list.getLayout(unreadIndex) : undefined;
    const unreadOffset = unreadLayout ? list.getFirstItemOffset() + unreadLayout.y : Infinity;
    list.scrollToOffset({ offset: Math.min(unreadOffset, endOffset), animated: false });
    setIsAtEnd(endOffset <= unreadOffset);
  }

  function handleContentSizeChange(_width: number, contentHeight: number) {
    heights.current.content = contentHeight;
    followNewMessages();
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    heights.current.viewport = nativeEvent.layout.height;
    followNewMessages();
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
    handleLayout,
    loadEarlierPage,
    scrollToSequence,
    scrollToEnd
  };
}
