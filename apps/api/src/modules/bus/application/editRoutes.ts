import { randomUUID } from "node:crypto";

import type {
  BusDeletionQuery,
  BusRoute,
  CreateBusRouteRequest,
  UpdateBusRouteRequest
} from "@rueda/shared/schemas/bus";

import { applyVersionedEdit } from "../../../applyVersionedEdit.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireSameRequest } from "../../../idempotency.ts";
import { requireExpectedVersion } from "../../../preconditions.ts";
import {
  deleteRouteRow,
  insertRoute,
  lockRoute,
  lockSeats,
  requireRoute,
  saveSeatCount,
  updateRouteRow
} from "../../busSchedule/index.ts";
import { changeBusSchedule } from "./changeBusSchedule.ts";
import { loadRoute } from "./readRoutes.ts";
import { reassignPassengers } from "./reassignPassengers.ts";

export function createRoute(
  { database }: Dependencies,
  { id = randomUUID(), seatCount = null, ...fields }: CreateBusRouteRequest & { eventId: string }
): Promise<BusRoute> {
  return changeBusSchedule(database, fields.eventId, async (transaction) => {
    if (await insertRoute(transaction, { ...fields, id })) await saveSeatCount(transaction, id, seatCount);
    const route = await loadRoute(transaction, id);
    requireSameRequest(route, { ...fields, seatCount });
    return route;
  });
}

export async function updateRoute(
  { database }: Dependencies,
  { routeId, expectedVersion, ...fields }: UpdateBusRouteRequest & { routeId: string }
): Promise<BusRoute> {
  const { eventId } = await requireRoute(database, routeId);
  return changeBusSchedule(database, eventId, async (transaction) => {
    const stored = { ...(await lockRoute(transaction, routeId)), ...(await lockSeats(transaction, routeId)) };
    const { seatCount, booked, ...row } = applyVersionedEdit(stored, fields, expectedVersion);
    await updateRouteRow(transaction, routeId, row);
    await saveSeatCount(transaction, routeId, seatCount);
    return loadRoute(transaction, routeId);
  });
}

export async function deleteRoute(
  dependencies: Dependencies,
  { routeId, expectedVersion, ...request }: BusDeletionQuery & { routeId: string; actorId: string }
): Promise<void> {
  const { eventId } = await requireRoute(dependencies.database, routeId);
  await changeBusSchedule(dependencies.database, eventId, async (transaction) => {
    // A sale locks the route before the stop, so the same order here prevents a deadlock.
    const { version } = await lockRoute(transaction, routeId, "update");
    requireExpectedVersion(version, expectedVersion);
    const stopIds = (await loadRoute(transaction, routeId)).stops.map((stop) => stop.id);
    await reassignPassengers(transaction, dependencies, { ...request, eventId, stopIds });
    await deleteRouteRow(transaction, routeId);
  });
}
