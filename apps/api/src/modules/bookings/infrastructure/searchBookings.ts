import { countOverdueDays } from "@rueda/shared/rules/instalments";
import type {
  BookingCriteria,
  BookingFilter,
  BookingListItem,
  BookingListQuery
} from "@rueda/shared/schemas/bookingList";
import { and, desc, eq, getTableColumns, gt, isNotNull, isNull, lt, sql, type SQL } from "drizzle-orm";

import type { Executor } from "../../../database/connection.ts";
import { containsDigits, matchesPersonQuery } from "../../../database/nameSearch.ts";
import { buildPage, isBeforeCursor, type Page } from "../../../database/paging.ts";
import { users } from "../../accounts/index.ts";
import { roomOptions } from "../../events/index.ts";
import { formatBookingReference } from "../domain/bookingIdentifiers.ts";
import { buildMissingAnswersCondition } from "./answerRepository.ts";
import { isActiveBooking } from "./bookingRepository.ts";
import { bookingBusSeats, bookingExtras, bookings, instalments } from "./tables.ts";

/** `today` is the date in the event's time zone. */
export function getBookingFilterConditions(eventId: string, today: string): Record<BookingFilter, SQL> {
  return {
    active: isActiveBooking,
    collected: gt(bookings.paidCents, bookings.refundedCents),
    outstanding: isNotNull(bookings.nextDueDate),
    overdue: lt(bookings.nextDueDate, today),
    cancellation_requested: isNotNull(bookings.cancellationRequestedAt),
    refund_due: gt(bookings.refundDueCents, 0),
    missing_answers: buildMissingAnswersCondition(eventId, today),
    checked_in: isNotNull(bookings.checkedInAt),
    not_checked_in: sql`(${isActiveBooking} and ${isNull(bookings.checkedInAt)})`
  };
}

/** A condition on `bookings` alone, so that its `or` with the booking number can use both indexes. */
function matchesAttendeePhone(digits: string): SQL {
  return sql`${bookings.userId} = any(array(select ${users.id} from ${users} where ${containsDigits(users.phone, digits)}))`;
}

/** A condition for a query on `bookings` that joins each attendee's row of `users`. */
export function matchesAttendeeQuery(query: string, { canSearchPhone }: { canSearchPhone?: boolean }): SQL {
  const columns = { searchVector: users.searchVector, serialNumber: bookings.serialNumber };
  return matchesPersonQuery(
    canSearchPhone ? { ...columns, matchesPhone: matchesAttendeePhone } : columns,
    query
  );
}

function hasExtra(extraId: string): SQL {
  return sql`exists (
    select from ${bookingExtras}
    where ${bookingExtras.bookingId} = ${bookings.id} and ${bookingExtras.extraId} = ${extraId})`;
}

function hasBusSeat(routeId: string): SQL {
  return sql`exists (
    select from ${bookingBusSeats}
    where ${bookingBusSeats.bookingId} = ${bookings.id} and ${bookingBusSeats.routeId} = ${routeId})`;
}

interface BookingSearch extends BookingCriteria {
  eventId: string;
  today: string;
  canSearchPhone?: boolean;
}

/** A condition for a query on `bookings` that joins each attendee's row of `users`. */
export function buildBookingSearchCondition(search: BookingSearch): SQL | undefined {
  const { eventId, today, query, status, filter, roomOptionId, extraId, busRouteId, collaboratorId } = search;
  return and(
    eq(bookings.eventId, eventId),
    status && eq(bookings.status, status),
    filter && getBookingFilterConditions(eventId, today)[filter],
    roomOptionId ? eq(bookings.roomOptionId, roomOptionId) : undefined,
    extraId ? hasExtra(extraId) : undefined,
    busRouteId ? hasBusSeat(busRouteId) : undefined,
    collaboratorId ? eq(bookings.collaboratorId, collaboratorId) : undefined,
    query ? matchesAttendeeQuery(query, search) : undefined
  );
}

/** A column for a query on `bookings`: the unpaid part of its instalments that were due before `today`. */
export function buildOverdueCentsColumn(today: string): SQL<number> {
  const unpaidCents = sql`
    select sum(${instalments.amountCents} - ${instalments.paidCents}) from ${instalments}
    where ${instalments.bookingId} = ${bookings.id} and ${instalments.dueDate} < ${today}`;
  return sql`case when ${bookings.nextDueDate} < ${today} then (${unpaidCents}) else 0 end`.mapWith(Number);
}

/** Newest first. */
export async function searchBookings(
  executor: Executor,
  search: BookingListQuery & BookingSearch
): Promise<Page<BookingListItem>> {
  const { today, limit } = search;
  const rows = await executor
    .select({
      ...getTableColumns(bookings),
      name: users.name,
      city: users.city,
      roomOptionName: sql<
        string | null
      >`(select ${roomOptions.name} from ${roomOptions} where ${roomOptions.id} = ${bookings.roomOptionId})`,
      overdueCents: buildOverdueCentsColumn(today)
    })
    .from(bookings)
    .innerJoin(users, eq(users.id, bookings.userId))
    .where(and(buildBookingSearchCondition(search), isBeforeCursor(bookings.serialNumber, search)))
    .orderBy(desc(bookings.serialNumber))
    .limit(limit + 1);

  const items = rows.map((row) => ({
    ...row,
    reference: formatBookingReference(row.serialNumber),
    isOverdue: row.overdueCents > 0,
    overdueDays: countOverdueDays(row.nextDueDate, today)
  }));
  return buildPage(items, search, (item) => item.serialNumber);
}
