import { findSeat } from "@rueda/shared/rules/boarding";
import type { Passenger, PassengerSeat } from "@rueda/shared/schemas/boarding";
import { deburr, groupBy, sortBy } from "es-toolkit";

export type PassengerFilter = "all" | "missing";

export interface PassengerItem {
  passenger: Passenger;
  seat: PassengerSeat;
  /** Set on the first item of each stop. It counts the passengers that the filter omits too. */
  stopCounts?: { boarded: number; expected: number };
}

/** The route's passengers, ordered by the time of their stop and then by name. */
export function buildPassengerItems(
  passengers: Passenger[],
  routeId: string,
  filter: PassengerFilter
): PassengerItem[] {
  const items = passengers.flatMap((passenger) => {
    const seat = findSeat(passenger, routeId);
    return seat ? [{ passenger, seat }] : [];
  });
  const sortedItems = sortBy(items, [
    ({ seat }) => seat.stop.time,
    ({ passenger }) => deburr(passenger.name).toLowerCase()
  ]);

  return Object.values(groupBy(sortedItems, ({ seat }) => seat.stop.id)).flatMap((stopItems) => {
    const missingItems = stopItems.filter(({ seat }) => !seat.boarding);
    const stopCounts = { boarded: stopItems.length - missingItems.length, expected: stopItems.length };
    const shownItems = filter === "missing" ? missingItems : stopItems;
    return shownItems.map((item, index) => (index === 0 ? { ...item, stopCounts } : item));
  });
}
