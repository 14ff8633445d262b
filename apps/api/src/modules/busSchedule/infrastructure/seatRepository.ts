import { and, eq, sql } from "drizzle-orm";
import { uniqBy } from "es-toolkit";

import { prepareQuery, type Executor, type Transaction } from "../../../database/connection.ts";
import type { SeatOffer } from "../domain/priceBusSeats.ts";
import { busRoutes, busStops, seatInventory } from "./tables.ts";

/** For a query that left-joins `seatInventory`. */
export const seatColumns = {
  seatCount: seatInventory.seatCount,
  booked: sql`coalesce(${seatInventory.booked}, 0)`.mapWith(Number)
};

export const boardingStopColumns = {
  id: busStops.id,
  name: busStops.name,
  time: busStops.time,
  lat: busStops.lat,
  lng: busStops.lng
};

const selectSeatOffers = prepareQuery("select_seat_offers", (executor) =>
  executor
    .select({
      id: busRoutes.id,
      name: busRoutes.name,
      priceCents: busRoutes.priceCents,
      ...seatColumns,
      stop: boardingStopColumns
    })
    .from(busStops)
    .innerJoin(busRoutes, eq(busRoutes.id, busStops.routeId))
    .leftJoin(seatInventory, eq(seatInventory.routeId, busRoutes.id))
    .where(eq(busStops.eventId, sql.placeholder("eventId")))
    .orderBy(busStops.time, busStops.name)
);

/** The event's routes that have a stop, ordered by departure. */
export async function listSeatOffers(executor: Executor, eventId: string): Promise<SeatOffer[]> {
  const rows = await selectSeatOffers(executor).execute({ eventId });
  return uniqBy(rows, (row) => row.id).map(({ stop, ...route }) => ({
    ...route,
    stops: rows.filter((row) => row.id === route.id).map((row) => row.stop)
  }));
}

/** Locks the route's counter, which blocks its sales until the transaction ends. */
export async function lockSeats(
  transaction: Transaction,
  routeId: string
): Promise<Pick<SeatOffer, "seatCount" | "booked">> {
  const [seats] = await transaction
    .select(seatColumns)
    .from(seatInventory)
    .where(eq(seatInventory.routeId, routeId))
    .for("no key update");
  return seats ?? { seatCount: null, booked: 0 };
}

export async function updateSeatCount(
  transaction: Transaction,
  routeId: string,
  seatCount: number | null
): Promise<void> {
  if (seatCount === null) {
    await transaction.delete(seatInventory).where(eq(seatInventory.routeId, routeId));
    return;
  }
  await transaction
    .insert(seatInventory)
    .values({ routeId, seatCount })
    .onConflictDoUpdate({ target: seatInventory.routeId, set: { seatCount } });
}

const updateBookedSeats = prepareQuery("update_booked_seats", (executor) => {
  const booked = sql`${seatInventory.booked} + ${sql.placeholder("seatCount")}`;
  return executor
    .update(seatInventory)
    .set({ booked })
    .where(
      and(eq(seatInventory.routeId, sql.placeholder("routeId")), sql`${booked} <= ${seatInventory.seatCount}`)
    );
});

/** Adds `seatCount`, which may be negative. Returns false, changing nothing, when the seats are unavailable. */
export async function addBookedSeats(
  transaction: Transaction,
  routeId: string,
  seatCount: number
): Promise<boolean> {
  const { rowCount } = await updateBookedSeats(transaction).execute({ routeId, seatCount });
  return rowCount === 1;
}
