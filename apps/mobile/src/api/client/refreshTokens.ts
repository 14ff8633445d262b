import type { AppThunk } from "../../store/createStore";
import { selectApiUrl, selectRefreshToken, signedOut, tokensReceived, type AuthTokens } from "./clientState";
import { sendRequest, type ApiResult } from "./sendRequest";

const pendingRefreshes = new Map<string, Promise<ApiResult>>();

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

    if (!result.error) dispatch(tokensReceived(result.data as AuthTokens));
    else if (result.error.status === 401) dispatch(signedOut({ isSessionExpired: true }));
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
