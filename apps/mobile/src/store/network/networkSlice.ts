import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export const networkSlice = createSlice({
  name: "network",
  initialState: { apiUrl: "", isOffline: false },
  reducers: {
    connectivityChanged(state, action: PayloadAction<{ isOffline: boolean }>) {
      state.isOffline = action.payload.isOffline;
    }
  }
});

export const { connectivityChanged } = networkSlice.actions;
