import type { FlashListRef, ViewToken } from "@shopify/flash-list";
import { isEqual } from "es-toolkit";
import { useState, type RefObject } from "react";

import type { ChatMessage } from "../../store/chat/outboxSlice";

/** About one line of a message must be on screen. */
const viewabilityConfig = { viewAreaCoveragePercentThreshold: 4 };

/** The sequence of the last stored message on screen, and the list props that track it. */
export function useViewedSequence(
  listRef: RefObject<FlashListRef<ChatMessage> | null>,
  messages: ChatMessage[]
) {
  const [lastRow, setLastRow] = useState<{ index: number; id?: string }>({ index: -1 });

  function recordLastRow(index: number) {
    const row = { index, id: messages[index]?.id };
    if (!isEqual(row, lastRow)) setLastRow(row);
  }

  /** Such a list emits no scroll event, so FlashList computes viewability from an estimated offset. */
  function isWholeListVisible(): boolean {
    const list = listRef.current;
    return list !== null && list.getChildContainerDimensions().height <= list.getWindowSize().height;
  }

  function onCommitLayoutEffect() {
    if (isWholeListVisible()) recordLastRow(messages.length - 1);
  }

  function onViewableItemsChanged({ viewableItems }: { viewableItems: ViewToken<ChatMessage>[] }) {
    if (!isWholeListVisible()) recordLastRow(viewableItems.at(-1)?.index ?? -1);
  }

  // Messages that were inserted above the row after it was recorded have not been on screen.
  const viewedIndex = Math.min(
    lastRow.index,
    messages.findLastIndex(({ id }) => id === lastRow.id)
  );
  const viewedMessage = messages.findLast(({ sequence }, index) => index <= viewedIndex && sequence !== null);

  return {
    viewedSequence: viewedMessage?.sequence ?? 0,
    viewabilityProps: { viewabilityConfig, onViewableItemsChanged, onCommitLayoutEffect }
  };
}
