import type { User } from "@rueda/shared/schemas/accounts";
import type { CashHandover, VoidHandoverRequest } from "@rueda/shared/schemas/cashLedger";

import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { lockEvent } from "../../events/index.ts";
import { requireExpectedHeld } from "../domain/balancePreconditions.ts";
import { markHandoverVoided, requireHandover } from "../infrastructure/cashHandoverRepository.ts";
import { requireCashAccount } from "./readCashLedger.ts";

/** The handover stays in the list that both sides see, and its amount counts as held again. */
export async function voidCashHandover(
  { database, clock }: Dependencies,
  { user, handoverId, expectedHeldCents }: VoidHandoverRequest & { user: User; handoverId: string }
): Promise<CashHandover> {
  const { eventId, collaboratorId } = await requireHandover(database, handoverId);

  return runTransaction(database, async (transaction) => {
    await lockEvent(transaction, eventId);
    const handover = await requireHandover(transaction, handoverId);
    if (handover.voidedAt) return handover;

    const { heldCents } = await requireCashAccount(transaction, eventId, collaboratorId);
    requireExpectedHeld(heldCents, expectedHeldCents);
    const changes = { voidedBy: user.id, voidedAt: clock.now().toISOString() };
    await markHandoverVoided(transaction, handoverId, changes);
    return { ...handover, ...changes };
  });
}
