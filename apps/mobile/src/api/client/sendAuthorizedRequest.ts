import { delay, random } from "es-toolkit";

import type { AppThunk } from "../../store/createStore";
import {
  busyRetryEnded,
  busyRetryStarted,
  selectAccessToken,
  selectApiUrl,
  selectIsOffline,
  selectRefreshToken,
  selectUserId
} from "./clientState";
import { refreshExpiringTokens, refreshTokens } from "./refreshTokens";
import { sendRequest, type ApiRequest, type ApiResult } from "./sendRequest";

const MAX_BUSY_RETRY_COUNT = 40;

function sendWithValidToken(request: ApiRequest): AppThunk<Promise<ApiResult>> {
  return async (dispatch, getState) => {
    if (selectIsOffline(getState())) {
      return {
        error: { code: "OFFLINE", message: `Request to ${request.url} was not sent: isOffline is true` }
      };
    }
    const userId = selectUserId(getState());

    /** Never sends one account's request with another account's token. */
    async function sendWithCurrentToken(): Promise<ApiResult> {
      if (selectUserId(getState()) !== userId) {
        return {
          error: {
            code: "UNAUTHENTICATED",
            message: `Request to ${request.url} was not sent: userId changed`
          }
        };
      }
      return sendRequest(selectApiUrl(getState()), request, selectAccessToken(getState()));
    }

    const earlyRefresh = await dispatch(refreshExpiringTokens());
    if (earlyRefresh?.error) return earlyRefresh;

    const refreshToken = selectRefreshToken(getState());
    const result = await sendWithCurrentToken();
    if (result.error?.status !== 401 || !refreshToken) return result;

    // A different token means that a concurrent request has already refreshed.
    if (selectRefreshToken(getState()) === refreshToken) {
      const refresh = await dispatch(refreshTokens(refreshToken));
      if (refresh.error) return refresh;
    }
    return sendWithCurrentToken();
  };
}

/** Sends `request` with the session's token, and repeats it unchanged while the server is busy. */
export function sendAuthorizedRequest(
  request: ApiRequest,
  signal?: AbortSignal
): AppThunk<Promise<ApiResult>> {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    let result = await dispatch(sendWithValidToken(request));
    if (result.error?.code !== "SERVER_BUSY") return result;

    dispatch(busyRetryStarted());
    for (let count = 0; count < MAX_BUSY_RETRY_COUNT && result.error?.code === "SERVER_BUSY"; count++) {
      // The jitter keeps phones that were refused together from returning together.
      await delay(Number(result.headers?.get("Retry-After") ?? 1) * random(1000, 2000));
      if (signal?.aborted || selectUserId(getState()) !== userId) break;
      result = await dispatch(sendWithValidToken(request));
    }
    dispatch(busyRetryEnded());
    return result;
  };
}
