import { createSlice } from "@reduxjs/toolkit";

import { busyRetryEnded, busyRetryStarted } from "../../api/client/clientState";

/** The number of requests that are being repeated because the server is busy. A sign-out resets it. */
export const busyRetriesSlice = createSlice({
  name: "busyRetries",
  initialState: 0,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(busyRetryStarted, (count) => count + 1)
      .addCase(busyRetryEnded, (count) => Math.max(0, count - 1)),
  selectors: { selectIsServerBusy: (count) => count > 0 }
});

export const { selectIsServerBusy } = busyRetriesSlice.selectors;
