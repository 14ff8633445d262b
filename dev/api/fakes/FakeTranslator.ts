import type { TranslationRequest, Translator } from "@rueda/api/ports/translator";

import { chatPhrases } from "../seed/chatPhrases.ts";

/** Knows the seeded messages in every language, and marks any other text as untranslated. */
export class FakeTranslator implements Translator {
  async translateText({ text, target }: TranslationRequest): Promise<string> {
    const phrase = Object.values(chatPhrases).find((texts) => Object.values(texts).includes(text));
    return phrase?.[target] ?? `[not translated to ${target}] ${text}`;
  }
}
