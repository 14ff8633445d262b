import { randomUUID } from "node:crypto";

import { moveInstant, type ScheduleMove } from "@rueda/shared/rules/eventTime";
import type { BusStop, CreateBusStopRequest, UpdateBusStopRequest } from "@rueda/shared/schemas/bus";

import { applyVersionedEdit } from "../../../applyVersionedEdit.ts";
import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireSameRequest } from "../../../idempotency.ts";
import {
  deleteStopRow,
  insertStop,
  requireRoute,
  requireStop,
  selectStops,
  updateStopRow
} from "../../busSchedule/index.ts";
import { changeBusSchedule, updateBusEnd } from "./changeBusSchedule.ts";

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
  { database }: Dependencies,
  { stopId, expectedVersion, ...fields }: UpdateBusStopRequest & { stopId: string }
): Promise<BusStop> {
  const { eventId } = await requireStop(database, stopId);
  return changeBusSchedule(database, eventId, async (transaction) => {
    const stop = applyVersionedEdit(await requireStop(transaction, stopId), fields, expectedVersion);
    await updateStopRow(transaction, stop);
    return stop;
  });
}

export async function deleteStop({ database }: Dependencies, stopId: string): Promise<void> {
  const { eventId } = await requireStop(database, stopId);
  await changeBusSchedule(database, eventId, (transaction) => deleteStopRow(transaction, stopId));
}

/** Moves every stop of the event at its local time. The caller holds the event's lock. */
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
