import { typedAmountSchema } from "@rueda/shared/rules/money";
import { extraRequestSchema, roomOptionRequestSchema } from "@rueda/shared/schemas/events";
import { priceCentsSchema } from "@rueda/shared/schemas/fields";
import { compact, uniq } from "es-toolkit";
import { z } from "zod";

/** Spaces and slashes do not separate, because "One size" and "S/M" are sizes. */
export function parseSizes(text: string): string[] {
  return uniq(compact(text.split(/[,;]/).map((size) => size.trim())));
}

const typedPriceSchema = typedAmountSchema.pipe(priceCentsSchema);

export const roomOptionFormSchema = roomOptionRequestSchema.extend({ priceCents: typedPriceSchema });

/** Reports an invalid size on the text field, which cannot show the error of an array element. */
const typedSizesSchema = z
  .string()
  .transform(parseSizes)
  .refine((sizes) => extraRequestSchema.shape.sizes.safeParse(sizes).success, {
    params: { code: "SIZES_INVALID" }
  });

export const extraFormSchema = extraRequestSchema.extend({
  priceCents: typedPriceSchema,
  sizes: typedSizesSchema
});
