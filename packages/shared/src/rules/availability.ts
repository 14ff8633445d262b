import { minBy, sumBy } from "es-toolkit";

import type { BookableBusRoute } from "../schemas/busSeats.ts";
import type { Extra, RoomOption } from "../schemas/events.ts";

export function getRemainingCapacity(roomOption: Pick<RoomOption, "capacity" | "booked">): number {
  return roomOption.capacity - roomOption.booked;
}

export function getRemainingSeats(route: Pick<BookableBusRoute, "seatCount" | "booked">): number {
  return route.seatCount - route.booked;
}

/** The quantity that is left in `size`. */
export function getExtraStock(
  { stock, sizeStocks }: Pick<Extra, "stock" | "sizeStocks">,
  size: string | null | undefined
): number {
  if (!sizeStocks) return stock;
  return sizeStocks.find((sizeStock) => sizeStock.size === size)?.stock ?? 0;
}

export function isOptionOnSale(roomOption: Pick<RoomOption, "saleStatus">): boolean {
  return roomOption.saleStatus === "on_sale";
}

/** The option of the "from" price, which ignores those that are full or not on sale. */
export function findCheapestOption(roomOptions: RoomOption[]): RoomOption | undefined {
  const availableOptions = roomOptions.filter(
    (option) => isOptionOnSale(option) && getRemainingCapacity(option) > 0
  );
  return minBy(availableOptions, (option) => option.priceCents);
}

export function summarizeAvailability(roomOptions: RoomOption[]) {
  return {
    fromPriceCents: findCheapestOption(roomOptions)?.priceCents ?? null,
    remainingPlaces: sumBy(roomOptions.filter(isOptionOnSale), getRemainingCapacity)
  };
}
