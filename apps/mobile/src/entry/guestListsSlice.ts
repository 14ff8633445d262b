import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Guest } from "@rueda/shared/schemas/checkIn";
import { omit } from "es-toolkit";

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
      const newestFirst = Object.entries({ ...state, [payload.eventId]: payload.list }).sort(
        ([, left], [, right]) => right.observedAt - left.observedAt
      );
      return Object.fromEntries(newestFirst.slice(0, MAX_LIST_COUNT));
    },
    doorAccessRefused(state, { payload: eventId }: PayloadAction<string>) {
      return omit(state, [eventId]);
    }
  }
});

export const { guestListDownloaded, doorAccessRefused } = guestListsSlice.actions;
