import type { Transaction } from "../../../database/connection.ts";
import { requireExpectedVersion } from "../../../preconditions.ts";
import { addBookedSeats, createBusFullError, requireRoute } from "../../busSchedule/index.ts";
import { addCodeUses, createCodeExhaustedError } from "../../discountCodes/index.ts";
import {
  addBookedBeds,
  addSoldExtras,
  addSoldExtrasOfSize,
  createOutOfStockError,
  createRoomFullError,
  lockExtra,
  requireRoomOption
} from "../../events/index.ts";
import {
  netInventoryChanges,
  type CounterChange,
  type InventoryMove,
  type StockChange
} from "../domain/netInventoryChanges.ts";

async function moveBeds(
  transaction: Transaction,
  { key: roomOptionId, delta }: CounterChange,
  quotedEventVersion: number | undefined
): Promise<void> {
  if (await addBookedBeds(transaction, roomOptionId, delta, quotedEventVersion)) return;
  const { event } = await requireRoomOption(transaction, roomOptionId);
  requireExpectedVersion(event.version, quotedEventVersion);
  throw createRoomFullError(roomOptionId);
}

async function moveStock(
  transaction: Transaction,
  { key: extraId, delta, sizeChanges }: StockChange
): Promise<void> {
  const counter = await addSoldExtras(transaction, { extraId, quantity: delta });
  if (!counter) throw createOutOfStockError(await lockExtra(transaction, extraId), delta);
  if (!counter.hasSizeStocks) return;

  for (const { key: size, delta: quantity } of sizeChanges) {
    if (!(await addSoldExtrasOfSize(transaction, { extraId, size, quantity }))) {
      throw createOutOfStockError(await lockExtra(transaction, extraId), quantity, size);
    }
  }
}

/**
 * Locks beds, stock, seats and code uses in that order, each kind by id, which prevents deadlocks.
 * The counters stay locked until commit, so call this as late in the transaction as possible.
 */
export async function moveInventory(transaction: Transaction, move: InventoryMove): Promise<void> {
  const { beds, stock, seats, codeUses } = netInventoryChanges(move);
  for (const change of beds) await moveBeds(transaction, change, move.quotedEventVersion);
  for (const change of stock) await moveStock(transaction, change);
  for (const { key: routeId, delta } of seats) {
    if (!(await addBookedSeats(transaction, routeId, delta))) {
      throw createBusFullError(await requireRoute(transaction, routeId));
    }
  }
  for (const { key: codeId, delta } of codeUses) {
    if (!(await addCodeUses(transaction, codeId, delta))) throw createCodeExhaustedError(codeId);
  }
}
