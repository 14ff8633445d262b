import type { CreditListQuery, CreditSummary } from "@rueda/shared/schemas/bankStatements";
import { and, between, desc, eq, max, not, sql } from "drizzle-orm";

import { createNotFoundError } from "../../../appError.ts";
import { countWhere } from "../../../database/aggregates.ts";
import { splitIntoBatches } from "../../../database/batches.ts";
import { prepareQuery, type Executor, type Transaction } from "../../../database/connection.ts";
import { buildPage, isBeforeCursor, type Page } from "../../../database/paging.ts";
import { prepareWrite } from "../../../database/prepareWrite.ts";
import { getSingleRow } from "../../../database/rows.ts";
import type { Period } from "../domain/movement.ts";
import { bankCredits, type CreditRow } from "./tables.ts";

// Derived, because a payment is voided in a lower tier. The credit then waits again.
const isWaiting = sql`(
  not bank_credits.is_queued and bank_credits.dismissal_reason is null and bank_credits.amount_cents > (
    select coalesce(sum(credit_assignments.amount_cents), 0)
    from credit_assignments join payments on payments.id = credit_assignments.payment_id
    where credit_assignments.credit_id = bank_credits.id and payments.state = 'succeeded'
  ))`;

/** Serialises the imports, so that each sees the credits of those before it. */
export async function lockStatementImports(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('rueda:bank-statements'))`);
}

export async function insertCredits(
  transaction: Transaction,
  rows: (typeof bankCredits.$inferInsert)[]
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) await transaction.insert(bankCredits).values(batch);
}

const hasCreditId = eq(bankCredits.id, sql.placeholder("creditId"));

const selectCreditForUpdate = prepareQuery("select_credit_for_update", (executor) =>
  executor.select().from(bankCredits).where(hasCreditId).for("no key update")
);

const updateCreditRow = prepareWrite("update_credit", bankCredits, (executor, changes) =>
  executor.update(bankCredits).set(changes).where(hasCreditId).returning()
);

/** Lock a credit before its bookings. */
export async function lockCredit(transaction: Transaction, creditId: string): Promise<CreditRow> {
  const [credit] = await selectCreditForUpdate(transaction).execute({ creditId });
  if (!credit) throw createNotFoundError("bank credit", creditId);
  return credit;
}

/** Increments `version`. */
export async function updateCredit(
  transaction: Transaction,
  { id, version }: CreditRow,
  changes: Partial<Pick<CreditRow, "isQueued" | "dismissalReason" | "similarCreditId">> = {}
): Promise<CreditRow> {
  return getSingleRow(
    await updateCreditRow(transaction, { ...changes, version: version + 1 }, { creditId: id })
  );
}

export function listCreditsInPeriod(
  executor: Executor,
  { startDate, endDate }: Period
): Promise<CreditRow[]> {
  return executor
    .select()
    .from(bankCredits)
    .where(between(bankCredits.date, startDate, endDate))
    .orderBy(bankCredits.serialNumber);
}

export function listCreditsByIds(executor: Executor, creditIds: string[]): Promise<CreditRow[]> {
  return executor
    .select()
    .from(bankCredits)
    .where(sql`${bankCredits.id} = any(${sql.param(creditIds)})`);
}

/** Oldest first. */
export function listQueuedCredits(executor: Executor): Promise<{ id: string }[]> {
  return executor
    .select({ id: bankCredits.id })
    .from(bankCredits)
    .where(sql`${bankCredits.isQueued}`)
    .orderBy(bankCredits.serialNumber);
}

/** Newest first. A queued credit has neither status. */
export async function listCreditPage(executor: Executor, query: CreditListQuery): Promise<Page<CreditRow>> {
  const hasStatus = query.status === "waiting" ? isWaiting : and(not(bankCredits.isQueued), not(isWaiting));
  const rows = await executor
    .select()
    .from(bankCredits)
    .where(and(hasStatus, isBeforeCursor(bankCredits.serialNumber, query)))
    .orderBy(desc(bankCredits.serialNumber))
    .limit(query.limit + 1);
  return buildPage(rows, query, (row) => row.serialNumber);
}

export async function getCreditSummary(executor: Executor): Promise<CreditSummary> {
  return getSingleRow(
    await executor
      .select({
        waitingCount: countWhere(isWaiting),
        queuedCount: countWhere(sql`${bankCredits.isQueued}`),
        latestDate: max(bankCredits.date)
      })
      .from(bankCredits)
  );
}
