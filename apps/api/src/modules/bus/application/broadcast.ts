import { isPositionStale } from "@rueda/shared/rules/positions";
import type { User } from "@rueda/shared/schemas/accounts";
import { positionSchema, type Coordinates, type Position } from "@rueda/shared/schemas/coordinates";
import { idSchema } from "@rueda/shared/schemas/fields";

import { AppError } from "../../../appError.ts";
import { runTransaction, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { defineSignal, publishSignal } from "../../../realtime/signals.ts";
import { findUser } from "../../accounts/index.ts";
import { lockRoute, updateRouteRow, type BusRouteRow } from "../../busSchedule/index.ts";
import { lockEvent, requireCrewAccess, requireEvent } from "../../events/index.ts";
import { isHubAboutToClose } from "../domain/busEnd.ts";
import { updateBusEnd } from "./changeBusSchedule.ts";

export const busPositionSignal = defineSignal(
  "bus_position",
  positionSchema.extend({ eventId: idSchema, routeId: idSchema })
);

interface BroadcastInput extends Coordinates {
  user: User;
  routeId: string;
}

/** Keeps the hub open while a late bus broadcasts. */
async function extendHubPeriod({ database, clock }: Dependencies, eventId: string): Promise<void> {
  if (!isHubAboutToClose(await requireEvent(database, eventId), clock.now())) return;
  await runTransaction(database, async (transaction) => {
    await lockEvent(transaction, eventId);
    await updateBusEnd(transaction, eventId);
  });
}

/** Stores and signals the position once `authorizeBroadcast`, which runs under the route's lock, passes. */
async function publishPosition(
  dependencies: Dependencies,
  { user, routeId, lat, lng }: BroadcastInput,
  authorizeBroadcast: (route: BusRouteRow, transaction: Transaction) => Promise<void> | void
): Promise<Position> {
  const { eventId, position } = await runTransaction(dependencies.database, async (transaction) => {
    const route = await lockRoute(transaction, routeId);
    await requireCrewAccess(transaction, user, route.eventId, "bus");
    await authorizeBroadcast(route, transaction);

    const position = { lat, lng, at: dependencies.clock.now().toISOString() };
    await updateRouteRow(transaction, routeId, { position, broadcasterId: user.id });
    await publishSignal(transaction, busPositionSignal, { ...position, eventId: route.eventId, routeId });
    return { eventId: route.eventId, position };
  });
  // A separate transaction, because the lock order is event, then route.
  await extendHubPeriod(dependencies, eventId);
  return position;
}

/** A broadcaster whose position is stale has lost power or signal, and can be replaced without `takeOver`. */
async function findActiveBroadcaster(
  transaction: Transaction,
  { broadcasterId, position }: BusRouteRow,
  now: Date
) {
  if (!broadcasterId || !position || isPositionStale(position.at, now)) return undefined;
  return findUser(transaction, broadcasterId);
}

export function startBroadcast(
  dependencies: Dependencies,
  input: BroadcastInput & { takeOver?: boolean }
): Promise<Position> {
  const { user, routeId, takeOver } = input;

  return publishPosition(dependencies, input, async (route, transaction) => {
    const broadcaster = await findActiveBroadcaster(transaction, route, dependencies.clock.now());
    if (!broadcaster || broadcaster.id === user.id || takeOver) return;
    const message = `bus route ${routeId} has broadcaster ${broadcaster.id}`;
    throw new AppError("BUS_ROUTE_HAS_BROADCASTER", message, { name: broadcaster.name });
  });
}

export function updateBusPosition(dependencies: Dependencies, input: BroadcastInput): Promise<Position> {
  const { user, routeId } = input;

  return publishPosition(dependencies, input, ({ broadcasterId }) => {
    if (broadcasterId === user.id) return;
    const message = `user ${user.id} is not the broadcaster of bus route ${routeId}`;
    throw new AppError("NOT_BUS_BROADCASTER", message);
  });
}
