import { idParamsSchema } from "@rueda/shared/schemas/fields";
import { expectedVersionQuerySchema } from "@rueda/shared/schemas/preconditions";
import {
  createVenuePointRequestSchema,
  updateVenuePointRequestSchema,
  venuePointSchema
} from "@rueda/shared/schemas/venue";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, emptyResponse, staffAccess, type App } from "../../../http/routing.ts";
import {
  createVenuePoint,
  deleteVenuePoint,
  listVenuePoints,
  updateVenuePoint
} from "../application/venuePoints.ts";

const pointEditSchema = { params: idParamsSchema, response: buildResponseSchema(venuePointSchema) };

export function registerVenueRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    "/events/:id/venue-points",
    { schema: { params: idParamsSchema, response: buildResponseSchema(venuePointSchema.array()) } },
    async ({ user, params }) => ({ data: await listVenuePoints(dependencies, { user, eventId: params.id }) })
  );

  app.post(
    "/events/:id/venue-points",
    { config: staffAccess, schema: { ...pointEditSchema, body: createVenuePointRequestSchema } },
    async ({ params, body }) => ({
      data: await createVenuePoint(dependencies, { ...body, eventId: params.id })
    })
  );

  app.put(
    "/venue-points/:id",
    { config: staffAccess, schema: { ...pointEditSchema, body: updateVenuePointRequestSchema } },
    async ({ params, body }) => ({
      data: await updateVenuePoint(dependencies, { ...body, pointId: params.id })
    })
  );

  app.delete(
    "/venue-points/:id",
    {
      config: staffAccess,
      schema: { params: idParamsSchema, querystring: expectedVersionQuerySchema, response: emptyResponse }
    },
    async ({ params, query }) => {
      await deleteVenuePoint(dependencies, { ...query, pointId: params.id });
      return { data: null };
    }
  );
}
