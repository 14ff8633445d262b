import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export const storageStatusSlice = createSlice({
  name: "storageStatus",
  initialState: { hasWriteFailed: false },
  reducers: {
    storageStatusChanged: (_state, { payload }: PayloadAction<{ hasWriteFailed: boolean }>) => payload
  },
  selectors: { selectHasWriteFailed: (state) => state.hasWriteFailed }
});

export const { storageStatusChanged } = storageStatusSlice.actions;
export const { selectHasWriteFailed } = storageStatusSlice.selectors;
