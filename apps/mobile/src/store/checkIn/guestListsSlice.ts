import { createSlice } from "@reduxjs/toolkit";
import { omit } from "es-toolkit";

import { doorAccessRefused, guestListDownloaded, type GuestList } from "../../api/checkInApi";

/** Android limits AsyncStorage to 6 MB in total, and 2,000 guests take about 0.8 MB. */
const MAX_LIST_COUNT = 3;

/** Keyed by event id. */
const initialState: Record<string, GuestList> = {};

export const guestListsSlice = createSlice({
  name: "guestLists",
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(guestListDownloaded, (state, { payload }) => {
        const newestFirst = Object.entries({ ...state, [payload.eventId]: payload.list }).sort(
          ([, left], [, right]) => right.observedAt - left.observedAt
        );
        return Object.fromEntries(newestFirst.slice(0, MAX_LIST_COUNT));
      })
      .addCase(doorAccessRefused, (state, { payload: eventId }) => omit(state, [eventId]))
});
