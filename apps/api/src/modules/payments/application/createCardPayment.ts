import type { User } from "@rueda/shared/schemas/accounts";
import type { BookingPaymentRequest } from "@rueda/shared/schemas/payments";
import { uniq } from "es-toolkit";

import { AppError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import type { Dependencies } from "../../../dependencies.ts";
import type { Checkout } from "../../../ports/paymentGateway.ts";
import { formatBookingReference, requireOwner, updateBooking } from "../../bookings/index.ts";
import { requireCheckoutBooking, type CheckoutBooking } from "../infrastructure/checkoutRepository.ts";
import { requirePayment, updatePayment, type StoredPayment } from "../infrastructure/paymentRepository.ts";
import { extendHolds } from "./extendHolds.ts";
import { findOrOpenCardPayments } from "./findOrOpenCardPayments.ts";
import { failPayment, lockCheckout } from "./settlement.ts";

export const CHECKOUT_RETURN_PATH = "/payments/return";

function needsCheckout(payment: StoredPayment): boolean {
  return payment.state === "pending" && !payment.checkoutUrl;
}

/** Discards the URL if the payments were cancelled, or an amount is no longer owed, so nobody can pay through it. */
function saveCheckout(
  { database, clock }: Dependencies,
  snapshot: StoredPayment,
  checkout: Checkout
): Promise<StoredPayment> {
  return runTransaction(database, async (transaction) => {
    const lockedPayments = await lockCheckout(transaction, snapshot);
    if (!lockedPayments.every(({ payment }) => needsCheckout(payment))) {
      return requirePayment(transaction, snapshot.id);
    }
    if (lockedPayments.some(({ booking, payment }) => payment.amountCents > booking.outstandingCents)) {
      for (const locked of lockedPayments) await failPayment(transaction, locked, clock.now());
      return requirePayment(transaction, snapshot.id);
    }

    for (const { booking, payment } of lockedPayments) {
      await updatePayment(transaction, payment.id, checkout);
      await updateBooking(transaction, booking.id, {
        pendingPaymentId: payment.id,
        pendingPaymentCents: payment.amountCents
      });
    }
    return { ...snapshot, ...checkout };
  });
}

/** For example, `Cádiz Salsa Weekend (B-0041, B-0042)`. */
function buildCheckoutDescription(bookings: CheckoutBooking[]): string {
  const eventNames = uniq(bookings.map((booking) => booking.eventName));
  const references = bookings.map((booking) => formatBookingReference(booking.serialNumber));
  return `${eventNames.join(", ")} (${references.join(", ")})`;
}

/** Opens one checkout for all of `payments`, each of another booking, and returns the first. */
export async function createCardPayment(
  dependencies: Dependencies,
  { user, payments }: { user: User; payments: BookingPaymentRequest[] }
): Promise<StoredPayment> {
  const { database, clock, paymentGateway, settings, logger } = dependencies;
  const requestId = getSingleRow(payments).id;
  const bookings = await Promise.all(
    payments.map(({ bookingId }) => requireCheckoutBooking(database, { bookingId, requestId }, clock.now()))
  );
  for (const booking of bookings) requireOwner(booking, user);
  if (!paymentGateway) throw new AppError("FEATURE_UNAVAILABLE", "no payment gateway is configured");

  const payment = await findOrOpenCardPayments(dependencies, {
    payerId: user.id,
    requests: payments,
    hasEarlierAttempt: bookings.some((booking) => booking.hasEarlierAttempt)
  });
  if (!needsCheckout(payment)) return payment;

  const { id, bookingId } = payment;
  const checkout = await paymentGateway
    .createCheckout({
      paymentId: id,
      amountCents: payment.checkoutCents,
      description: buildCheckoutDescription(bookings),
      language: user.language,
      returnUrl: `${settings.publicUrl}${CHECKOUT_RETURN_PATH}?bookingId=${bookingId}&paymentId=${id}`
    })
    .catch(async (error: unknown) => {
      logger.warn({ err: error, paymentId: id }, "gateway createCheckout failed");
      await extendHolds(dependencies, payment);
      throw new AppError("GATEWAY_UNAVAILABLE", `the gateway did not create a checkout for payment ${id}`);
    });
  return saveCheckout(dependencies, payment, checkout);
}
