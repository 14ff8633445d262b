import type { BusDeletionQuery } from "@rueda/shared/schemas/bus";

import { AppError, createValidationError } from "../../../appError.ts";
import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { movePassengers } from "../../bookings/index.ts";
import { lockStops, requireStop } from "../../busSchedule/index.ts";
import { listPassengerBookingIds } from "../infrastructure/passengerRepository.ts";
import { notifyPassengers } from "./notifyPassengers.ts";

interface StopDeletion extends Pick<BusDeletionQuery, "replacementStopId"> {
  eventId: string;
  /** Stops of one route. */
  stopIds: string[];
  actorId: string;
}

/**
 * Prepares `stopIds` for deletion: moves their passengers to `replacementStopId` and notifies them.
 * Throws BUS_HAS_PASSENGERS when a passenger remains. The caller holds the event's lock.
 */
export async function reassignPassengers(
  transaction: Transaction,
  dependencies: Dependencies,
  { eventId, stopIds, replacementStopId, actorId }: StopDeletion
): Promise<void> {
  if (replacementStopId) {
    if (stopIds.includes(replacementStopId)) {
      throw createValidationError([
        { field: "replacementStopId", message: "must not be a stop that is being deleted" }
      ]);
    }
    const move = { eventId, fromStopIds: stopIds, toStopId: replacementStopId, actorId };
    const bookings = await movePassengers(transaction, move, dependencies.clock.now());
    await notifyPassengers(transaction, dependencies, {
      reason: "stopChanged",
      stop: await requireStop(transaction, replacementStopId),
      bookingIds: bookings.map((booking) => booking.id),
      actorId
    });
  }

  await lockStops(transaction, stopIds);
  const { length: passengerCount } = await listPassengerBookingIds(transaction, stopIds);
  if (passengerCount > 0) {
    const message = `bus stops [${stopIds.join(", ")}] have ${passengerCount} passengers, which need a replacementStopId`;
    throw new AppError("BUS_HAS_PASSENGERS", message, { passengerCount });
  }
}
