import { hasHubClosed, type HubPeriod } from "@rueda/shared/rules/eventTime";
import type { BusRoute, BusStop } from "@rueda/shared/schemas/bus";
import { addMinutes } from "date-fns/addMinutes";
import { max } from "date-fns/max";

// A position extends `busEndsAt` only once `MIN_REMAINING_MINUTES` are left, because every phone refetches
// the event after each extension.
const EXTENSION_MINUTES = 60;
const MIN_REMAINING_MINUTES = 30;

/** Passengers can board at a route's last stop, so their codes and the crew's list must outlast a delay. */
const BOARDING_GRACE_MINUTES = 120;

/** The time of the last stop, with a grace period on a route with seats, or an hour after the latest position. */
export function calculateBusEnd(
  stops: BusStop[],
  routes: Pick<BusRoute, "id" | "seatCount" | "position">[]
): string | null {
  const seatRouteIds = routes.filter((route) => route.seatCount !== null).map((route) => route.id);
  const endTimes = [
    ...stops.map(({ routeId, time }) =>
      addMinutes(time, seatRouteIds.includes(routeId) ? BOARDING_GRACE_MINUTES : 0)
    ),
    ...routes.flatMap(({ position }) => (position ? addMinutes(position.at, EXTENSION_MINUTES) : []))
  ];
  return endTimes.length > 0 ? max(endTimes).toISOString() : null;
}

export function isHubAboutToClose(event: HubPeriod, now: Date): boolean {
  return hasHubClosed(event, addMinutes(now, MIN_REMAINING_MINUTES));
}
