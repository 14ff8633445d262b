import {
  busDeletionQuerySchema,
  busRouteSchema,
  busStopSchema,
  createBusRouteRequestSchema,
  createBusStopRequestSchema,
  createReturnRouteRequestSchema,
  updateBusRouteRequestSchema,
  updateBusStopRequestSchema
} from "@rueda/shared/schemas/bus";
import { idParamsSchema } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, emptyResponse, staffAccess, type App } from "../../../http/routing.ts";
import { createReturnRoute } from "../application/copyRoutes.ts";
import { createRoute, deleteRoute, updateRoute } from "../application/editRoutes.ts";
import { createStop, deleteStop, updateStop } from "../application/editStops.ts";
import { listRoutes } from "../application/readRoutes.ts";

const routeEditSchema = { params: idParamsSchema, response: buildResponseSchema(busRouteSchema) };
const stopEditSchema = { params: idParamsSchema, response: buildResponseSchema(busStopSchema) };
const deletionOptions = {
  config: staffAccess,
  schema: { params: idParamsSchema, querystring: busDeletionQuerySchema, response: emptyResponse }
};

export function registerBusRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    "/events/:id/bus-routes",
    { schema: { params: idParamsSchema, response: buildResponseSchema(busRouteSchema.array()) } },
    async ({ user, params }) => ({ data: await listRoutes(dependencies, { user, eventId: params.id }) })
  );

  app.post(
    "/events/:id/bus-routes",
    { config: staffAccess, schema: { ...routeEditSchema, body: createBusRouteRequestSchema } },
    async ({ params, body }) => ({ data: await createRoute(dependencies, { ...body, eventId: params.id }) })
  );

  app.patch(
    "/bus-routes/:id",
    { config: staffAccess, schema: { ...routeEditSchema, body: updateBusRouteRequestSchema } },
    async ({ params, body }) => ({ data: await updateRoute(dependencies, { ...body, routeId: params.id }) })
  );

  app.post(
    "/bus-routes/:id/return-route",
    { config: staffAccess, schema: { ...routeEditSchema, body: createReturnRouteRequestSchema } },
    async ({ params, body }) => ({
      data: await createReturnRoute(dependencies, { ...body, outboundRouteId: params.id })
    })
  );

  app.delete("/bus-routes/:id", deletionOptions, async ({ user, params, query }) => {
    await deleteRoute(dependencies, { ...query, routeId: params.id, actorId: user.id });
    return { data: null };
  });

  app.post(
    "/bus-routes/:id/stops",
    { config: staffAccess, schema: { ...stopEditSchema, body: createBusStopRequestSchema } },
    async ({ params, body }) => ({
      data: await createStop(dependencies, { ...body, routeId: params.id })
    })
  );

  app.put(
    "/bus-stops/:id",
    { config: staffAccess, schema: { ...stopEditSchema, body: updateBusStopRequestSchema } },
    async ({ user, params, body }) => ({
      data: await updateStop(dependencies, { ...body, stopId: params.id, actorId: user.id })
    })
  );

  app.delete("/bus-stops/:id", deletionOptions, async ({ user, params, query }) => {
    await deleteStop(dependencies, { ...query, stopId: params.id, actorId: user.id });
    return { data: null };
  });
}
