import type { BaseQueryFn } from "@reduxjs/toolkit/query/react";

import type { AppThunk } from "../../store/createStore";
import type { ApiError } from "./ApiError";
import {
  selectApiUrl,
  selectIsOffline,
  selectAccessToken,
  selectRefreshToken,
  selectUserId
} from "./clientState";
import { refreshTokens } from "./refreshTokens";
import { sendRequest, type ApiRequest, type ApiResult } from "./sendRequest";

export interface EndpointOptions {
  /** The endpoint's results survive restarts and are never evicted for being unused. */
  isCachedOffline?: boolean;
}

export function sendAuthorizedRequest(request: ApiRequest): AppThunk<Promise<ApiResult>> {
  return async (dispatch, getState) => {
    if (selectIsOffline(getState())) {
      return {
        error: { code: "OFFLINE", message: `Request to ${request.url} was not sent: isOffline is true` }
      };
    }
    const sendWithCurrentToken = () =>
      sendRequest(selectApiUrl(getState()), request, selectAccessToken(getState()));

    const userId = selectUserId(getState());
    const refreshToken = selectRefreshToken(getState());
    const result = await sendWithCurrentToken();
    if (result.error?.status !== 401 || !refreshToken) return result;

    // A different token means that a concurrent request has already refreshed.
    if (selectRefreshToken(getState()) === refreshToken) {
      const refresh = await dispatch(refreshTokens(refreshToken));
      if (refresh.error) return refresh;
    }
    // Never repeat one account's request with another account's token.
    return selectUserId(getState()) === userId ? sendWithCurrentToken() : result;
  };
}

type BaseQuery = BaseQueryFn<string | ApiRequest, unknown, ApiError, EndpointOptions, EndpointOptions>;

/** Returns `extraOptions` as `meta`, which is where the offline cache middleware reads them. */
export const baseQuery: BaseQuery = async (request, { dispatch }, extraOptions) => {
  const thunk = sendAuthorizedRequest(typeof request === "string" ? { url: request } : request);
  const result = await dispatch<Promise<ApiResult>>(thunk);
  return { ...result, meta: extraOptions };
};
