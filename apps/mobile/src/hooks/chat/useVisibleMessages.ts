import { isEventChannel } from "@rueda/shared/rules/chatChannels";
import type { Message } from "@rueda/shared/schemas/chat";
import { weakMapMemoize } from "@reduxjs/toolkit";
import { useMemo } from "react";

import { selectOutbox, type ChatMessage } from "../../store/chat/outboxSlice";
import { useAppSelector } from "../useAppStore";
import { useBlockedUserIds } from "./useBlockedUserIds";

const removeQuote = weakMapMemoize((message: Message): Message => ({ ...message, replyTo: null }));

function hideBlockedUsers(messages: Message[], blockedUserIds: ReadonlySet<string>): Message[] {
  return messages
    .filter(({ senderId }) => !blockedUserIds.has(senderId))
    .map((message) =>
      message.replyTo && blockedUserIds.has(message.replyTo.senderId) ? removeQuote(message) : message
    );
}

/** The stored messages, then the queued ones. The event chat omits blocked users' messages and quotes of them. */
export function useVisibleMessages(channel: string, storedMessages: Message[]): ChatMessage[] {
  const outbox = useAppSelector(selectOutbox);
  const blockedUserIds = useBlockedUserIds();

  return useMemo(() => {
    const hasBlocks = isEventChannel(channel) && blockedUserIds.size > 0;
    const messages = hasBlocks ? hideBlockedUsers(storedMessages, blockedUserIds) : storedMessages;
    return [...messages, ...outbox.filter((message) => message.channel === channel)];
  }, [blockedUserIds, channel, outbox, storedMessages]);
}
