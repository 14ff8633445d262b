import { getRemainingCapacity } from "@rueda/shared/rules/availability";
import { getMaxInstalmentCount } from "@rueda/shared/rules/instalments";
import { countBy, sumBy, uniqBy } from "es-toolkit";

import { AppError, createValidationError } from "../../../appError.ts";
import { requireExpectedTotal } from "../../../preconditions.ts";
import { noAcceptance, requireAcceptedConditions, type ConditionsAcceptance } from "../../bookings/index.ts";
import { createRoomFullError } from "../../events/index.ts";
import type { BookingOffer } from "./bookingOffer.ts";
import type { BookingOrder } from "./bookingOrder.ts";
import { quoteEntry, type EntryQuote } from "./quoteEntry.ts";
import { requireSalesAccess } from "./requireSalesAccess.ts";

export interface OrderQuote {
  offer: BookingOffer;
  order: BookingOrder;
  /** In the order of `order.entries`. */
  entryQuotes: EntryQuote[];
  acceptance: ConditionsAcceptance;
  quotedAt: Date;
}

function requireDistinctIds({ entries }: BookingOrder): void {
  if (uniqBy(entries, (entry) => entry.id).length < entries.length) {
    throw createValidationError([{ field: "id", message: "must be different for each person" }]);
  }
}

/** Refuses a sold-out option without a transaction. */
function requireFreeBeds({ roomOptions, waitlistEntry }: BookingOffer, { entries }: BookingOrder): void {
  const bedCounts = countBy(entries, (entry) => entry.roomOptionId);
  for (const option of roomOptions) {
    const heldBedCount = waitlistEntry?.roomOptionId === option.id && waitlistEntry.heldUntil ? 1 : 0;
    if ((bedCounts[option.id] ?? 0) > getRemainingCapacity(option) + heldBedCount) {
      throw createRoomFullError(option.id);
    }
  }
}

function requireInstalmentCount({ event }: BookingOffer, { instalmentCount }: BookingOrder, now: Date): void {
  const maxInstalmentCount = getMaxInstalmentCount(event, now);
  if (instalmentCount > maxInstalmentCount) {
    throw new AppError(
      "INSTALMENT_COUNT_TOO_HIGH",
      `instalmentCount ${instalmentCount} exceeds maxInstalmentCount ${maxInstalmentCount}`,
      { maxInstalmentCount }
    );
  }
}

function requireDanceRoles({ event }: BookingOffer, { origin, entries }: BookingOrder): void {
  if (event.asksDanceRole && origin === "self" && entries.some((entry) => !entry.danceRole)) {
    throw new AppError("DANCE_ROLE_REQUIRED", `event ${event.id} requires a danceRole for each person`);
  }
}

function requireCodeUse({ discountCode }: BookingOffer, entryQuotes: EntryQuote[]): void {
  if (discountCode && !entryQuotes.some((quote) => quote.discountCode)) {
    throw new AppError(
      "DISCOUNT_CODE_NOT_APPLICABLE",
      `discount code ${discountCode.id} applies to no requested option`
    );
  }
}

/** Validates and prices an order. `moveInventory` checks availability again, under its locks. */
export function quoteOrder(offer: BookingOffer, order: BookingOrder, now: Date): OrderQuote {
  requireDistinctIds(order);
  requireSalesAccess(offer, order, now);
  requireFreeBeds(offer, order);
  requireInstalmentCount(offer, order, now);
  requireDanceRoles(offer, order);

  const entryQuotes = order.entries.map((entry) => quoteEntry(offer, order, entry, now));
  requireCodeUse(offer, entryQuotes);
  requireExpectedTotal(
    sumBy(entryQuotes, (quote) => quote.price.totalCents),
    order.expectedTotalCents
  );

  // An attendee whom an organiser has booked accepts the conditions when claiming the booking.
  const acceptance =
    order.origin === "self"
      ? requireAcceptedConditions(offer.event, order.acceptedConditions, now)
      : noAcceptance;
  return { offer, order, entryQuotes, acceptance, quotedAt: now };
}
