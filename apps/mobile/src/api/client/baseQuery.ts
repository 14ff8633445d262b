import type { BaseQueryApi, BaseQueryFn } from "@reduxjs/toolkit/query/react";
import { CHANGE_CURSOR_HEADER } from "@rueda/shared/schemas/changes";

import type { AppThunk } from "../../store/createStore";
import type { ApiError } from "./ApiError";
import { fetchFirstCursor, readChangeHeaders } from "./changeCursor";
import { changesReceived, selectAccessToken, selectChangeCursor } from "./clientState";
import { findEmptyResult } from "./emptyResults";
import { sendAuthorizedRequest } from "./sendAuthorizedRequest";
import type { ApiRequest, ApiResult } from "./sendRequest";

export interface EndpointOptions {
  /** The endpoint's results survive restarts and are never evicted for being unused. */
  isCachedOffline?: boolean;
}

/** Part of a mutation's argument. */
export interface RefetchOptions {
  /** Another mutation follows a success at once, so the changed resources are refetched only after that one. */
  defersRefetch?: boolean;
}

/** A query waits for the session's first cursor, so that every later change to its result is reported. */
function sendQuery(request: ApiRequest, { signal, forced }: BaseQueryApi): AppThunk<Promise<ApiResult>> {
  return async (dispatch, getState) => {
    if (selectAccessToken(getState()) && !selectChangeCursor(getState())) {
      const cursorResult = await dispatch(fetchFirstCursor());
      if (cursorResult.error) return cursorResult;
      if (signal.aborted)
        return { error: { code: "OFFLINE", message: `Request to ${request.url} was aborted` } };
    }
    const emptyResult = forced ? undefined : findEmptyResult(request.url, getState().changes.emptyTags);
    return emptyResult ?? dispatch(sendAuthorizedRequest(request, signal));
  };
}

function sendMutation(request: ApiRequest, { signal }: BaseQueryApi): AppThunk<Promise<ApiResult>> {
  return async (dispatch, getState) => {
    const cursor = selectChangeCursor(getState());
    const headers = cursor && request.method ? { [CHANGE_CURSOR_HEADER]: cursor } : undefined;
    const result = await dispatch(sendAuthorizedRequest({ ...request, headers }, signal));
    const changes = readChangeHeaders(result.headers);
    if (changes && !signal.aborted) dispatch(changesReceived(changes));
    return result;
  };
}

type BaseQuery = BaseQueryFn<string | ApiRequest, unknown, ApiError, EndpointOptions, EndpointOptions>;

/** Returns `extraOptions` as `meta`, which is where the offline cache middleware reads them. */
export const baseQuery: BaseQuery = async (urlOrRequest, api, extraOptions) => {
  const request = typeof urlOrRequest === "string" ? { url: urlOrRequest } : urlOrRequest;
  const thunk = api.type === "mutation" ? sendMutation(request, api) : sendQuery(request, api);
  const { data, error } = await api.dispatch<Promise<ApiResult>>(thunk);
  return error ? { error, meta: extraOptions } : { data, meta: extraOptions };
};
