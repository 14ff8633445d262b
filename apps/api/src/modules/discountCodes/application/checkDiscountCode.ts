import { getLocalDate } from "@rueda/shared/rules/eventTime";
import type { User } from "@rueda/shared/schemas/accounts";
import type { DiscountCode, DiscountCodeOffer } from "@rueda/shared/schemas/discountCodes";

import { AppError, createNotFoundError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { throttleGuess, type ClientInput } from "../../accounts/index.ts";
import { requireEvent, type EventRow } from "../../events/index.ts";
import { findEnabledCode } from "../infrastructure/discountCodeRepository.ts";

interface CodeGuess extends ClientInput {
  user: User;
  code: string;
}

export function createCodeExhaustedError(codeId: string): AppError {
  return new AppError("DISCOUNT_CODE_EXHAUSTED", `discount code ${codeId} would exceed its maxUses`);
}

/** Counts an unknown code as a wrong guess, on its own connection. Call it outside a transaction. */
export async function requireUsableCode(
  dependencies: Dependencies,
  event: EventRow,
  { user, clientAddress, code }: CodeGuess
): Promise<DiscountCode> {
  const discountCode = await throttleGuess(
    dependencies,
    { kind: "discountCode", userId: user.id, clientAddress },
    () => findEnabledCode(dependencies.database, event.id, code)
  );
  if (!discountCode)
    throw new AppError("DISCOUNT_CODE_INVALID", `event ${event.id} has no such enabled code`);

  const { id, expiryDate, maxUses, usedCount } = discountCode;
  if (expiryDate !== null && expiryDate < getLocalDate(dependencies.clock.now(), event.timeZone)) {
    throw new AppError("DISCOUNT_CODE_EXPIRED", `expiryDate ${expiryDate} of discount code ${id} has passed`);
  }
  if (usedCount === maxUses) throw createCodeExhaustedError(id);
  return discountCode;
}

/** Reserves no use: the booking checks the code again. */
export async function checkDiscountCode(
  dependencies: Dependencies,
  { eventId, ...guess }: CodeGuess & { eventId: string }
): Promise<DiscountCodeOffer> {
  const event = await requireEvent(dependencies.database, eventId);
  if (event.publicationStatus === "draft") throw createNotFoundError("event", eventId);
  const { code, percent, amountCents, roomOptionIds, maxUses, usedCount } = await requireUsableCode(
    dependencies,
    event,
    guess
  );
  return {
    code,
    percent,
    amountCents,
    roomOptionIds,
    remainingUses: maxUses === null ? null : maxUses - usedCount
  };
}
