import type { Extra } from "@rueda/shared/schemas/events";
import { and, eq, gte, sql } from "drizzle-orm";

import { createNotFoundError } from "../../../appError.ts";
import { prepareQuery, type Executor, type Transaction } from "../../../database/connection.ts";
import { extraInventory, extras } from "./tables.ts";

function selectExtras(executor: Executor) {
  return executor
    .select({
      id: extras.id,
      eventId: extras.eventId,
      name: extras.name,
      priceCents: extras.priceCents,
      sizes: extras.sizes,
      stock: extraInventory.stock,
      sold: extraInventory.sold,
      version: extras.version
    })
    .from(extras)
    .innerJoin(extraInventory, eq(extraInventory.extraId, extras.id));
}

const selectEventExtras = prepareQuery("select_event_extras", (executor) =>
  selectExtras(executor)
    .where(eq(extras.eventId, sql.placeholder("eventId")))
    .orderBy(extras.serialNumber)
);

export function listExtras(executor: Executor, eventId: string) {
  return selectEventExtras(executor).execute({ eventId });
}

/** Locks the extra's counter, which blocks its sales until the transaction ends. */
export async function lockExtra(transaction: Transaction, extraId: string): Promise<Extra> {
  await transaction
    .select()
    .from(extraInventory)
    .where(eq(extraInventory.extraId, extraId))
    .for("no key update");
  // A second statement: a join that waited for the lock would return the `extras` row of its old snapshot.
  const [extra] = await selectExtras(transaction).where(eq(extras.id, extraId));
  if (!extra) throw createNotFoundError("extra", extraId);
  return extra;
}

/** Returns undefined when `id` is taken. */
export async function insertExtra(
  transaction: Transaction,
  { id, eventId, name, priceCents, sizes, stock }: Omit<Extra, "version">
): Promise<Extra | undefined> {
  const [extra] = await transaction
    .insert(extras)
    .values({ id, eventId, name, priceCents, sizes })
    .onConflictDoNothing()
    .returning();
  if (!extra) return undefined;
  await transaction.insert(extraInventory).values({ extraId: id, stock });
  return { ...extra, stock };
}

export async function saveExtra(
  transaction: Transaction,
  { id, name, priceCents, sizes, stock, version }: Extra
): Promise<void> {
  await transaction.update(extras).set({ name, priceCents, sizes, version }).where(eq(extras.id, id));
  await transaction.update(extraInventory).set({ stock }).where(eq(extraInventory.extraId, id));
}

export async function deleteExtraRow(executor: Executor, extraId: string): Promise<void> {
  await executor.delete(extras).where(eq(extras.id, extraId));
}

const updateSoldCount = prepareQuery("update_sold_count", (executor) => {
  const quantity = sql.placeholder("quantity");
  return executor
    .update(extraInventory)
    .set({
      stock: sql`${extraInventory.stock} - ${quantity}`,
      sold: sql`${extraInventory.sold} + ${quantity}`
    })
    .where(and(eq(extraInventory.extraId, sql.placeholder("extraId")), gte(extraInventory.stock, quantity)));
});

/** Adds `quantity`, which may be negative. Returns false, changing nothing, when it exceeds the stock. */
export async function addSoldExtras(
  transaction: Transaction,
  extraId: string,
  quantity: number
): Promise<boolean> {
  const { rowCount } = await updateSoldCount(transaction).execute({ extraId, quantity });
  return rowCount === 1;
}
