import { countOverdueDays } from "@rueda/shared/rules/instalments";
import { and, eq, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import { sumIntegers } from "../../../database/aggregates.ts";
import type { Executor } from "../../../database/connection.ts";
import { users } from "../../accounts/index.ts";
import {
  bookingExtras,
  bookings,
  buildOverdueCentsColumn,
  formatBookingReference,
  isActiveBooking,
  isConfirmedBooking
} from "../../bookings/index.ts";
import { extras } from "../../events/index.ts";

const collaborators = alias(users, "collaborators");

/** For example, `2 × T-shirt (M); 1 × Gala dinner`. */
const extrasSummary = sql<string | null>`(
  select string_agg(
    concat(${bookingExtras.qty}, ' × ', ${bookingExtras.name}, ' (' || ${bookingExtras.size} || ')'),
    '; ' order by ${bookingExtras.index}
  )
  from ${bookingExtras} where ${bookingExtras.bookingId} = ${bookings.id}
)`;

/** Every booking of the event, oldest first. */
export async function listBookingRows(executor: Executor, eventId: string, today: string) {
  const rows = await executor
    .select({
      bookingId: bookings.id,
      serialNumber: bookings.serialNumber,
      name: users.name,
      email: sql<string | null>`case when ${users.deletedAt} is null then ${users.email} end`,
      phone: users.phone,
      city: users.city,
      status: bookings.status,
      roomType: bookings.roomType,
      requestedRoommateName: bookings.roommateName,
      extras: extrasSummary,
      method: bookings.method,
      collaboratorName: collaborators.name,
      discount: bookings.discountCents,
      total: bookings.totalCents,
      paid: bookings.paidCents,
      refunded: bookings.refundedCents,
      retained: bookings.retainedCents,
      outstanding: bookings.outstandingCents,
      refundDue: bookings.refundDueCents,
      overdue: buildOverdueCentsColumn(today),
      nextDueDate: bookings.nextDueDate,
      bookedAt: bookings.createdAt,
      checkedInAt: bookings.checkedInAt
    })
    .from(bookings)
    .innerJoin(users, eq(users.id, bookings.userId))
    .leftJoin(collaborators, eq(collaborators.id, bookings.collaboratorId))
    .where(eq(bookings.eventId, eventId))
    .orderBy(bookings.serialNumber);
  return rows.map((row) => ({
    ...row,
    reference: formatBookingReference(row.serialNumber),
    overdueDays: countOverdueDays(row.nextDueDate, today)
  }));
}

/** The extras of active bookings, with sizes in the order that staff listed them. */
export function listExtraRows(executor: Executor, eventId: string) {
  return executor
    .select({
      extra: extras.name,
      size: bookingExtras.size,
      quantity: sumIntegers(bookingExtras.qty),
      confirmedQuantity: sumIntegers(bookingExtras.qty, isConfirmedBooking)
    })
    .from(bookingExtras)
    .innerJoin(bookings, eq(bookings.id, bookingExtras.bookingId))
    .innerJoin(extras, eq(extras.id, bookingExtras.extraId))
    .where(and(eq(bookings.eventId, eventId), isActiveBooking))
    .groupBy(extras.id, bookingExtras.size)
    .orderBy(extras.serialNumber, sql`array_position(${extras.sizes}, ${bookingExtras.size})`);
}
