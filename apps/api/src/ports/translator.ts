import type { Language } from "@rueda/shared/schemas/fields";

export interface TranslationRequest {
  text: string;
  source: Language;
  target: Language;
}

export interface Translator {
  translateText(request: TranslationRequest): Promise<string>;
}
