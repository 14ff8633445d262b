import { createAction } from "@reduxjs/toolkit";
import type { AuthResult } from "@rueda/shared/schemas/accounts";
import type { Changes } from "@rueda/shared/schemas/changes";
import { REMEMBER_REHYDRATED } from "redux-remember";

import type { RootState } from "../../store/rootReducer";

// The actions and selectors that the client needs. The slices in `store/` hold their state.

export type AuthTokens = Omit<AuthResult, "user">;

export const tokensReceived = createAction<AuthTokens>("auth/tokensReceived");
export const signedOut = createAction<{ isSessionExpired: true } | undefined>("auth/signedOut");
export const changesReceived = createAction<Changes>("changes/received");
export const changesRequestFailed = createAction("changes/requestFailed");
export const busyRetryStarted = createAction("busyRetries/started");
export const busyRetryEnded = createAction("busyRetries/ended");
export const stateRehydrated = createAction<{ offlineCache: object }>(REMEMBER_REHYDRATED);

export const selectUserId = (state: RootState): string | undefined => state.account.user?.id;
export const selectAccessToken = (state: RootState): string | undefined => state.auth.tokens?.accessToken;
export const selectRefreshToken = (state: RootState): string | undefined => state.auth.tokens?.refreshToken;
export const selectChangeCursor = (state: RootState): string | null => state.changes.cursor;
export const selectApiUrl = (state: RootState): string => state.network.apiUrl;
export const selectIsOffline = (state: RootState): boolean => state.network.isOffline;
