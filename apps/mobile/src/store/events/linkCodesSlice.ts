import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

const initialState: Partial<Record<string, string>> = {};

/** By event id, the discount code of the last link that had one. It outlives navigation and sign-up. */
export const linkCodesSlice = createSlice({
  name: "linkCodes",
  initialState,
  reducers: {
    linkCodeReceived(state, { payload }: PayloadAction<{ eventId: string; code: string }>) {
      state[payload.eventId] = payload.code;
    }
  },
  selectors: { selectLinkCode: (state, eventId: string) => state[eventId] }
});

export const { linkCodeReceived } = linkCodesSlice.actions;
export const { selectLinkCode } = linkCodesSlice.selectors;
