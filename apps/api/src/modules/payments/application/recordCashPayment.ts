import type { CashPayment, PaymentRequest } from "@rueda/shared/schemas/payments";

import { AppError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { findBooking, notifyBookingOwner, type BookingInput } from "../../bookings/index.ts";
import { findCollaborator } from "../../events/index.ts";
import { formatEuros } from "../../notifications/index.ts";
import { cashReceivedTexts } from "../domain/paymentTexts.ts";
import { requirePayment } from "../infrastructure/paymentRepository.ts";
import { listReceipts } from "../infrastructure/receiptRepository.ts";
import { findRepeatedPayment, openPayment, type PaymentIntent } from "./openPayment.ts";
import { settlePayment } from "./settlement.ts";
import { resolvePendingPayment } from "./syncCardPayment.ts";

export async function recordCashPayment(
  dependencies: Dependencies,
  { user, bookingId, id, amountCents }: BookingInput & PaymentRequest
): Promise<CashPayment> {
  const { database, clock } = dependencies;
  const booking = await findBooking(database, bookingId);
  if (!booking || !(await findCollaborator(database, booking.eventId, user.id))) {
    throw new AppError("FORBIDDEN", `user ${user.id} cannot collect cash for booking ${bookingId}`);
  }

  const intent: PaymentIntent = { id, bookingId, amountCents, method: "cash", collectedBy: user.id };
  if (!(await findRepeatedPayment(database, intent)))
    await resolvePendingPayment(dependencies, bookingId, id);

  await runTransaction(database, async (transaction) => {
    const locked = await openPayment(transaction, intent, clock.now());
    if (locked.payment.state !== "pending") return;
    await notifyBookingOwner(transaction, dependencies, {
      booking: locked.booking,
      kind: "cash_received",
      getText: (language, eventName) =>
        cashReceivedTexts[language]({ eventName, amount: formatEuros(amountCents, language) })
    });
    await settlePayment(transaction, dependencies, locked);
  });

  const receipt = getSingleRow(await listReceipts(database, { paymentId: id }));
  return { ...(await requirePayment(database, id)), receipt };
}
