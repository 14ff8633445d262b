import { createSlice, current, type PayloadAction } from "@reduxjs/toolkit";
import type { Message } from "@rueda/shared/schemas/chat";

import { chatApi } from "../../api/chatApi";
import { dropMessagesBefore, emptyTimeline, mergeChanges, mergePage, type Timeline } from "./timeline";

type TimelinesState = Record<string, Timeline>;
type ChannelAction<Fields> = PayloadAction<{ channel: string } & Fields>;

const initialState: TimelinesState = {};

/** Ignores a channel that was never opened. `current` avoids creating a draft of every message. */
function updateTimeline(
  state: TimelinesState,
  channel: string,
  update: (timeline: Timeline) => Timeline
): void {
  const timeline = current(state)[channel];
  if (timeline) state[channel] = update(timeline);
}

function mergeMessage(state: TimelinesState, { payload: message }: PayloadAction<Message>): void {
  updateTimeline(state, message.channel, (timeline) => mergeChanges(timeline, [message]));
}

function advanceRecipientCursor(state: TimelinesState, channel: string, sequence: number): void {
  const timeline = state[channel];
  if (timeline) timeline.recipientReadSequence = Math.max(timeline.recipientReadSequence, sequence);
}

export const timelinesSlice = createSlice({
  name: "chatTimelines",
  initialState,
  reducers: {
    timelineOpened(state, { payload }: ChannelAction<{ snapshot: Timeline | undefined }>) {
      state[payload.channel] ??= payload.snapshot ?? emptyTimeline;
    },
    timelineCleared(state, { payload: channel }: PayloadAction<string>) {
      state[channel] = emptyTimeline;
    },
    messageReceived: mergeMessage,
    /** The page includes every change up to `revision`, which can be the deletion of an earlier message. */
    latestPageLoaded(
      state,
      { payload: { channel, page, revision } }: ChannelAction<{ page: Message[]; revision: number }>
    ) {
      updateTimeline(state, channel, (timeline) =>
        mergePage(
          {
            ...dropMessagesBefore(timeline, page[0]?.sequence ?? 1),
            revision: Math.max(timeline.revision, revision)
          },
          page
        )
      );
    },
    changesLoaded(state, { payload: { channel, page } }: ChannelAction<{ page: Message[] }>) {
      updateTimeline(state, channel, (timeline) => mergePage(timeline, page));
    },
    /** `revision` is the timeline's revision when the page was requested. */
    earlierPageLoaded(
      state,
      { payload: { channel, page, revision } }: ChannelAction<{ page: Message[]; revision: number }>
    ) {
      updateTimeline(state, channel, (timeline) => ({
        ...timeline,
        messages: [...page, ...timeline.messages],
        firstSequence: page[0]?.sequence ?? 1,
        revision
      }));
    },
    recipientRead(state, { payload: { channel, sequence } }: ChannelAction<{ sequence: number }>) {
      advanceRecipientCursor(state, channel, sequence);
    }
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(chatApi.endpoints.deleteMessage.matchFulfilled, mergeMessage)
      .addMatcher(chatApi.endpoints.getChatSummary.matchFulfilled, (state, { payload }) =>
        advanceRecipientCursor(state, payload.channel, payload.recipientReadSequence)
      ),
  selectors: {
    selectTimeline: (state, channel: string) => state[channel] ?? emptyTimeline
  }
});

export const {
  changesLoaded,
  earlierPageLoaded,
  latestPageLoaded,
  messageReceived,
  recipientRead,
  timelineCleared,
  timelineOpened
} = timelinesSlice.actions;
export const { selectTimeline } = timelinesSlice.selectors;
