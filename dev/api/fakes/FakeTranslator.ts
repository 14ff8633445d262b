import type { TranslationRequest, Translator } from "@rueda/api/ports/translator";
import { languages } from "@rueda/shared/schemas/fields";
import type { Translation } from "@rueda/shared/schemas/translations";

import { chatPhrases } from "../seed/chatPhrases.ts";

/** Translates the seeded messages. Any other text is detected as English and marked as untranslated. */
export class FakeTranslator implements Translator {
  async translateText({ text, target, ...request }: TranslationRequest): Promise<Translation> {
    const phrase = Object.values(chatPhrases).find((texts) => Object.values(texts).includes(text));
    const source = request.source ?? languages.find((language) => phrase?.[language] === text) ?? "en";
    if (source === target) return { text, source };
    return { text: phrase?.[target] ?? `[not translated to ${target}] ${text}`, source };
  }
}
