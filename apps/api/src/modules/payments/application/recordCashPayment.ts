import type { CashPayment, PaymentRequest } from "@rueda/shared/schemas/payments";

import { AppError } from "../../../appError.ts";
import type { Executor, Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { findBooking, type BookingInput, type BookingRow } from "../../bookings/index.ts";
import { findCollaborator } from "../../events/index.ts";
import type { PaymentIntent } from "./openPayment.ts";
import { loadPaymentWithReceipt, receivePayment, recordTypedPayment } from "./receivePayment.ts";

type CashInput = BookingInput & PaymentRequest;

/** Returns the booking if `user` is an assigned collaborator of its event. */
export async function requireCollectableBooking(
  executor: Executor,
  { user, bookingId }: BookingInput
): Promise<BookingRow> {
  const booking = await findBooking(executor, bookingId);
  if (!booking || !(await findCollaborator(executor, booking.eventId, user.id))) {
    throw new AppError("FORBIDDEN", `user ${user.id} cannot collect money for booking ${bookingId}`);
  }
  return booking;
}

function buildCashIntent({ user, bookingId, id, amountCents }: CashInput): PaymentIntent {
  return { id, bookingId, amountCents, method: "cash", collectedBy: user.id };
}

export async function recordCashPayment(dependencies: Dependencies, input: CashInput): Promise<CashPayment> {
  const booking = await requireCollectableBooking(dependencies.database, input);
  return recordTypedPayment(dependencies, booking, buildCashIntent(input), input.expectedOutstandingCents);
}

/**
 * `recordCashPayment` inside the caller's transaction. For a booking that can have an open card checkout,
 * call `resolvePendingPayment` before the transaction.
 */
export async function collectCash(
  transaction: Transaction,
  dependencies: Dependencies,
  input: CashInput
): Promise<CashPayment> {
  await requireCollectableBooking(transaction, input);
  await receivePayment(transaction, dependencies, buildCashIntent(input), input.expectedOutstandingCents);
  return loadPaymentWithReceipt(transaction, input.id);
}
