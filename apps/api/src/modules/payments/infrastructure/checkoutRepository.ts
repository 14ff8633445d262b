import { and, eq, exists, not, or, sql } from "drizzle-orm";

import { createNotFoundError } from "../../../appError.ts";
import { prepareQuery, type Executor } from "../../../database/connection.ts";
import { bookings } from "../../bookings/index.ts";
import { events } from "../../events/index.ts";
import {
  buildStoredPayment,
  canStillSucceed,
  isPending,
  isSucceededForBookings,
  selectPayments,
  type StoredPayment
} from "./paymentRepository.ts";
import { payments } from "./tables.ts";

interface CheckoutAttempt {
  requestId: string;
  payerId: string;
  bookingIds: string[];
}

const hasRetryId = sql`(${sql.placeholder("requestId")} = any(${payments.retryIds}))`;

const selectCheckoutBooking = prepareQuery("select_checkout_booking", (executor) => {
  const isEarlierAttempt = or(eq(payments.id, sql.placeholder("requestId")), hasRetryId, canStillSucceed);
  const earlierAttempts = executor
    .select()
    .from(payments)
    .where(and(eq(payments.bookingId, bookings.id), isEarlierAttempt));
  return executor
    .select({
      id: bookings.id,
      serialNumber: bookings.serialNumber,
      userId: bookings.userId,
      bookedBy: bookings.bookedBy,
      isAttendeeRegistered: bookings.isAttendeeRegistered,
      eventName: events.name,
      hasEarlierAttempt: exists(earlierAttempts).mapWith(Boolean)
    })
    .from(bookings)
    .innerJoin(events, eq(events.id, bookings.eventId))
    .where(eq(bookings.id, sql.placeholder("bookingId")));
});

/** `hasEarlierAttempt` is true when `requestId` is known, or a card payment of the booking can still succeed. */
export async function requireCheckoutBooking(
  executor: Executor,
  ids: { bookingId: string; requestId: string },
  now: Date
) {
  const [booking] = await selectCheckoutBooking(executor).execute({ ...ids, now: now.toISOString() });
  if (!booking) throw createNotFoundError("booking", ids.bookingId);
  return booking;
}

export type CheckoutBooking = Awaited<ReturnType<typeof requireCheckoutBooking>>;

const appendRetryId = prepareQuery("append_retry_id", (executor) =>
  executor
    .update(payments)
    .set({ retryIds: sql`array_append(${payments.retryIds}, ${sql.placeholder("requestId")})` })
    .where(
      and(
        eq(payments.bookingId, sql.placeholder("bookingId")),
        isPending,
        eq(payments.payerId, sql.placeholder("payerId")),
        not(hasRetryId)
      )
    )
);

const selectRetriedPayments = prepareQuery("select_retried_payments", (executor) =>
  selectPayments(executor, isSucceededForBookings, hasRetryId)
);

/** Marks `requestId` as a retry of the payer's pending payments for `bookingIds`. */
export async function recordRetry(
  executor: Executor,
  { requestId, payerId, bookingIds }: CheckoutAttempt
): Promise<void> {
  // One row per statement: locking several in the planner's order could deadlock with their settlement.
  for (const bookingId of bookingIds) {
    await appendRetryId(executor).execute({ bookingId, payerId, requestId });
  }
}

/** A succeeded payment of which `requestId` is a retry. */
export async function findRetriedPayment(
  executor: Executor,
  { requestId, bookingIds }: CheckoutAttempt
): Promise<StoredPayment | undefined> {
  const [row] = await selectRetriedPayments(executor).execute({ bookingIds, requestId });
  return row && buildStoredPayment(row);
}
