import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { xor } from "es-toolkit";

/** The ids of the user's favourite programme sessions, by event id. */
const initialState: Record<string, string[]> = {};

export const favouritesSlice = createSlice({
  name: "favourites",
  initialState,
  reducers: {
    favouriteToggled(state, { payload }: PayloadAction<{ eventId: string; sessionId: string }>) {
      state[payload.eventId] = xor(state[payload.eventId] ?? [], [payload.sessionId]);
    }
  },
  selectors: { selectFavouriteIdsByEventId: (state) => state }
});

export const { favouriteToggled } = favouritesSlice.actions;
export const { selectFavouriteIdsByEventId } = favouritesSlice.selectors;
