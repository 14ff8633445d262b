import type { ExtraSelection } from "@rueda/shared/schemas/bookings";
import { sumBy } from "es-toolkit";

import type { Transaction } from "../../../database/connection.ts";
import { createOutOfStockError, createRoomFullError } from "../domain/availabilityErrors.ts";
import { addSoldExtras, lockExtra } from "../infrastructure/extraRepository.ts";
import { addBookedBeds } from "../infrastructure/roomOptionRepository.ts";

/** One bed, some extras, or both. */
export interface InventoryItems {
  roomOptionId?: string;
  extras?: Pick<ExtraSelection, "extraId" | "qty">[];
}

interface CounterChange {
  id: string;
  delta: number;
}

/** Nets the changes per counter and sorts them by id, the lock order that prevents deadlocks. */
function mergeChanges(changes: CounterChange[]): CounterChange[] {
  return [...Map.groupBy(changes, (change) => change.id)]
    .map(([id, group]) => ({ id, delta: sumBy(group, (change) => change.delta) }))
    .filter((change) => change.delta !== 0)
    .sort((first, second) => (first.id < second.id ? -1 : 1));
}

function listBedChanges({ roomOptionId }: InventoryItems, sign: number): CounterChange[] {
  return roomOptionId ? [{ id: roomOptionId, delta: sign }] : [];
}

function listExtraChanges({ extras = [] }: InventoryItems, sign: number): CounterChange[] {
  return extras.map(({ extraId, qty }) => ({ id: extraId, delta: sign * qty }));
}

/** The counters stay locked until commit, so call this as late in the transaction as possible. */
export async function moveInventory(
  transaction: Transaction,
  { reserve = {}, release = {} }: { reserve?: InventoryItems; release?: InventoryItems }
): Promise<void> {
  for (const { id, delta } of mergeChanges([...listBedChanges(reserve, 1), ...listBedChanges(release, -1)])) {
    if (!(await addBookedBeds(transaction, id, delta))) throw createRoomFullError(id);
  }
  for (const { id, delta } of mergeChanges([
    ...listExtraChanges(reserve, 1),
    ...listExtraChanges(release, -1)
  ])) {
    if (!(await addSoldExtras(transaction, id, delta)))
      throw createOutOfStockError(await lockExtra(transaction, id), delta);
  }
}
