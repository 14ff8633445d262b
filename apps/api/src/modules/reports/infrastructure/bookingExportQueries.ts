import { countOverdueDays } from "@rueda/shared/rules/instalments";
import { formatPaymentReference } from "@rueda/shared/rules/paymentReference";
import { and, eq, sql, type SQLWrapper } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import { sumIntegers } from "../../../database/aggregates.ts";
import type { Executor } from "../../../database/connection.ts";
import { deliveryEmailColumn, users } from "../../accounts/index.ts";
import {
  bookingBusSeats,
  bookingExtras,
  bookings,
  buildOverdueCentsColumn,
  formatBookingReference,
  isActiveBooking,
  isConfirmedBooking
} from "../../bookings/index.ts";
import { busRoutes, busStops } from "../../busSchedule/index.ts";
import { extras, roomOptions } from "../../events/index.ts";
import { openingBalanceCentsColumn } from "../../payments/index.ts";

const collaborators = alias(users, "collaborators");
const referrers = alias(users, "referrers");
const bookers = alias(users, "bookers");

/** For example, `2 × T-shirt (M); 1 × Gala dinner`. */
function buildExtrasSummary(condition: SQLWrapper = sql`true`) {
  return sql<string | null>`(
    select string_agg(
      concat(${bookingExtras.qty}, ' × ', ${bookingExtras.name}, ' (' || ${bookingExtras.size} || ')'),
      '; ' order by ${bookingExtras.index}
    )
    from ${bookingExtras} join ${extras} on ${extras.id} = ${bookingExtras.extraId}
    where ${bookingExtras.bookingId} = ${bookings.id} and ${condition}
  )`;
}

/** For example, `Madrid–Gandía (Atocha); Gandía–Madrid (Hotel)`. */
const busSeatsSummary = sql<string | null>`(
  select string_agg(
    concat(coalesce(${busRoutes.name}, ${bookingBusSeats.routeName}), ' (' || ${busStops.name} || ')'),
    '; ' order by ${busStops.time}
  )
  from ${bookingBusSeats}
  left join ${busRoutes} on ${busRoutes.id} = ${bookingBusSeats.routeId}
  left join ${busStops} on ${busStops.id} = ${bookingBusSeats.stopId}
  where ${bookingBusSeats.bookingId} = ${bookings.id}
)`;

/** Every booking of the event, oldest first. */
export async function listBookingRows(executor: Executor, eventId: string, today: string) {
  const rows = await executor
    .select({
      bookingId: bookings.id,
      serialNumber: bookings.serialNumber,
      name: users.name,
      email: deliveryEmailColumn,
      phone: users.phone,
      city: users.city,
      status: bookings.status,
      roomType: bookings.roomType,
      roomOptionId: bookings.roomOptionId,
      danceRole: bookings.danceRole,
      requestedRoommateName: bookings.roommateName,
      optionName: roomOptions.name,
      extras: buildExtrasSummary(),
      bedExtras: buildExtrasSummary(extras.requiresBed),
      busSeats: busSeatsSummary,
      discountCode: sql<string | null>`${bookings.discountCode} ->> 'code'`,
      codeDiscount: bookings.codeDiscountCents,
      referrerName: referrers.name,
      bookerName: bookers.name,
      openingBalance: openingBalanceCentsColumn,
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
    .innerJoin(roomOptions, eq(roomOptions.id, bookings.roomOptionId))
    .leftJoin(referrers, eq(referrers.id, bookings.referrerId))
    .leftJoin(bookers, eq(bookers.id, bookings.bookedBy))
    .leftJoin(collaborators, eq(collaborators.id, bookings.collaboratorId))
    .where(eq(bookings.eventId, eventId))
    .orderBy(bookings.serialNumber);
  return rows.map((row) => ({
    ...row,
    reference: formatBookingReference(row.serialNumber),
    paymentReference: formatPaymentReference(row.serialNumber),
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
