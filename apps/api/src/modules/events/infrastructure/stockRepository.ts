import { and, eq, gte, sql } from "drizzle-orm";

import { prepareQuery, type Transaction } from "../../../database/connection.ts";
import type { ExtraStock } from "../domain/resolveExtraStock.ts";
import { extraInventory, extraSizeInventory } from "./tables.ts";

/** The extra is new, or the caller holds its lock. */
export async function saveExtraStock(
  transaction: Transaction,
  extraId: string,
  { stock, sizeCounters }: ExtraStock
): Promise<void> {
  const hasSizeStocks = sizeCounters.length > 0;
  await transaction
    .insert(extraInventory)
    .values({ extraId, stock, hasSizeStocks })
    .onConflictDoUpdate({ target: extraInventory.extraId, set: { stock, hasSizeStocks } });
  await transaction.delete(extraSizeInventory).where(eq(extraSizeInventory.extraId, extraId));
  if (!hasSizeStocks) return;
  await transaction
    .insert(extraSizeInventory)
    .values(sizeCounters.map((counter) => ({ ...counter, extraId })));
}

const quantity = sql.placeholder("quantity");

function buildSale({ extraId, stock, sold }: typeof extraInventory | typeof extraSizeInventory) {
  return {
    values: { stock: sql`${stock} - ${quantity}`, sold: sql`${sold} + ${quantity}` },
    isInStock: and(eq(extraId, sql.placeholder("extraId")), gte(stock, quantity))
  };
}

const updateSoldCount = prepareQuery("update_sold_count", (executor) => {
  const { values, isInStock } = buildSale(extraInventory);
  return executor
    .update(extraInventory)
    .set(values)
    .where(isInStock)
    .returning({ hasSizeStocks: extraInventory.hasSizeStocks });
});

/** Adds `quantity`, which may be negative. Returns undefined, changing nothing, when it exceeds the stock. */
export async function addSoldExtras(
  transaction: Transaction,
  sale: { extraId: string; quantity: number }
): Promise<{ hasSizeStocks: boolean } | undefined> {
  return (await updateSoldCount(transaction).execute(sale)).at(0);
}

const updateSizeSoldCount = prepareQuery("update_size_sold_count", (executor) => {
  const { values, isInStock } = buildSale(extraSizeInventory);
  return executor
    .update(extraSizeInventory)
    .set(values)
    .where(and(isInStock, eq(extraSizeInventory.size, sql.placeholder("size"))));
});

/** Call it after `addSoldExtras`. Returns false, changing nothing, when `quantity` exceeds the size's stock. */
export async function addSoldExtrasOfSize(
  transaction: Transaction,
  sale: { extraId: string; size: string; quantity: number }
): Promise<boolean> {
  const { rowCount } = await updateSizeSoldCount(transaction).execute(sale);
  return rowCount === 1;
}
