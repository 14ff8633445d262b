import { isAsyncThunkAction, type Middleware } from "@reduxjs/toolkit";
import { QueryStatus } from "@reduxjs/toolkit/query/react";

import { baseApi } from "../../api/client/baseApi";
import type { RefetchOptions } from "../../api/client/baseQuery";
import type { AppThunk } from "../createStore";
import type { RootState } from "../rootReducer";
import { queryEvicted, querySent } from "./changesSlice";
import { isQueryStale, refetchQuery, refetchStaleQueries } from "./refetchThunks";

interface RequestMeta {
  requestStatus: "pending" | "fulfilled" | "rejected";
  /** True when RTK Query sent no request, because the result was cached or already requested. */
  condition?: boolean;
  /** A mutation has no `queryCacheKey`. A request for one more page has a `direction`. */
  arg: { queryCacheKey?: string; subscribe?: boolean; direction?: string; originalArgs?: RefetchOptions };
}

function handleRequestAction({ requestStatus, condition, arg }: RequestMeta): AppThunk {
  return (dispatch, getState) => {
    const { queryCacheKey: cacheKey } = arg;
    if (requestStatus === "pending") {
      if (cacheKey && !arg.direction) dispatch(querySent(cacheKey));
    } else if (!cacheKey) {
      if (requestStatus === "fulfilled" && arg.originalArgs?.defersRefetch) return;
      // A mutation has refetched its `invalidatesTags`, and its response may have reported further tags.
      void dispatch(refetchStaleQueries());
    } else if (!condition) {
      // A change may have been reported while the query was running.
      if (isQueryStale(getState(), cacheKey)) void dispatch(refetchQuery(cacheKey));
    } else if (arg.subscribe) {
      const isRejected = getState().api.queries[cacheKey]?.status === QueryStatus.rejected;
      if (isRejected || isQueryStale(getState(), cacheKey)) void dispatch(refetchQuery(cacheKey));
    }
  };
}

/** Refetches a stale query as soon as it is in use. It must precede `offlineCacheMiddleware`. */
export const changesMiddleware: Middleware<object, RootState> = (store) => (next) => (action) => {
  const result = next(action);
  const dispatchThunk = store.dispatch as (thunk: AppThunk) => void;

  // An entry that is cached offline survives its eviction, which is how RTK Query invalidates an unused one.
  if (baseApi.internalActions.removeQueryResult.match(action)) {
    store.dispatch(queryEvicted(action.payload.queryCacheKey));
  } else if (isAsyncThunkAction(action) && action.type.startsWith(`${baseApi.reducerPath}/`)) {
    dispatchThunk(handleRequestAction(action.meta as RequestMeta));
  }
  return result;
};
