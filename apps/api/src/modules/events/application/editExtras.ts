import { randomUUID } from "node:crypto";

import type { Extra } from "@rueda/shared/schemas/events";
import type { CreateExtraRequest, UpdateExtraRequest } from "@rueda/shared/schemas/inventoryRequests";
import type { ExpectedVersionQuery } from "@rueda/shared/schemas/preconditions";
import { omit } from "es-toolkit";

import { runTransaction, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireSameRequest } from "../../../idempotency.ts";
import { requireExpectedVersion } from "../../../preconditions.ts";
import { resolveExtraStock } from "../domain/resolveExtraStock.ts";
import { requireEvent } from "../infrastructure/eventRepository.ts";
import { deleteExtraRow, insertExtra, lockExtra, updateExtraRow } from "../infrastructure/extraRepository.ts";
import { saveExtraStock } from "../infrastructure/stockRepository.ts";
import { throwDeletionError } from "./throwDeletionError.ts";

export function createExtra(
  { database }: Dependencies,
  { id = randomUUID(), ...request }: CreateExtraRequest & { eventId: string }
): Promise<Extra> {
  // A repeat is compared without the stock, which sales may have changed since the first request.
  const fields = omit(request, ["stock", "sizeStocks"]);
  return runTransaction(database, async (transaction) => {
    await requireEvent(transaction, fields.eventId);
    const stock = resolveExtraStock({ sizes: [], stock: 0, sizeStocks: null }, request, new Map());
    await insertExtra(transaction, { ...fields, id }, stock);
    const extra = await lockExtra(transaction, id);
    requireSameRequest(extra, fields);
    return extra;
  });
}

/** `soldBySize` counts the units in active bookings, and was read under the extra's lock. */
export async function updateExtra(
  transaction: Transaction,
  lockedExtra: Extra,
  { expectedVersion, ...changes }: UpdateExtraRequest,
  soldBySize: Map<string, number>
): Promise<Extra> {
  const { id, version } = lockedExtra;
  requireExpectedVersion(version, expectedVersion);
  await saveExtraStock(transaction, id, resolveExtraStock(lockedExtra, changes, soldBySize));
  await updateExtraRow(transaction, id, { ...omit(changes, ["stock", "sizeStocks"]), version: version + 1 });
  return lockExtra(transaction, id);
}

export function deleteExtra(
  { database }: Dependencies,
  { extraId, expectedVersion }: ExpectedVersionQuery & { extraId: string }
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const extra = await deleteExtraRow(transaction, extraId).catch((error) =>
      throwDeletionError(error, extraId)
    );
    if (extra) requireExpectedVersion(extra.version, expectedVersion);
  });
}
