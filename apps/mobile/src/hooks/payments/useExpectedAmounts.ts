import { mapValues } from "es-toolkit";
import { useState } from "react";
import { z } from "zod";

const amountConflictSchema = z.object({
  code: z.enum(["BALANCE_CHANGED", "REFUND_DUE_CHANGED", "CASH_HELD_CHANGED"]),
  details: z.record(z.string(), z.int())
});

/**
 * Keeps `amounts` as they were when the form opened, for its precondition. They do not follow a refetch:
 * the user would then confirm an entry that a colleague has just recorded.
 */
export function useExpectedAmounts<Name extends string>(amounts: Record<Name, number>) {
  const [expectedAmounts, setExpectedAmounts] = useState(amounts);

  /** Adopts the amounts that a conflict reports, and rethrows `error`, whose text shows them to the user. */
  function handleConflict(error: unknown): never {
    const details = amountConflictSchema.safeParse(error).data?.details;
    if (details) setExpectedAmounts(mapValues(expectedAmounts, (cents, name) => details[name] ?? cents));
    throw error;
  }

  return { expectedAmounts, handleConflict };
}
