import type { BookableBusRoute } from "@rueda/shared/schemas/busSeats";

/** The seat on each route that has one of `stopIds`, at its current price. Omits a stop that was removed. */
export function priceBusStops(stopIds: string[], routes: BookableBusRoute[]) {
  return routes.flatMap(({ id, name, priceCents, stops }) => {
    const stop = stops.find((routeStop) => stopIds.includes(routeStop.id));
    return stop ? [{ routeId: id, routeName: name, priceCents, stop }] : [];
  });
}
