import { createSlice } from "@reduxjs/toolkit";
import type { Passenger } from "@rueda/shared/schemas/boarding";
import { omit, pickBy, sortBy } from "es-toolkit";

import { busAccessRefused, passengerListDownloaded, passengersObserved } from "../../api/boardingApi";
import { MAX_STORED_LIST_COUNT } from "../checkIn/listLimits";

interface PassengerList {
  /** The start of the download, in epoch milliseconds. */
  observedAt: number;
  /** Keyed by booking id. */
  entries: Record<string, { passenger: Passenger; observedAt: number }>;
}

/** Keyed by event id. */
const initialState: Record<string, PassengerList> = {};

/** Responses can arrive out of order, so the latest observation of each passenger is kept. */
function mergePassengers(list: PassengerList, passengers: Passenger[], observedAt: number): void {
  for (const passenger of passengers) {
    const isStale = observedAt < (list.entries[passenger.bookingId] ?? list).observedAt;
    if (!isStale) list.entries[passenger.bookingId] = { passenger, observedAt };
  }
}

export const passengerListsSlice = createSlice({
  name: "passengerLists",
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(passengerListDownloaded, (state, { payload: { eventId, passengers, observedAt } }) => {
        const newerEntries = pickBy(state[eventId]?.entries ?? {}, (entry) => entry.observedAt > observedAt);
        const list = { observedAt, entries: newerEntries as PassengerList["entries"] };
        mergePassengers(list, passengers, observedAt);

        const oldestFirst = sortBy(Object.entries({ ...state, [eventId]: list }), [
          ([, entry]) => entry.observedAt
        ]);
        return Object.fromEntries(oldestFirst.slice(-MAX_STORED_LIST_COUNT));
      })
      .addCase(passengersObserved, (state, { payload: { eventId, passengers, observedAt } }) => {
        const list = state[eventId];
        if (list) mergePassengers(list, passengers, observedAt);
      })
      .addCase(busAccessRefused, (state, { payload: eventId }) => omit(state, [eventId]))
});
