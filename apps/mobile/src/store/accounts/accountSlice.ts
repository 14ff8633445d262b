import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { User } from "@rueda/shared/schemas/accounts";

import { userReceived } from "../../api/accountsApi";

/** A feature that the app proposes once after each sign-in. */
export type FeaturePrompt = "biometrics" | "notifications" | "newEvents";

interface AccountState {
  user: User | null;
  answeredOffers: FeaturePrompt[];
  /** Chosen per phone, and never sent to the server. */
  isBiometricUnlockEnabled: boolean;
}

const initialState: AccountState = { user: null, answeredOffers: [], isBiometricUnlockEnabled: false };

export const accountSlice = createSlice({
  name: "account",
  initialState,
  reducers: {
    biometricUnlockChanged(state, action: PayloadAction<boolean>) {
      state.isBiometricUnlockEnabled = action.payload;
    },
    featurePromptAnswered(state, action: PayloadAction<FeaturePrompt>) {
      if (!state.answeredOffers.includes(action.payload)) state.answeredOffers.push(action.payload);
    }
  },
  extraReducers: (builder) =>
    builder.addCase(userReceived, (state, action) => {
      state.user = action.payload;
    }),
  selectors: {
    selectUser: (state) => state.user,
    selectIsBiometricUnlockEnabled: (state) => state.isBiometricUnlockEnabled,
    selectIsFeaturePromptAnswered: (state, prompt: FeaturePrompt) => state.answeredOffers.includes(prompt)
  }
});

export const { biometricUnlockChanged, featurePromptAnswered } = accountSlice.actions;
export const { selectUser, selectIsBiometricUnlockEnabled, selectIsFeaturePromptAnswered } =
  accountSlice.selectors;
