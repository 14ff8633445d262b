import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { User } from "@rueda/shared/schemas/accounts";

/** A feature that the app proposes once after each sign-in. */
export type Offer = "biometrics" | "notifications";

interface AccountState {
  user: User | null;
  answeredOffers: Offer[];
}

const initialState: AccountState = { user: null, answeredOffers: [] };

export const accountSlice = createSlice({
  name: "account",
  initialState,
  reducers: {
    userReceived(state, action: PayloadAction<User>) {
      state.user = action.payload;
    },
    offerAnswered(state, action: PayloadAction<Offer>) {
      if (!state.answeredOffers.includes(action.payload)) state.answeredOffers.push(action.payload);
    }
  },
  selectors: {
    selectUser: (state) => state.user,
    selectIsOfferAnswered: (state, offer: Offer) => state.answeredOffers.includes(offer)
  }
});

export const { userReceived, offerAnswered } = accountSlice.actions;
export const { selectUser, selectIsOfferAnswered } = accountSlice.selectors;
