import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { User } from "@rueda/shared/schemas/accounts";

import { userReceived } from "../../api/accountsApi";

/** A feature that the app proposes once after each sign-in. */
export type FeaturePrompt = "biometrics" | "notifications";

interface AccountState {
  user: User | null;
  answeredOffers: FeaturePrompt[];
}

const initialState: AccountState = { user: null, answeredOffers: [] };

export const accountSlice = createSlice({
  name: "account",
  initialState,
  reducers: {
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
    selectIsFeaturePromptAnswered: (state, prompt: FeaturePrompt) => state.answeredOffers.includes(prompt)
  }
});

export const { featurePromptAnswered } = accountSlice.actions;
export const { selectUser, selectIsFeaturePromptAnswered } = accountSlice.selectors;
