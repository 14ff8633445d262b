import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import { getLocalDate } from "@rueda/shared/rules/eventTime";
import { countOverdueDays, getInstalmentState, getUnpaidCents } from "@rueda/shared/rules/instalments";
import { formatPaymentReference } from "@rueda/shared/rules/paymentReference";
import type { Booking, BookingExtra } from "@rueda/shared/schemas/bookings";
import type { BusSeat } from "@rueda/shared/schemas/busSeats";
import { and, desc, eq, getTableColumns, ne, or, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { sumBy } from "es-toolkit";

import { createNotFoundError } from "../../../appError.ts";
import { prepareQuery, type Executor } from "../../../database/connection.ts";
import { users } from "../../accounts/index.ts";
import { addEventStatus, eventDuties, events, roomOptions, type EventRow } from "../../events/index.ts";
import { formatBookingReference } from "../domain/bookingIdentifiers.ts";
import { isActiveBooking } from "./bookingRepository.ts";
import { listBusSeats } from "./busSeatRepository.ts";
import {
  bookingBusSeats,
  bookingExtras,
  bookings,
  instalments,
  type BookingRow,
  type InstalmentRow
} from "./tables.ts";

interface BookingParts {
  booking: BookingRow;
  event: EventRow;
  attendeeName: string;
  roomOptionName: string | null;
  collaboratorName: string | null;
  collaboratorContact: Booking["collaboratorContact"];
  extras: BookingExtra[];
  busSeats: BusSeat[];
  instalments: InstalmentRow[];
}

export function buildBookingView(
  { booking, event, instalments, ...parts }: BookingParts,
  now: Date
): Booking {
  const today = getLocalDate(now, event.timeZone);
  const pastInstalments = instalments.filter((instalment) => instalment.dueDate < today);
  return {
    ...booking,
    ...parts,
    reference: formatBookingReference(booking.serialNumber),
    paymentReference: formatPaymentReference(booking.serialNumber),
    event: addEventStatus(event, now),
    overdueCents: isBookingActive(booking) ? sumBy(pastInstalments, getUnpaidCents) : 0,
    overdueDays: countOverdueDays(booking.nextDueDate, today),
    instalments: instalments.map((instalment) => ({
      ...instalment,
      state: getInstalmentState(instalment, today)
    }))
  };
}

const collaborators = alias(users, "collaborators");
const contacts = alias(users, "contacts");

/** A subquery for the booking's rows of `table`, in order. */
function selectItems<Table extends typeof instalments | typeof bookingExtras>(table: Table) {
  const fields = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`'${sql.raw(key)}', ${column}`
  );
  return sql<Table["$inferSelect"][]>`(
    select coalesce(json_agg(json_build_object(${sql.join(fields, sql`, `)}) order by ${table.index}), '[]')
    from ${table} where ${table.bookingId} = ${bookings.id})`;
}

function selectViewRows(executor: Executor, condition: SQL | undefined) {
  return executor
    .select({
      booking: bookings,
      event: events,
      attendeeName: users.name,
      roomOptionName: roomOptions.name,
      collaboratorName: collaborators.name,
      collaboratorContact: { name: contacts.name, city: contacts.city, phone: contacts.phone },
      extras: selectItems(bookingExtras),
      instalments: selectItems(instalments),
      hasBusSeats: sql<boolean>`exists (select from ${bookingBusSeats} where ${bookingBusSeats.bookingId} = ${bookings.id})`
    })
    .from(bookings)
    .innerJoin(events, eq(events.id, bookings.eventId))
    .innerJoin(users, eq(users.id, bookings.userId))
    .innerJoin(roomOptions, eq(roomOptions.id, bookings.roomOptionId))
    .leftJoin(collaborators, eq(collaborators.id, bookings.collaboratorId))
    .leftJoin(
      eventDuties,
      and(
        eq(eventDuties.eventId, bookings.eventId),
        eq(eventDuties.userId, bookings.collaboratorId),
        eq(eventDuties.duty, "cash")
      )
    )
    .leftJoin(
      contacts,
      and(eq(contacts.id, eventDuties.userId), ne(contacts.role, "attendee"), isActiveBooking)
    )
    .where(condition)
    .orderBy(desc(bookings.createdAt), desc(bookings.isAttendeeRegistered), desc(bookings.serialNumber));
}

const selectViewById = prepareQuery("select_booking_view", (executor) =>
  selectViewRows(executor, eq(bookings.id, sql.placeholder("bookingId")))
);

const isOwnBooking = eq(bookings.userId, sql.placeholder("userId"));
const isUnclaimedCompanion = and(
  eq(bookings.bookedBy, sql.placeholder("userId")),
  eq(bookings.origin, "companion"),
  eq(bookings.isAttendeeRegistered, false)
);
const selectViewsByUser = prepareQuery("select_user_booking_views", (executor) =>
  selectViewRows(executor, isOwnBooking)
);
const selectViewsWithCompanions = prepareQuery("select_user_and_companion_booking_views", (executor) =>
  selectViewRows(executor, or(isOwnBooking, isUnclaimedCompanion))
);

async function completeViews(
  executor: Executor,
  rows: (Omit<BookingParts, "busSeats"> & { hasBusSeats: boolean })[],
  now: Date
): Promise<Booking[]> {
  const passengerIds = rows.filter((row) => row.hasBusSeats).map((row) => row.booking.id);
  const busSeats = passengerIds.length > 0 ? await listBusSeats(executor, passengerIds) : [];
  return rows.map(({ hasBusSeats, ...parts }) =>
    buildBookingView(
      { ...parts, busSeats: busSeats.filter((seat) => seat.bookingId === parts.booking.id) },
      now
    )
  );
}

export async function loadBookingView(executor: Executor, bookingId: string, now: Date): Promise<Booking> {
  const [booking] = await completeViews(executor, await selectViewById(executor).execute({ bookingId }), now);
  if (!booking) throw createNotFoundError("booking", bookingId);
  return booking;
}

export async function listUserBookingViews(
  executor: Executor,
  { userId, includeCompanions }: { userId: string; includeCompanions?: boolean },
  now: Date
): Promise<Booking[]> {
  const selectViews = includeCompanions ? selectViewsWithCompanions : selectViewsByUser;
  return completeViews(executor, await selectViews(executor).execute({ userId }), now);
}
