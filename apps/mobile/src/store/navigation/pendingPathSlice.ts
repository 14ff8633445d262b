import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

const initialState: { path: string | null } = { path: null };

/** The route that opens after the next sign-in, sign-up or unlock. It can hold a secret, so it is not persisted. */
export const pendingPathSlice = createSlice({
  name: "pendingPath",
  initialState,
  reducers: {
    pendingPathChanged(state, { payload }: PayloadAction<string | null>) {
      state.path = payload;
    }
  },
  selectors: { selectPendingPath: (state) => state.path }
});

export const { pendingPathChanged } = pendingPathSlice.actions;
export const { selectPendingPath } = pendingPathSlice.selectors;
