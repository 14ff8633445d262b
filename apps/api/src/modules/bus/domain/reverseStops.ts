import type { BusStop } from "@rueda/shared/schemas/bus";
import { addMilliseconds } from "date-fns/addMilliseconds";
import { differenceInMilliseconds } from "date-fns/differenceInMilliseconds";
import { max } from "date-fns/max";

/** `stops` in the opposite direction from `departureTime`, with the same travel time between them. */
export function reverseStops(stops: BusStop[], departureTime: string): BusStop[] {
  const arrivalTime = max(stops.map((stop) => stop.time));
  return stops.toReversed().map((stop) => ({
    ...stop,
    time: addMilliseconds(departureTime, differenceInMilliseconds(arrivalTime, stop.time)).toISOString()
  }));
}
