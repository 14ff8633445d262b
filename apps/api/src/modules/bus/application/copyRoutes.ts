import { randomUUID } from "node:crypto";

import { moveInstant } from "@rueda/shared/rules/eventTime";
import type { BusRoute, CreateReturnRouteRequest } from "@rueda/shared/schemas/bus";

import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireSameRequest } from "../../../idempotency.ts";
import { insertRoute, insertStop, requireRoute, saveSeatCount } from "../../busSchedule/index.ts";
import type { EventCopy } from "../../events/index.ts";
import { reverseStops } from "../domain/reverseStops.ts";
import { changeBusSchedule, updateBusEnd } from "./changeBusSchedule.ts";
import { loadRoute, loadRoutes } from "./readRoutes.ts";

/** Stores `route` with new stop ids, and without its passengers and position. Does nothing when its `id` is taken. */
async function insertRouteCopy(transaction: Transaction, route: BusRoute): Promise<void> {
  const { id: routeId, eventId, priceCents } = route;
  if (!(await insertRoute(transaction, { id: routeId, eventId, name: route.name, priceCents }))) return;
  await saveSeatCount(transaction, routeId, route.seatCount);
  for (const { name, lat, lng, time } of route.stops) {
    await insertStop(transaction, { id: randomUUID(), eventId, routeId, name, lat, lng, time });
  }
}

export async function createReturnRoute(
  { database }: Dependencies,
  {
    id = randomUUID(),
    outboundRouteId,
    name,
    departureTime
  }: CreateReturnRouteRequest & { outboundRouteId: string }
): Promise<BusRoute> {
  const { eventId } = await requireRoute(database, outboundRouteId);
  return changeBusSchedule(database, eventId, async (transaction) => {
    const outboundRoute = await loadRoute(transaction, outboundRouteId);
    const stops = reverseStops(outboundRoute.stops, departureTime);
    await insertRouteCopy(transaction, { ...outboundRoute, id, name, stops });

    const route = await loadRoute(transaction, id);
    requireSameRequest(
      { ...route, departureTime: route.stops[0]?.time },
      { eventId, name, departureTime: stops[0]?.time }
    );
    return route;
  });
}

/** Copies every route to a duplicate of the event, with the stops at the same local times. */
export async function copyBusRoutes(
  transaction: Transaction,
  { sourceEventId, eventId, dayCount, timeZone }: EventCopy
): Promise<void> {
  const move = { dayCount, fromTimeZone: timeZone, toTimeZone: timeZone };
  for (const route of await loadRoutes(transaction, sourceEventId)) {
    const stops = route.stops.map((stop) => ({ ...stop, time: moveInstant(stop.time, move) }));
    await insertRouteCopy(transaction, { ...route, id: randomUUID(), eventId, stops });
  }
  await updateBusEnd(transaction, eventId);
}
