import type { Extra } from "@rueda/shared/schemas/events";
import { eq, sql, type SQL } from "drizzle-orm";

import { createNotFoundError } from "../../../appError.ts";
import type { Executor, Transaction } from "../../../database/connection.ts";
import type { ExtraStock, SizeCounter } from "../domain/resolveExtraStock.ts";
import { saveExtraStock } from "./stockRepository.ts";
import { extraInventory, extras, extraSizeInventory as sizeRows } from "./tables.ts";

const fromOfferedSizes = sql`
  from ${sizeRows} where ${sizeRows.extraId} = ${extras.id} and ${sizeRows.size} = any(${extras.sizes})`;

const extraColumns = {
  id: extras.id,
  eventId: extras.eventId,
  name: extras.name,
  priceCents: extras.priceCents,
  sizes: extras.sizes,
  requiresBed: extras.requiresBed,
  // The counter also includes returned units of a size that is no longer offered.
  stock: sql`coalesce((select sum(${sizeRows.stock}) ${fromOfferedSizes}), ${extraInventory.stock})`.mapWith(
    Number
  ),
  sizeStocks: sql<SizeCounter[] | null>`(
    select json_agg(
      json_build_object('size', ${sizeRows.size}, 'stock', ${sizeRows.stock}, 'sold', ${sizeRows.sold})
      order by array_position(${extras.sizes}, ${sizeRows.size})
    ) ${fromOfferedSizes})`,
  version: extras.version
};

export function selectExtras(executor: Executor, condition: SQL) {
  return executor
    .select({ ...extraColumns, sold: extraInventory.sold })
    .from(extras)
    .innerJoin(extraInventory, eq(extraInventory.extraId, extras.id))
    .where(condition)
    .orderBy(extras.serialNumber);
}

export function listExtras(executor: Executor, eventId: string) {
  return selectExtras(executor, eq(extras.eventId, eventId));
}

/** Locks the extra's counter, which blocks its sales until the transaction ends. */
export async function lockExtra(transaction: Transaction, extraId: string): Promise<Extra> {
  await transaction
    .select()
    .from(extraInventory)
    .where(eq(extraInventory.extraId, extraId))
    .for("no key update");
  // A second statement: a join that waited for the lock would return the `extras` row of its old snapshot.
  const [extra] = await selectExtras(transaction, eq(extras.id, extraId));
  if (!extra) throw createNotFoundError("extra", extraId);
  return extra;
}

/** Does nothing when `id` is taken. */
export async function insertExtra(
  transaction: Transaction,
  values: typeof extras.$inferInsert & { id: string },
  stock: ExtraStock
): Promise<void> {
  const { rowCount } = await transaction.insert(extras).values(values).onConflictDoNothing();
  if (rowCount === 1) await saveExtraStock(transaction, values.id, stock);
}

export async function updateExtraRow(
  transaction: Transaction,
  extraId: string,
  changes: Partial<typeof extras.$inferInsert>
): Promise<void> {
  await transaction.update(extras).set(changes).where(eq(extras.id, extraId));
}

/** Returns the deleted row, if there was one. */
export async function deleteExtraRow(executor: Executor, extraId: string) {
  return (await executor.delete(extras).where(eq(extras.id, extraId)).returning()).at(0);
}
