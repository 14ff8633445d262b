import { idParamsSchema } from "@rueda/shared/schemas/fields";
import { venuePointRequestSchema, venuePointSchema } from "@rueda/shared/schemas/venue";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, emptyResponse, staffAccess, type App } from "../../../http/routing.ts";
import { createVenuePoint, listVenuePoints } from "../application/venuePoints.ts";
import { deleteVenuePoint, updateVenuePoint } from "../infrastructure/venuePointRepository.ts";

const writeOptions = {
  config: staffAccess,
  schema: {
    params: idParamsSchema,
    body: venuePointRequestSchema,
    response: buildResponseSchema(venuePointSchema)
  }
};

export function registerVenueRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    "/events/:id/venue-points",
    { schema: { params: idParamsSchema, response: buildResponseSchema(venuePointSchema.array()) } },
    async ({ user, params }) => ({ data: await listVenuePoints(dependencies, { user, eventId: params.id }) })
  );

  app.post("/events/:id/venue-points", writeOptions, async ({ params, body }) => ({
    data: await createVenuePoint(dependencies, { ...body, eventId: params.id })
  }));

  app.put("/venue-points/:id", writeOptions, async ({ params, body }) => ({
    data: await updateVenuePoint(dependencies.database, params.id, body)
  }));

  app.delete(
    "/venue-points/:id",
    { config: staffAccess, schema: { params: idParamsSchema, response: emptyResponse } },
    async ({ params }) => {
      await deleteVenuePoint(dependencies.database, params.id);
      return { data: null };
    }
  );
}
