import { calculateBookingPrice } from "@rueda/shared/rules/bookingPrice";
import { isCodeApplicable } from "@rueda/shared/rules/discountCodes";
import { getLocalDate } from "@rueda/shared/rules/eventTime";
import { getOptionPrice } from "@rueda/shared/rules/optionPrice";

import { AppError, createNotFoundError } from "../../../appError.ts";
import { priceBusSeats, requireFutureDepartures } from "../../busSchedule/index.ts";
import {
  priceExtras,
  requireBedForExtras,
  requireOptionOnSale,
  type CollaboratorContact,
  type RoomOptionRow
} from "../../events/index.ts";
import type { BookingOffer } from "./bookingOffer.ts";
import type { BookingEntry, BookingOrder } from "./bookingOrder.ts";

export function createCollaboratorRequiredError(eventId: string): AppError {
  return new AppError("COLLABORATOR_REQUIRED", `collaboratorId must be a collaborator of event ${eventId}`);
}

function requireSellableOption(
  { roomOptions }: BookingOffer,
  { booker, origin }: BookingOrder,
  roomOptionId: string
): RoomOptionRow {
  const roomOption = roomOptions.find(({ id }) => id === roomOptionId);
  if (!roomOption) throw createNotFoundError("room option", roomOptionId);

  const isReservedForBooker = roomOption.saleStatus === "staff_only" && booker.role === "staff";
  // An import records earlier sales, also of an option that is no longer sold.
  if (!isReservedForBooker && origin !== "import") requireOptionOnSale(roomOption);
  return roomOption;
}

/** Only a dancer's cash booking needs a collaborator. An assigned booker collects for their own sales. */
function resolveCollaborator(
  { event, collaborators }: BookingOffer,
  { booker, origin, method }: BookingOrder,
  { collaboratorId }: BookingEntry
): CollaboratorContact | undefined {
  if (method !== "cash") return undefined;
  if (!collaboratorId && origin !== "self") {
    return origin === "import" ? undefined : collaborators.find(({ id }) => id === booker.id);
  }

  const collaborator = collaborators.find(({ id }) => id === collaboratorId);
  if (!collaborator) throw createCollaboratorRequiredError(event.id);
  return collaborator;
}

/** Validates and prices one person's choices. */
export function quoteEntry(offer: BookingOffer, order: BookingOrder, entry: BookingEntry, now: Date) {
  const roomOption = requireSellableOption(offer, order, entry.roomOptionId);
  const collaborator = resolveCollaborator(offer, order, entry);

  const extras = priceExtras(offer.extras, entry.extras);
  requireBedForExtras(offer.extras, extras, roomOption.type);

  const busSeats = priceBusSeats(offer.busRoutes, entry.busStopIds ?? []);
  if (order.booker.role !== "staff") requireFutureDepartures(busSeats, now);

  const roomPriceCents =
    entry.agreedPriceCents ?? getOptionPrice(roomOption, getLocalDate(now, offer.event.timeZone));
  const discountCode =
    offer.discountCode && isCodeApplicable(offer.discountCode, roomOption.id) ? offer.discountCode : null;
  const price = calculateBookingPrice({ roomPriceCents, extras, busSeats, discountCode });
  return { entry, roomOption, collaborator, extras, busSeats, discountCode, price };
}

export type EntryQuote = ReturnType<typeof quoteEntry>;
