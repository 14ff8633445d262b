import type { TranslationRequest, Translator } from "@rueda/api/ports/translator";

export class FakeTranslator implements Translator {
  async translateText({ text, target }: TranslationRequest): Promise<string> {
    return `[not translated to ${target}] ${text}`;
  }
}
