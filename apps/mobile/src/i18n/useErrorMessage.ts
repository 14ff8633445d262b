import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { translateError } from "./translateError";

/** Returns `getErrorMessage(error)`, which translates an API error into the current language. */
export function useErrorMessage() {
  const { language } = useTranslation().i18n;
  return useCallback((error: unknown) => translateError(error, language), [language]);
}
