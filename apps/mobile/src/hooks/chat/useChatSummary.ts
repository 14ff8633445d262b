import type { ChatSummary } from "@rueda/shared/schemas/chat";

import { selectChatSummary } from "../../store/chat/summariesSlice";
import { useAppSelector } from "../useAppStore";
import { useChannelSubscription } from "../useRealtime";

/** Subscribes to `channel` while a summary shows that the user is a member. Sends no request. */
export function useChatSummary(channel: string): ChatSummary | undefined {
  const summary = useAppSelector((state) => selectChatSummary(state, channel));
  useChannelSubscription(summary ? channel : null);
  return summary;
}
