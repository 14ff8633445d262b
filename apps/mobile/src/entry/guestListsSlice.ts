import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Guest } from "@rueda/shared/schemas/checkIn";

/** Android limits AsyncStorage to 6 MB in total, and 2,000 guests take about 0.6 MB. */
const MAX_LIST_COUNT = 3;

export interface GuestList {
  guests: Guest[];
  /** The start of the download, in epoch milliseconds. */
  observedAt: number;
}

/** Keyed by event id. */
const initialState: Record<string, GuestList> = {};

export const guestListsSlice = createSlice({
  name: "guestLists",
  initialState,
  reducers: {
    guestListDownloaded(state, { payload }: PayloadAction<{ eventId: string; list: GuestList }>) {
      state[payload.eventId] = payload.list;
      const newestFirst = Object.entries(state).sort(
        ([, left], [, right]) => right.observedAt - left.observedAt
      );
      for (const [eventId] of newestFirst.slice(MAX_LIST_COUNT)) delete state[eventId];
    },
    doorAccessRefused(state, { payload: eventId }: PayloadAction<string>) {
      delete state[eventId];
    }
  }
});

export const { guestListDownloaded, doorAccessRefused } = guestListsSlice.actions;
