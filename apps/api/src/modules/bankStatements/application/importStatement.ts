import { randomUUID } from "node:crypto";

import { getLocalDate } from "@rueda/shared/rules/eventTime";
import type { User } from "@rueda/shared/schemas/accounts";
import type {
  StatementCredit,
  StatementOptions,
  StatementPreview
} from "@rueda/shared/schemas/bankStatements";

import { runTransaction, type Executor } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireValidTable } from "../../tableImport/index.ts";
import { findDuplicates, MAX_DATE_SHIFT_DAYS } from "../domain/findDuplicates.ts";
import { getPeriod, isCredit, type Movement } from "../domain/movement.ts";
import {
  buildMatchFields,
  planStatement,
  sortChronologically,
  type PlannedCredit
} from "../domain/planStatement.ts";
import {
  insertCredits,
  listCreditsInPeriod,
  lockStatementImports
} from "../infrastructure/creditRepository.ts";
import { loadMatchContext } from "./loadMatchContext.ts";
import parseStatementTask from "./parseStatementTask.ts";
import { settleQueuedCredits } from "./settleQueuedCredits.ts";

/** Leaves time for the upload and the parser within the app's upload timeout of 60 s. */
const SETTLEMENT_TIMEOUT_MS = 35_000;

type StatementInput = StatementOptions & { content: Buffer };

function parseStatementFile({ worker, clock }: Dependencies, { content, columnMapping }: StatementInput) {
  return worker.runTask(parseStatementTask, {
    content,
    columnMapping,
    today: getLocalDate(clock.now(), "UTC")
  });
}

async function planCredits(executor: Executor, movements: Movement[]): Promise<PlannedCredit[]> {
  const credits = movements.filter(isCredit);
  if (credits.length === 0) return [];
  const storedCredits = await listCreditsInPeriod(executor, getPeriod(credits, MAX_DATE_SHIFT_DAYS));
  const comparison = findDuplicates(movements, storedCredits);
  const newCredits = credits.filter((credit) => !comparison.duplicates.has(credit));
  return planStatement(credits, comparison, await loadMatchContext(executor, newCredits));
}

/** Stores every new credit or none, with the matched ones queued for their payments. */
function storeCredits({ database, clock }: Dependencies, movements: Movement[], importedBy: string) {
  return runTransaction(database, async (transaction) => {
    await lockStatementImports(transaction);
    const credits = (await planCredits(transaction, movements)).map((credit) => ({
      ...credit,
      id: randomUUID()
    }));
    const createdAt = clock.now().toISOString();
    const rows = sortChronologically(credits)
      .filter((credit) => credit.state !== "duplicate")
      .map((credit) => ({ ...credit, isQueued: credit.state === "matched", importedBy, createdAt }));
    await insertCredits(transaction, rows);
    return { credits, queuedCredits: rows.filter((row) => row.isQueued) };
  });
}

export async function previewStatement(
  dependencies: Dependencies,
  input: StatementInput
): Promise<StatementPreview> {
  const { table, items } = await parseStatementFile(dependencies, input);
  return { table, credits: await planCredits(dependencies.database, items) };
}

export async function importStatement(
  dependencies: Dependencies,
  input: StatementInput & { user: User; dryRun: boolean }
): Promise<StatementCredit[]> {
  const { table, items } = await parseStatementFile(dependencies, input);
  requireValidTable(table);
  if (input.dryRun) return planCredits(dependencies.database, items);

  const { credits, queuedCredits } = await storeCredits(dependencies, items, input.user.id);
  const matchesByCreditId = await settleQueuedCredits(dependencies, queuedCredits, SETTLEMENT_TIMEOUT_MS);
  return credits.map((credit) => {
    const match = matchesByCreditId.get(credit.id);
    return match ? { ...credit, ...buildMatchFields(match) } : credit;
  });
}
