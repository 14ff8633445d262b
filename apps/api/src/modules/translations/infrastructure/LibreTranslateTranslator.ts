import { storableStringSchema } from "@rueda/shared/schemas/fields";
import type { Translation } from "@rueda/shared/schemas/translations";
import { z } from "zod";

import type { TranslationRequest, Translator } from "../../../ports/translator.ts";

/** Shorter than the app's request timeout, so that the app receives the server's error. */
const DEFAULT_TIMEOUT_MS = 10_000;

const responseSchema = z.object({
  translatedText: storableStringSchema.min(1),
  detectedLanguage: z.object({ language: storableStringSchema.min(1), confidence: z.number() }).optional()
});

export interface LibreTranslateOptions {
  url: string;
  apiKey?: string;
  timeoutMs?: number;
}

export class LibreTranslateTranslator implements Translator {
  readonly #options: LibreTranslateOptions;

  constructor(options: LibreTranslateOptions) {
    this.#options = options;
  }

  async translateText({ text, source, target }: TranslationRequest): Promise<Translation> {
    const { url, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS } = this.#options;
    const response = await fetch(`${url.replace(/\/$/, "")}/translate`, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ q: text, source: source ?? "auto", target, format: "text", api_key: apiKey }),
      signal: AbortSignal.timeout(timeoutMs)
    });
    if (!response.ok) {
      throw new Error(`LibreTranslate responded with status ${response.status}: ${await response.text()}`);
    }

    const { translatedText, detectedLanguage } = responseSchema.parse(await response.json());
    if (source) return { text: translatedText, source };
    // LibreTranslate reports a failed detection as English with a confidence of 0.
    if (!detectedLanguage?.confidence) return { text, source: target };
    return { text: translatedText, source: detectedLanguage.language };
  }
}
