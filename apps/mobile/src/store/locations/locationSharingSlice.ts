import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { difference, union, without } from "es-toolkit";
import { locationsApi } from "../../api/locationsApi";

interface LocationSharingState {
  sharingEventIds: string[];
  /** Events where the user has switched sharing off and the server has not confirmed it yet. */
  pendingStopEventIds: string[];
  /** True when the latest attempt to send a switch-off failed. */
  hasStopFailed?: boolean;
  /** True when sharing was last switched off because the location permission was revoked. */
  isPermissionRevoked?: boolean;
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
    },
    permissionRevoked(state) {
      state.isPermissionRevoked = true;
    }
  },
  extraReducers(builder) {
    const { listLocationShares, setLocationShare } = locationsApi.endpoints;

    builder.addMatcher(listLocationShares.matchFulfilled, (state, { payload: shares }) => {
      const eventIds = shares.map(({ eventId }) => eventId);
      state.sharingEventIds = difference(eventIds, state.pendingStopEventIds);
    });
    builder.addMatcher(setLocationShare.matchFulfilled, (state, { payload: { eventId, enabled } }) => {
      if (enabled) {
        state.sharingEventIds = union(state.sharingEventIds, [eventId]);
        state.isPermissionRevoked = false;
      } else {
        state.pendingStopEventIds = without(state.pendingStopEventIds, eventId);
        state.hasStopFailed = false;
      }
    });
    builder.addMatcher(setLocationShare.matchRejected, (state, { meta }) => {
      if (state.pendingStopEventIds.includes(meta.arg.originalArgs.eventId)) state.hasStopFailed = true;
    });
  },
  selectors: {
    selectSharingEventIds: (state) => state.sharingEventIds,
    selectPendingStopEventIds: (state) => state.pendingStopEventIds,
    selectHasStopFailed: (state) => state.hasStopFailed ?? false,
    selectIsPermissionRevoked: (state) => state.isPermissionRevoked ?? false
  }
});

export const { permissionRevoked, sharingStopRequested } = locationSharingSlice.actions;
export const {
  selectSharingEventIds,
  selectPendingStopEventIds,
  selectHasStopFailed,
  selectIsPermissionRevoked
} = locationSharingSlice.selectors;
