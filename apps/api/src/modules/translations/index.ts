export { TranslationCache } from "./application/TranslationCache.ts";
export { LibreTranslateTranslator } from "./infrastructure/LibreTranslateTranslator.ts";
export { translations } from "./infrastructure/tables.ts";
export { deleteTranslations } from "./infrastructure/translationRepository.ts";
