import { typedAmountSchema } from "@rueda/shared/rules/money";
import { creditBookingSchema } from "@rueda/shared/schemas/bankStatements";
import { amountCentsSchema } from "@rueda/shared/schemas/fields";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";

const shareSchema = z.object({
  booking: creditBookingSchema,
  amountCents: typedAmountSchema.pipe(amountCentsSchema)
});

export const shareFormSchema = z.object({ shares: z.array(shareSchema).min(1) });
export type ShareForm = UseFormReturn<
  z.input<typeof shareFormSchema>,
  unknown,
  z.output<typeof shareFormSchema>
>;

/** The shares whose typed amount is valid so far. */
export function listValidShares(shares: z.input<typeof shareSchema>[]) {
  return shares.flatMap((share) => shareSchema.safeParse(share).data ?? []);
}
