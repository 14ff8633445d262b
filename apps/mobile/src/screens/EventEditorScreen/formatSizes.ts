import type { Extra } from "@rueda/shared/schemas/events";

/** `S, M`, or `S: 4, M: 12` when each size has its own stock. */
export function formatSizes({ sizes, sizeStocks }: Extra): string {
  return (sizeStocks?.map(({ size, stock }) => `${size}:\u00a0${stock}`) ?? sizes).join(", ");
}
