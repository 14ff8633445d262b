import type { ChangeBookingRequest } from "@rueda/shared/schemas/bookingChanges";
import type { Booking } from "@rueda/shared/schemas/bookings";
import type { RoomOption } from "@rueda/shared/schemas/events";
import { differenceBy, xor } from "es-toolkit";

import { createNotFoundError, createValidationError } from "../../../appError.ts";
import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireExpectedVersion } from "../../../preconditions.ts";
import {
  listBookingExtras,
  listBusSeats,
  requireActiveStatus,
  requireBooking,
  type BookingInput,
  type BookingRow
} from "../../bookings/index.ts";
import { listSeatOffers, priceBusSeats } from "../../busSchedule/index.ts";
import { addCurrentPrice, listExtras, requireBedForExtras, requireRoomOption } from "../../events/index.ts";
import { resolvePendingPayment } from "../../payments/index.ts";
import { priceChangedExtras } from "../domain/priceChangedExtras.ts";
import { applyBookingChange } from "./applyBookingChange.ts";
import { notifyBookingChange } from "./notifyBookingChange.ts";
import { runWithBookingLock } from "./runWithBookingLock.ts";

async function findNewRoomOption(
  transaction: Transaction,
  booking: BookingRow,
  { roomOptionId }: ChangeBookingRequest,
  now: Date
) {
  if (!roomOptionId || roomOptionId === booking.roomOptionId) return undefined;
  const { roomOption, event } = await requireRoomOption(transaction, roomOptionId);
  if (roomOption.eventId !== booking.eventId) throw createNotFoundError("room option", roomOptionId);
  return addCurrentPrice(roomOption, event, now);
}

/** Also checks that the resulting extras fit the resulting option. */
async function findNewExtras(
  transaction: Transaction,
  booking: BookingRow,
  { extras: selections }: ChangeBookingRequest,
  newRoomOption: RoomOption | undefined
) {
  const eventExtras = await listExtras(transaction, booking.eventId);
  const soldExtras = await listBookingExtras(transaction, [booking.id]);
  const newExtras = selections && priceChangedExtras(eventExtras, soldExtras, selections);

  // With the same option, an extra that was sold before it required a bed can stay.
  const extras = newExtras ?? soldExtras;
  const checkedExtras = newRoomOption ? extras : differenceBy(extras, soldExtras, (line) => line.extraId);
  requireBedForExtras(eventExtras, checkedExtras, newRoomOption?.type ?? booking.roomType);
  return newExtras;
}

async function findNewBusSeats(
  transaction: Transaction,
  booking: BookingRow,
  { busStopIds }: ChangeBookingRequest
) {
  if (!busStopIds) return undefined;
  const soldSeats = await listBusSeats(transaction, [booking.id]);
  if (
    xor(
      soldSeats.map((seat) => seat.stop?.id),
      busStopIds
    ).length === 0
  )
    return undefined;
  return priceBusSeats(await listSeatOffers(transaction, booking.eventId), busStopIds, soldSeats);
}

/** A request that differs in nothing from the booking changes nothing, so a repeat is safe. */
export async function changeBooking(
  dependencies: Dependencies,
  { user, bookingId, expectedVersion, ...request }: BookingInput & ChangeBookingRequest
): Promise<Booking> {
  // An open checkout could collect more than the new total. A request that will conflict leaves it open.
  const { version } = await requireBooking(dependencies.database, bookingId);
  if (version === (expectedVersion ?? version)) await resolvePendingPayment(dependencies, bookingId);

  return runWithBookingLock(dependencies, bookingId, async (transaction, booking, now) => {
    requireActiveStatus(booking);
    const roomOption = await findNewRoomOption(transaction, booking, request, now);
    const extras = await findNewExtras(transaction, booking, request, roomOption);
    const busSeats = await findNewBusSeats(transaction, booking, request);
    const discountCents = request.discountCents === booking.discountCents ? undefined : request.discountCents;
    if (!roomOption && !extras && !busSeats && discountCents === undefined) return;

    requireExpectedVersion(booking.version, expectedVersion);
    if (discountCents !== undefined && !request.note) {
      throw createValidationError([{ field: "note", message: "is required when discountCents changes" }]);
    }

    const changedBooking = await applyBookingChange(transaction, dependencies, booking, {
      roomOption,
      extras,
      busSeats,
      discountCents,
      changedBy: "staff",
      actorId: user.id,
      note: request.note,
      expectedTotalCents: request.expectedTotalCents
    });
    await notifyBookingChange(transaction, dependencies, changedBooking);
  });
}
