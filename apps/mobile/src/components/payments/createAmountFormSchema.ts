import { typedAmountSchema } from "@rueda/shared/rules/money";
import { findPaymentAmountError } from "@rueda/shared/rules/payments";
import { noteSchema } from "@rueda/shared/schemas/fields";
import { z } from "zod";

/** Outputs undefined for a blank field. */
export const optionalNoteSchema = z
  .string()
  .transform((text) => text.trim() || undefined)
  .pipe(noteSchema.optional());

/** Validates a typed payment amount with the same rule as the server. */
export function createAmountFormSchema(outstandingCents: number, minimumCents?: number) {
  return z.object({
    amountCents: typedAmountSchema.superRefine((amountCents, context) => {
      const error = findPaymentAmountError(amountCents, outstandingCents, minimumCents);
      if (!error) return;
      context.addIssue({
        code: "custom",
        message: error.message,
        params: { code: error.code, ...error.details }
      });
    })
  });
}
