import { getLocalDate } from "@rueda/shared/rules/eventTime";
import { weakMapMemoize } from "@reduxjs/toolkit";
import { differenceInMinutes } from "date-fns/differenceInMinutes";

import type { ChatMessage } from "../../store/chat/outboxSlice";

const MAX_GROUP_GAP_MINUTES = 5;

// Time zone conversion is slow on Hermes, and every new message lays out all visible rows again.
const getMessageDate = weakMapMemoize((message: ChatMessage, timeZone: string) =>
  getLocalDate(new Date(message.sentAt), timeZone)
);

interface AdjacentMessages {
  previous: ChatMessage | undefined;
  next: ChatMessage | undefined;
}

/** A group is a run of one sender's messages on one day, without a long pause. */
export function getRowLayout(message: ChatMessage, { previous, next }: AdjacentMessages, timeZone: string) {
  const date = getMessageDate(message, timeZone);
  const isSameDay = (other: ChatMessage) => getMessageDate(other, timeZone) === date;
  const isSameGroup = (other: ChatMessage | undefined) =>
    other?.senderId === message.senderId &&
    isSameDay(other) &&
    Math.abs(differenceInMinutes(other.sentAt, message.sentAt)) < MAX_GROUP_GAP_MINUTES;

  return {
    separatorDate: previous && isSameDay(previous) ? null : date,
    isGroupStart: !isSameGroup(previous),
    isGroupEnd: !isSameGroup(next)
  };
}
