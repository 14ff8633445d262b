import { formatPaymentReference } from "@rueda/shared/rules/paymentReference";
import type { PageQuery } from "@rueda/shared/schemas/fields";
import type { PaymentReview, RefundDue } from "@rueda/shared/schemas/payments";
import { and, desc, eq, getTableColumns, inArray, lt, min, sql, type SQL } from "drizzle-orm";

import { sumIntegers } from "../../../database/aggregates.ts";
import type { Executor } from "../../../database/connection.ts";
import { buildPage, type Page } from "../../../database/paging.ts";
import { users } from "../../accounts/index.ts";
import { bookings, formatBookingReference } from "../../bookings/index.ts";
import { payments, receipts } from "./tables.ts";

/** A `pending` booking that is reported as paid, or that holds less than its minimum first payment. */
export const needsPaymentReview = sql`(
  ${bookings.status} = 'pending' and (
    ${bookings.paymentReportedAt} is not null or
    ${bookings.paidCents} > ${bookings.refundedCents} + ${bookings.retainedCents}
  )
)`;

/** Newest first. */
async function listBookingPage(executor: Executor, eventId: string, condition: SQL, pageQuery: PageQuery) {
  const rows = await executor
    .select({ ...getTableColumns(bookings), attendeeName: users.name })
    .from(bookings)
    .innerJoin(users, eq(users.id, bookings.userId))
    .where(
      and(
        eq(bookings.eventId, eventId),
        condition,
        pageQuery.cursor ? lt(bookings.serialNumber, pageQuery.cursor) : undefined
      )
    )
    .orderBy(desc(bookings.serialNumber))
    .limit(pageQuery.limit + 1);
  return buildPage(rows, pageQuery, (row) => row.serialNumber);
}

export async function listPaymentReviews(
  executor: Executor,
  eventId: string,
  pageQuery: PageQuery
): Promise<Page<PaymentReview>> {
  const page = await listBookingPage(executor, eventId, needsPaymentReview, pageQuery);
  return {
    ...page,
    data: page.data.map((row) => ({ ...row, paymentReference: formatPaymentReference(row.serialNumber) }))
  };
}

/** A payer whose account is deleted has the name that their receipts print. */
function listPayers(executor: Executor, bookingIds: string[]) {
  return executor
    .select({
      bookingId: payments.bookingId,
      id: users.id,
      name: sql<string>`coalesce(nullif(${users.name}, ''), max(${receipts.payerName}), '')`,
      paidCents: sumIntegers(payments.amountCents)
    })
    .from(payments)
    .innerJoin(users, eq(users.id, payments.payerId))
    .leftJoin(receipts, eq(receipts.paymentId, payments.id))
    .where(and(inArray(payments.bookingId, bookingIds), eq(payments.state, "succeeded")))
    .groupBy(payments.bookingId, users.id)
    .orderBy(min(payments.createdAt));
}

export async function listRefundsDue(
  executor: Executor,
  eventId: string,
  pageQuery: PageQuery
): Promise<Page<RefundDue>> {
  const page = await listBookingPage(executor, eventId, sql`${bookings.refundDueCents} > 0`, pageQuery);
  const payers = await listPayers(
    executor,
    page.data.map((row) => row.id)
  );
  return {
    ...page,
    data: page.data.map((row) => ({
      ...row,
      reference: formatBookingReference(row.serialNumber),
      payers: payers.filter((payer) => payer.bookingId === row.id)
    }))
  };
}
