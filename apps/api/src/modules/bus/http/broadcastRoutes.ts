import { getBusChannel, startBroadcastRequestSchema } from "@rueda/shared/schemas/bus";
import { coordinatesSchema, positionSchema } from "@rueda/shared/schemas/coordinates";
import { idParamsSchema } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, emptyResponse, type App } from "../../../http/routing.ts";
import { endBroadcasts } from "../../busSchedule/index.ts";
import { busPositionSignal, startBroadcast, updateBusPosition } from "../application/broadcast.ts";
import { requireBusAccess } from "../application/readRoutes.ts";

const positionRouteSchema = { params: idParamsSchema, response: buildResponseSchema(positionSchema) };

function registerBusChannel({ realtime }: App, { database }: Dependencies): void {
  realtime.addChannelKind("bus", (user, { eventId }) => requireBusAccess(database, user, eventId));

  // A missed signal needs no resync: the next position supersedes it.
  realtime.signals.onSignal(busPositionSignal, (position) => {
    const channel = getBusChannel(position.eventId);
    realtime.connections.sendToChannel(channel, { type: "bus_position", channel, ...position });
  });
}

export function registerBroadcastRoutes(app: App, dependencies: Dependencies): void {
  registerBusChannel(app, dependencies);

  app.put(
    "/bus-routes/:id/broadcast",
    { schema: { ...positionRouteSchema, body: startBroadcastRequestSchema } },
    async ({ user, params, body }) => ({
      data: await startBroadcast(dependencies, { ...body, user, routeId: params.id })
    })
  );

  app.put(
    "/bus-routes/:id/position",
    { schema: { ...positionRouteSchema, body: coordinatesSchema } },
    async ({ user, params, body }) => ({
      data: await updateBusPosition(dependencies, { ...body, user, routeId: params.id })
    })
  );

  app.delete(
    "/bus-routes/:id/broadcast",
    { schema: { params: idParamsSchema, response: emptyResponse } },
    async ({ user, params }) => {
      await endBroadcasts(dependencies.database, user.id, params.id);
      return { data: null };
    }
  );
}
