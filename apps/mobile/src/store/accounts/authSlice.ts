import { createSlice } from "@reduxjs/toolkit";

import { signedOut, tokensReceived, type AuthTokens } from "../../api/client/clientState";

interface AuthState {
  /** `locked`: an account is remembered, but its tokens have not been released from secure storage. */
  status: "restoring" | "signedOut" | "locked" | "signedIn";
  tokens: AuthTokens | null;
  /** True after a sign-out that the server caused by refusing the refresh token. */
  isSessionExpired?: boolean;
}

const initialState: AuthState = { status: "restoring", tokens: null };

/** Never persisted: the only durable copy of the tokens is in secure storage. */
export const authSlice = createSlice({
  name: "auth",
  initialState,
  reducers: {
    sessionLocked: (): AuthState => ({ status: "locked", tokens: null })
  },
  extraReducers: (builder) =>
    builder
      .addCase(tokensReceived, (_state, { payload: { accessToken, refreshToken } }) => ({
        status: "signedIn",
        tokens: { accessToken, refreshToken }
      }))
      .addCase(signedOut, (_state, { payload }) => ({ status: "signedOut", tokens: null, ...payload })),
  selectors: {
    selectAuthStatus: (state) => state.status,
    selectIsSessionExpired: (state) => state.isSessionExpired ?? false
  }
});

export const { sessionLocked } = authSlice.actions;
export const { selectAuthStatus, selectIsSessionExpired } = authSlice.selectors;
