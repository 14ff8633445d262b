import { getNetPaidCents } from "@rueda/shared/rules/bookingBalance";
import type { User } from "@rueda/shared/schemas/accounts";
import type { Payment } from "@rueda/shared/schemas/payments";

import { AppError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { notifyBookingOwner, recordBookingHistory } from "../../bookings/index.ts";
import { formatEuros } from "../../notifications/index.ts";
import { paymentVoidedTexts } from "../domain/paymentTexts.ts";
import { requirePayment } from "../infrastructure/paymentRepository.ts";
import { applyPaymentChange, lockPayment } from "./settlement.ts";

export function voidPayment(
  dependencies: Dependencies,
  { user, paymentId, note }: { user: User; paymentId: string; note: string }
): Promise<Payment> {
  const now = dependencies.clock.now();
  return runTransaction(dependencies.database, async (transaction) => {
    const locked = await lockPayment(transaction, await requirePayment(transaction, paymentId));
    const { method, state, amountCents } = locked.payment;
    if (state === "voided") return locked.payment;
    if (method !== "cash") {
      throw new AppError("PAYMENT_NOT_VOIDABLE", `payment ${paymentId} has method ${method}, not cash`);
    }
    if (amountCents > getNetPaidCents(locked.booking)) {
      throw new AppError("PAYMENT_NOT_VOIDABLE", `payment ${paymentId} has already been refunded`);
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
    await notifyBookingOwner(transaction, dependencies, {
      booking,
      kind: "payment_voided",
      getText: (language, eventName) =>
        paymentVoidedTexts[language]({ eventName, note, amount: formatEuros(amountCents, language) })
    });
    return requirePayment(transaction, paymentId);
  });
}
