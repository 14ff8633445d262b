import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import type { ErrorBody } from "@rueda/shared/errors";
import type { Message } from "@rueda/shared/schemas/chat";

import { userReceived } from "../../api/accountsApi";
import { changesLoaded, latestPageLoaded, messageReceived } from "./timelinesSlice";

export const MAX_OUTBOX_LENGTH = 50;

/** A submitted message that the server has not acknowledged. */
export interface OutboxMessage extends Omit<Message, "sequence" | "revision" | "readBy"> {
  sequence: null;
  /** The photo in `photoStorage`, in case the server deletes the unused upload before delivery. */
  photoKey?: string;
  /** Set once the server has refused the message. */
  error: Pick<ErrorBody, "code" | "details"> | null;
}

/** What a conversation displays: a stored message or a queued one. */
export type ChatMessage = Message | OutboxMessage;

export function isSending(message: ChatMessage): boolean {
  return message.sequence === null && message.error === null;
}

const initialState: OutboxMessage[] = [];

function removeAcknowledged(state: OutboxMessage[], storedMessages: Message[]): void {
  for (const { id } of storedMessages) removeMessage(state, id);
}

function removeMessage(state: OutboxMessage[], id: string): void {
  const index = state.findIndex((message) => message.id === id);
  if (index >= 0) state.splice(index, 1);
}

function setError(state: OutboxMessage[], { id, error }: Pick<OutboxMessage, "id" | "error">): void {
  const message = state.find((candidate) => candidate.id === id);
  if (message) message.error = error;
}

export const outboxSlice = createSlice({
  name: "chatOutbox",
  initialState,
  reducers: {
    messageQueued: (state, { payload }: PayloadAction<OutboxMessage>) => [...state, payload],
    messageRefused: (state, { payload }: PayloadAction<Pick<OutboxMessage, "id" | "error">>) =>
      setError(state, payload),
    messageRetried: (state, { payload: id }: PayloadAction<string>) => setError(state, { id, error: null }),
    photoUploadedAgain: (state, { payload }: PayloadAction<Pick<OutboxMessage, "id" | "photoUrl">>) =>
      state.map((message) => (message.id === payload.id ? { ...message, ...payload, error: null } : message)),
    messageDiscarded: (state, { payload: id }: PayloadAction<string>) => removeMessage(state, id)
  },
  extraReducers: (builder) =>
    builder
      .addCase(userReceived, (state, { payload: user }) =>
        state.filter(({ senderId }) => senderId === user.id)
      )
      .addCase(messageReceived, (state, { payload }) => removeAcknowledged(state, [payload]))
      .addMatcher(isAnyOf(changesLoaded, latestPageLoaded), (state, { payload }) =>
        removeAcknowledged(state, payload.page)
      ),
  selectors: {
    selectOutbox: (state) => state,
    selectIsOutboxFull: (state) => state.filter(isSending).length >= MAX_OUTBOX_LENGTH,
    selectNextOutboxMessage: (state) => state.find(isSending)
  }
});

export const { messageDiscarded, messageQueued, messageRefused, messageRetried, photoUploadedAgain } =
  outboxSlice.actions;
export const { selectIsOutboxFull, selectNextOutboxMessage, selectOutbox } = outboxSlice.selectors;
