import { typedAmountSchema } from "@rueda/shared/rules/money";
import { extraRequestSchema, roomOptionRequestSchema } from "@rueda/shared/schemas/inventoryRequests";
import { priceCentsSchema } from "@rueda/shared/schemas/fields";
import { compact, uniq } from "es-toolkit";
import type { Control } from "react-hook-form";
import { z } from "zod";

/** Spaces and slashes do not separate, because "One size" and "S/M" are sizes. */
export function parseSizes(text: string): string[] {
  return uniq(compact(text.split(/[,;]/).map((size) => size.trim())));
}

const typedPriceSchema = typedAmountSchema.pipe(priceCentsSchema);
const priceStepsSchema = roomOptionRequestSchema.shape.priceSteps.unwrap();

export const roomOptionFormSchema = roomOptionRequestSchema.extend({
  name: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(roomOptionRequestSchema.shape.name.unwrap()),
  priceCents: typedPriceSchema,
  priceSteps: z
    .array(priceStepsSchema.element.extend({ priceCents: typedPriceSchema }))
    .pipe(priceStepsSchema)
});
export type RoomOptionFormValues = z.output<typeof roomOptionFormSchema>;
export type RoomOptionControl = Control<z.input<typeof roomOptionFormSchema>, unknown, RoomOptionFormValues>;

/** Reports an invalid size on the text field, which cannot show the error of an array element. */
const typedSizesSchema = z
  .string()
  .transform(parseSizes)
  .refine((sizes) => extraRequestSchema.shape.sizes.safeParse(sizes).success, {
    params: { code: "SIZES_INVALID" }
  })
  .pipe(extraRequestSchema.shape.sizes);

const sharedStockFormSchema = extraRequestSchema.extend({
  priceCents: typedPriceSchema,
  sizes: typedSizesSchema,
  hasSizeStocks: z.literal(false),
  /** Only the sizes whose stock was typed, so that a save never undoes a sale in another size. */
  sizeStocks: extraRequestSchema.shape.sizeStocks.unwrap().unwrap()
});

export const extraFormSchema = z.discriminatedUnion("hasSizeStocks", [
  sharedStockFormSchema,
  sharedStockFormSchema.extend({
    hasSizeStocks: z.literal(true),
    sizes: z
      .string()
      .refine((text) => parseSizes(text).length > 0)
      .pipe(typedSizesSchema),
    // This field is hidden, and the server ignores its value.
    stock: extraRequestSchema.shape.stock.catch(0)
  })
]);
export type ExtraFormValues = z.output<typeof extraFormSchema>;
export type ExtraControl = Control<z.input<typeof extraFormSchema>, unknown, ExtraFormValues>;
