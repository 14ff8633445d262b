import type { User } from "@rueda/shared/schemas/accounts";
import type { BusRoute } from "@rueda/shared/schemas/bus";
import { sortBy } from "es-toolkit";

import type { Executor } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireConfirmedBooking } from "../../bookings/index.ts";
import { requireRoute, selectRoutes, selectStops } from "../../busSchedule/index.ts";
import { hasDuty, requireEvent } from "../../events/index.ts";

/** Passes for staff, the event's bus crew and the holder of a confirmed booking. */
export async function requireBusAccess(
  executor: Executor,
  user: User,
  eventId: string
): Promise<{ canBroadcast: boolean }> {
  const canBroadcast =
    user.role === "staff" || (await hasDuty(executor, { eventId, userId: user.id, duty: "bus" }));
  if (canBroadcast) await requireEvent(executor, eventId);
  else await requireConfirmedBooking(executor, eventId, user.id);
  return { canBroadcast };
}

/** Ordered by departure; routes without stops come last. */
export async function loadRoutes(executor: Executor, eventId: string): Promise<BusRoute[]> {
  const stopsByRouteId = Map.groupBy(await selectStops(executor, eventId), (stop) => stop.routeId);
  const routes = (await selectRoutes(executor, eventId)).map((route) => ({
    ...route,
    stops: stopsByRouteId.get(route.id) ?? []
  }));
  return sortBy(routes, [({ stops: [firstStop] }) => (firstStop ? Date.parse(firstStop.time) : Infinity)]);
}

export async function loadRoute(executor: Executor, routeId: string): Promise<BusRoute> {
  const { eventId } = await requireRoute(executor, routeId);
  return getSingleRow((await loadRoutes(executor, eventId)).filter((route) => route.id === routeId));
}

export async function listRoutes(
  { database }: Dependencies,
  { user, eventId }: { user: User; eventId: string }
): Promise<BusRoute[]> {
  const { canBroadcast } = await requireBusAccess(database, user, eventId);
  const routes = await loadRoutes(database, eventId);
  return canBroadcast ? routes : routes.map((route) => ({ ...route, broadcaster: null }));
}
