import { getEventStatus, hasHubClosed } from "@rueda/shared/rules/eventTime";

import { AppError } from "../../../appError.ts";
import { requireOpenEvent, type EventRow } from "../../events/index.ts";
import type { BookingOffer } from "./bookingOffer.ts";
import type { BookingOrder } from "./bookingOrder.ts";

/** Staff and collaborators sell after sales have closed, and for as long as the event runs. */
export function requireOngoingEvent(event: EventRow, now: Date): void {
  if (event.publicationStatus === "cancelled" || hasHubClosed(event, now)) {
    throw new AppError("EVENT_NOT_OPEN", `event ${event.id} has status ${getEventStatus(event, now)}`);
  }
}

function requireBookerRole(
  { event, collaborators }: BookingOffer,
  { booker, origin, entries }: BookingOrder
): void {
  if (booker.role === "staff") return;
  if (
    origin === "import" ||
    entries.some((entry) => entry.agreedPriceCents !== undefined || entry.staffNote)
  ) {
    throw new AppError(
      "FORBIDDEN",
      `role ${booker.role} cannot import, or set agreedPriceCents or staffNote`
    );
  }
  if (origin !== "self" && !collaborators.some(({ id }) => id === booker.id)) {
    throw new AppError("FORBIDDEN", `user ${booker.id} is not a collaborator of event ${event.id}`);
  }
}

/** A held bed is bookable until the time that its hold states, even when sales have closed since. */
function isOrderForHeldBed({ waitlistEntry }: BookingOffer, { entries }: BookingOrder, now: Date): boolean {
  if (!waitlistEntry?.heldUntil || new Date(waitlistEntry.heldUntil) <= now) return false;
  return entries.length === 1 && entries[0]?.roomOptionId === waitlistEntry.roomOptionId;
}

/** Checks that this booker may place this kind of order now. */
export function requireSalesAccess(offer: BookingOffer, order: BookingOrder, now: Date): void {
  const { event } = offer;
  requireBookerRole(offer, order);
  if (order.origin === "self") {
    if (!isOrderForHeldBed(offer, order, now)) requireOpenEvent(event, now);
    return;
  }

  requireOngoingEvent(event, now);
  // An import into a draft takes its beds before the sale opens.
  if (event.publicationStatus === "draft" && order.origin !== "import") {
    throw new AppError("EVENT_NOT_OPEN", `event ${event.id} has status draft`);
  }
}
