import type { User } from "@rueda/shared/schemas/accounts";
import type { BookingPaymentRequest } from "@rueda/shared/schemas/payments";
import { uniq } from "es-toolkit";

import { AppError } from "../../../appError.ts";
import { runTransaction, type Executor } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import type { Checkout } from "../../../ports/paymentGateway.ts";
import {
  formatBookingReference,
  requireBooking,
  requireOwner,
  updateBooking,
  type BookingRow
} from "../../bookings/index.ts";
import { requireEvent } from "../../events/index.ts";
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
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const lockedPayments = await lockCheckout(transaction, snapshot);
    if (!lockedPayments.every(({ payment }) => needsCheckout(payment))) return;
    if (lockedPayments.some(({ booking, payment }) => payment.amountCents > booking.outstandingCents)) {
      for (const locked of lockedPayments) await failPayment(transaction, locked, clock.now());
      return;
    }

    for (const { booking, payment } of lockedPayments) {
      await updatePayment(transaction, payment.id, checkout);
      await updateBooking(transaction, booking.id, {
        pendingPaymentId: payment.id,
        pendingPaymentCents: payment.amountCents
      });
    }
  });
}

/** For example, `Cádiz Salsa Weekend (B-0041, B-0042)`. */
async function loadCheckoutDescription(executor: Executor, bookings: BookingRow[]): Promise<string> {
  const eventIds = uniq(bookings.map((booking) => booking.eventId));
  const events = await Promise.all(eventIds.map((eventId) => requireEvent(executor, eventId)));
  const references = bookings.map((booking) => formatBookingReference(booking.serialNumber));
  return `${events.map((event) => event.name).join(", ")} (${references.join(", ")})`;
}

/** Opens one checkout for all of `payments`, each of another booking, and returns the first. */
export async function createCardPayment(
  dependencies: Dependencies,
  { user, payments }: { user: User; payments: BookingPaymentRequest[] }
): Promise<StoredPayment> {
  const { database, paymentGateway, settings, logger } = dependencies;
  const bookings = await Promise.all(payments.map(({ bookingId }) => requireBooking(database, bookingId)));
  for (const booking of bookings) requireOwner(booking, user);
  if (!paymentGateway) throw new AppError("FEATURE_UNAVAILABLE", "no payment gateway is configured");

  const payment = await findOrOpenCardPayments(dependencies, user.id, payments);
  if (!needsCheckout(payment)) return payment;

  const { id, bookingId } = payment;
  const checkout = await paymentGateway
    .createCheckout({
      paymentId: id,
      amountCents: payment.checkoutCents,
      description: await loadCheckoutDescription(database, bookings),
      language: user.language,
      returnUrl: `${settings.publicUrl}${CHECKOUT_RETURN_PATH}?bookingId=${bookingId}&paymentId=${id}`
    })
    .catch(async (error: unknown) => {
      logger.warn({ err: error, paymentId: id }, "gateway createCheckout failed");
      await extendHolds(dependencies, payment);
      throw new AppError("GATEWAY_UNAVAILABLE", `the gateway did not create a checkout for payment ${id}`);
    });
  await saveCheckout(dependencies, payment, checkout);
  return requirePayment(database, id);
}
