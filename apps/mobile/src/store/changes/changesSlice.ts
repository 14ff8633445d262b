import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { ResourceTag } from "@rueda/shared/schemas/changes";
import { difference, mapValues, omit, union } from "es-toolkit";

import { changesReceived, changesRequestFailed } from "../../api/client/clientState";

interface ChangesState {
  cursor: string | null;
  /** By cache key, the tags reported since the query was last sent. A query without an entry is stale. */
  changedTags: Record<string, string[]>;
  /** The resources that were empty at the first cursor and have not changed since. */
  emptyTags: ResourceTag[];
  /** True from a failed request for the changes until the next read. Any result may be stale meanwhile. */
  areChangesUnknown: boolean;
}

const initialState: ChangesState = { cursor: null, changedTags: {}, emptyTags: [], areChangesUnknown: false };

/** Never persisted, so a result that is restored at launch is fetched again when it is first used. */
export const changesSlice = createSlice({
  name: "changes",
  initialState,
  reducers: {
    querySent(state, { payload: cacheKey }: PayloadAction<string>) {
      state.changedTags[cacheKey] = [];
    },
    queryEvicted(state, { payload: cacheKey }: PayloadAction<string>) {
      state.changedTags = omit(state.changedTags, [cacheKey]);
    }
  },
  extraReducers: (builder) =>
    builder
      .addCase(changesReceived, (state, { payload: { cursor, tags, emptyTags } }) => ({
        cursor,
        areChangesUnknown: false,
        emptyTags: emptyTags ?? difference(state.emptyTags, tags),
        changedTags: mapValues(state.changedTags, (earlierTags) => union(earlierTags, tags))
      }))
      .addCase(changesRequestFailed, (state) => {
        state.areChangesUnknown = true;
      }),
  selectors: { selectAreChangesUnknown: (state) => state.areChangesUnknown }
});

export const { querySent, queryEvicted } = changesSlice.actions;
export const { selectAreChangesUnknown } = changesSlice.selectors;
