import type { ChangeBookingRequest } from "@rueda/shared/schemas/bookingChanges";
import type { Booking } from "@rueda/shared/schemas/bookings";

import { createNotFoundError, createValidationError } from "../../../appError.ts";
import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireExpectedVersion } from "../../../preconditions.ts";
import {
  listBookingExtras,
  notifyBookingOwner,
  requireActiveStatus,
  requireBooking,
  type BookingInput,
  type BookingRow
} from "../../bookings/index.ts";
import { listExtras, requireRoomOption } from "../../events/index.ts";
import { formatEuros } from "../../notifications/index.ts";
import { resolvePendingPayment } from "../../payments/index.ts";
import { bookingChangedTexts } from "../domain/changeTexts.ts";
import { priceChangedExtras } from "../domain/priceChangedExtras.ts";
import { applyBookingChange } from "./applyBookingChange.ts";
import { runWithBookingLock } from "./runWithBookingLock.ts";

async function findNewRoomOption(
  transaction: Transaction,
  booking: BookingRow,
  { roomOptionId }: ChangeBookingRequest
) {
  if (!roomOptionId || roomOptionId === booking.roomOptionId) return undefined;
  const { roomOption } = await requireRoomOption(transaction, roomOptionId);
  if (roomOption.eventId !== booking.eventId) throw createNotFoundError("room option", roomOptionId);
  return roomOption;
}

async function findNewExtras(
  transaction: Transaction,
  booking: BookingRow,
  { extras }: ChangeBookingRequest
) {
  if (!extras) return undefined;
  return priceChangedExtras(
    await listExtras(transaction, booking.eventId),
    await listBookingExtras(transaction, [booking.id]),
    extras
  );
}

/** A request that differs in nothing from the booking changes nothing, so a repeat is safe. */
export async function changeBooking(
  dependencies: Dependencies,
  { user, bookingId, expectedVersion, ...request }: BookingInput & ChangeBookingRequest
): Promise<Booking> {
  // An open checkout could collect more than the new total. A request that will conflict leaves it open.
  const { version } = await requireBooking(dependencies.database, bookingId);
  if (version === (expectedVersion ?? version)) await resolvePendingPayment(dependencies, bookingId);

  return runWithBookingLock(dependencies, bookingId, async (transaction, booking) => {
    requireActiveStatus(booking);
    const roomOption = await findNewRoomOption(transaction, booking, request);
    const extras = await findNewExtras(transaction, booking, request);
    const discountCents = request.discountCents === booking.discountCents ? undefined : request.discountCents;
    if (!roomOption && !extras && discountCents === undefined) return;

    requireExpectedVersion(booking.version, expectedVersion);
    if (discountCents !== undefined && !request.note) {
      throw createValidationError([{ field: "note", message: "is required when discountCents changes" }]);
    }

    const { totalCents } = await applyBookingChange(transaction, dependencies, booking, {
      roomOption,
      extras,
      discountCents,
      changedBy: "staff",
      actorId: user.id,
      note: request.note,
      expectedTotalCents: request.expectedTotalCents
    });
    await notifyBookingOwner(transaction, dependencies, {
      booking,
      kind: "booking_changed",
      getText: (language, eventName) =>
        bookingChangedTexts[language]({ eventName, total: formatEuros(totalCents, language) })
    });
  });
}
