import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

interface BusBroadcastState {
  /** The route whose position this phone broadcasts. */
  routeId: string | null;
}

const initialState: BusBroadcastState = { routeId: null };

/** Not persisted, so that a forgotten broadcast does not resume at the next launch. */
export const busBroadcastSlice = createSlice({
  name: "busBroadcast",
  initialState,
  reducers: {
    broadcastStarted: (_state, { payload: routeId }: PayloadAction<string>) => ({ routeId }),
    broadcastStopped: (state, { payload: routeId }: PayloadAction<string>) =>
      state.routeId === routeId ? initialState : state
  },
  selectors: { selectBroadcastRouteId: (state) => state.routeId }
});

export const { broadcastStarted, broadcastStopped } = busBroadcastSlice.actions;
export const { selectBroadcastRouteId } = busBroadcastSlice.selectors;
