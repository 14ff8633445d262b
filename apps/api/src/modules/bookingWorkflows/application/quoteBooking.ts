import { countFreePlaces } from "@rueda/shared/rules/availability";
import { calculateTotalCents } from "@rueda/shared/rules/bookingBalance";
import { buildInstalmentSchedule, getMaxInstalmentCount } from "@rueda/shared/rules/instalments";
import type { PublicProfile } from "@rueda/shared/schemas/accounts";
import type { CreateBookingRequest } from "@rueda/shared/schemas/bookings";

import { AppError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import {
  createRoomFullError,
  findCollaborator,
  listExtras,
  priceExtras,
  requireOpenEvent,
  requireRoomOption
} from "../../events/index.ts";
import { findUserWaitlistRow } from "../../waitlist/index.ts";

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

/** Validates and prices a booking request. It takes no lock, so a sold-out option is refused cheaply. */
export async function quoteBooking(
  dependencies: Dependencies,
  userId: string,
  request: CreateBookingRequest,
  now: Date
) {
  const { database } = dependencies;
  const { instalmentCount, method } = request;
  const { roomOption, event } = await requireRoomOption(database, request.roomOptionId);

  requireOpenEvent(event, now);

  const waitlistEntry = await findUserWaitlistRow(database, event.id, userId);
  const hasHeldBed = waitlistEntry?.roomOptionId === roomOption.id && waitlistEntry.heldUntil !== null;
  if (countFreePlaces(roomOption) === 0 && !hasHeldBed) throw createRoomFullError(roomOption.id);

  const maxInstalmentCount = getMaxInstalmentCount(event, now);
  if (instalmentCount > maxInstalmentCount) {
    throw new AppError(
      "INSTALMENT_COUNT_TOO_HIGH",
      `instalmentCount ${instalmentCount} exceeds maxInstalmentCount ${maxInstalmentCount}`,
      { maxInstalmentCount }
    );
  }

  const collaborator = await requirePaymentMethod(dependencies, event.id, request);
  const extras =
    request.extras.length > 0 ? priceExtras(await listExtras(database, event.id), request.extras) : [];
  const totalCents = calculateTotalCents(roomOption.priceCents, extras);
  const schedule = buildInstalmentSchedule({ totalCents, instalmentCount, method, terms: event, now });
  return { event, roomOption, collaborator, extras, totalCents, schedule, waitlistEntry };
}

export type BookingQuote = Awaited<ReturnType<typeof quoteBooking>>;
