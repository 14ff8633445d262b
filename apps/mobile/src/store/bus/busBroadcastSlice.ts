import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

interface BusBroadcastState {
  /** The route whose position this phone broadcasts. */
  routeId: string | null;
  /** The route whose broadcast ended because the location permission was revoked. */
  revokedRouteId?: string;
}

const initialState: BusBroadcastState = { routeId: null };

/** Not persisted, so that a forgotten broadcast does not resume at the next launch. */
export const busBroadcastSlice = createSlice({
  name: "busBroadcast",
  initialState,
  reducers: {
    broadcastStarted: (_state, { payload: routeId }: PayloadAction<string>) => ({ routeId }),
    broadcastStopped: (state, { payload: routeId }: PayloadAction<string>) =>
      state.routeId === routeId ? initialState : state,
    broadcastPermissionRevoked: (_state, { payload: routeId }: PayloadAction<string>) => ({
      routeId: null,
      revokedRouteId: routeId
    })
  },
  selectors: {
    selectBroadcastRouteId: (state) => state.routeId,
    selectRevokedRouteId: (state) => state.revokedRouteId
  }
});

export const { broadcastPermissionRevoked, broadcastStarted, broadcastStopped } = busBroadcastSlice.actions;
export const { selectBroadcastRouteId, selectRevokedRouteId } = busBroadcastSlice.selectors;
