import type { Extra } from "@rueda/shared/schemas/events";
import type { ExtraRequest } from "@rueda/shared/schemas/inventoryRequests";
import { sumBy, union } from "es-toolkit";

import { createValidationError } from "../../../appError.ts";

export interface SizeCounter {
  size: string;
  stock: number;
  sold: number;
}

export interface ExtraStock {
  stock: number;
  /** Empty when the sizes share `stock`. */
  sizeCounters: SizeCounter[];
}

type StockFields = Pick<Extra, "sizes" | "stock" | "sizeStocks">;

/** The counters of an extra after `changes`. `soldBySize` counts the units in active bookings. */
export function resolveExtraStock(
  current: StockFields,
  changes: Partial<Pick<ExtraRequest, keyof StockFields>>,
  soldBySize: Map<string, number>
): ExtraStock {
  const { sizes, stock, sizeStocks } = { ...current, ...changes };
  const unknownSize = changes.sizeStocks?.find(({ size }) => !sizes.includes(size))?.size;
  if (unknownSize) {
    throw createValidationError([{ field: "sizeStocks", message: `size "${unknownSize}" is not in sizes` }]);
  }
  if (!sizeStocks || sizes.length === 0) return { stock, sizeCounters: [] };
  if (!changes.sizeStocks && stock !== current.stock) {
    throw createValidationError([
      { field: "stock", message: "is the sum of sizeStocks, which must be set instead" }
    ]);
  }

  const offeredStocks = [...(current.sizeStocks ?? []), ...sizeStocks].filter(({ size }) =>
    sizes.includes(size)
  );
  const stockBySize = new Map(offeredStocks.map((sizeStock) => [sizeStock.size, sizeStock.stock]));
  const sizeCounters = union(sizes, [...soldBySize.keys()]).map((size) => ({
    size,
    stock: stockBySize.get(size) ?? 0,
    sold: soldBySize.get(size) ?? 0
  }));
  return { stock: sumBy(sizeCounters, (counter) => counter.stock), sizeCounters };
}
