import { applySoldPrices } from "@rueda/shared/rules/bookingChanges";
import type { User } from "@rueda/shared/schemas/accounts";
import { addExtrasRequestSchema, type AddExtrasRequest } from "@rueda/shared/schemas/bookingChanges";
import type { Booking } from "@rueda/shared/schemas/bookings";

import { convertZodError } from "../../../appError.ts";
import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import {
  listBookingExtras,
  requireActiveStatus,
  requireOwner,
  type BookingInput,
  type BookingRow
} from "../../bookings/index.ts";
import { listExtras, priceExtras, requireBedForExtras } from "../../events/index.ts";
import { applyBookingChange } from "./applyBookingChange.ts";
import { recordAddition } from "./recordAddition.ts";
import { requireOpenAdditions } from "./requireOpenAdditions.ts";
import { runWithBookingLock } from "./runWithBookingLock.ts";

/** Adds to a locked booking. The caller checks the user's right and the event's status, and detects a repeat. */
export async function addExtrasToBooking(
  transaction: Transaction,
  dependencies: Dependencies,
  booking: BookingRow,
  { user, extras: selections, expectedTotalCents }: Omit<AddExtrasRequest, "id"> & { user: User }
): Promise<BookingRow> {
  requireActiveStatus(booking);
  const eventExtras = await listExtras(transaction, booking.eventId);
  const addedExtras = priceExtras(eventExtras, selections);
  requireBedForExtras(eventExtras, addedExtras, booking.roomType);
  const soldExtras = await listBookingExtras(transaction, [booking.id]);
  const extras = applySoldPrices(soldExtras, [...soldExtras, ...addedExtras]);

  // The line and quantity limits apply to the booking as a whole.
  const { error } = addExtrasRequestSchema.pick({ extras: true }).safeParse({ extras });
  if (error) throw convertZodError(error);

  return applyBookingChange(transaction, dependencies, booking, {
    extras,
    changedBy: "attendee",
    actorId: user.id,
    expectedTotalCents
  });
}

export function addExtras(
  dependencies: Dependencies,
  { user, bookingId, expectedTotalCents, ...request }: BookingInput & AddExtrasRequest
): Promise<Booking> {
  return runWithBookingLock(dependencies, bookingId, async (transaction, booking, now) => {
    requireOwner(booking, user);
    const { isRepeat } = await recordAddition(transaction, { user, bookingId }, request);
    if (isRepeat) return;

    requireActiveStatus(booking);
    await requireOpenAdditions(transaction, booking, user, now);
    await addExtrasToBooking(transaction, dependencies, booking, {
      user,
      extras: request.extras,
      expectedTotalCents
    });
  });
}
