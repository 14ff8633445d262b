import { createSlice } from "@reduxjs/toolkit";
import { omit } from "es-toolkit";

import { doorAccessRefused, guestListDownloaded, type GuestList } from "../../api/checkInApi";
import { MAX_STORED_LIST_COUNT } from "./listLimits";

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
        return Object.fromEntries(newestFirst.slice(0, MAX_STORED_LIST_COUNT));
      })
      .addCase(doorAccessRefused, (state, { payload: eventId }) => omit(state, [eventId]))
});
