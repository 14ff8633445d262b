import { getRemainingCapacity } from "@rueda/shared/rules/availability";
import { calculateSubtotalCents } from "@rueda/shared/rules/bookingBalance";
import { buildInstalmentSchedule, getMaxInstalmentCount } from "@rueda/shared/rules/instalments";
import type { PublicProfile } from "@rueda/shared/schemas/accounts";
import type { CreateBookingRequest } from "@rueda/shared/schemas/bookings";

import { AppError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { createRoomFullError, findCollaborator, priceExtras, requireOpenEvent } from "../../events/index.ts";
import type { BookingContext } from "../infrastructure/requireBookingContext.ts";

/** Checks that `method` is available. Returns the collaborator of a cash booking. */
async function requirePaymentMethod(
  { database, paymentGateway }: Dependencies,
  eventId: string,
  { method, collaboratorId }: CreateBookingRequest
): Promise<PublicProfile | null> {
  if (method === "card") {
    if (!paymentGateway) throw new AppError("FEATURE_UNAVAILABLE", "no payment gateway is configured");
    return null;
  }
  const collaborator = collaboratorId && (await findCollaborator(database, eventId, collaboratorId));
  if (!collaborator) {
    throw new AppError("COLLABORATOR_REQUIRED", `collaboratorId must be a collaborator of event ${eventId}`);
  }
  return collaborator;
}

/** Validates and prices a booking request. `moveInventory` checks availability again, under its locks. */
export async function quoteBooking(
  dependencies: Dependencies,
  { roomOption, event, eventExtras, waitlistEntry }: BookingContext,
  request: CreateBookingRequest,
  now: Date
) {
  const { instalmentCount, method } = request;

  requireOpenEvent(event, now);

  const hasHeldBed = waitlistEntry?.roomOptionId === roomOption.id && waitlistEntry.heldUntil !== null;
  if (getRemainingCapacity(roomOption) === 0 && !hasHeldBed) throw createRoomFullError(roomOption.id);

  const maxInstalmentCount = getMaxInstalmentCount(event, now);
  if (instalmentCount > maxInstalmentCount) {
    throw new AppError(
      "INSTALMENT_COUNT_TOO_HIGH",
      `instalmentCount ${instalmentCount} exceeds maxInstalmentCount ${maxInstalmentCount}`,
      { maxInstalmentCount }
    );
  }

  const collaborator = await requirePaymentMethod(dependencies, event.id, request);
  const extras = priceExtras(eventExtras, request.extras);
  const totalCents = calculateSubtotalCents(roomOption.priceCents, extras);
  const schedule = buildInstalmentSchedule({ totalCents, instalmentCount, method, terms: event, now });
  return { event, roomOption, collaborator, extras, totalCents, schedule };
}

export type BookingQuote = Awaited<ReturnType<typeof quoteBooking>>;
