import { getExtraStock } from "@rueda/shared/rules/availability";
import type { BookingExtra, ExtraSelection } from "@rueda/shared/schemas/bookings";
import type { Extra, RoomType } from "@rueda/shared/schemas/events";

import { AppError, createNotFoundError } from "../../../appError.ts";
import { createOutOfStockError } from "./availabilityErrors.ts";

/** Checks each selection against the event's `extras` and gives it today's name and price. */
export function priceExtras(extras: Extra[], selections: ExtraSelection[]): BookingExtra[] {
  return selections.map(({ extraId, size, qty }) => {
    const extra = extras.find((candidate) => candidate.id === extraId);
    if (!extra) throw createNotFoundError("extra", extraId);

    const { name, priceCents, sizes } = extra;
    const isValidSize = size ? sizes.includes(size) : sizes.length === 0;
    if (!isValidSize) {
      throw new AppError("EXTRA_SIZE_INVALID", `size "${size ?? ""}" is not one of [${sizes.join(", ")}]`, {
        name
      });
    }
    if (qty > getExtraStock(extra, size)) throw createOutOfStockError(extra, qty, size);
    return { extraId, name, size: size || null, qty, priceCents };
  });
}

export function requireBedForExtras(
  extras: Extra[],
  selections: Pick<ExtraSelection, "extraId">[],
  roomType: RoomType
): void {
  if (roomType !== "pass") return;
  const extra = extras.find(
    ({ id, requiresBed }) => requiresBed && selections.some(({ extraId }) => extraId === id)
  );
  if (extra) {
    throw new AppError("EXTRA_REQUIRES_BED", `extra ${extra.id} cannot be booked with roomType pass`, {
      name: extra.name
    });
  }
}
