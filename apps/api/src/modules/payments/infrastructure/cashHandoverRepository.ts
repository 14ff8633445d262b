import type { CashHandover } from "@rueda/shared/schemas/cashLedger";
import type { PageQuery } from "@rueda/shared/schemas/fields";
import { and, desc, eq, getTableColumns } from "drizzle-orm";

import { createNotFoundError } from "../../../appError.ts";
import type { Executor, Transaction } from "../../../database/connection.ts";
import { buildPage, isBeforeCursor, type Page } from "../../../database/paging.ts";
import { users } from "../../accounts/index.ts";
import { cashHandovers } from "./tables.ts";

function selectHandovers(executor: Executor) {
  return executor
    .select({ ...getTableColumns(cashHandovers), receiverName: users.name })
    .from(cashHandovers)
    .innerJoin(users, eq(users.id, cashHandovers.receivedBy));
}

export async function findHandover(executor: Executor, handoverId: string) {
  const [handover] = await selectHandovers(executor).where(eq(cashHandovers.id, handoverId));
  return handover;
}

export async function requireHandover(executor: Executor, handoverId: string) {
  const handover = await findHandover(executor, handoverId);
  if (!handover) throw createNotFoundError("cash handover", handoverId);
  return handover;
}

/** Newest first. */
export async function listHandovers(
  executor: Executor,
  { eventId, collaboratorId, ...pageQuery }: PageQuery & { eventId: string; collaboratorId: string }
): Promise<Page<CashHandover>> {
  const rows = await selectHandovers(executor)
    .where(
      and(
        eq(cashHandovers.eventId, eventId),
        eq(cashHandovers.collaboratorId, collaboratorId),
        isBeforeCursor(cashHandovers.serialNumber, pageQuery)
      )
    )
    .orderBy(desc(cashHandovers.serialNumber))
    .limit(pageQuery.limit + 1);
  return buildPage(rows, pageQuery, (row) => row.serialNumber);
}

/** Returns undefined when `id` is taken. */
export async function insertHandover(transaction: Transaction, values: typeof cashHandovers.$inferInsert) {
  const [handover] = await transaction.insert(cashHandovers).values(values).onConflictDoNothing().returning();
  return handover;
}

export async function markHandoverVoided(
  transaction: Transaction,
  handoverId: string,
  changes: { voidedBy: string; voidedAt: string }
): Promise<void> {
  await transaction.update(cashHandovers).set(changes).where(eq(cashHandovers.id, handoverId));
}
