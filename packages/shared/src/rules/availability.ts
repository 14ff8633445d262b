import { sumBy } from "es-toolkit";

import type { RoomOption } from "../schemas/events.ts";

export function getRemainingCapacity(roomOption: Pick<RoomOption, "capacity" | "booked">): number {
  return roomOption.capacity - roomOption.booked;
}

/** The "from" price, which ignores full options, and the remaining capacity across all options. */
export function summariseAvailability(roomOptions: RoomOption[]) {
  const prices = roomOptions
    .filter((option) => getRemainingCapacity(option) > 0)
    .map((option) => option.priceCents);
  return {
    fromPriceCents: prices.length > 0 ? Math.min(...prices) : null,
    remainingPlaces: sumBy(roomOptions, getRemainingCapacity)
  };
}
