import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Favourite } from "@rueda/shared/schemas/favourites";
import { differenceBy } from "es-toolkit";

import { favouritesApi } from "../../api/favouritesApi";

export type FavouriteChange = Favourite & { isFavourite: boolean };

/** The changes that the server has not confirmed, at most one per session. */
const initialState: FavouriteChange[] = [];

export const favouriteChangesSlice = createSlice({
  name: "favouriteChanges",
  initialState,
  reducers: {
    favouriteChanged: (state, { payload }: PayloadAction<FavouriteChange>) => [
      ...state.filter(({ sessionId }) => sessionId !== payload.sessionId),
      payload
    ]
  },
  extraReducers(builder) {
    // A change that was reversed during its upload stays queued.
    builder.addMatcher(favouritesApi.endpoints.changeFavourites.matchFulfilled, (state, { meta }) =>
      differenceBy(
        state,
        meta.arg.originalArgs.changes,
        (change) => `${change.sessionId} ${change.isFavourite}`
      )
    );
  },
  selectors: { selectFavouriteChanges: (state) => state }
});

export const { favouriteChanged } = favouriteChangesSlice.actions;
export const { selectFavouriteChanges } = favouriteChangesSlice.selectors;
