import { randomUUID } from "node:crypto";

import { moveInstant, type ScheduleMove } from "@rueda/shared/rules/eventTime";
import type {
  BusDeletionQuery,
  BusStop,
  CreateBusStopRequest,
  UpdateBusStopRequest
} from "@rueda/shared/schemas/bus";

import { applyVersionedEdit } from "../../../applyVersionedEdit.ts";
import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireSameRequest } from "../../../idempotency.ts";
import { requireExpectedVersion } from "../../../preconditions.ts";
import {
  deleteStopRow,
  insertStop,
  lockStops,
  requireRoute,
  requireStop,
  selectStops,
  updateStopRow
} from "../../busSchedule/index.ts";
import { getStopChangeReason } from "../domain/getStopChangeReason.ts";
import { listPassengerBookingIds } from "../infrastructure/passengerRepository.ts";
import { changeBusSchedule, updateBusEnd } from "./changeBusSchedule.ts";
import { notifyPassengers } from "./notifyPassengers.ts";
import { reassignPassengers } from "./reassignPassengers.ts";

export async function createStop(
  { database }: Dependencies,
  { id = randomUUID(), ...fields }: CreateBusStopRequest & { routeId: string }
): Promise<BusStop> {
  const { eventId } = await requireRoute(database, fields.routeId);
  return changeBusSchedule(database, eventId, async (transaction) => {
    // The route may have been deleted before the lock was acquired.
    await requireRoute(transaction, fields.routeId);
    const stop = await insertStop(transaction, { ...fields, id, eventId });
    requireSameRequest(stop, fields);
    return stop;
  });
}

export async function updateStop(
  dependencies: Dependencies,
  { stopId, actorId, expectedVersion, ...fields }: UpdateBusStopRequest & { stopId: string; actorId: string }
): Promise<BusStop> {
  const { database, clock } = dependencies;
  const { eventId } = await requireStop(database, stopId);
  return changeBusSchedule(database, eventId, async (transaction) => {
    // A concurrent sale commits first, so that its passenger is notified too.
    await lockStops(transaction, [stopId]);
    const previousStop = await requireStop(transaction, stopId);
    const stop = applyVersionedEdit(previousStop, fields, expectedVersion);
    await updateStopRow(transaction, stop);

    const reason = getStopChangeReason(previousStop, stop, clock.now());
    if (reason) {
      const bookingIds = await listPassengerBookingIds(transaction, [stopId]);
      await notifyPassengers(transaction, dependencies, { reason, stop, bookingIds, actorId });
    }
    return stop;
  });
}

export async function deleteStop(
  dependencies: Dependencies,
  { stopId, expectedVersion, ...request }: BusDeletionQuery & { stopId: string; actorId: string }
): Promise<void> {
  const { eventId } = await requireStop(dependencies.database, stopId);
  await changeBusSchedule(dependencies.database, eventId, async (transaction) => {
    const { version } = await requireStop(transaction, stopId);
    requireExpectedVersion(version, expectedVersion);
    await reassignPassengers(transaction, dependencies, { ...request, eventId, stopIds: [stopId] });
    await deleteStopRow(transaction, stopId);
  });
}

/** Moves every stop at its local time. The caller holds the event's lock and notifies the attendees. */
export async function moveBusStops(
  transaction: Transaction,
  eventId: string,
  move: ScheduleMove
): Promise<void> {
  for (const stop of await selectStops(transaction, eventId)) {
    await updateStopRow(transaction, applyVersionedEdit(stop, { time: moveInstant(stop.time, move) }));
  }
  await updateBusEnd(transaction, eventId);
}
