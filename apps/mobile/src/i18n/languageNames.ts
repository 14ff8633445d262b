/** Each language's name in that language, for language choosers. */
export const languageNames = {
  es: "Español",
  en: "English",
  fr: "Français",
  de: "Deutsch",
  it: "Italiano",
  pt: "Português"
};
