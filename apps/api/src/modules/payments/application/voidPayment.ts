import { getNetPaidCents } from "@rueda/shared/rules/bookingBalance";
import { isPaymentVoidable } from "@rueda/shared/rules/payments";
import type { User } from "@rueda/shared/schemas/accounts";
import type { Payment, VoidRequest } from "@rueda/shared/schemas/payments";

import { AppError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { recordBookingHistory } from "../../bookings/index.ts";
import { requireExpectedBalance } from "../domain/balancePreconditions.ts";
import { paymentVoidedTexts } from "../domain/paymentTexts.ts";
import { requirePayment } from "../infrastructure/paymentRepository.ts";
import { notifyAmount } from "./notifyAmount.ts";
import { resolveCardPayment } from "./resolveCardPayment.ts";
import { applyPaymentChange, lockPayment } from "./settlement.ts";

/** A `pending` card payment has no receipt to void, so it is resolved as `failed`. */
export async function voidPayment(
  dependencies: Dependencies,
  { user, paymentId, note, ...expectedBalance }: VoidRequest & { user: User; paymentId: string }
): Promise<Payment> {
  const { database, clock } = dependencies;
  const snapshot = await requirePayment(database, paymentId);
  if (snapshot.state === "pending" || snapshot.state === "failed") {
    return resolveCardPayment(dependencies, { user, paymentId, note, state: "failed" });
  }

  const now = clock.now();
  return runTransaction(database, async (transaction) => {
    const locked = await lockPayment(transaction, snapshot);
    const { state, amountCents } = locked.payment;
    if (state === "voided") return locked.payment;
    if (!isPaymentVoidable(locked.payment)) {
      throw new AppError("PAYMENT_NOT_VOIDABLE", `payment ${paymentId} was settled by the gateway`);
    }
    requireExpectedBalance(locked.booking, expectedBalance);
    if (amountCents > getNetPaidCents(locked.booking)) {
      throw new AppError(
        "PAYMENT_NOT_VOIDABLE",
        `payment ${paymentId} has already been refunded or retained`
      );
    }

    const booking = await applyPaymentChange(
      transaction,
      locked,
      { state: "voided", voidNote: note, voidedAt: now.toISOString() },
      now
    );
    await recordBookingHistory(
      transaction,
      { bookingId: booking.id, action: "payment_voided", actorId: user.id, amountCents, note },
      now
    );
    await notifyAmount(transaction, dependencies, {
      booking,
      kind: "payment_voided",
      texts: paymentVoidedTexts,
      amountCents,
      note
    });
    return requirePayment(transaction, paymentId);
  });
}
