import type { Language } from "@rueda/shared/schemas/fields";
import type { Translation } from "@rueda/shared/schemas/translations";

export interface TranslationRequest {
  text: string;
  /** A language code. Without it, the translator detects the language. */
  source?: string;
  target: Language;
}

export interface Translator {
  /** A text whose language cannot be detected is returned unchanged, with `target` as its `source`. */
  translateText(request: TranslationRequest): Promise<Translation>;
}
