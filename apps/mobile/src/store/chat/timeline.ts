import { MAX_PAGE_SIZE } from "@rueda/shared/limits";
import type { Message } from "@rueda/shared/schemas/chat";

/** How far a chat loads backward by itself. Scrolling up loads the rest. */
export const MAX_CATCH_UP_MESSAGE_COUNT = 3 * MAX_PAGE_SIZE;

/** The loaded part of one channel. Changes can be merged in any order and any number of times. */
export interface Timeline {
  /** Ascending by sequence. */
  messages: Message[];
  /** Where the loaded history starts. It is 0 until the first page is loaded. */
  firstSequence: number;
  /** Every change up to this revision has been merged. */
  revision: number;
  /** Revisions that were merged while an earlier one was missing. */
  outOfOrderRevisions: number[];
  /** The user's own messages up to this sequence have been read. */
  recipientReadSequence: number;
}

export const emptyTimeline: Timeline = {
  messages: [],
  firstSequence: 0,
  revision: 0,
  outOfOrderRevisions: [],
  recipientReadSequence: 0
};

function upsertMessage(messages: Message[], change: Message): void {
  const index = messages.findLastIndex(({ sequence }) => sequence <= change.sequence);
  const message = messages[index];
  if (message?.sequence !== change.sequence) messages.splice(index + 1, 0, change);
  else if (change.revision > message.revision) messages[index] = change;
}

function clearQuotes(messages: Message[], deletedMessage: Message): void {
  messages.forEach((message, index) => {
    if (message.replyToId === deletedMessage.id) messages[index] = { ...message, replyTo: deletedMessage };
  });
}

/** Unchanged messages keep their identity, so that their rows do not render again. */
export function mergeChanges(timeline: Timeline, changes: Message[]): Timeline {
  const messages = [...timeline.messages];
  for (const change of changes) {
    if (change.sequence >= timeline.firstSequence) upsertMessage(messages, change);
    if (change.deletedAt) clearQuotes(messages, change);
  }

  const revisions = new Set([...timeline.outOfOrderRevisions, ...changes.map((change) => change.revision)]);
  let { revision } = timeline;
  while (revisions.has(revision + 1)) revision += 1;
  return {
    ...timeline,
    messages,
    revision,
    outOfOrderRevisions: [...revisions].filter((value) => value > revision)
  };
}

/** Merges a page that, unlike a frame, leaves no change missing below its highest revision. */
export function mergePage(timeline: Timeline, page: Message[]): Timeline {
  const revision = Math.max(timeline.revision, ...page.map((message) => message.revision));
  return mergeChanges({ ...timeline, revision }, page);
}

export function dropMessagesBefore(timeline: Timeline, firstSequence: number): Timeline {
  return {
    ...timeline,
    firstSequence,
    messages: timeline.messages.filter(({ sequence }) => sequence >= firstSequence)
  };
}

export function getLastSequence({ messages }: Timeline): number {
  return messages.at(-1)?.sequence ?? 0;
}

/** The sequence that the timeline must include for the chat to open at its first unread message. */
export function getOpeningSequence(timeline: Timeline, readSequence: number): number {
  return Math.max(readSequence, getLastSequence(timeline) - MAX_CATCH_UP_MESSAGE_COUNT) + 1;
}
