import { getLocalDate } from "@rueda/shared/rules/eventTime";
import type { BankMethod } from "@rueda/shared/schemas/organiser";
import type { BankPaymentRequest, CashPayment, Payment } from "@rueda/shared/schemas/payments";

import { AppError } from "../../../appError.ts";
import type { Executor, Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { lockBooking, requireBooking, type BookingInput } from "../../bookings/index.ts";
import { findCollaborator, requireEvent } from "../../events/index.ts";
import { requirePayment } from "../infrastructure/paymentRepository.ts";
import { findRepeatedPayment, insertBookingPayment } from "./openPayment.ts";
import { recordTypedPayment, settleReceivedPayment } from "./receivePayment.ts";
import { requireCollectableBooking } from "./recordCashPayment.ts";

type BankPaymentInput = BookingInput & BankPaymentRequest;

/** Staff record any bank payment. A collaborator records only a Bizum to their own phone. */
async function authorizeBankPayment(executor: Executor, input: BankPaymentInput) {
  const { user, bookingId, method, collectedBy = null } = input;
  if (user.role !== "staff") {
    if (method !== "bizum" || (collectedBy ?? user.id) !== user.id) {
      throw new AppError(
        "FORBIDDEN",
        `user ${user.id} can record only method bizum, collected by themselves`
      );
    }
    return { booking: await requireCollectableBooking(executor, input), collectedBy: user.id };
  }

  const booking = await requireBooking(executor, bookingId);
  if (collectedBy && !(await findCollaborator(executor, booking.eventId, collectedBy))) {
    throw new AppError(
      "USER_NOT_COLLABORATOR",
      `collectedBy ${collectedBy} is not a collaborator of event ${booking.eventId}`
    );
  }
  return { booking, collectedBy };
}

export async function recordBankPayment(
  dependencies: Dependencies,
  input: BankPaymentInput
): Promise<CashPayment> {
  const { database, clock } = dependencies;
  const { user, expectedOutstandingCents, note = null, ...request } = input;
  const { booking, collectedBy } = await authorizeBankPayment(database, input);

  const today = getLocalDate(clock.now(), (await requireEvent(database, booking.eventId)).timeZone);
  if (request.receivedDate > today) {
    throw new AppError("RECEIVED_DATE_IN_FUTURE", `receivedDate ${request.receivedDate} is after ${today}`);
  }
  const intent = { ...request, note, collectedBy, recordedBy: user.id };
  return recordTypedPayment(dependencies, booking, intent, expectedOutstandingCents);
}

interface BankCredit {
  id: string;
  bookingId: string;
  amountCents: number;
  method: BankMethod;
  receivedDate: string;
  note?: string | null;
  recordedBy: string;
}

/**
 * Credits money that a bank statement shows, inside the caller's transaction. No amount or status is
 * rejected: an excess, or money for a closed booking, becomes `refundDueCents`. A repeated `id` changes nothing.
 */
export async function creditBankPayment(
  transaction: Transaction,
  dependencies: Dependencies,
  { note = null, ...credit }: BankCredit
): Promise<Payment> {
  const intent = { ...credit, note };
  const booking = await lockBooking(transaction, intent.bookingId);
  const repeatedPayment = await findRepeatedPayment(transaction, intent);
  if (repeatedPayment) return repeatedPayment;

  // Never `pending`, because a card checkout may hold the booking's one pending payment.
  const locked = await insertBookingPayment(
    transaction,
    booking,
    { ...intent, state: "succeeded" },
    dependencies.clock.now()
  );
  await settleReceivedPayment(transaction, dependencies, locked);
  return requirePayment(transaction, intent.id);
}
