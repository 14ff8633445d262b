import type { Language } from "@rueda/shared/schemas/fields";
import type { Translation } from "@rueda/shared/schemas/translations";

import { AppError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import type { TranslationRequest } from "../../../ports/translator.ts";
import { detectLanguage } from "../infrastructure/detectLanguage.ts";
import type { TranslationKey } from "../infrastructure/tables.ts";
import { findTranslation, insertTranslation } from "../infrastructure/translationRepository.ts";

interface TranslationInput extends TranslationKey {
  text: string;
  /** Used when the language of `text` cannot be detected. */
  fallbackSource: Language;
}

/** Translates each text once per language. The caller authorizes the request. */
export class TranslationCache {
  readonly #dependencies: Dependencies;
  readonly #pendingTranslations = new Map<string, Promise<Translation>>();

  constructor(dependencies: Dependencies) {
    this.#dependencies = dependencies;
  }

  /** Concurrent calls for one translation share one lookup and one call to the translator. */
  getTranslation(input: TranslationInput): Promise<Translation> {
    const key = `${input.recordId}:${input.field}:${input.target}`;
    const translation =
      this.#pendingTranslations.get(key) ??
      this.#loadTranslation(input).finally(() => this.#pendingTranslations.delete(key));
    this.#pendingTranslations.set(key, translation);
    return translation;
  }

  async #loadTranslation({ text, fallbackSource, ...key }: TranslationInput): Promise<Translation> {
    const { database } = this.#dependencies;
    const storedTranslation = await findTranslation(database, key);
    if (storedTranslation) return storedTranslation;

    const hasLetters = /\p{L}/u.test(text);
    const source = hasLetters ? ((await detectLanguage(text)) ?? fallbackSource) : key.target;
    if (source === key.target) return { text, source };

    const translation = { text: await this.#callTranslator({ text, source, target: key.target }), source };
    await insertTranslation(database, { ...key, ...translation });
    return translation;
  }

  async #callTranslator(request: TranslationRequest): Promise<string> {
    const { translator, logger } = this.#dependencies;
    if (!translator) throw new AppError("FEATURE_UNAVAILABLE", "no translator is configured");
    try {
      return await translator.translateText(request);
    } catch (error) {
      logger.warn({ err: error }, "translation failed");
      throw new AppError(
        "TRANSLATOR_UNAVAILABLE",
        `translation from ${request.source} to ${request.target} failed`
      );
    }
  }
}
