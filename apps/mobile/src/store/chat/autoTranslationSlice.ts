import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

const initialState: Record<string, boolean> = {};

/** Whether each channel's incoming messages are translated as they arrive. */
export const autoTranslationSlice = createSlice({
  name: "chatAutoTranslation",
  initialState,
  reducers: {
    autoTranslationSet(state, { payload }: PayloadAction<{ channel: string; isEnabled: boolean }>) {
      state[payload.channel] = payload.isEnabled;
    }
  },
  selectors: {
    selectIsAutoTranslated: (state, channel: string) => state[channel] ?? false
  }
});

export const { autoTranslationSet } = autoTranslationSlice.actions;
export const { selectIsAutoTranslated } = autoTranslationSlice.selectors;
