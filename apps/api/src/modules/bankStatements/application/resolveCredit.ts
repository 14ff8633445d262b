import type { User } from "@rueda/shared/schemas/accounts";
import type {
  AssignCreditRequest,
  BankCredit,
  DismissCreditRequest,
  LinkPaymentsRequest,
  ReopenCreditRequest
} from "@rueda/shared/schemas/bankStatements";
import { pick, sumBy, uniq } from "es-toolkit";

import { AppError, createNotFoundError } from "../../../appError.ts";
import { runTransaction, type Transaction } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { createIdempotencyError, hashRequest } from "../../../idempotency.ts";
import { requireExpectedOutstanding, requireExpectedVersion } from "../../../preconditions.ts";
import { lockBookings } from "../../bookings/index.ts";
import { getUnassignedCents } from "../domain/getUnassignedCents.ts";
import { allocateToRecordedPayments } from "../domain/recordedPayments.ts";
import {
  deleteRecordedAssignments,
  insertAssignments,
  listAssignments
} from "../infrastructure/assignmentRepository.ts";
import { lockCredit, updateCredit } from "../infrastructure/creditRepository.ts";
import { listRecordedPaymentsByIds } from "../infrastructure/recordedPaymentQueries.ts";
import type { CreditRow } from "../infrastructure/tables.ts";
import { payShares } from "./payShares.ts";
import { loadCreditViews } from "./readCredits.ts";

interface LockedCredit {
  credit: CreditRow;
  assignments: Awaited<ReturnType<typeof listAssignments>>;
}

/** Runs `change` under the credit's lock, and returns the view of the row that it returns. */
async function changeCredit(
  { database }: Dependencies,
  creditId: string,
  change: (transaction: Transaction, locked: LockedCredit) => Promise<CreditRow>
): Promise<BankCredit> {
  const changedCredit = await runTransaction(database, async (transaction) => {
    const credit = await lockCredit(transaction, creditId);
    return change(transaction, { credit, assignments: await listAssignments(transaction, [creditId]) });
  });
  return getSingleRow(await loadCreditViews(database, [changedCredit]));
}

function isRepeatedRequest(
  { assignments }: LockedCredit,
  request: { requestId: string; requestHash: string }
): boolean {
  const assignment = assignments.find(({ requestId }) => requestId === request.requestId);
  if (assignment && assignment.requestHash !== request.requestHash)
    throw createIdempotencyError(request.requestId);
  return assignment !== undefined;
}

/** Returns the credit's `unassignedCents`. */
function requireWaitingCredit(
  { credit, assignments }: LockedCredit,
  expectedVersion: number | undefined
): number {
  const unassignedCents = getUnassignedCents(credit, assignments);
  if (credit.isQueued || credit.dismissalReason || unassignedCents === 0) {
    throw new AppError("CREDIT_ALREADY_RESOLVED", `bank credit ${credit.id} does not have status waiting`);
  }
  requireExpectedVersion(credit.version, expectedVersion);
  return unassignedCents;
}

async function lockShareBookings(
  transaction: Transaction,
  shares: AssignCreditRequest["shares"]
): Promise<void> {
  const bookings = await lockBookings(
    transaction,
    shares.map((share) => share.bookingId)
  );
  for (const { bookingId, expectedOutstandingCents } of shares) {
    const booking = bookings.find(({ id }) => id === bookingId);
    if (!booking) throw createNotFoundError("booking", bookingId);
    requireExpectedOutstanding(booking.outstandingCents, expectedOutstandingCents);
  }
}

/** Pays each share. What the shares leave of the credit keeps waiting. */
export function assignCredit(
  dependencies: Dependencies,
  { user, creditId, id, shares, expectedVersion }: AssignCreditRequest & { user: User; creditId: string }
): Promise<BankCredit> {
  const requestHash = hashRequest(shares.map((share) => pick(share, ["bookingId", "amountCents"])));
  const request = { requestId: id, requestHash };

  return changeCredit(dependencies, creditId, async (transaction, locked) => {
    if (isRepeatedRequest(locked, request)) return locked.credit;
    const unassignedCents = requireWaitingCredit(locked, expectedVersion);
    const amountCents = sumBy(shares, (share) => share.amountCents);
    if (amountCents > unassignedCents) {
      const message = `the sum of amountCents ${amountCents} exceeds unassignedCents ${unassignedCents}`;
      throw new AppError("AMOUNT_ABOVE_CREDIT", message, { unassignedCents });
    }

    await lockShareBookings(transaction, shares);
    const credit = await updateCredit(transaction, locked.credit, { similarCreditId: null });
    await payShares(transaction, dependencies, { ...request, credit, shares, recordedBy: user.id });
    return credit;
  });
}

/** Confirms "Already recorded": the credit is the same money as existing payments, and pays nothing. */
export function linkRecordedPayments(
  dependencies: Dependencies,
  { creditId, id, paymentIds, expectedVersion }: LinkPaymentsRequest & { creditId: string }
): Promise<BankCredit> {
  const request = { requestId: id, requestHash: hashRequest(paymentIds) };

  return changeCredit(dependencies, creditId, async (transaction, locked) => {
    if (isRepeatedRequest(locked, request)) return locked.credit;
    const unassignedCents = requireWaitingCredit(locked, expectedVersion);

    const unlockedPayments = await listRecordedPaymentsByIds(transaction, paymentIds);
    await lockBookings(
      transaction,
      unlockedPayments.map((payment) => payment.bookingId)
    );
    const payments = await listRecordedPaymentsByIds(transaction, paymentIds);
    if (payments.length < uniq(paymentIds).length) {
      const message = "paymentIds must be succeeded payments that staff recorded and no other credit has";
      throw new AppError("PAYMENT_NOT_LINKABLE", message);
    }

    const allocations = allocateToRecordedPayments(unassignedCents, payments);
    await insertAssignments(
      transaction,
      allocations.map((allocation) => ({ ...allocation, ...request, creditId, isAlreadyRecorded: true }))
    );
    return updateCredit(transaction, locked.credit);
  });
}

/** Repeating a dismissal changes nothing. */
export function dismissCredit(
  dependencies: Dependencies,
  { creditId, reason, expectedVersion }: DismissCreditRequest & { creditId: string }
): Promise<BankCredit> {
  return changeCredit(dependencies, creditId, async (transaction, locked) => {
    if (locked.credit.dismissalReason === reason) return locked.credit;
    requireWaitingCredit(locked, expectedVersion);
    return updateCredit(transaction, locked.credit, { dismissalReason: reason });
  });
}

/** Undoes a dismissal and "Already recorded". A payment that the credit created is voided instead. */
export function reopenCredit(
  dependencies: Dependencies,
  { creditId, expectedVersion }: ReopenCreditRequest & { creditId: string }
): Promise<BankCredit> {
  return changeCredit(dependencies, creditId, async (transaction, { credit, assignments }) => {
    if (!credit.dismissalReason && !assignments.some((assignment) => assignment.isAlreadyRecorded))
      return credit;
    requireExpectedVersion(credit.version, expectedVersion);
    await deleteRecordedAssignments(transaction, creditId);
    return updateCredit(transaction, credit, { dismissalReason: null });
  });
}
