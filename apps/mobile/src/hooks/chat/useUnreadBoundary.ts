import type { ChatSummary } from "@rueda/shared/schemas/chat";
import { useState } from "react";

/**
 * The read cursor at the moment when the chat last appeared with unread messages, or Infinity. It does not
 * move while the user reads.
 */
export function useUnreadBoundary(
  summary: ChatSummary | undefined,
  { isVisible, isLoaded }: { isVisible: boolean; isLoaded: boolean }
): number {
  const [boundary, setBoundary] = useState({ sequence: Infinity, isFixed: false });
  const sequence =
    isVisible && !boundary.isFixed && summary?.unreadCount ? summary.readSequence : boundary.sequence;
  const isFixed = isVisible && isLoaded;
  if (sequence !== boundary.sequence || isFixed !== boundary.isFixed) setBoundary({ sequence, isFixed });
  return sequence;
}
