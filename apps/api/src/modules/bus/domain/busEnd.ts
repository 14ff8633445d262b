import { hasHubClosed, type HubPeriod } from "@rueda/shared/rules/eventTime";
import type { BusRoute, BusStop } from "@rueda/shared/schemas/bus";
import { addMinutes } from "date-fns/addMinutes";
import { max } from "date-fns/max";

// A position extends `busEndsAt` only once `MIN_REMAINING_MINUTES` are left, because every phone refetches
// the event after each extension.
const EXTENSION_MINUTES = 60;
const MIN_REMAINING_MINUTES = 30;

/** The time of the last stop, or an hour after the latest position if that is later. */
export function calculateBusEnd(stops: BusStop[], routes: Pick<BusRoute, "position">[]): string | null {
  const endTimes = [
    ...stops.map((stop) => stop.time),
    ...routes.flatMap(({ position }) => (position ? addMinutes(position.at, EXTENSION_MINUTES) : []))
  ];
  return endTimes.length > 0 ? max(endTimes).toISOString() : null;
}

export function isHubAboutToClose(event: HubPeriod, now: Date): boolean {
  return hasHubClosed(event, addMinutes(now, MIN_REMAINING_MINUTES));
}
