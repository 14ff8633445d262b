import {
  busRouteRequestSchema,
  busRouteSchema,
  busStopRequestSchema,
  busStopSchema
} from "@rueda/shared/schemas/bus";
import { idParamsSchema } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, emptyResponse, staffAccess, type App } from "../../../http/routing.ts";
import { createRoute, createStop, deleteRoute, deleteStop, updateStop } from "../application/editRoutes.ts";
import { listRoutes } from "../application/readRoutes.ts";
import { updateRoute } from "../infrastructure/routeRepository.ts";

const routeRequest = { params: idParamsSchema, body: busRouteRequestSchema };
const stopOptions = {
  config: staffAccess,
  schema: { params: idParamsSchema, body: busStopRequestSchema, response: buildResponseSchema(busStopSchema) }
};
const deletionOptions = { config: staffAccess, schema: { params: idParamsSchema, response: emptyResponse } };

export function registerBusRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    "/events/:id/bus-routes",
    { schema: { params: idParamsSchema, response: buildResponseSchema(busRouteSchema.array()) } },
    async ({ user, params }) => ({ data: await listRoutes(dependencies, { user, eventId: params.id }) })
  );

  app.post(
    "/events/:id/bus-routes",
    { config: staffAccess, schema: { ...routeRequest, response: buildResponseSchema(busRouteSchema) } },
    async ({ params, body }) => ({ data: await createRoute(dependencies, { ...body, eventId: params.id }) })
  );

  app.patch(
    "/bus-routes/:id",
    { config: staffAccess, schema: { ...routeRequest, response: emptyResponse } },
    async ({ params, body }) => {
      await updateRoute(dependencies.database, params.id, body);
      return { data: null };
    }
  );

  app.delete("/bus-routes/:id", deletionOptions, async ({ params }) => {
    await deleteRoute(dependencies, params.id);
    return { data: null };
  });

  app.post("/bus-routes/:id/stops", stopOptions, async ({ params, body }) => ({
    data: await createStop(dependencies, { ...body, routeId: params.id })
  }));

  app.put("/bus-stops/:id", stopOptions, async ({ params, body }) => ({
    data: await updateStop(dependencies, { ...body, stopId: params.id })
  }));

  app.delete("/bus-stops/:id", deletionOptions, async ({ params }) => {
    await deleteStop(dependencies, params.id);
    return { data: null };
  });
}
