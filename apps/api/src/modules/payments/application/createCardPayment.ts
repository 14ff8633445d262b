import type { PaymentRequest } from "@rueda/shared/schemas/payments";

import { AppError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import type { Checkout } from "../../../ports/paymentGateway.ts";
import {
  formatBookingReference,
  requireBooking,
  requireOwner,
  updateBooking,
  type BookingInput
} from "../../bookings/index.ts";
import { requireEvent } from "../../events/index.ts";
import {
  findRetriedPayment,
  recordRetry,
  requirePayment,
  updatePayment,
  type StoredPayment
} from "../infrastructure/paymentRepository.ts";
import { extendHold } from "./extendHold.ts";
import { findRepeatedPayment, openPayment, type PaymentIntent } from "./openPayment.ts";
import { failPayment, lockPayment } from "./settlement.ts";
import { resolvePendingPayment, syncCardPayment } from "./syncCardPayment.ts";

export const CHECKOUT_RETURN_PATH = "/payments/return";

/** A retry, with the same `id` or a new one, returns the earlier payment if its card was charged. */
async function findOrOpenPayment(
  dependencies: Dependencies,
  intent: PaymentIntent,
  expectedOutstandingCents: number | undefined
): Promise<StoredPayment> {
  const { database, clock } = dependencies;
  const repeatedPayment = await findRepeatedPayment(database, intent);
  if (repeatedPayment?.checkoutUrl) return syncCardPayment(dependencies, repeatedPayment);
  if (repeatedPayment) return repeatedPayment;

  // Recorded first, so that a repeat of this request finds the same charge.
  await recordRetry(database, intent.bookingId, intent.id);
  await resolvePendingPayment(dependencies, intent.bookingId, intent.id);
  const chargedPayment = await findRetriedPayment(database, intent.bookingId, intent.id);
  if (chargedPayment) return chargedPayment;

  const { payment } = await runTransaction(database, (transaction) =>
    openPayment(transaction, intent, expectedOutstandingCents, clock.now())
  );
  return payment;
}

/** Discards the URL if the payment was cancelled, or its amount is no longer owed, so nobody can pay through it. */
function saveCheckout(
  { database, clock }: Dependencies,
  snapshot: StoredPayment,
  checkout: Checkout
): Promise<StoredPayment> {
  return runTransaction(database, async (transaction) => {
    const { booking, payment } = await lockPayment(transaction, snapshot);
    if (payment.state !== "pending" || payment.checkoutUrl) return payment;
    if (payment.amountCents > booking.outstandingCents) {
      await failPayment(transaction, { booking, payment }, clock.now());
      return requirePayment(transaction, payment.id);
    }

    await updatePayment(transaction, payment.id, checkout);
    await updateBooking(transaction, booking.id, {
      pendingPaymentId: payment.id,
      pendingPaymentCents: payment.amountCents
    });
    return { ...payment, ...checkout };
  });
}

export async function createCardPayment(
  dependencies: Dependencies,
  { user, bookingId, id, amountCents, expectedOutstandingCents }: BookingInput & PaymentRequest
): Promise<StoredPayment> {
  const { database, paymentGateway, settings, logger } = dependencies;
  const booking = await requireBooking(database, bookingId);
  requireOwner(booking, user);
  if (!paymentGateway) throw new AppError("FEATURE_UNAVAILABLE", "no payment gateway is configured");

  const intent: PaymentIntent = { id, bookingId, amountCents, method: "card", collectedBy: null };
  const payment = await findOrOpenPayment(dependencies, intent, expectedOutstandingCents);
  if (payment.state !== "pending" || payment.checkoutUrl) return payment;

  const event = await requireEvent(database, booking.eventId);
  const checkout = await paymentGateway
    .createCheckout({
      paymentId: id,
      amountCents,
      description: `${event.name} (${formatBookingReference(booking.serialNumber)})`,
      language: user.language,
      returnUrl: `${settings.publicUrl}${CHECKOUT_RETURN_PATH}?bookingId=${bookingId}&paymentId=${id}`
    })
    .catch(async (error: unknown) => {
      logger.warn({ err: error, paymentId: id }, "gateway createCheckout failed");
      await extendHold(dependencies, bookingId);
      throw new AppError("GATEWAY_UNAVAILABLE", `the gateway did not create a checkout for payment ${id}`);
    });
  return saveCheckout(dependencies, payment, checkout);
}
