import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import { desc, eq, gt, sql } from "drizzle-orm";

import { prepareQuery, type Executor } from "../../../database/connection.ts";
import { matchesAnyValue } from "../../../database/matchesAnyValue.ts";
import { users } from "../../accounts/index.ts";
import { bookings, formatBookingReference, instalments, matchesAttendeeQuery } from "../../bookings/index.ts";
import { events } from "../../events/index.ts";
import type { PayableBooking, UnpaidInstalment } from "../domain/payableBooking.ts";

const SEARCH_RESULT_COUNT = 20;

export const isOwing = gt(bookings.outstandingCents, 0);

function selectBookings(executor: Executor) {
  const { amountCents, paidCents, dueDate } = instalments;
  return executor
    .select({
      id: bookings.id,
      serialNumber: bookings.serialNumber,
      status: bookings.status,
      outstandingCents: bookings.outstandingCents,
      attendeeName: users.name,
      eventName: events.name,
      unpaidInstalments: sql<UnpaidInstalment[]>`to_json(array(
        select json_build_object('dueDate', ${dueDate}, 'unpaidCents', ${amountCents} - ${paidCents})
        from ${instalments}
        where ${instalments.bookingId} = ${bookings.id} and ${amountCents} > ${paidCents}
        order by ${instalments.index}))`
    })
    .from(bookings)
    .innerJoin(users, eq(users.id, bookings.userId))
    .innerJoin(events, eq(events.id, bookings.eventId));
}

function buildPayableBooking(row: Omit<PayableBooking, "reference" | "nextInstalmentCents">): PayableBooking {
  const unpaidInstalments = isBookingActive(row) ? row.unpaidInstalments : [];
  return {
    ...row,
    reference: formatBookingReference(row.serialNumber),
    unpaidInstalments,
    nextInstalmentCents: unpaidInstalments[0]?.unpaidCents ?? 0
  };
}

const selectBookingsBySerialNumber = prepareQuery("select_payable_bookings", (executor) =>
  selectBookings(executor).where(matchesAnyValue(bookings.serialNumber, "serialNumbers"))
);

export async function loadBookingsBySerialNumber(
  executor: Executor,
  serialNumbers: number[]
): Promise<Map<number, PayableBooking>> {
  const rows = await selectBookingsBySerialNumber(executor).execute({ serialNumbers });
  return new Map(rows.map((row) => [row.serialNumber, buildPayableBooking(row)]));
}

/** Searches every event. Bookings that owe money come first, and among them those that report a payment. */
export async function searchPayableBookings(executor: Executor, query?: string): Promise<PayableBooking[]> {
  const rows = await selectBookings(executor)
    .where(query ? matchesAttendeeQuery(query, { canSearchPhone: true }) : isOwing)
    .orderBy(desc(isOwing), bookings.paymentReportedAt, desc(bookings.serialNumber))
    .limit(SEARCH_RESULT_COUNT);
  return rows.map(buildPayableBooking);
}
