import { z } from "zod";

import { normalizeDiscountCode } from "../rules/discountCodes.ts";
import { dateSchema, idSchema, priceCentsSchema, storableStringSchema } from "./fields.ts";
import { expectedVersionField } from "./preconditions.ts";

/** Accepts a code in any case and with spaces, and outputs it as it is stored. */
export const discountCodeTextSchema = storableStringSchema.overwrite(normalizeDiscountCode).min(1).max(40);

/** At most one of `percent` and `amountCents` is set. A code with neither only records its referrer. */
export const discountTermsSchema = z.object({
  code: z.string(),
  percent: z.int().nullable(),
  amountCents: z.int().nullable()
});
export type DiscountTerms = z.infer<typeof discountTermsSchema>;

/** The options to which a code applies. An empty list means every option. */
const roomOptionIdsSchema = z.array(idSchema).max(100);

export const discountCodeSchema = discountTermsSchema.extend({
  id: idSchema,
  eventId: idSchema,
  roomOptionIds: roomOptionIdsSchema,
  /** The last day on which it is valid, in the event's time zone. */
  expiryDate: dateSchema.nullable(),
  maxUses: z.int().nullable(),
  /** The active bookings that have used it. */
  usedCount: z.int(),
  /** The referrer of those bookings. */
  collaboratorId: idSchema.nullable(),
  commissionPercent: z.int().nullable(),
  isEnabled: z.boolean(),
  /** Counts edits, not uses. */
  version: z.int()
});
export type DiscountCode = z.infer<typeof discountCodeSchema>;

const percentSchema = z.int().min(0).max(100);

export const discountCodeFieldsSchema = z.object({
  code: discountCodeTextSchema,
  percent: percentSchema.nullish(),
  amountCents: priceCentsSchema.nullish(),
  roomOptionIds: roomOptionIdsSchema.optional(),
  expiryDate: dateSchema.nullish(),
  maxUses: z.int().min(1).max(1_000_000).nullish(),
  collaboratorId: idSchema.nullish(),
  commissionPercent: percentSchema.nullish(),
  isEnabled: z.boolean().optional()
});

export const createDiscountCodeRequestSchema = discountCodeFieldsSchema.extend({ id: idSchema.optional() });
export type CreateDiscountCodeRequest = z.infer<typeof createDiscountCodeRequestSchema>;

/** A change applies to later bookings only. */
export const updateDiscountCodeRequestSchema = discountCodeFieldsSchema
  .partial()
  .extend(expectedVersionField);
export type UpdateDiscountCodeRequest = z.infer<typeof updateDiscountCodeRequestSchema>;

/** The body of `POST /events/:id/discount-code-checks`. */
export const checkDiscountCodeRequestSchema = z.object({ code: discountCodeTextSchema });

/** Its response: what the booking form needs to calculate the price. */
export const discountCodeOfferSchema = discountTermsSchema.extend({
  roomOptionIds: roomOptionIdsSchema,
  /** Null without a limit. Each person of a booking request is one use. */
  remainingUses: z.int().nullable()
});
export type DiscountCodeOffer = z.infer<typeof discountCodeOfferSchema>;
