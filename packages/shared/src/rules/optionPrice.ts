import type { PriceStep, RoomOption } from "../schemas/events.ts";

// `today` is the date in the event's time zone.

type PricedOption = Pick<RoomOption, "basePriceCents" | "priceSteps">;

export function getOptionPrice({ basePriceCents, priceSteps }: PricedOption, today: string): number {
  return priceSteps.findLast((step) => step.startDate <= today)?.priceCents ?? basePriceCents;
}

export function findNextPriceStep({ priceSteps }: PricedOption, today: string): PriceStep | undefined {
  return priceSteps.find((step) => step.startDate > today);
}
