import { randomUUID } from "node:crypto";

import type { BusRoute, CreateBusRouteRequest, UpdateBusRouteRequest } from "@rueda/shared/schemas/bus";

import { applyVersionedEdit } from "../../../applyVersionedEdit.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireSameRequest } from "../../../idempotency.ts";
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

export function createRoute(
  { database }: Dependencies,
  { id = randomUUID(), seatCount = null, ...fields }: CreateBusRouteRequest & { eventId: string }
): Promise<BusRoute> {
  return changeBusSchedule(database, fields.eventId, async (transaction) => {
    if (await insertRoute(transaction, { ...fields, id })) await saveSeatCount(transaction, id, seatCount);
    const route = { ...(await requireRoute(transaction, id)), ...(await lockSeats(transaction, id)) };
    requireSameRequest(route, { ...fields, seatCount });
    return { ...route, stops: [], broadcaster: null };
  });
}

export function updateRoute(
  { database }: Dependencies,
  { routeId, expectedVersion, ...fields }: UpdateBusRouteRequest & { routeId: string }
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const stored = { ...(await lockRoute(transaction, routeId)), ...(await lockSeats(transaction, routeId)) };
    const { seatCount, booked, ...row } = applyVersionedEdit(stored, fields, expectedVersion);
    await updateRouteRow(transaction, routeId, row);
    await saveSeatCount(transaction, routeId, seatCount);
  });
}

export async function deleteRoute({ database }: Dependencies, routeId: string): Promise<void> {
  const { eventId } = await requireRoute(database, routeId);
  await changeBusSchedule(database, eventId, (transaction) => deleteRouteRow(transaction, routeId));
}
