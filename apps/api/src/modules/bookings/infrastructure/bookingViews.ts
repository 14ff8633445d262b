import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import { getLocalDate } from "@rueda/shared/rules/eventTime";
import { countOverdueDays, getInstalmentState, getUnpaidCents } from "@rueda/shared/rules/instalments";
import type { Booking, BookingExtra } from "@rueda/shared/schemas/bookings";
import { and, desc, eq, ne, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { sumBy } from "es-toolkit";

import { createNotFoundError } from "../../../appError.ts";
import { prepareQuery, type Executor } from "../../../database/connection.ts";
import { users } from "../../accounts/index.ts";
import { addEventStatus, eventDuties, events, type EventRow } from "../../events/index.ts";
import { formatBookingReference } from "../domain/bookingIdentifiers.ts";
import { listBookingExtras, listInstalments } from "./bookingItemRepository.ts";
import { isActiveBooking } from "./bookingRepository.ts";
import { bookings, type BookingRow, type InstalmentRow } from "./tables.ts";

interface BookingParts {
  booking: BookingRow;
  event: EventRow;
  attendeeName: string;
  collaboratorName: string | null;
  collaboratorContact: Booking["collaboratorContact"];
  extras: BookingExtra[];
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

function selectViewRows(executor: Executor, condition: SQL) {
  return executor
    .select({
      booking: bookings,
      event: events,
      attendeeName: users.name,
      collaboratorName: collaborators.name,
      collaboratorContact: { name: contacts.name, city: contacts.city, phone: contacts.phone }
    })
    .from(bookings)
    .innerJoin(events, eq(events.id, bookings.eventId))
    .innerJoin(users, eq(users.id, bookings.userId))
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
    .orderBy(desc(bookings.serialNumber));
}

const selectViewById = prepareQuery("select_booking_view", (executor) =>
  selectViewRows(executor, eq(bookings.id, sql.placeholder("bookingId")))
);
const selectViewsByUser = prepareQuery("select_user_booking_views", (executor) =>
  selectViewRows(executor, eq(bookings.userId, sql.placeholder("userId")))
);

async function loadViewItems(
  executor: Executor,
  rows: Omit<BookingParts, "extras" | "instalments">[],
  now: Date
): Promise<Booking[]> {
  const bookingIds = rows.map((row) => row.booking.id);
  const extras = await listBookingExtras(executor, bookingIds);
  const instalments = await listInstalments(executor, bookingIds);
  return rows.map((row) => {
    const belongsToBooking = (item: { bookingId: string }) => item.bookingId === row.booking.id;
    return buildBookingView(
      { ...row, extras: extras.filter(belongsToBooking), instalments: instalments.filter(belongsToBooking) },
      now
    );
  });
}

export async function loadBookingView(executor: Executor, bookingId: string, now: Date): Promise<Booking> {
  const [booking] = await loadViewItems(executor, await selectViewById(executor).execute({ bookingId }), now);
  if (!booking) throw createNotFoundError("booking", bookingId);
  return booking;
}

export async function listUserBookingViews(
  executor: Executor,
  userId: string,
  now: Date
): Promise<Booking[]> {
  return loadViewItems(executor, await selectViewsByUser(executor).execute({ userId }), now);
}
