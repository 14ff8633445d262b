import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { AuthResult } from "@rueda/shared/schemas/accounts";

export type AuthTokens = Omit<AuthResult, "user">;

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
    tokensReceived: (_state, { payload }: PayloadAction<AuthTokens>): AuthState => ({
      status: "signedIn",
      tokens: { accessToken: payload.accessToken, refreshToken: payload.refreshToken }
    }),
    sessionLocked: (): AuthState => ({ status: "locked", tokens: null }),
    signedOut: (_state, { payload }: PayloadAction<{ isSessionExpired: true } | undefined>): AuthState => ({
      status: "signedOut",
      tokens: null,
      ...payload
    })
  },
  selectors: {
    selectAuthStatus: (state) => state.status,
    selectIsSessionExpired: (state) => state.isSessionExpired ?? false,
    selectAccessToken: (state) => state.tokens?.accessToken,
    selectRefreshToken: (state) => state.tokens?.refreshToken
  }
});

export const { tokensReceived, sessionLocked, signedOut } = authSlice.actions;
export const { selectAuthStatus, selectIsSessionExpired, selectAccessToken, selectRefreshToken } =
  authSlice.selectors;
