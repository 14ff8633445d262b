import { and, count, desc, eq, lt, sql } from "drizzle-orm";

import { countWhere, sumIntegers } from "../../../database/aggregates.ts";
import type { Executor } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { users } from "../../accounts/index.ts";
import { bookings, getBookingFilterConditions, instalments, isActiveBooking } from "../../bookings/index.ts";
import { selectRoutes } from "../../busSchedule/index.ts";
import { discountCodes } from "../../discountCodes/index.ts";
import { needsPaymentReview, openingBalanceCentsColumn } from "../../payments/index.ts";

/** The counts use the booking list's own filter conditions, so that a figure always matches its list. */
export async function sumBookings(executor: Executor, eventId: string, today: string) {
  const conditions = getBookingFilterConditions(eventId, today);
  const rows = await executor
    .select({
      collectedCents: sumIntegers(sql`${bookings.paidCents} - ${bookings.refundedCents}`),
      retainedCents: sumIntegers(bookings.retainedCents),
      openingBalanceCents: sumIntegers(openingBalanceCentsColumn),
      outstandingCents: sumIntegers(bookings.outstandingCents),
      refundDueCents: sumIntegers(bookings.refundDueCents),
      activeCount: countWhere(conditions.active),
      checkedInCount: countWhere(conditions.checked_in),
      cancellationRequestCount: countWhere(conditions.cancellation_requested),
      refundDueCount: countWhere(conditions.refund_due),
      missingAnswerCount: countWhere(conditions.missing_answers),
      paymentReviewCount: countWhere(needsPaymentReview)
    })
    .from(bookings)
    .where(eq(bookings.eventId, eventId));
  return getSingleRow(rows);
}

export async function sumOverdueCents(executor: Executor, eventId: string, today: string): Promise<number> {
  const rows = await executor
    .select({ overdueCents: sumIntegers(sql`${instalments.amountCents} - ${instalments.paidCents}`) })
    .from(bookings)
    .innerJoin(instalments, eq(instalments.bookingId, bookings.id))
    .where(
      and(
        eq(bookings.eventId, eventId),
        getBookingFilterConditions(eventId, today).overdue,
        lt(instalments.dueDate, today)
      )
    );
  return getSingleRow(rows).overdueCents;
}

export async function countSalesByRoomOption(
  executor: Executor,
  eventId: string
): Promise<Map<string, number>> {
  const rows = await executor
    .select({ roomOptionId: bookings.roomOptionId, soldCount: count() })
    .from(bookings)
    .where(and(eq(bookings.eventId, eventId), isActiveBooking))
    .groupBy(bookings.roomOptionId);
  return new Map(rows.map((row) => [row.roomOptionId, row.soldCount]));
}

/** Omits the free shuttles. */
export async function listSeatSales(executor: Executor, eventId: string) {
  const routes = await selectRoutes(executor, eventId);
  return routes.flatMap(({ seatCount, ...route }) => (seatCount === null ? [] : { ...route, seatCount }));
}

/** A code has several referrers when staff have changed its collaborator between sales. */
export function listCodeSales(executor: Executor, eventId: string) {
  return executor
    .select({
      id: discountCodes.id,
      code: discountCodes.code,
      referrerNames: sql<string[]>`array_remove(array_agg(distinct nullif(${users.name}, '')), null)`,
      bookingCount: count(),
      discountCents: sumIntegers(bookings.codeDiscountCents)
    })
    .from(bookings)
    .innerJoin(discountCodes, eq(discountCodes.id, bookings.discountCodeId))
    .leftJoin(users, eq(users.id, bookings.referrerId))
    .where(and(eq(bookings.eventId, eventId), isActiveBooking))
    .groupBy(discountCodes.id)
    .orderBy(desc(count()), discountCodes.code);
}
