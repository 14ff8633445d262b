import { isFulfilled, isRejectedWithValue, type Middleware, type MiddlewareAPI } from "@reduxjs/toolkit";
import { QueryStatus } from "@reduxjs/toolkit/query/react";

import { isPermanentError } from "../../api/client/ApiError";
import { baseApi } from "../../api/client/baseApi";
import type { EndpointOptions } from "../../api/client/baseQuery";
import type { RootState } from "../rootReducer";
import { offlineEntryRemoved, offlineEntryStored, type OfflineEntry } from "./offlineCacheSlice";

interface QueryActionMeta {
  arg?: { queryCacheKey?: string };
  baseQueryMeta?: EndpointOptions;
}

function getOfflineCacheKey(action: { meta: unknown }): string | undefined {
  const { arg, baseQueryMeta } = action.meta as QueryActionMeta;
  return baseQueryMeta?.isCachedOffline ? arg?.queryCacheKey : undefined;
}

function storeOfflineEntry(store: MiddlewareAPI, state: RootState, cacheKey: string): void {
  const query = state.api.queries[cacheKey];
  if (query?.data === undefined) return;
  const { endpointName, requestId, originalArgs, data, fulfilledTimeStamp = 0 } = query;
  const status = QueryStatus.fulfilled;
  const entry: OfflineEntry = { status, endpointName, requestId, originalArgs, data, fulfilledTimeStamp };
  store.dispatch(offlineEntryStored({ cacheKey, entry }));
}

/** Copies the results of `isCachedOffline` endpoints to the persisted slice and blocks their eviction. */
export const offlineCacheMiddleware: Middleware<object, RootState> = (store) => (next) => (action) => {
  const { removeQueryResult, queryResultPatched } = baseApi.internalActions;
  const isStored = (cacheKey: string) => cacheKey in store.getState().offlineCache;

  // RTK Query evicts unused entries on invalidation, focus and reconnect, whatever `keepUnusedDataFor` is.
  if (removeQueryResult.match(action) && isStored(action.payload.queryCacheKey)) return action;

  const result = next(action);

  if (queryResultPatched.match(action) && isStored(action.payload.queryCacheKey)) {
    storeOfflineEntry(store, store.getState(), action.payload.queryCacheKey);
  } else if (isFulfilled(action)) {
    const cacheKey = getOfflineCacheKey(action);
    if (cacheKey) storeOfflineEntry(store, store.getState(), cacheKey);
  } else if (isRejectedWithValue(action) && isPermanentError(action.payload)) {
    const cacheKey = getOfflineCacheKey(action);
    if (cacheKey) store.dispatch(offlineEntryRemoved({ cacheKey }));
  }
  return result;
};
