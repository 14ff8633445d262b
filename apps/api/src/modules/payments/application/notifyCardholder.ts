import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireEvent } from "../../events/index.ts";
import { formatEuros, notifyUsers } from "../../notifications/index.ts";
import type { AmountTexts } from "../domain/paymentTexts.ts";
import type { LockedPayment } from "./settlement.ts";

/** Tells the payer a card payment's outcome, also when the booking has since been claimed or transferred. */
export async function notifyCardholder(
  transaction: Transaction,
  dependencies: Dependencies,
  { booking, payment }: LockedPayment,
  texts: AmountTexts
): Promise<void> {
  const { name: eventName } = await requireEvent(transaction, booking.eventId);
  await notifyUsers(transaction, dependencies, {
    userIds: [payment.payerId],
    target: { kind: "card_payment_resolved", eventId: booking.eventId, bookingId: booking.id },
    getText: (language) =>
      texts[language]({ eventName, note: "", amount: formatEuros(payment.amountCents, language) })
  });
}
