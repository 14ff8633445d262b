import { and, between, eq, isNull, ne, or, sql, type SQL } from "drizzle-orm";

import type { Executor } from "../../../database/connection.ts";
import { bookings } from "../../bookings/index.ts";
import { events } from "../../events/index.ts";
import { payments } from "../../payments/index.ts";
import type { Period } from "../domain/movement.ts";
import { creditAssignments } from "./tables.ts";

const isOpeningBalance = sql<boolean>`${payments.method} = 'opening_balance'`;
const isUnassigned = sql`not exists (select from ${creditAssignments} where ${creditAssignments.paymentId} = ${payments.id})`;
const paymentDate = sql<string>`coalesce(${payments.receivedDate}, (${payments.createdAt} at time zone ${events.timeZone})::date)`;

/**
 * The payments that a credit can turn out to be. Cash counts, because release 1 could record a transfer
 * only as cash. A typed payment stands for one credit, and an opening balance for any number.
 */
function listRecordedPayments(executor: Executor, condition: SQL | undefined) {
  return executor
    .select({
      id: payments.id,
      bookingId: payments.bookingId,
      serialNumber: bookings.serialNumber,
      amountCents: payments.amountCents,
      date: paymentDate,
      isOpeningBalance
    })
    .from(payments)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .innerJoin(events, eq(events.id, bookings.eventId))
    .where(
      and(
        condition,
        eq(payments.state, "succeeded"),
        ne(payments.method, "card"),
        or(isOpeningBalance, isUnassigned)
      )
    )
    .orderBy(payments.createdAt, payments.id);
}

export function listRecordedPaymentsOfBookings(executor: Executor, serialNumbers: number[]) {
  return listRecordedPayments(executor, sql`${bookings.serialNumber} = any(${sql.param(serialNumbers)})`);
}

export function listRecordedPaymentsByIds(executor: Executor, paymentIds: string[]) {
  return listRecordedPayments(executor, sql`${payments.id} = any(${sql.param(paymentIds)})`);
}

/** Those that staff typed as received in the organiser's bank account. */
export function listRecordedBankPayments(
  executor: Executor,
  { startDate, endDate }: Period,
  amountsCents: number[]
) {
  return listRecordedPayments(
    executor,
    and(
      isNull(payments.collectedBy),
      between(payments.receivedDate, startDate, endDate),
      sql`${payments.amountCents} = any(${sql.param(amountsCents)})`
    )
  );
}
