import type { CashPayment, PaymentRequest } from "@rueda/shared/schemas/payments";

import { AppError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireExpectedOutstanding } from "../../../preconditions.ts";
import { findBooking, type BookingInput } from "../../bookings/index.ts";
import { findCollaborator } from "../../events/index.ts";
import { cashReceivedTexts } from "../domain/paymentTexts.ts";
import { requirePayment } from "../infrastructure/paymentRepository.ts";
import { listReceipts } from "../infrastructure/receiptRepository.ts";
import { notifyAmount } from "./notifyAmount.ts";
import { findRepeatedPayment, openPayment, type PaymentIntent } from "./openPayment.ts";
import { settlePayment } from "./settlement.ts";
import { resolvePendingPayment } from "./syncCardPayment.ts";

export async function recordCashPayment(
  dependencies: Dependencies,
  { user, bookingId, id, amountCents, expectedOutstandingCents }: BookingInput & PaymentRequest
): Promise<CashPayment> {
  const { database, clock } = dependencies;
  const booking = await findBooking(database, bookingId);
  if (!booking || !(await findCollaborator(database, booking.eventId, user.id))) {
    throw new AppError("FORBIDDEN", `user ${user.id} cannot collect cash for booking ${bookingId}`);
  }

  const intent: PaymentIntent = { id, bookingId, amountCents, method: "cash", collectedBy: user.id };
  if (!(await findRepeatedPayment(database, intent))) {
    // Checked again under the lock. Here it keeps a stale request from cancelling the attendee's checkout.
    requireExpectedOutstanding(booking.outstandingCents, expectedOutstandingCents);
    await resolvePendingPayment(dependencies, bookingId, id);
  }

  await runTransaction(database, async (transaction) => {
    const locked = await openPayment(transaction, intent, expectedOutstandingCents, clock.now());
    if (locked.payment.state !== "pending") return;
    await notifyAmount(transaction, dependencies, {
      booking: locked.booking,
      kind: "cash_received",
      texts: cashReceivedTexts,
      amountCents
    });
    await settlePayment(transaction, dependencies, locked);
  });

  const receipt = getSingleRow(await listReceipts(database, { paymentId: id }));
  return { ...(await requirePayment(database, id)), receipt };
}
