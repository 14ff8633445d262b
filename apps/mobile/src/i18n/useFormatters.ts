import { languageSchema } from "@rueda/shared/schemas/fields";
import { memoize } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { createFormatters } from "./createFormatters";
import { i18n } from "./i18n";

/** Memoised per language, because constructing an `Intl.NumberFormat` is slow on Hermes. */
export const getFormatters = memoize((language: string) =>
  createFormatters(languageSchema.parse(language), i18n.getFixedT(language))
);

export function useFormatters() {
  return getFormatters(useTranslation().i18n.language);
}
