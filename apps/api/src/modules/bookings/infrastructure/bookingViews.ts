import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import { getLocalDate } from "@rueda/shared/rules/eventTime";
import { countOverdueDays, getInstalmentState, getUnpaidCents } from "@rueda/shared/rules/instalments";
import { formatPaymentReference } from "@rueda/shared/rules/paymentReference";
import type { Booking, BookingExtra } from "@rueda/shared/schemas/bookings";
import type { BusSeat } from "@rueda/shared/schemas/busSeats";
import { and, desc, eq, or, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { pick, sumBy } from "es-toolkit";

import { createNotFoundError } from "../../../appError.ts";
import { prepareQuery, type Executor } from "../../../database/connection.ts";
import { selectJsonRow, selectJsonRows } from "../../../database/jsonRows.ts";
import { users } from "../../accounts/index.ts";
import { addEventStatus, eventDuties, events, roomOptions, type EventRow } from "../../events/index.ts";
import { formatBookingReference } from "../domain/bookingIdentifiers.ts";
import { bookingSelection } from "./bookingRepository.ts";
import { hasBusSeatsColumn, listBusSeats } from "./busSeatRepository.ts";
import { bookingExtras, bookings, instalments, type BookingRow, type InstalmentRow } from "./tables.ts";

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

interface Collaborator extends NonNullable<Booking["collaboratorContact"]> {
  /** False once they are removed from the event or demoted. */
  collectsCash: boolean;
}

const collaboratorColumn = sql<Collaborator | null>`(
  select json_build_object(
    'name', ${collaborators.name}, 'city', ${collaborators.city}, 'phone', ${collaborators.phone},
    'collectsCash', ${collaborators.role} <> 'attendee' and exists (
      select from ${eventDuties}
      where ${eventDuties.eventId} = ${bookings.eventId} and ${eventDuties.userId} = ${collaborators.id}
        and ${eventDuties.duty} = 'cash'))
  from ${users} ${collaborators} where ${collaborators.id} = ${bookings.collaboratorId})`;

function selectViewRows(executor: Executor, condition: SQL | undefined) {
  return executor
    .select({
      ...bookingSelection,
      event: selectJsonRow(events),
      attendeeName: users.name,
      roomOptionName: roomOptions.name,
      collaborator: collaboratorColumn,
      extras: selectJsonRows(
        executor
          .select()
          .from(bookingExtras)
          .where(eq(bookingExtras.bookingId, bookings.id))
          .orderBy(bookingExtras.index)
      ),
      instalments: selectJsonRows(
        executor
          .select()
          .from(instalments)
          .where(eq(instalments.bookingId, bookings.id))
          .orderBy(instalments.index)
      ),
      hasBusSeats: hasBusSeatsColumn
    })
    .from(bookings)
    .innerJoin(events, eq(events.id, bookings.eventId))
    .innerJoin(users, eq(users.id, bookings.userId))
    .innerJoin(roomOptions, eq(roomOptions.id, bookings.roomOptionId))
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

type ViewRows = Awaited<ReturnType<typeof selectViewRows>>;

async function completeViews(executor: Executor, rows: ViewRows, now: Date): Promise<Booking[]> {
  const passengerIds = rows.filter((row) => row.hasBusSeats).map((row) => row.booking.id);
  const busSeats = passengerIds.length > 0 ? await listBusSeats(executor, passengerIds) : [];
  return rows.map(({ hasBusSeats, collaborator, ...parts }) =>
    buildBookingView(
      {
        ...parts,
        collaboratorName: collaborator?.name ?? null,
        collaboratorContact:
          collaborator?.collectsCash && isBookingActive(parts.booking)
            ? pick(collaborator, ["name", "city", "phone"])
            : null,
        busSeats: busSeats.filter((seat) => seat.bookingId === parts.booking.id)
      },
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
