import { randomUUID } from "node:crypto";

import { getRemainingSeats } from "@rueda/shared/rules/availability";
import type { BookableBusRoute, BusSeat } from "@rueda/shared/schemas/busSeats";
import { sortBy, uniqBy } from "es-toolkit";

import { AppError, createNotFoundError } from "../../../appError.ts";

/** A route with its stops. `seatCount` is null for a free shuttle. */
export type SeatOffer = Omit<BookableBusRoute, "seatCount"> & { seatCount: number | null };

export function isRouteBookable(route: SeatOffer): route is BookableBusRoute {
  return route.seatCount !== null;
}

export function createBusFullError({ id, name }: Pick<SeatOffer, "id" | "name">): AppError {
  return new AppError("BUS_FULL", `bus route ${id} has too few free seats`, { name });
}

export function requireBookableStop(routes: SeatOffer[], stopId: string) {
  for (const route of routes) {
    const stop = route.stops.find(({ id }) => id === stopId);
    if (!stop) continue;
    if (!isRouteBookable(route))
      throw new AppError("BUS_SEATS_NOT_SOLD", `bus route ${route.id} has no seatCount`);
    return { route, stop };
  }
  throw createNotFoundError("bus stop", stopId);
}

/**
 * One seat for each of `stopIds`, ordered by time.
 * On a route of `soldSeats` only the stop changes, and the price stays.
 */
export function priceBusSeats(routes: SeatOffer[], stopIds: string[], soldSeats: BusSeat[] = []): BusSeat[] {
  const seats = stopIds.map((stopId) => {
    const { route, stop } = requireBookableStop(routes, stopId);
    const soldSeat = soldSeats.find((seat) => seat.routeId === route.id);
    if (soldSeat) return { ...soldSeat, stop };
    if (getRemainingSeats(route) === 0) throw createBusFullError(route);
    return { id: randomUUID(), routeId: route.id, routeName: route.name, stop, priceCents: route.priceCents };
  });
  if (uniqBy(seats, (seat) => seat.routeId).length < seats.length) {
    throw new AppError("BUS_SEAT_DUPLICATE", `busStopIds [${stopIds.join(", ")}] has two stops of one route`);
  }
  return sortBy(seats, [(seat) => seat.stop.time, "routeName"]);
}

export function requireFutureDepartures(seats: BusSeat[], now: Date): void {
  for (const { stop } of seats) {
    if (stop && new Date(stop.time) <= now) {
      throw new AppError("BUS_DEPARTED", `time ${stop.time} of bus stop ${stop.id} has passed`);
    }
  }
}
