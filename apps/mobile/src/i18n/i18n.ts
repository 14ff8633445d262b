import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { resources } from "./resources";

const fallbackLanguage = "en";

export function getDeviceLanguage(): string {
  const locale = getLocales().find(({ languageCode }) => languageCode && languageCode in resources);
  return locale?.languageCode ?? fallbackLanguage;
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLanguage(),
  fallbackLng: fallbackLanguage,
  defaultNS: "common",
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false }
});
