import {
  busRouteSchema,
  busStopSchema,
  createBusRouteRequestSchema,
  createBusStopRequestSchema,
  updateBusRouteRequestSchema,
  updateBusStopRequestSchema
} from "@rueda/shared/schemas/bus";
import { idParamsSchema } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, emptyResponse, staffAccess, type App } from "../../../http/routing.ts";
import { createRoute, deleteRoute, updateRoute } from "../application/editRoutes.ts";
import { createStop, deleteStop, updateStop } from "../application/editStops.ts";
import { listRoutes } from "../application/readRoutes.ts";

const stopEditSchema = { params: idParamsSchema, response: buildResponseSchema(busStopSchema) };
const deletionOptions = { config: staffAccess, schema: { params: idParamsSchema, response: emptyResponse } };

export function registerBusRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    "/events/:id/bus-routes",
    { schema: { params: idParamsSchema, response: buildResponseSchema(busRouteSchema.array()) } },
    async ({ user, params }) => ({ data: await listRoutes(dependencies, { user, eventId: params.id }) })
  );

  app.post(
    "/events/:id/bus-routes",
    {
      config: staffAccess,
      schema: {
        params: idParamsSchema,
        body: createBusRouteRequestSchema,
        response: buildResponseSchema(busRouteSchema)
      }
    },
    async ({ params, body }) => ({ data: await createRoute(dependencies, { ...body, eventId: params.id }) })
  );

  app.patch(
    "/bus-routes/:id",
    {
      config: staffAccess,
      schema: { params: idParamsSchema, body: updateBusRouteRequestSchema, response: emptyResponse }
    },
    async ({ params, body }) => {
      await updateRoute(dependencies, { ...body, routeId: params.id });
      return { data: null };
    }
  );

  app.delete("/bus-routes/:id", deletionOptions, async ({ params }) => {
    await deleteRoute(dependencies, params.id);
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
    async ({ params, body }) => ({
      data: await updateStop(dependencies, { ...body, stopId: params.id })
    })
  );

  app.delete("/bus-stops/:id", deletionOptions, async ({ params }) => {
    await deleteStop(dependencies, params.id);
    return { data: null };
  });
}
