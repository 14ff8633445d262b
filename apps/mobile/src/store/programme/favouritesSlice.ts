import { createSelector, createSlice, isAnyOf } from "@reduxjs/toolkit";
import { groupBy, mapValues, union, without } from "es-toolkit";

import { favouritesApi } from "../../api/favouritesApi";
import { selectFavouriteChanges } from "./favouriteChangesSlice";

export type FavouriteIdsByEventId = Record<string, string[]>;

const { listFavourites, changeFavourites } = favouritesApi.endpoints;

/** The ids of the user's favourite sessions, as the server last reported them. */
const initialState: FavouriteIdsByEventId = {};

export const favouritesSlice = createSlice({
  name: "favourites",
  initialState,
  reducers: {},
  extraReducers(builder) {
    builder.addMatcher(
      isAnyOf(listFavourites.matchFulfilled, changeFavourites.matchFulfilled),
      (_state, { payload }) =>
        mapValues(
          groupBy(payload, ({ eventId }) => eventId),
          (favourites) => favourites.map(({ sessionId }) => sessionId)
        )
    );
  }
});

/** The server's favourites with the queued changes applied. */
export const selectFavouriteIdsByEventId = createSelector(
  [favouritesSlice.selectSlice, selectFavouriteChanges],
  (storedIdsByEventId, changes) => {
    const idsByEventId = { ...storedIdsByEventId };
    for (const { eventId, sessionId, isFavourite } of changes) {
      const ids = idsByEventId[eventId] ?? [];
      idsByEventId[eventId] = isFavourite ? union(ids, [sessionId]) : without(ids, sessionId);
    }
    return idsByEventId;
  }
);
