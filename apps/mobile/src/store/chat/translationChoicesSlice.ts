import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { TranslationLanguages } from "@rueda/shared/schemas/translations";

/** Null hides the message's translation. */
export type TranslationChoice = TranslationLanguages | null;

const initialState: Record<string, TranslationChoice> = {};

/** The languages that the user has chosen for single messages, by message id. */
export const translationChoicesSlice = createSlice({
  name: "chatTranslationChoices",
  initialState,
  reducers: {
    translationChosen(state, { payload }: PayloadAction<{ messageId: string; choice: TranslationChoice }>) {
      state[payload.messageId] = payload.choice;
    }
  },
  selectors: { selectTranslationChoices: (state) => state }
});

export const { translationChosen } = translationChoicesSlice.actions;
export const { selectTranslationChoices } = translationChoicesSlice.selectors;
