import type { BusSeat } from "@rueda/shared/schemas/busSeats";
import { and, eq, inArray, notInArray, sql } from "drizzle-orm";

import { prepareQuery, type Executor, type Transaction } from "../../../database/connection.ts";
import { matchesAnyValue } from "../../../database/matchesAnyValue.ts";
import { boardingStopColumns, busRoutes, busStops } from "../../busSchedule/index.ts";
import { bookingBusSeats as seats, bookings, type BookingRow } from "./tables.ts";
import { throwMissingItemError } from "./throwMissingItemError.ts";

type BookedSeat = BusSeat & { bookingId: string };

/** A column for a query on `bookings`. It saves most bookings the call of `listBusSeats`. */
export const hasBusSeatsColumn = sql<boolean>`exists (select from ${seats} where ${eq(seats.bookingId, bookings.id)})`;

const selectBusSeats = prepareQuery("select_bus_seats", (executor) =>
  executor
    .select({
      id: seats.id,
      bookingId: seats.bookingId,
      routeId: seats.routeId,
      routeName: sql<string>`coalesce(${busRoutes.name}, ${seats.routeName})`,
      stop: boardingStopColumns,
      priceCents: seats.priceCents
    })
    .from(seats)
    .leftJoin(busRoutes, eq(busRoutes.id, seats.routeId))
    .leftJoin(busStops, eq(busStops.id, seats.stopId))
    .where(matchesAnyValue(seats.bookingId, "bookingIds"))
    .orderBy(busStops.time, seats.routeName)
);

/** Ordered by the time of the stop. */
export function listBusSeats(executor: Executor, bookingIds: string[]): Promise<BookedSeat[]> {
  return selectBusSeats(executor).execute({ bookingIds });
}

/** A stored seat keeps its price. */
export async function upsertBusSeats(transaction: Transaction, bookedSeats: BookedSeat[]): Promise<void> {
  if (bookedSeats.length === 0) return;
  await transaction
    .insert(seats)
    .values(bookedSeats.map(({ stop, ...seat }) => ({ ...seat, stopId: stop?.id })))
    .onConflictDoUpdate({
      target: seats.id,
      set: {
        routeId: sql`excluded.route_id`,
        routeName: sql`excluded.route_name`,
        stopId: sql`excluded.stop_id`
      }
    })
    .catch(throwMissingItemError);
}

export async function replaceBusSeats(
  transaction: Transaction,
  bookingId: string,
  busSeats: BusSeat[]
): Promise<void> {
  const keptIds = busSeats.map((seat) => seat.id);
  await transaction.delete(seats).where(and(eq(seats.bookingId, bookingId), notInArray(seats.id, keptIds)));
  await upsertBusSeats(
    transaction,
    busSeats.map((seat) => ({ ...seat, bookingId }))
  );
}

/** Removes the booking from the passenger lists. Its seats remain as lines of its total. */
export async function detachBusSeats(transaction: Transaction, bookingId: string): Promise<void> {
  await transaction.update(seats).set({ routeId: null, stopId: null }).where(eq(seats.bookingId, bookingId));
}

/** Locks the bookings that board at the stops, in id order. */
export function lockPassengerBookings(transaction: Transaction, stopIds: string[]): Promise<BookingRow[]> {
  const bookingIds = transaction
    .select({ id: seats.bookingId })
    .from(seats)
    .where(inArray(seats.stopId, stopIds));
  return transaction
    .select()
    .from(bookings)
    .where(inArray(bookings.id, bookingIds))
    .orderBy(bookings.id)
    .for("no key update");
}
