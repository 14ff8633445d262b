import { z } from "zod";

import { idSchema, languageSchema } from "./fields.ts";

/** The body of `POST /announcements/:id/translation`. */
export const translationTargetSchema = z.object({ target: languageSchema });

export const announcementTranslationSchema = z.object({ title: z.string(), body: z.string() });
export type AnnouncementTranslation = z.infer<typeof announcementTranslationSchema>;

/** The body of `POST /translate`. */
export const translateRequestSchema = translationTargetSchema.extend({ messageId: idSchema });
export type TranslateRequest = z.infer<typeof translateRequestSchema>;

/** `text` is the original when the detected `source` is the target language. */
export const translationSchema = z.object({ text: z.string(), source: languageSchema });
export type Translation = z.infer<typeof translationSchema>;
