import { typedAmountSchema } from "@rueda/shared/rules/money";
import { discountCodeFieldsSchema } from "@rueda/shared/schemas/discountCodes";
import { priceCentsSchema } from "@rueda/shared/schemas/fields";
import type { Control } from "react-hook-form";
import { z } from "zod";

export const discountKinds = ["percent", "amount", "none"] as const;

/** A field that the chosen `discountKind` hides is cleared, whatever was typed in it. */
const hiddenFieldSchema = z
  .unknown()
  .optional()
  .transform(() => null);

const noDiscountSchema = discountCodeFieldsSchema.extend({
  discountKind: z.literal("none"),
  percent: hiddenFieldSchema,
  amountCents: hiddenFieldSchema
});

export const codeFormSchema = z.discriminatedUnion("discountKind", [
  noDiscountSchema,
  noDiscountSchema.extend({
    discountKind: z.literal("percent"),
    percent: discountCodeFieldsSchema.shape.percent.unwrap().unwrap().min(1)
  }),
  noDiscountSchema.extend({
    discountKind: z.literal("amount"),
    amountCents: typedAmountSchema.pipe(priceCentsSchema.min(1))
  })
]);
export type CodeFormValues = z.output<typeof codeFormSchema>;
export type CodeControl = Control<z.input<typeof codeFormSchema>, unknown, CodeFormValues>;
