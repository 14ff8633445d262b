import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { QueryStatus } from "@reduxjs/toolkit/query/react";

/** Bounds the stored size for staff, who open many bookings. The least recently fetched entry is dropped. */
export const MAX_OFFLINE_ENTRY_COUNT = 300;

/** The last successful result of a query, in the shape of an RTK Query cache entry. */
export interface OfflineEntry {
  status: QueryStatus.fulfilled;
  endpointName?: string;
  requestId?: string;
  originalArgs: unknown;
  data: unknown;
  fulfilledTimeStamp: number;
}

export type OfflineCache = Record<string, OfflineEntry>;

const initialState: OfflineCache = {};

export const offlineCacheSlice = createSlice({
  name: "offlineCache",
  initialState,
  reducers: {
    offlineEntryStored(state, action: PayloadAction<{ cacheKey: string; entry: OfflineEntry }>) {
      state[action.payload.cacheKey] = action.payload.entry;
      const newestFirst = Object.entries(state).sort(
        ([, left], [, right]) => right.fulfilledTimeStamp - left.fulfilledTimeStamp
      );
      for (const [cacheKey] of newestFirst.slice(MAX_OFFLINE_ENTRY_COUNT)) delete state[cacheKey];
    },
    offlineEntryRemoved(state, action: PayloadAction<{ cacheKey: string }>) {
      delete state[action.payload.cacheKey];
    }
  }
});

export const { offlineEntryStored, offlineEntryRemoved } = offlineCacheSlice.actions;
