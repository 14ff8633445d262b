import { getBookingOwnerId } from "@rueda/shared/rules/bookingOwnership";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { MAX_BUS_SEAT_COUNT, type AddBusSeatRequest } from "@rueda/shared/schemas/busSeats";
import { unionBy } from "es-toolkit";

import { createValidationError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import {
  listBusSeats,
  requireActiveStatus,
  requireOwnerOrStaff,
  type BookingInput
} from "../../bookings/index.ts";
import { listSeatOffers, priceBusSeats, requireFutureDepartures } from "../../busSchedule/index.ts";
import { applyBookingChange } from "./applyBookingChange.ts";
import { notifyBookingChange } from "./notifyBookingChange.ts";
import { recordAddition } from "./recordAddition.ts";
import { requireOpenAdditions } from "./requireOpenAdditions.ts";
import { runWithBookingLock } from "./runWithBookingLock.ts";

/** On a route where the booking has a seat, only the stop changes, which is possible after sales close too. */
export function addBusSeat(
  dependencies: Dependencies,
  { user, bookingId, expectedTotalCents, ...request }: BookingInput & AddBusSeatRequest
): Promise<Booking> {
  return runWithBookingLock(dependencies, bookingId, async (transaction, booking, now) => {
    requireOwnerOrStaff(booking, user);
    const { isRepeat } = await recordAddition(transaction, { user, bookingId }, request);
    if (isRepeat) return;

    requireActiveStatus(booking);
    const soldSeats = await listBusSeats(transaction, [bookingId]);
    if (soldSeats.some((seat) => seat.stop?.id === request.stopId)) return;

    const routes = await listSeatOffers(transaction, booking.eventId);
    const requestedSeats = priceBusSeats(routes, [request.stopId], soldSeats);
    const busSeats = unionBy(requestedSeats, soldSeats, (seat) => seat.routeId);
    if (busSeats.length > soldSeats.length) await requireOpenAdditions(transaction, booking, user, now);
    if (user.role !== "staff") requireFutureDepartures(requestedSeats, now);
    if (busSeats.length > MAX_BUS_SEAT_COUNT) {
      throw createValidationError([
        { field: "stopId", message: `exceeds ${MAX_BUS_SEAT_COUNT} seats per booking` }
      ]);
    }

    const isOwner = getBookingOwnerId(booking) === user.id;
    const changedBooking = await applyBookingChange(transaction, dependencies, booking, {
      busSeats,
      changedBy: isOwner ? "attendee" : "staff",
      actorId: user.id,
      expectedTotalCents
    });
    if (!isOwner) await notifyBookingChange(transaction, dependencies, changedBooking);
  });
}
