import type { User } from "@rueda/shared/schemas/accounts";
import type {
  BatchPayment,
  BatchPaymentOutcome,
  CashBatchRequest
} from "@rueda/shared/schemas/collaboratorDancers";

import { AppError, createNotFoundError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { findBooking } from "../../bookings/index.ts";
import { requireCashDuty } from "../../events/index.ts";
import { recordCashPayment } from "../../payments/index.ts";

interface CollectorInput {
  user: User;
  eventId: string;
}

async function recordBatchPayment(
  dependencies: Dependencies,
  { user, eventId }: CollectorInput,
  payment: BatchPayment
): Promise<BatchPaymentOutcome> {
  const { id, bookingId } = payment;
  try {
    const booking = await findBooking(dependencies.database, bookingId);
    if (booking?.eventId !== eventId) throw createNotFoundError("booking", bookingId);
    const { receipt } = await recordCashPayment(dependencies, { ...payment, user });
    return { id, bookingId, receiptNo: receipt.receiptNo };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { id, bookingId, error: { code: error.code, message: error.message, details: error.details } };
  }
}

/** Each payment commits separately and is idempotent, so one refusal leaves the others recorded. */
export async function recordCashBatch(
  dependencies: Dependencies,
  { payments, ...collector }: CollectorInput & CashBatchRequest
): Promise<BatchPaymentOutcome[]> {
  await requireCashDuty(dependencies.database, collector.user, collector.eventId);
  const outcomes: BatchPaymentOutcome[] = [];
  for (const payment of payments) outcomes.push(await recordBatchPayment(dependencies, collector, payment));
  return outcomes;
}
