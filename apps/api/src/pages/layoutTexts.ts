import type { Language } from "@rueda/shared/schemas/fields";

export const layoutTexts: Record<Language, { languageName: string; terms: string; privacy: string }> = {
  es: { languageName: "Español", terms: "Condiciones", privacy: "Aviso de privacidad" },
  en: { languageName: "English", terms: "Terms and conditions", privacy: "Privacy notice" },
  fr: { languageName: "Français", terms: "Conditions générales", privacy: "Confidentialité" },
  de: { languageName: "Deutsch", terms: "Bedingungen", privacy: "Datenschutz" },
  it: { languageName: "Italiano", terms: "Termini e condizioni", privacy: "Informativa sulla privacy" },
  pt: { languageName: "Português", terms: "Termos e condições", privacy: "Aviso de privacidade" }
};
