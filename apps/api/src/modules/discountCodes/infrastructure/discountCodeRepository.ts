import type { DiscountCode } from "@rueda/shared/schemas/discountCodes";
import { and, eq, getTableColumns, sql } from "drizzle-orm";

import { createNotFoundError } from "../../../appError.ts";
import { prepareQuery, type Executor, type Transaction } from "../../../database/connection.ts";
import { discountCodeInventory as inventory, discountCodes } from "./tables.ts";

function selectCodes(executor: Executor) {
  return executor
    .select({ ...getTableColumns(discountCodes), maxUses: inventory.maxUses, usedCount: inventory.usedCount })
    .from(discountCodes)
    .innerJoin(inventory, eq(inventory.codeId, discountCodes.id));
}

export function listDiscountCodes(executor: Executor, eventId: string): Promise<DiscountCode[]> {
  return selectCodes(executor).where(eq(discountCodes.eventId, eventId)).orderBy(discountCodes.code);
}

export async function findDiscountCode(
  executor: Executor,
  codeId: string
): Promise<DiscountCode | undefined> {
  return (await selectCodes(executor).where(eq(discountCodes.id, codeId))).at(0);
}

const isEnabledInEvent = and(
  eq(discountCodes.eventId, sql.placeholder("eventId")),
  eq(discountCodes.isEnabled, true)
);

const selectEnabledCode = prepareQuery("select_enabled_discount_code", (executor) =>
  selectCodes(executor).where(and(isEnabledInEvent, eq(discountCodes.code, sql.placeholder("code"))))
);

export async function findEnabledCode(
  executor: Executor,
  eventId: string,
  code: string
): Promise<DiscountCode | undefined> {
  return (await selectEnabledCode(executor).execute({ eventId, code })).at(0);
}

/** Of the event in the parameter `eventId`. */
export function selectEnabledCodeIds(executor: Executor) {
  return executor.select({ id: discountCodes.id }).from(discountCodes).where(isEnabledInEvent);
}

/** Waits for the bookings that are using the code, and blocks new ones until the transaction ends. */
export async function lockDiscountCode(transaction: Transaction, codeId: string): Promise<DiscountCode> {
  await transaction.select().from(discountCodes).where(eq(discountCodes.id, codeId)).for("update");
  const discountCode = await findDiscountCode(transaction, codeId);
  if (!discountCode) throw createNotFoundError("discount code", codeId);
  return discountCode;
}

/** Does nothing when `id` is taken, or when the event has `code`. */
export async function insertDiscountCode(
  transaction: Transaction,
  { maxUses, ...values }: Omit<DiscountCode, "usedCount" | "version">
): Promise<void> {
  const { rowCount } = await transaction.insert(discountCodes).values(values).onConflictDoNothing();
  if (rowCount === 1) await transaction.insert(inventory).values({ codeId: values.id, maxUses });
}

export async function saveDiscountCode(
  transaction: Transaction,
  { id, maxUses, usedCount, ...values }: DiscountCode
): Promise<void> {
  await transaction.update(discountCodes).set(values).where(eq(discountCodes.id, id));
  await transaction.update(inventory).set({ maxUses }).where(eq(inventory.codeId, id));
}

/** Returns the deleted row, if there was one. */
export async function deleteDiscountCodeRow(executor: Executor, codeId: string) {
  return (await executor.delete(discountCodes).where(eq(discountCodes.id, codeId)).returning()).at(0);
}

/** The codes of a former collaborator keep their discount. Without `eventId`, it applies to every event. */
export async function clearCodeCollaborator(
  transaction: Transaction,
  { collaboratorId, eventId }: { collaboratorId: string; eventId?: string }
): Promise<void> {
  await transaction
    .update(discountCodes)
    .set({ collaboratorId: null, commissionPercent: null, version: sql`${discountCodes.version} + 1` })
    .where(
      and(
        eq(discountCodes.collaboratorId, collaboratorId),
        eventId ? eq(discountCodes.eventId, eventId) : undefined
      )
    );
}

const updateUsedCount = prepareQuery("update_used_count", (executor) => {
  const usedCount = sql`${inventory.usedCount} + ${sql.placeholder("useCount")}`;
  return executor
    .update(inventory)
    .set({ usedCount })
    .where(
      and(
        eq(inventory.codeId, sql.placeholder("codeId")),
        sql`(${inventory.maxUses} is null or ${usedCount} <= ${inventory.maxUses})`
      )
    );
});

/** Adds `useCount`, which may be negative. Returns false, changing nothing, when it exceeds `maxUses`. */
export async function addCodeUses(
  transaction: Transaction,
  codeId: string,
  useCount: number
): Promise<boolean> {
  const { rowCount } = await updateUsedCount(transaction).execute({ codeId, useCount });
  return rowCount === 1;
}
