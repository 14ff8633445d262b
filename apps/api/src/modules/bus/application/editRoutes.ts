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
  requireRoute,
  updateRouteRow
} from "../infrastructure/routeRepository.ts";
import { changeBusSchedule } from "./changeBusSchedule.ts";

export function createRoute(
  { database }: Dependencies,
  { id = randomUUID(), ...fields }: CreateBusRouteRequest & { eventId: string }
): Promise<BusRoute> {
  return changeBusSchedule(database, fields.eventId, async (transaction) => {
    const route = await insertRoute(transaction, { ...fields, id });
    requireSameRequest(route, fields);
    return { ...route, stops: [], broadcaster: null };
  });
}

export function updateRoute(
  { database }: Dependencies,
  { routeId, expectedVersion, ...fields }: UpdateBusRouteRequest & { routeId: string }
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const stored = await lockRoute(transaction, routeId);
    await updateRouteRow(transaction, routeId, applyVersionedEdit(stored, fields, expectedVersion));
  });
}

export async function deleteRoute({ database }: Dependencies, routeId: string): Promise<void> {
  const { eventId } = await requireRoute(database, routeId);
  await changeBusSchedule(database, eventId, (transaction) => deleteRouteRow(transaction, routeId));
}
