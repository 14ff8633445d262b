import { randomUUID } from "node:crypto";

import type { DuplicateEventRequest, EventDetail } from "@rueda/shared/schemas/events";

import { runTransaction, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { createIdempotencyError, requireSameRequest } from "../../../idempotency.ts";
import { copyBusRoutes } from "../../bus/index.ts";
import { copyDiscountCodes } from "../../discountCodes/index.ts";
import { copyEvent, requireEvent, type EventCopy } from "../../events/index.ts";
import { copyQuestions } from "../../questions/index.ts";
import { loadEventDetail } from "./loadEventDetail.ts";

async function copyModuleRows(transaction: Transaction, copy: EventCopy): Promise<void> {
  await copyBusRoutes(transaction, copy);
  await copyDiscountCodes(transaction, copy);
  await copyQuestions(transaction, copy);
}

/** Creates the next edition as a draft, with everything that the source offers and nothing sold. */
export function duplicateEvent(
  { database, clock }: Dependencies,
  { id = randomUUID(), eventId, ...fields }: DuplicateEventRequest & { eventId: string }
): Promise<EventDetail> {
  return runTransaction(database, async (transaction) => {
    if (id === eventId) throw createIdempotencyError(id);
    const copy = await copyEvent(transaction, await requireEvent(transaction, eventId), { ...fields, id });
    if (copy) await copyModuleRows(transaction, copy);

    const event = await requireEvent(transaction, id);
    requireSameRequest(event, fields);
    return loadEventDetail(transaction, event, { now: clock.now(), isStaff: true });
  });
}
