import type { Language } from "@rueda/shared/schemas/fields";
import type { Translation } from "@rueda/shared/schemas/translations";

import { AppError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import type { TranslationRequest } from "../../../ports/translator.ts";
import { createWorkQueue } from "../../../workQueue.ts";
import type { TranslationKey } from "../infrastructure/tables.ts";
import { findTranslation, upsertTranslation } from "../infrastructure/translationRepository.ts";

export const TRANSLATOR_QUEUE_OPTIONS = { name: "translator", concurrency: 8, maxWaitingCount: 100 };

type CachedRequest = TranslationKey & TranslationRequest;

interface TranslationInput extends CachedRequest {
  /** The source language to try when detection gives the target language. */
  fallbackSource?: Language;
}

/** Translates each text once per pair of languages. The caller authorizes the request. */
export class TranslationCache {
  readonly #dependencies: Dependencies;
  readonly #pendingTranslations = new Map<string, Promise<Translation>>();
  readonly #runInQueue = createWorkQueue(TRANSLATOR_QUEUE_OPTIONS);

  constructor(dependencies: Dependencies) {
    this.#dependencies = dependencies;
  }

  async getTranslation({ fallbackSource, ...request }: TranslationInput): Promise<Translation> {
    const { text, source, target } = request;
    const hasLetters = /\p{L}/u.test(text);
    if (!hasLetters || source === target) return { text, source: target };

    const translation = await this.#loadTranslationOnce(request);
    if (translation.source !== target || !fallbackSource || fallbackSource === target) return translation;

    // Detection is unreliable for short texts: "Tu es où ?" is detected as Spanish.
    const fallbackTranslation = await this.#loadTranslationOnce({ ...request, source: fallbackSource });
    return fallbackTranslation.text === text ? translation : fallbackTranslation;
  }

  /** Concurrent calls for one translation share one lookup and one call to the translator. */
  #loadTranslationOnce(request: CachedRequest): Promise<Translation> {
    const key = [request.recordId, request.field, request.target, request.source].join(":");
    const translation =
      this.#pendingTranslations.get(key) ??
      this.#loadTranslation(request).finally(() => this.#pendingTranslations.delete(key));
    this.#pendingTranslations.set(key, translation);
    return translation;
  }

  async #loadTranslation({ text, source, ...key }: CachedRequest): Promise<Translation> {
    const { database } = this.#dependencies;
    const storedTranslation = await findTranslation(database, key, source);
    if (storedTranslation) return storedTranslation;

    const translation = await this.#callTranslator({ text, source, target: key.target });
    await upsertTranslation(database, { ...key, ...translation, isDetected: source === undefined });
    return translation;
  }

  async #callTranslator(request: TranslationRequest): Promise<Translation> {
    const { translator, logger } = this.#dependencies;
    if (!translator) throw new AppError("FEATURE_UNAVAILABLE", "no translator is configured");
    try {
      return await this.#runInQueue(() => translator.translateText(request));
    } catch (error) {
      if (error instanceof AppError) throw error;
      logger.warn({ err: error }, "translation failed");
      throw new AppError("TRANSLATOR_UNAVAILABLE", `translation to ${request.target} failed`);
    }
  }
}
