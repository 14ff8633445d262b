import { parsePhoneNumberFromString } from "libphonenumber-js";
import { z } from "zod";

import type { FieldErrorCode } from "../errors.ts";
import { DEFAULT_PAGE_SIZE, MAX_AMOUNT_CENTS, MAX_PAGE_SIZE, MAX_PRICE_CENTS } from "../limits.ts";

/** The country of a phone number that is typed without a country calling code. */
const DEFAULT_PHONE_COUNTRY = "ES";

/** Options for a custom Zod issue. The app selects its text by `code`. */
export function createFieldIssue(code: FieldErrorCode, message: string) {
  return { message, params: { code } };
}

/** A string that PostgreSQL can store: no NUL and no unpaired surrogate. */
export const storableStringSchema = z
  .string()
  .refine(
    (text) => !/[\0\uD800-\uDFFF]/u.test(text),
    createFieldIssue("TEXT_INVALID", "must not contain NUL or an unpaired surrogate")
  );

/** Trimmed text of at most `maxLength` characters. Add `.min(1)` to require it. */
export function createTextSchema(maxLength: number) {
  return storableStringSchema.trim().max(maxLength);
}

/** An empty text is stored as null. */
export function createOptionalTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .transform((text) => text || null)
    .nullish();
}

/** Control characters, and the Hangul and Braille characters that are drawn as a space. */
const BLANK_CHARACTERS = /[\s\p{Cc}\u115F\u1160\u2800\u3164\uFFA0]+/gu;
/** Excludes the joiners and variation selectors, which emoji and some scripts need. */
const ZERO_WIDTH_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u206F]/g;
const VISIBLE_CHARACTER = /[\p{L}\p{N}\p{P}\p{S}]/u;

function removeInvisibleCharacters(text: string): string {
  const cleanedText = text.replace(ZERO_WIDTH_CHARACTERS, "").replace(BLANK_CHARACTERS, " ");
  return VISIBLE_CHARACTER.test(cleanedText) ? cleanedText : "";
}

/** A required name on one line, without the invisible characters that pasted text can carry. */
export function createNameSchema(maxLength: number) {
  return storableStringSchema.overwrite(removeInvisibleCharacters).trim().min(1).max(maxLength);
}

const isSupportedYear = (isoText: string) => isoText.startsWith("20");
const yearIssue = createFieldIssue("DATE_OUT_OF_RANGE", "year must be between 2000 and 2099");

export const idSchema = z.uuid().toLowerCase();
export const dateSchema = z.iso.date().refine(isSupportedYear, yearIssue);
export const instantSchema = z.iso
  .datetime({ offset: true })
  // The UTC year counts, because the instant is stored and returned in UTC.
  .refine((isoText) => isSupportedYear(new Date(isoText).toJSON() ?? isoText), yearIssue);
export const priceCentsSchema = z.int().min(0).max(MAX_PRICE_CENTS);
export const amountCentsSchema = z.int().min(1).max(MAX_AMOUNT_CENTS);
export const noteSchema = createTextSchema(500).min(1);
export const photoUrlSchema = z.string().regex(/^\/photos\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

export const languages = ["es", "en", "fr", "de", "it", "pt"] as const;
export const languageSchema = z.enum(languages);
export type Language = z.infer<typeof languageSchema>;

/** Accepts a phone number as typed and outputs E.164. */
export const phoneSchema = z
  .string()
  .max(40)
  .transform((text, context) => {
    const phoneNumber = parsePhoneNumberFromString(text.normalize("NFKC"), DEFAULT_PHONE_COUNTRY);
    if (phoneNumber?.isPossible()) return String(phoneNumber.number);
    context.addIssue({
      code: "custom",
      ...createFieldIssue("PHONE_INVALID", "must be a phone number, with its country code outside Spain")
    });
    return z.NEVER;
  });

export const idParamsSchema = z.object({ id: idSchema });

/** Keyset paging. `cursor` is the previous page's `nextCursor`. */
export const pageQuerySchema = z.object({
  // An empty parameter is coerced to 0, which no page returns as its `nextCursor`.
  cursor: z.coerce
    .number()
    .int()
    .min(0)
    .transform((cursor) => cursor || undefined)
    .optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE)
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const searchQuerySchema = pageQuerySchema.extend({ query: createTextSchema(100).optional() });
