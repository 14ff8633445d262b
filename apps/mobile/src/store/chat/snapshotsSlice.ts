import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { DEFAULT_PAGE_SIZE } from "@rueda/shared/limits";

import { dropMessagesBefore, mergeChanges, type Timeline } from "./timeline";
import { messageReceived, timelineCleared } from "./timelinesSlice";

/** Bounds the stored size for staff, who open many chats. */
const MAX_SNAPSHOT_COUNT = 10;

interface Snapshot {
  channel: string;
  timeline: Timeline;
}

const initialState: Snapshot[] = [];

/** The latest messages of the most recently opened chats, for reading offline. */
export const snapshotsSlice = createSlice({
  name: "chatSnapshots",
  initialState,
  reducers: {
    snapshotSaved(state, { payload: { channel, timeline } }: PayloadAction<Snapshot>) {
      const firstSequence = timeline.messages.at(-DEFAULT_PAGE_SIZE)?.sequence ?? timeline.firstSequence;
      const otherSnapshots = state.filter((snapshot) => snapshot.channel !== channel);
      return [{ channel, timeline: dropMessagesBefore(timeline, firstSequence) }, ...otherSnapshots].slice(
        0,
        MAX_SNAPSHOT_COUNT
      );
    }
  },
  extraReducers: (builder) =>
    builder
      .addCase(timelineCleared, (state, { payload }) => state.filter(({ channel }) => channel !== payload))
      .addCase(messageReceived, (state, { payload: message }) => {
        // A deleted message leaves the device even while its chat is closed.
        const snapshot = message.deletedAt && state.find(({ channel }) => channel === message.channel);
        if (snapshot) snapshot.timeline = mergeChanges(snapshot.timeline, [message]);
      }),
  selectors: {
    selectSnapshot: (state, channel: string) =>
      state.find((snapshot) => snapshot.channel === channel)?.timeline
  }
});

export const { snapshotSaved } = snapshotsSlice.actions;
export const { selectSnapshot } = snapshotsSlice.selectors;
