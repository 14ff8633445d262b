import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import type { Message } from "@rueda/shared/schemas/chat";
import type { UploadedPhoto } from "@rueda/shared/schemas/photos";
import { omit } from "es-toolkit";

import { messageQueued } from "./outboxSlice";
import { changesLoaded, latestPageLoaded, messageReceived } from "./timelinesSlice";

export interface Draft {
  text: string;
  photo: UploadedPhoto | null;
  replyTo: Message | null;
}

type DraftsState = Record<string, Draft>;

const emptyDraft: Draft = { text: "", photo: null, replyTo: null };
const initialState: DraftsState = {};

function cancelRepliesToDeleted(state: DraftsState, messages: Message[]): void {
  for (const { id, channel, deletedAt } of messages) {
    const draft = state[channel];
    if (deletedAt && draft?.replyTo?.id === id) draft.replyTo = null;
  }
}

/** The composer's content per channel. It survives navigation and restarts. */
export const draftsSlice = createSlice({
  name: "chatDrafts",
  initialState,
  reducers: {
    draftChanged(
      state,
      { payload: { channel, ...changes } }: PayloadAction<{ channel: string } & Partial<Draft>>
    ) {
      state[channel] = { ...emptyDraft, ...state[channel], ...changes };
    }
  },
  extraReducers: (builder) =>
    builder
      .addCase(messageQueued, (state, { payload }) => omit(state, [payload.channel]))
      .addCase(messageReceived, (state, { payload }) => cancelRepliesToDeleted(state, [payload]))
      .addMatcher(isAnyOf(changesLoaded, latestPageLoaded), (state, { payload }) =>
        cancelRepliesToDeleted(state, payload.page)
      ),
  selectors: {
    selectDraft: (state, channel: string) => state[channel] ?? emptyDraft
  }
});

export const { draftChanged } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;
