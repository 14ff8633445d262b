import type { ExtraSelection } from "@rueda/shared/schemas/bookings";
import type { BusSeat } from "@rueda/shared/schemas/busSeats";
import { sumBy, uniq } from "es-toolkit";

/** What one booking or waiting-list entry holds. */
export interface InventoryItems {
  /** One bed. */
  roomOptionId?: string;
  extras?: ExtraSelection[];
  busSeats?: Pick<BusSeat, "routeId">[];
  /** One use. */
  discountCodeId?: string | null;
}

export interface InventoryMove {
  reserve?: InventoryItems[];
  release?: InventoryItems[];
  /** For new bookings. They fail with `VERSION_CONFLICT` if the event was moved or unpublished since. */
  quotedEventVersion?: number;
}

export interface CounterChange {
  key: string;
  delta: number;
}

export interface StockChange extends CounterChange {
  /** Keyed by size. An exchange of sizes has these while its own `delta` is 0. */
  sizeChanges: CounterChange[];
}

/** Nets the changes per key, and drops those without a key or an effect. */
function mergeChanges(changes: { key: string | null | undefined; delta: number }[]): CounterChange[] {
  return [...Map.groupBy(changes, (change) => change.key)]
    .flatMap(([key, group]) => (key ? [{ key, delta: sumBy(group, (change) => change.delta) }] : []))
    .filter((change) => change.delta !== 0)
    .sort((first, second) => (first.key < second.key ? -1 : 1));
}

/** Each line has a signed `qty`. */
function mergeStockChanges(lines: ExtraSelection[]): StockChange[] {
  return uniq(lines.map((line) => line.extraId))
    .sort()
    .map((extraId) => {
      const changes = lines
        .filter((line) => line.extraId === extraId)
        .map(({ size, qty }) => ({ key: size, delta: qty }));
      return {
        key: extraId,
        delta: sumBy(changes, (change) => change.delta),
        sizeChanges: mergeChanges(changes)
      };
    })
    .filter(({ delta, sizeChanges }) => delta !== 0 || sizeChanges.length > 0);
}

/** The net change of each counter. Each list is sorted by id. */
export function netInventoryChanges({ reserve = [], release = [] }: InventoryMove) {
  const signedItems = [
    ...reserve.map((items) => ({ ...items, sign: 1 })),
    ...release.map((items) => ({ ...items, sign: -1 }))
  ];
  return {
    beds: mergeChanges(signedItems.map(({ roomOptionId, sign }) => ({ key: roomOptionId, delta: sign }))),
    stock: mergeStockChanges(
      signedItems.flatMap(({ extras = [], sign }) =>
        extras.map((line) => ({ ...line, qty: sign * line.qty }))
      )
    ),
    seats: mergeChanges(
      signedItems.flatMap(({ busSeats = [], sign }) =>
        busSeats.map(({ routeId }) => ({ key: routeId, delta: sign }))
      )
    ),
    codeUses: mergeChanges(
      signedItems.map(({ discountCodeId, sign }) => ({ key: discountCodeId, delta: sign }))
    )
  };
}
