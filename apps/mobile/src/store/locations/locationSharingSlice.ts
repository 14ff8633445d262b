import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { difference, union, without } from "es-toolkit";
import { locationsApi } from "../../api/locationsApi";

interface LocationSharingState {
  sharingEventIds: string[];
  /** Events where the user has switched sharing off and the server has not confirmed it yet. */
  pendingStopEventIds: string[];
}

const initialState: LocationSharingState = { sharingEventIds: [], pendingStopEventIds: [] };

/** Mirrors the server's shares, except that a switch-off applies at once, offline too. */
export const locationSharingSlice = createSlice({
  name: "locationSharing",
  initialState,
  reducers: {
    sharingStopRequested(state, { payload: eventId }: PayloadAction<string>) {
      state.sharingEventIds = without(state.sharingEventIds, eventId);
      state.pendingStopEventIds = union(state.pendingStopEventIds, [eventId]);
    }
  },
  extraReducers(builder) {
    const { listLocationShares, setLocationShare } = locationsApi.endpoints;

    builder.addMatcher(listLocationShares.matchFulfilled, (state, { payload: shares }) => {
      const eventIds = shares.map(({ eventId }) => eventId);
      state.sharingEventIds = difference(eventIds, state.pendingStopEventIds);
    });
    builder.addMatcher(setLocationShare.matchFulfilled, (state, { payload: { eventId, enabled } }) => {
      if (enabled) state.sharingEventIds = union(state.sharingEventIds, [eventId]);
      else state.pendingStopEventIds = without(state.pendingStopEventIds, eventId);
    });
  },
  selectors: {
    selectSharingEventIds: (state) => state.sharingEventIds,
    selectPendingStopEventIds: (state) => state.pendingStopEventIds
  }
});

export const { sharingStopRequested } = locationSharingSlice.actions;
export const { selectSharingEventIds, selectPendingStopEventIds } = locationSharingSlice.selectors;
