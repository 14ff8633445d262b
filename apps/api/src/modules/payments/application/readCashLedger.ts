import type { User } from "@rueda/shared/schemas/accounts";
import type { CashAccount, CashAccountPayment, CashHandover } from "@rueda/shared/schemas/cashLedger";
import type { PageQuery } from "@rueda/shared/schemas/fields";
import { sumBy } from "es-toolkit";

import { AppError, createNotFoundError } from "../../../appError.ts";
import type { Executor } from "../../../database/connection.ts";
import type { Page } from "../../../database/paging.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { findCollaborator, listCollaborators, requireEvent } from "../../events/index.ts";
import {
  listCashAccounts,
  listCollectorIds,
  listCommissions
} from "../infrastructure/cashAccountRepository.ts";
import { listHandovers } from "../infrastructure/cashHandoverRepository.ts";
import { listCollectedPayments } from "../infrastructure/receiptRepository.ts";

/** The input of a use case in which `user` acts on one collaborator's cash account. */
export interface CashAccountInput {
  user: User;
  eventId: string;
  collaboratorId: string;
}

/** Passes for staff, and for the account's own collaborator while they are assigned to the event. */
async function requireAccountAccess(executor: Executor, { user, eventId, collaboratorId }: CashAccountInput) {
  if (user.role === "staff") {
    await requireEvent(executor, eventId);
  } else if (user.id !== collaboratorId || !(await findCollaborator(executor, eventId, user.id))) {
    throw new AppError("FORBIDDEN", `user ${user.id} cannot read the cash account of user ${collaboratorId}`);
  }
}

export async function requireCashAccount(
  executor: Executor,
  eventId: string,
  collaboratorId: string
): Promise<CashAccount> {
  const [account] = await listCashAccounts(executor, eventId, [collaboratorId]);
  if (!account) throw createNotFoundError("user", collaboratorId);
  return account;
}

export async function getCashLedger({ database }: Dependencies, eventId: string): Promise<CashAccount[]> {
  await requireEvent(database, eventId);
  const assignedIds = (await listCollaborators(database, eventId)).map((collaborator) => collaborator.id);
  const collectorIds = await listCollectorIds(database, eventId);
  const referrerIds = (await listCommissions(database, eventId)).map((row) => row.referrerId);
  return listCashAccounts(database, eventId, [...assignedIds, ...collectorIds, ...referrerIds]);
}

export async function getCashAccount(
  { database }: Dependencies,
  input: CashAccountInput
): Promise<CashAccount> {
  await requireAccountAccess(database, input);
  return requireCashAccount(database, input.eventId, input.collaboratorId);
}

/** The cash that collaborators have collected for the event and not handed over. */
export async function sumHeldCash(executor: Executor, eventId: string): Promise<number> {
  const accounts = await listCashAccounts(executor, eventId, await listCollectorIds(executor, eventId));
  return sumBy(accounts, (account) => Math.max(account.heldCents, 0));
}

export async function getCashAccountPayments(
  { database }: Dependencies,
  input: CashAccountInput & PageQuery
): Promise<Page<CashAccountPayment>> {
  await requireAccountAccess(database, input);
  return listCollectedPayments(database, input);
}

export async function getCashHandovers(
  { database }: Dependencies,
  input: CashAccountInput & PageQuery
): Promise<Page<CashHandover>> {
  await requireAccountAccess(database, input);
  return listHandovers(database, input);
}
