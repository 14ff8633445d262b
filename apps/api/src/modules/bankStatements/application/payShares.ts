import { randomUUID } from "node:crypto";

import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { creditBankPayment } from "../../payments/index.ts";
import { insertAssignments, type NewAssignment } from "../infrastructure/assignmentRepository.ts";
import type { CreditRow } from "../infrastructure/tables.ts";

interface SharePayments extends Pick<NewAssignment, "requestId" | "requestHash"> {
  credit: CreditRow;
  shares: { bookingId: string; amountCents: number }[];
  recordedBy: string;
}

/** The credit and its bookings must be locked. This locks the receipt counter, so commit right after it. */
export async function payShares(
  transaction: Transaction,
  dependencies: Dependencies,
  { credit, shares, recordedBy, ...request }: SharePayments
): Promise<void> {
  const assignments: NewAssignment[] = [];
  for (const { bookingId, amountCents } of shares) {
    const payment = await creditBankPayment(transaction, dependencies, {
      id: randomUUID(),
      bookingId,
      amountCents,
      method: /\bbizum\b/i.test(credit.description) ? "bizum" : "bank_transfer",
      receivedDate: credit.date,
      recordedBy
    });
    assignments.push({
      ...request,
      creditId: credit.id,
      paymentId: payment.id,
      amountCents,
      isAlreadyRecorded: false
    });
  }
  await insertAssignments(transaction, assignments);
}
