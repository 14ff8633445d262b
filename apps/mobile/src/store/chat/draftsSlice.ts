import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import type { Message } from "@rueda/shared/schemas/chat";
import type { UploadedPhoto } from "@rueda/shared/schemas/photos";
import { omit } from "es-toolkit";

import { messageQueued } from "./outboxSlice";
import { changesLoaded, latestPageLoaded, messageReceived } from "./timelinesSlice";

export interface Draft {
  text: string;
  /** The picked photo in `photoStorage`. */
  photoKey?: string;
  /** Null until the picked photo is uploaded. */
  photo: UploadedPhoto | null;
  replyTo: Message | null;
}

type DraftsState = Record<string, Draft>;

const emptyDraft: Draft = { text: "", photo: null, replyTo: null };
const initialState: DraftsState = {};

/** A caption is never sent without its photo. */
export function isDraftComplete({ text, photoKey, photo }: Draft): boolean {
  return photo !== null || (!photoKey && text.trim() !== "");
}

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
    },
    /** Ignored when the photo was removed or replaced during its upload. */
    draftPhotoUploaded(state, { payload }: PayloadAction<{ photoKey: string; photo: UploadedPhoto }>) {
      const draft = Object.values(state).find(({ photoKey }) => photoKey === payload.photoKey);
      if (draft) draft.photo = payload.photo;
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
    selectDrafts: (state) => state,
    selectDraft: (state, channel: string) => state[channel] ?? emptyDraft
  }
});

export const { draftChanged, draftPhotoUploaded } = draftsSlice.actions;
export const { selectDraft, selectDrafts } = draftsSlice.selectors;
