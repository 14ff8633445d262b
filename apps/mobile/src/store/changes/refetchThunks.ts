import { QueryStatus, type QueryCacheKey } from "@reduxjs/toolkit/query/react";

import { isApiError, isPermanentError } from "../../api/client/ApiError";
import { baseApi } from "../../api/client/baseApi";
import { fetchChanges } from "../../api/client/changeCursor";
import { selectChangeCursor } from "../../api/client/clientState";
import type { AppThunk } from "../createStore";
import type { RootState } from "../rootReducer";

type QueryCondition = (state: RootState, cacheKey: string) => boolean;

/** The type of `baseApi` lacks the endpoints that each area injects. */
const endpoints: Record<
  string,
  { initiate(argument: unknown, options: object): AppThunk<Promise<unknown>> }
> = baseApi.endpoints;

export const isQueryStale: QueryCondition = (state, cacheKey) => {
  const changedTags = state.changes.changedTags[cacheKey];
  const providedTags = state.api.provided.keys[cacheKey as QueryCacheKey] ?? [];
  return !changedTags || providedTags.some((tag) => changedTags.includes(tag.type));
};

const hasQueryFailed: QueryCondition = (state, cacheKey) => {
  const error = state.api.queries[cacheKey]?.error;
  return isApiError(error) && !isPermanentError(error);
};

/** Does nothing for a query that is running, or that nothing is subscribed to. */
export function refetchQuery(cacheKey: string): AppThunk<Promise<unknown> | undefined> {
  return (dispatch, getState) => {
    const query = getState().api.queries[cacheKey];
    const subscriptionCount = dispatch(baseApi.util.getMiddlewareState())?.getSubscriptionCount(cacheKey);
    if (!query?.endpointName || query.status === QueryStatus.pending || !subscriptionCount) return undefined;
    const options = { subscribe: false, forceRefetch: true };
    const thunk = endpoints[query.endpointName]?.initiate(query.originalArgs, options);
    return thunk && dispatch(thunk);
  };
}

function refetchQueries(condition: QueryCondition): AppThunk<Promise<unknown>> {
  return (dispatch, getState) => {
    const cacheKeys = Object.keys(getState().api.queries).filter((key) => condition(getState(), key));
    return Promise.all(cacheKeys.map((cacheKey) => dispatch(refetchQuery(cacheKey))));
  };
}

export const refetchStaleQueries = () => refetchQueries(isQueryStale);

export const retryFailedQueries = () => refetchQueries(hasQueryFailed);

/** Brings every query in use up to date. When nothing has changed or failed, that takes one request. */
export function refreshQueries(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectChangeCursor(getState())) await dispatch(fetchChanges());
    await Promise.all([dispatch(refetchStaleQueries()), dispatch(retryFailedQueries())]);
  };
}
