import { applySoldPrices } from "@rueda/shared/rules/bookingChanges";
import { addExtrasRequestSchema, type AddExtrasRequest } from "@rueda/shared/schemas/bookingChanges";
import type { Booking } from "@rueda/shared/schemas/bookings";

import { convertZodError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { hashRequest, requireSameRequest } from "../../../idempotency.ts";
import {
  listBookingExtras,
  requireActiveStatus,
  requireOwner,
  type BookingInput
} from "../../bookings/index.ts";
import { listExtras, priceExtras, requireEvent, requireOpenEvent } from "../../events/index.ts";
import { insertOrFindExtraOrder } from "../infrastructure/extraOrderRepository.ts";
import { applyBookingChange } from "./applyBookingChange.ts";
import { runWithBookingLock } from "./runWithBookingLock.ts";

export function addExtras(
  dependencies: Dependencies,
  { user, bookingId, expectedTotalCents, ...request }: BookingInput & AddExtrasRequest
): Promise<Booking> {
  const order = { id: request.id, requestHash: hashRequest({ ...request, bookingId, userId: user.id }) };

  return runWithBookingLock(dependencies, bookingId, async (transaction, booking, now) => {
    requireOwner(booking, user);
    const earlierOrder = await insertOrFindExtraOrder(transaction, order);
    if (earlierOrder) return requireSameRequest(earlierOrder, order);

    requireActiveStatus(booking);
    requireOpenEvent(await requireEvent(transaction, booking.eventId), now);

    const soldExtras = await listBookingExtras(transaction, [bookingId]);
    const addedExtras = priceExtras(await listExtras(transaction, booking.eventId), request.extras);
    const extras = applySoldPrices(soldExtras, [...soldExtras, ...addedExtras]);

    // The line and quantity limits apply to the booking as a whole.
    const { error } = addExtrasRequestSchema.safeParse({ ...request, extras });
    if (error) throw convertZodError(error);

    await applyBookingChange(transaction, dependencies, booking, {
      extras,
      changedBy: "attendee",
      actorId: user.id,
      expectedTotalCents
    });
  });
}
