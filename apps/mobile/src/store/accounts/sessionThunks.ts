import type { AuthResult } from "@rueda/shared/schemas/accounts";

import { userReceived } from "../../api/accountsApi";
import { sendAuthorizedRequest } from "../../api/client/baseQuery";
import { selectRefreshToken, signedOut, tokensReceived, selectApiUrl } from "../../api/client/clientState";
import { sendRequest } from "../../api/client/sendRequest";
import type { AppThunk } from "../createStore";
import { selectUser } from "./accountSlice";
import { sessionLocked } from "./authSlice";
import { readTokens } from "./storedTokens";

/** Releases the stored tokens. Resolves with false, and stays locked, when they cannot be read. */
export function unlockSession(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { tokenStorage }) => {
    const tokens = await readTokens(tokenStorage);
    dispatch(tokens ? tokensReceived(tokens) : sessionLocked());
    return tokens !== null;
  };
}

/** Determines the auth status at launch from local storage alone. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const user = selectUser(getState());
    // Signing out also removes tokens that the iOS keychain retained from a previous installation.
    if (!user) dispatch(signedOut());
    else if (user.biometricEnabled) dispatch(sessionLocked());
    else await dispatch(unlockSession());
  };
}

/** Asks the server to delete the stored session and its push token, without waiting for the response. */
function revokeSession(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { tokenStorage }) => {
    const refreshToken = selectRefreshToken(getState()) ?? (await readTokens(tokenStorage))?.refreshToken;
    if (!refreshToken) return;
    void sendRequest(selectApiUrl(getState()), {
      url: "/auth/logout",
      method: "POST",
      body: { refreshToken }
    });
  };
}

/** Clears the device, online or not. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(revokeSession());
    dispatch(signedOut());
  };
}

/** Not a mutation: the closed socket can cause a sign-out before the response, and that aborts mutations. */
export function deleteAccount(body: { password: string }): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { error } = await dispatch(sendAuthorizedRequest({ url: "/me", method: "DELETE", body }));
    if (error) throw error;
    dispatch(signedOut());
  };
}

export function startSession({ user, ...tokens }: AuthResult): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const lockedUser = selectUser(getState());
    if (lockedUser) {
      await dispatch(revokeSession());
      // A password reset that starts on the unlock screen can end in another account.
      if (lockedUser.id !== user.id) dispatch(signedOut());
    }
    dispatch(userReceived(user));
    dispatch(tokensReceived(tokens));
  };
}
