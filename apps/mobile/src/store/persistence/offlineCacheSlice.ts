import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { QueryStatus } from "@reduxjs/toolkit/query/react";
import { omit } from "es-toolkit";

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
      const { cacheKey, entry } = action.payload;
      const newestFirst = Object.entries({ ...state, [cacheKey]: entry }).sort(
        ([, left], [, right]) => right.fulfilledTimeStamp - left.fulfilledTimeStamp
      );
      return Object.fromEntries(newestFirst.slice(0, MAX_OFFLINE_ENTRY_COUNT));
    },
    offlineEntryRemoved(state, action: PayloadAction<{ cacheKey: string }>) {
      return omit(state, [action.payload.cacheKey]);
    }
  }
});

export const { offlineEntryStored, offlineEntryRemoved } = offlineCacheSlice.actions;
