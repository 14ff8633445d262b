import type { CashHandover, CashHandoverRequest } from "@rueda/shared/schemas/cashLedger";

import { AppError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { createIdempotencyError, requireSameRequest } from "../../../idempotency.ts";
import { lockEvent } from "../../events/index.ts";
import { requireExpectedHeld } from "../domain/balancePreconditions.ts";
import { findHandover, insertHandover } from "../infrastructure/cashHandoverRepository.ts";
import { requireCashAccount, type CashAccountInput } from "./readCashLedger.ts";

export function recordCashHandover(
  { database, clock }: Dependencies,
  input: CashAccountInput & CashHandoverRequest
): Promise<CashHandover> {
  const { user, eventId, collaboratorId, id, amountCents, note, expectedHeldCents } = input;
  const request = { id, eventId, collaboratorId, amountCents, note: note ?? null, receivedBy: user.id };

  return runTransaction(database, async (transaction) => {
    // Serialises the event's handovers, so that two staff members cannot both record the same cash.
    await lockEvent(transaction, eventId);
    const storedHandover = await findHandover(transaction, id);
    if (storedHandover) {
      requireSameRequest(storedHandover, request);
      return storedHandover;
    }

    const { heldCents } = await requireCashAccount(transaction, eventId, collaboratorId);
    requireExpectedHeld(heldCents, expectedHeldCents);
    if (amountCents > heldCents) {
      throw new AppError(
        "AMOUNT_ABOVE_CASH_HELD",
        `amountCents ${amountCents} exceeds heldCents ${heldCents}`,
        { heldCents }
      );
    }
    const handover = await insertHandover(transaction, { ...request, createdAt: clock.now().toISOString() });
    if (!handover) throw createIdempotencyError(id);
    return { ...handover, receiverName: user.name };
  });
}
