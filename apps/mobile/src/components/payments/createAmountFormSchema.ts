import { findPaymentAmountError } from "@rueda/shared/rules/bookingBalance";
import { typedAmountSchema } from "@rueda/shared/rules/money";
import { z } from "zod";

/** Validates a typed payment amount with the same rule as the server. */
export function createAmountFormSchema(outstandingCents: number) {
  return z.object({
    amountCents: typedAmountSchema.superRefine((amountCents, context) => {
      const error = findPaymentAmountError(amountCents, outstandingCents);
      if (!error) return;
      context.addIssue({
        code: "custom",
        message: error.message,
        params: { code: error.code, ...error.details }
      });
    })
  });
}
