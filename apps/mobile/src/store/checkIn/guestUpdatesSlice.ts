import { createSlice } from "@reduxjs/toolkit";
import type { Guest } from "@rueda/shared/schemas/checkIn";
import { omitBy } from "es-toolkit";

import { doorAccessRefused, guestListDownloaded, guestsObserved } from "../../api/checkInApi";

interface GuestUpdate {
  eventId: string;
  guest: Guest;
  observedAt: number;
}

/** Keyed by booking id. */
const initialState: Partial<Record<string, GuestUpdate>> = {};

/** Changes since the download. A separate slice, so that a scan does not rewrite the stored list. */
export const guestUpdatesSlice = createSlice({
  name: "guestUpdates",
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(guestsObserved, (state, { payload: { eventId, guests, observedAt } }) => {
        for (const guest of guests) {
          const isStale = observedAt < (state[guest.bookingId]?.observedAt ?? 0);
          if (!isStale) state[guest.bookingId] = { eventId, guest, observedAt };
        }
      })
      .addCase(guestListDownloaded, (state, { payload: { eventId, list } }) =>
        omitBy(state, (update) => update?.eventId === eventId && update.observedAt < list.observedAt)
      )
      .addCase(doorAccessRefused, (state, { payload: eventId }) =>
        omitBy(state, (update) => update?.eventId === eventId)
      )
});
