import type { BusRoute, BusRouteRequest, BusStop, BusStopRequest } from "@rueda/shared/schemas/bus";

import { runTransaction, type Database, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { lockEvent, requireEvent, setEventScheduleEnd } from "../../events/index.ts";
import { deleteRouteRow, insertRoute, lockRoute } from "../infrastructure/routeRepository.ts";
import {
  deleteStopRow,
  insertStop,
  requireStop,
  selectStops,
  updateStopRow
} from "../infrastructure/stopRepository.ts";

/** Applies `change` to a route's stops and recomputes the event's `busEndsAt`, in one transaction. */
function changeStops<Result>(
  database: Database,
  routeId: string,
  change: (transaction: Transaction, eventId: string) => Promise<Result>
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    const { eventId } = await lockRoute(transaction, routeId);
    await lockEvent(transaction, eventId);
    const result = await change(transaction, eventId);

    const stops = await selectStops(transaction, eventId);
    await setEventScheduleEnd(transaction, eventId, { busEndsAt: stops.at(-1)?.time ?? null });
    return result;
  });
}

export async function createRoute(
  { database }: Dependencies,
  input: BusRouteRequest & { eventId: string }
): Promise<BusRoute> {
  await requireEvent(database, input.eventId);
  return { ...(await insertRoute(database, input)), stops: [], broadcaster: null };
}

export function deleteRoute({ database }: Dependencies, routeId: string): Promise<void> {
  return changeStops(database, routeId, (transaction) => deleteRouteRow(transaction, routeId));
}

export function createStop(
  { database }: Dependencies,
  stop: BusStopRequest & { routeId: string }
): Promise<BusStop> {
  return changeStops(database, stop.routeId, (transaction, eventId) =>
    insertStop(transaction, { ...stop, eventId })
  );
}

export async function updateStop(
  { database }: Dependencies,
  { stopId, ...fields }: BusStopRequest & { stopId: string }
): Promise<BusStop> {
  const { routeId } = await requireStop(database, stopId);
  return changeStops(database, routeId, (transaction) => updateStopRow(transaction, stopId, fields));
}

export async function deleteStop({ database }: Dependencies, stopId: string): Promise<void> {
  const { routeId } = await requireStop(database, stopId);
  await changeStops(database, routeId, (transaction) => deleteStopRow(transaction, stopId));
}
