import { isPositionStale } from "@rueda/shared/rules/positions";
import type { BusRoute, BusStop } from "@rueda/shared/schemas/bus";

export function findNextStop({ stops }: BusRoute, now: Date): BusStop | undefined {
  return stops.find(({ time }) => new Date(time) >= now);
}

/** The first route that has a stop ahead or, when it runs late, a live position. Otherwise the last route. */
export function findCurrentRoute(routes: BusRoute[], now: Date): BusRoute | undefined {
  const isLive = ({ position }: BusRoute) => position !== null && !isPositionStale(position.at, now);
  return routes.find((route) => isLive(route) || findNextStop(route, now)) ?? routes.at(-1);
}
