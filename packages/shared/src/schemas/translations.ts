import { z } from "zod";

import { idSchema, languageSchema } from "./fields.ts";

/** The body of `POST /announcements/:id/translation`. Without `source`, the translator detects it. */
export const translationLanguagesSchema = z.object({
  target: languageSchema,
  source: languageSchema.optional()
});
export type TranslationLanguages = z.infer<typeof translationLanguagesSchema>;

export const announcementTranslationSchema = z.object({ title: z.string(), body: z.string() });
export type AnnouncementTranslation = z.infer<typeof announcementTranslationSchema>;

/** The body of `POST /translate`. */
export const translateRequestSchema = translationLanguagesSchema.extend({
  messageId: idSchema,
  /** True when the reader did not ask for this message, so that a detected `target` is accepted. */
  isAutomatic: z.boolean().optional()
});
export type TranslateRequest = z.infer<typeof translateRequestSchema>;

/** `source` is any language code. `text` is the original when `source` is the target language. */
export const translationSchema = z.object({ text: z.string(), source: z.string() });
export type Translation = z.infer<typeof translationSchema>;
