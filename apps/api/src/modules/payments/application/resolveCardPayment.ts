import type { User } from "@rueda/shared/schemas/accounts";
import type { Payment, PaymentResolutionRequest } from "@rueda/shared/schemas/payments";

import { AppError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { recordBookingHistory } from "../../bookings/index.ts";
import { getRecheckDeadline } from "../domain/checkoutDeadlines.ts";
import { cardChargedTexts, cardNotChargedTexts } from "../domain/paymentTexts.ts";
import { requirePayment } from "../infrastructure/paymentRepository.ts";
import { extendHold } from "./extendHold.ts";
import { notifyAmount } from "./notifyAmount.ts";
import { failPayment, lockPayment, settlePayment } from "./settlement.ts";
import { cancelCardPayment } from "./syncCardPayment.ts";

/** Stores the outcome that staff found for a `pending` payment, unless the gateway has a final one. */
export async function resolveCardPayment(
  dependencies: Dependencies,
  { user, paymentId, state, note }: PaymentResolutionRequest & { user: User; paymentId: string }
): Promise<Payment> {
  const { database, clock } = dependencies;
  const snapshot = await requirePayment(database, paymentId);
  if (snapshot.state === "pending") {
    // The deadline may have passed while the payment blocked another attempt.
    await extendHold(dependencies, snapshot.bookingId);
    await cancelCardPayment(dependencies, snapshot);
  }

  return runTransaction(database, async (transaction) => {
    const locked = await lockPayment(transaction, snapshot);
    const { booking, payment } = locked;
    if (payment.state === state) return payment;
    if (payment.state !== "pending") {
      const code = payment.state === "succeeded" ? "PAYMENT_ALREADY_SUCCEEDED" : "PAYMENT_ALREADY_FAILED";
      throw new AppError(code, `payment ${paymentId} has state ${payment.state}, not pending`);
    }

    const { amountCents } = payment;
    await notifyAmount(transaction, dependencies, {
      booking,
      kind: "card_payment_resolved",
      texts: state === "succeeded" ? cardChargedTexts : cardNotChargedTexts,
      amountCents
    });
    if (state === "succeeded") {
      await settlePayment(transaction, dependencies, locked, { actorId: user.id, note });
    } else {
      const now = clock.now();
      await failPayment(transaction, locked, now, getRecheckDeadline(now));
      await recordBookingHistory(
        transaction,
        { bookingId: booking.id, action: "card_payment_cancelled", actorId: user.id, amountCents, note },
        now
      );
    }
    return requirePayment(transaction, paymentId);
  });
}
