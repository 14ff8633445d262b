import { idParamsSchema } from "@rueda/shared/schemas/fields";
import {
  createVenuePointRequestSchema,
  updateVenuePointRequestSchema,
  venuePointSchema
} from "@rueda/shared/schemas/venue";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, emptyResponse, staffAccess, type App } from "../../../http/routing.ts";
import { createVenuePoint, listVenuePoints, updateVenuePoint } from "../application/venuePoints.ts";
import { deleteVenuePoint } from "../infrastructure/venuePointRepository.ts";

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
    { config: staffAccess, schema: { params: idParamsSchema, response: emptyResponse } },
    async ({ params }) => {
      await deleteVenuePoint(dependencies.database, params.id);
      return { data: null };
    }
  );
}
