import { runTransaction, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import type { JobDefinition } from "../../../jobs/jobQueue.ts";
import { processEachRow } from "../../../jobs/processEachRow.ts";
import { lockBookings } from "../../bookings/index.ts";
import { findReferences } from "../domain/findReferences.ts";
import { matchCredit, type CreditMatch } from "../domain/matchCredit.ts";
import { loadBookingsBySerialNumber } from "../infrastructure/bookingQueries.ts";
import { listQueuedCredits, lockCredit, updateCredit } from "../infrastructure/creditRepository.ts";
import { loadMatchContext } from "./loadMatchContext.ts";
import { payShares } from "./payShares.ts";

const JOB_NAME = "settle-bank-credits";

/** Below the job queue's expiry of 300 s. The next run continues. */
const JOB_TIMEOUT_MS = 240_000;

async function lockReferencedBookings(transaction: Transaction, description: string): Promise<void> {
  const bookings = await loadBookingsBySerialNumber(transaction, findReferences(description).serialNumbers);
  await lockBookings(
    transaction,
    Array.from(bookings.values(), (booking) => booking.id)
  );
}

/**
 * Matches the credit again under its bookings' locks, because staff may have recorded it meanwhile. Without
 * a certain match it joins the waiting list. Returns undefined when another process has settled it.
 */
function settleCredit(dependencies: Dependencies, creditId: string): Promise<CreditMatch | undefined> {
  return runTransaction(dependencies.database, async (transaction) => {
    const credit = await lockCredit(transaction, creditId);
    if (!credit.isQueued) return undefined;
    await updateCredit(transaction, credit, { isQueued: false });

    await lockReferencedBookings(transaction, credit.description);
    const match = matchCredit(credit, await loadMatchContext(transaction, [credit]));
    const shares = match.certainShares?.map(({ booking, amountCents }) => ({
      bookingId: booking.id,
      amountCents
    }));
    if (shares) await payShares(transaction, dependencies, { credit, shares, recordedBy: credit.importedBy });
    return match;
  });
}

/**
 * Uses one transaction per credit, so that no other payment waits long for the receipt counter. Credits that
 * remain after `timeoutMs` stay queued. Returns the match of each settled credit by its id.
 */
export async function settleQueuedCredits(
  dependencies: Dependencies,
  credits: { id: string }[],
  timeoutMs: number
): Promise<Map<string, CreditMatch>> {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  const matchesByCreditId = new Map<string, CreditMatch>();
  await processEachRow(dependencies.logger, JOB_NAME, credits, async ({ id }) => {
    const match = timeoutSignal.aborted ? undefined : await settleCredit(dependencies, id);
    if (match) matchesByCreditId.set(id, match);
  });
  return matchesByCreditId;
}

/** Completes an import that timed out or whose process ended. */
export const settleBankCreditsJob: JobDefinition = {
  name: JOB_NAME,
  cron: "* * * * *",
  async run(dependencies) {
    await settleQueuedCredits(dependencies, await listQueuedCredits(dependencies.database), JOB_TIMEOUT_MS);
  }
};
