import type { User } from "@rueda/shared/schemas/accounts";
import type { CashHandover } from "@rueda/shared/schemas/cashLedger";

import { createNotFoundError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { findHandover, markHandoverVoided } from "../infrastructure/cashHandoverRepository.ts";

/** The handover stays in the list that both sides see, and its amount counts as held again. */
export async function voidCashHandover(
  { database, clock }: Dependencies,
  { user, handoverId }: { user: User; handoverId: string }
): Promise<CashHandover> {
  await markHandoverVoided(database, handoverId, { voidedBy: user.id, voidedAt: clock.now().toISOString() });
  const handover = await findHandover(database, handoverId);
  if (!handover) throw createNotFoundError("cash handover", handoverId);
  return handover;
}
