import type { AppThunk } from "../../store/createStore";
import {
  selectAccessToken,
  selectApiUrl,
  selectRefreshToken,
  signedOut,
  tokensReceived,
  type AuthTokens
} from "./clientState";
import { readTokenClaims } from "./readTokenClaims";
import { sendRequest, type ApiResult } from "./sendRequest";

const EXPIRY_MARGIN_MS = 30_000;
/** To a device whose clock is ahead, even a new token looks expired. It is used for this long regardless. */
const MIN_TOKEN_USE_MS = 10 * 60_000;

const pendingRefreshes = new Map<string, Promise<ApiResult>>();
let latestRefresh: { accessToken: string; receivedAtMs: number } | undefined;

function exchangeRefreshToken(refreshToken: string): AppThunk<Promise<ApiResult>> {
  return async (dispatch, getState) => {
    const result = await sendRequest(selectApiUrl(getState()), {
      url: "/auth/refresh",
      method: "POST",
      body: { refreshToken }
    });
    pendingRefreshes.delete(refreshToken);

    // The user signed out while the request was in flight.
    if (selectRefreshToken(getState()) !== refreshToken) return result;

    if (!result.error) {
      const tokens = result.data as AuthTokens;
      latestRefresh = { accessToken: tokens.accessToken, receivedAtMs: Date.now() };
      dispatch(tokensReceived(tokens));
    } else if (result.error.status === 401) {
      dispatch(signedOut({ isSessionExpired: true }));
    }
    return result;
  };
}

/** Rotates the tokens. Concurrent callers share one request, and only a 401 response signs the user out. */
export function refreshTokens(refreshToken: string): AppThunk<Promise<ApiResult>> {
  return (dispatch) => {
    const refresh = pendingRefreshes.get(refreshToken) ?? dispatch(exchangeRefreshToken(refreshToken));
    pendingRefreshes.set(refreshToken, refresh);
    return refresh;
  };
}

function isExpiring(accessToken: string): boolean {
  const now = Date.now();
  if (latestRefresh?.accessToken === accessToken && now - latestRefresh.receivedAtMs < MIN_TOKEN_USE_MS)
    return false;
  return readTokenClaims(accessToken).exp * 1000 - now < EXPIRY_MARGIN_MS;
}

/** Resolves with undefined when there is no access token, or it remains valid for another request. */
export function refreshExpiringTokens(): AppThunk<Promise<ApiResult | undefined>> {
  return async (dispatch, getState) => {
    const accessToken = selectAccessToken(getState());
    const refreshToken = selectRefreshToken(getState());
    if (!accessToken || !refreshToken || !isExpiring(accessToken)) return undefined;
    return dispatch(refreshTokens(refreshToken));
  };
}
