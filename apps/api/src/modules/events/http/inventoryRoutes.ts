import { extraSchema, roomOptionSchema } from "@rueda/shared/schemas/events";
import {
  createExtraRequestSchema,
  createRoomOptionRequestSchema
} from "@rueda/shared/schemas/inventoryRequests";
import { idParamsSchema } from "@rueda/shared/schemas/fields";
import { expectedVersionQuerySchema } from "@rueda/shared/schemas/preconditions";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, emptyResponse, staffAccess, type App } from "../../../http/routing.ts";
import { createExtra, deleteExtra } from "../application/editExtras.ts";
import { createRoomOption } from "../application/editRoomOptions.ts";

const roomOptionRouteSchema = { params: idParamsSchema, response: buildResponseSchema(roomOptionSchema) };
const extraRouteSchema = { params: idParamsSchema, response: buildResponseSchema(extraSchema) };
const deletionOptions = {
  config: staffAccess,
  schema: { params: idParamsSchema, querystring: expectedVersionQuerySchema, response: emptyResponse }
};

export function registerInventoryRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    "/events/:id/room-options",
    { config: staffAccess, schema: { ...roomOptionRouteSchema, body: createRoomOptionRequestSchema } },
    async ({ params, body }) => ({
      data: await createRoomOption(dependencies, { ...body, eventId: params.id })
    })
  );

  app.post(
    "/events/:id/extras",
    { config: staffAccess, schema: { ...extraRouteSchema, body: createExtraRequestSchema } },
    async ({ params, body }) => ({ data: await createExtra(dependencies, { ...body, eventId: params.id }) })
  );

  app.delete("/extras/:id", deletionOptions, async ({ params, query }) => {
    await deleteExtra(dependencies, { ...query, extraId: params.id });
    return { data: null };
  });
}
