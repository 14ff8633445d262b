import { hashQrToken, type ScanCredential } from "@rueda/shared/rules/entry";
import type { Passenger, PassengerSeat } from "@rueda/shared/schemas/boarding";
import { and, eq, exists, inArray, not, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { sortBy } from "es-toolkit";

import type { Executor, Transaction } from "../../../database/connection.ts";
import { users } from "../../accounts/index.ts";
import { bookingBusSeats, bookings, formatBookingReference } from "../../bookings/index.ts";
import { busRoutes, busStops } from "../../busSchedule/index.ts";
import { boardings } from "./tables.ts";

const bookers = alias(users, "bookers");

const isSeatAdmission = and(
  eq(boardings.routeId, bookingBusSeats.routeId),
  eq(boardings.bookingId, bookingBusSeats.bookingId),
  eq(boardings.admission, "admitted")
);

/** Keyed by booking id. Each seat has its earliest admission. */
async function groupSeats(executor: Executor, bookingCondition?: SQL): Promise<Map<string, PassengerSeat[]>> {
  const seats = await executor
    .selectDistinctOn([bookingBusSeats.id], {
      bookingId: bookings.id,
      routeId: busRoutes.id,
      routeName: busRoutes.name,
      stop: { id: busStops.id, name: busStops.name, time: busStops.time },
      boarding: { id: boardings.id, boardedAt: boardings.scannedAt }
    })
    .from(bookingBusSeats)
    .innerJoin(bookings, eq(bookings.id, bookingBusSeats.bookingId))
    .innerJoin(busRoutes, eq(busRoutes.id, bookingBusSeats.routeId))
    .innerJoin(busStops, eq(busStops.id, bookingBusSeats.stopId))
    .leftJoin(boardings, isSeatAdmission)
    .where(bookingCondition)
    .orderBy(bookingBusSeats.id, boardings.scannedAt);
  return Map.groupBy(sortBy(seats, [({ stop }) => stop.time]), ({ bookingId }) => bookingId);
}

async function selectPassengers(executor: Executor, bookingCondition?: SQL): Promise<Passenger[]> {
  const seatsByBookingId = await groupSeats(executor, bookingCondition);
  const rows = await executor
    .select({
      bookingId: bookings.id,
      serialNumber: bookings.serialNumber,
      qrToken: bookings.qrToken,
      status: bookings.status,
      attendee: { name: users.name, phone: users.phone },
      booker: { name: bookers.name, phone: bookers.phone }
    })
    .from(bookings)
    .innerJoin(users, eq(users.id, bookings.userId))
    .leftJoin(bookers, and(eq(bookers.id, bookings.bookedBy), not(bookings.isAttendeeRegistered)))
    .where(bookingCondition)
    .orderBy(bookings.serialNumber);

  return rows.map(({ bookingId, serialNumber, qrToken, status, attendee, booker }) => {
    const seats = seatsByBookingId.get(bookingId) ?? [];
    const contact = [attendee, booker].find((person) => person?.phone) ?? null;
    return {
      bookingId,
      tokenHash: hashQrToken(qrToken),
      reference: formatBookingReference(serialNumber),
      name: attendee.name,
      status,
      contact: seats.length > 0 ? contact : null,
      seats
    };
  });
}

function hasSeat(executor: Executor, seatCondition?: SQL): SQL {
  const isBookingSeat = eq(bookingBusSeats.bookingId, bookings.id);
  return exists(executor.select().from(bookingBusSeats).where(and(isBookingSeat, seatCondition)));
}

/** Includes closed bookings that had a seat, so that an offline phone can give the reason for a refusal. */
export function listEventPassengers(executor: Executor, eventId: string): Promise<Passenger[]> {
  return selectPassengers(executor, and(eq(bookings.eventId, eventId), hasSeat(executor)));
}

export function listRoutePassengers(executor: Executor, routeId: string): Promise<Passenger[]> {
  return selectPassengers(executor, hasSeat(executor, eq(bookingBusSeats.routeId, routeId)));
}

export function listPassengersByIds(executor: Executor, bookingIds: string[]): Promise<Passenger[]> {
  return selectPassengers(executor, inArray(bookings.id, bookingIds));
}

/** Finds a booking of any event. */
export async function lockScannedBooking(transaction: Transaction, credential: ScanCredential) {
  const [booking] = await transaction
    .select({ id: bookings.id, eventId: bookings.eventId })
    .from(bookings)
    .where(
      "qrToken" in credential
        ? eq(bookings.qrToken, credential.qrToken)
        : eq(bookings.id, credential.bookingId)
    )
    .for("no key update");
  return booking;
}
