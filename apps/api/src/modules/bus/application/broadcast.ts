import { isPositionStale } from "@rueda/shared/rules/positions";
import type { User } from "@rueda/shared/schemas/accounts";
import { positionSchema, type Coordinates, type Position } from "@rueda/shared/schemas/coordinates";
import { idSchema } from "@rueda/shared/schemas/fields";

import { AppError } from "../../../appError.ts";
import { runTransaction, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { defineSignal, publishSignal } from "../../../realtime/signals.ts";
import { findUser } from "../../accounts/index.ts";
import { requireCrewAccess } from "../../events/index.ts";
import { lockRoute, updateRoute } from "../infrastructure/routeRepository.ts";
import type { BusRouteRow } from "../infrastructure/tables.ts";

export const busPositionSignal = defineSignal(
  "bus_position",
  positionSchema.extend({ eventId: idSchema, routeId: idSchema })
);

interface BroadcastInput extends Coordinates {
  user: User;
  routeId: string;
}

async function publishPosition(
  transaction: Transaction,
  eventId: string,
  { user, routeId, lat, lng }: BroadcastInput,
  now: Date
): Promise<Position> {
  const position = { lat, lng, at: now.toISOString() };
  await updateRoute(transaction, routeId, { position, broadcasterId: user.id });
  await publishSignal(transaction, busPositionSignal, { ...position, eventId, routeId });
  return position;
}

/** A broadcaster whose position is stale has lost power or signal, and no longer holds the route. */
async function findActiveBroadcaster(
  transaction: Transaction,
  { broadcasterId, position }: BusRouteRow,
  now: Date
) {
  if (!broadcasterId || !position || isPositionStale(position.at, now)) return undefined;
  return findUser(transaction, broadcasterId);
}

export function startBroadcast(
  { database, clock }: Dependencies,
  input: BroadcastInput & { takeOver?: boolean }
): Promise<Position> {
  const { user, routeId, takeOver } = input;

  return runTransaction(database, async (transaction) => {
    const route = await lockRoute(transaction, routeId);
    await requireCrewAccess(transaction, user, route.eventId, "bus");

    const broadcaster = await findActiveBroadcaster(transaction, route, clock.now());
    if (broadcaster && broadcaster.id !== user.id && !takeOver) {
      throw new AppError(
        "BUS_ROUTE_HAS_BROADCASTER",
        `bus route ${routeId} has broadcaster ${broadcaster.id}`,
        { name: broadcaster.name }
      );
    }

    return publishPosition(transaction, route.eventId, input, clock.now());
  });
}

export function updateBusPosition(
  { database, clock }: Dependencies,
  input: BroadcastInput
): Promise<Position> {
  const { user, routeId } = input;

  return runTransaction(database, async (transaction) => {
    const { eventId, broadcasterId } = await lockRoute(transaction, routeId);
    await requireCrewAccess(transaction, user, eventId, "bus");
    if (broadcasterId !== user.id) {
      throw new AppError(
        "NOT_BUS_BROADCASTER",
        `user ${user.id} is not the broadcaster of bus route ${routeId}`
      );
    }

    return publishPosition(transaction, eventId, input, clock.now());
  });
}
