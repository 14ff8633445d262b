import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { getEventChannel } from "@rueda/shared/rules/chatChannels";
import { MAX_UNREAD_COUNT, type ChatSummary, type Message } from "@rueda/shared/schemas/chat";
import { omit } from "es-toolkit";

import { chatApi } from "../../api/chatApi";
import { timelineCleared } from "./timelinesSlice";

type SummariesState = Record<string, ChatSummary>;

const initialState: SummariesState = {};

/** A response can be older than the frames and reads that were applied during its request. */
function mergeSummary(state: SummariesState, fetched: ChatSummary): SummariesState {
  const stored = state[fetched.channel] ?? fetched;
  const isOutdated =
    fetched.revision < stored.revision ||
    (fetched.revision === stored.revision && fetched.readSequence < stored.readSequence);
  return { ...state, [fetched.channel]: isOutdated ? { ...stored, isMuted: fetched.isMuted } : fetched };
}

/** Each channel's read cursor and unread count. Frames update them, so a busy chat causes no requests. */
export const summariesSlice = createSlice({
  name: "chatSummaries",
  initialState,
  reducers: {
    /** Leaves the summary at its revision when the new count cannot be derived from `message`. */
    changeCounted(
      state,
      { payload: { message, isIncoming } }: PayloadAction<{ message: Message; isIncoming: boolean }>
    ) {
      const summary = state[message.channel];
      if (summary?.revision !== message.revision - 1) return;

      if (isIncoming && message.sequence > summary.readSequence) {
        if (message.deletedAt && summary.unreadCount >= MAX_UNREAD_COUNT) return;
        summary.unreadCount = Math.max(summary.unreadCount + (message.deletedAt ? -1 : 1), 0);
      }
      summary.revision = message.revision;
    },
    messagesRead(
      state,
      { payload }: PayloadAction<Pick<ChatSummary, "channel" | "readSequence" | "unreadCount">>
    ) {
      const summary = state[payload.channel];
      if (summary) Object.assign(summary, payload);
    }
  },
  extraReducers: (builder) =>
    builder
      .addCase(timelineCleared, (state, { payload: channel }) => omit(state, [channel]))
      .addMatcher(chatApi.endpoints.getChatSummary.matchFulfilled, (state, { payload }) =>
        mergeSummary(state, payload)
      )
      .addMatcher(chatApi.endpoints.listChats.matchFulfilled, (state, { payload: summaries, meta }) => {
        const eventChannel = getEventChannel(meta.arg.originalArgs);
        const isMember = summaries.some(({ channel }) => channel === eventChannel);
        return summaries.reduce(mergeSummary, isMember ? state : omit(state, [eventChannel]));
      }),
  selectors: {
    selectChatSummary: (state, channel: string) => state[channel],
    selectHasChatSummaries: (state) => Object.keys(state).length > 0
  }
});

export const { changeCounted, messagesRead } = summariesSlice.actions;
export const { selectChatSummary, selectHasChatSummaries } = summariesSlice.selectors;
