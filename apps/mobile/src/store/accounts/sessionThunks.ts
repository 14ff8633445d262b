import type { SessionRevocation, SignUpResult } from "@rueda/shared/schemas/accounts";

import { accountsApi, userReceived } from "../../api/accountsApi";
import { baseApi } from "../../api/client/baseApi";
import { sendAuthorizedRequest } from "../../api/client/sendAuthorizedRequest";
import {
  changesReceived,
  selectAccessToken,
  signedOut,
  tokensReceived,
  selectApiUrl
} from "../../api/client/clientState";
import { readTokenClaims } from "../../api/client/readTokenClaims";
import { sendRequest } from "../../api/client/sendRequest";
import type { AppThunk } from "../createStore";
import { selectIsBiometricUnlockEnabled, selectUser } from "./accountSlice";
import { sessionLocked } from "./authSlice";
import { deviceTokenReceived, revocationDelivered, revocationQueued } from "./deviceSlice";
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
    else if (selectIsBiometricUnlockEnabled(getState())) dispatch(sessionLocked());
    else await dispatch(unlockSession());
  };
}

/** `SessionRevocationTask` sends the revocation as soon as there is a connection. */
function queueRevocation({ isReplaced }: { isReplaced: boolean }): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenStorage }) => {
    const accessToken = selectAccessToken(getState()) ?? (await readTokens(tokenStorage))?.accessToken;
    if (!accessToken) return;
    dispatch(revocationQueued({ authSessionId: readTokenClaims(accessToken).sid, isReplaced }));
  };
}

/** Ends a session on the server, with its pushes and location sharing. After a failure it stays queued. */
export function sendRevocation(revocation: SessionRevocation): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { error } = await sendRequest(selectApiUrl(getState()), {
      url: "/auth/logout",
      method: "POST",
      body: revocation
    });
    if (!error) dispatch(revocationDelivered(revocation));
  };
}

/** Clears the device, online or not. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(queueRevocation({ isReplaced: false }));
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

export function startSession({
  user,
  deviceToken,
  changes,
  ...tokens
}: SignUpResult): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const lockedUser = selectUser(getState());
    if (lockedUser) {
      // A password reset that starts on the unlock screen can end in another account.
      const isSameUser = lockedUser.id === user.id;
      await dispatch(queueRevocation({ isReplaced: isSameUser }));
      if (!isSameUser) dispatch(signedOut());
    }
    dispatch(deviceTokenReceived(deviceToken));
    if (changes) {
      // A new account's profile is as recent as its first cursor, so neither is requested.
      dispatch(changesReceived(changes));
      void dispatch(accountsApi.util.upsertQueryData("getProfile", undefined, user));
    }
    dispatch(userReceived(user));
    dispatch(tokensReceived(tokens));
    // The change log does not cover what was browsed without an account, and such an event lacks its collaborators.
    if (!lockedUser) dispatch(baseApi.util.invalidateTags(["Event", "Programme"]));
  };
}
