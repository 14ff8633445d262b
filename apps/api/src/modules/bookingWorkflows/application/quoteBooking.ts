import { getRemainingCapacity } from "@rueda/shared/rules/availability";
import { deriveBalance } from "@rueda/shared/rules/bookingBalance";
import { calculateBookingPrice } from "@rueda/shared/rules/bookingPrice";
import {
  buildInstalmentSchedule,
  getMaxInstalmentCount,
  getPaymentDeadline
} from "@rueda/shared/rules/instalments";
import type { User } from "@rueda/shared/schemas/accounts";
import type { CreateBookingRequest } from "@rueda/shared/schemas/bookings";

import { AppError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { findUser } from "../../accounts/index.ts";
import { createRoomFullError, priceExtras, requireOpenEvent } from "../../events/index.ts";
import type { BookingContext } from "../infrastructure/requireBookingContext.ts";
import { requireCollaborator } from "./collaborators.ts";

/** Checks that `method` is available. Returns the collaborator of a cash booking. */
async function requirePaymentMethod(
  { database, paymentGateway }: Dependencies,
  eventId: string,
  { method, collaboratorId }: CreateBookingRequest
): Promise<User | null> {
  if (method === "card") {
    if (!paymentGateway) throw new AppError("FEATURE_UNAVAILABLE", "no payment gateway is configured");
    return null;
  }
  const { id } = await requireCollaborator(database, eventId, collaboratorId);
  return (await findUser(database, id)) ?? null;
}

/** Validates and prices a booking request. `moveInventory` checks availability again, under its locks. */
export async function quoteBooking(
  dependencies: Dependencies,
  { roomOption, event, eventExtras, waitlistEntry }: BookingContext,
  request: CreateBookingRequest,
  now: Date
) {
  const { instalmentCount, method } = request;

  // A held bed is bookable until the time that its hold states, even when sales have closed since.
  const heldUntil = waitlistEntry?.roomOptionId === roomOption.id ? waitlistEntry.heldUntil : null;
  if (heldUntil === null || new Date(heldUntil) <= now) requireOpenEvent(event, now);
  if (heldUntil === null && getRemainingCapacity(roomOption) === 0) throw createRoomFullError(roomOption.id);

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
  const price = calculateBookingPrice({ roomPriceCents: roomOption.priceCents, extras });
  const paidAmounts = { paidCents: 0, refundedCents: 0, retainedCents: 0 };
  const scheduleInput = { totalCents: price.totalCents, instalmentCount, method, terms: event, now };
  return {
    event,
    roomOption,
    collaborator,
    extras,
    price,
    balance: { ...paidAmounts, ...deriveBalance({ ...price, ...paidAmounts, status: "pending" }) },
    schedule: buildInstalmentSchedule(scheduleInput),
    deadline: getPaymentDeadline(scheduleInput)
  };
}

export type BookingQuote = Awaited<ReturnType<typeof quoteBooking>>;
