import { idParamsSchema } from "@rueda/shared/schemas/fields";
import {
  confirmSuggestionsRequestSchema,
  confirmSuggestionsResultSchema,
  roomRangeResultSchema,
  roomRangeSchema
} from "@rueda/shared/schemas/roomAssignments";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, staffAccess, type App } from "../../../http/routing.ts";
import { confirmSuggestions } from "../application/confirmSuggestions.ts";
import { clearRoomRange, numberRoomRange } from "../application/numberRoomRange.ts";

const rangeRouteOptions = {
  config: staffAccess,
  schema: {
    params: idParamsSchema,
    body: roomRangeSchema,
    response: buildResponseSchema(roomRangeResultSchema)
  }
};

export function registerBulkRoomRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    "/events/:id/room-suggestions/confirmation",
    {
      config: staffAccess,
      schema: {
        params: idParamsSchema,
        body: confirmSuggestionsRequestSchema,
        response: buildResponseSchema(confirmSuggestionsResultSchema)
      }
    },
    async ({ user, params, body }) => ({
      data: await confirmSuggestions(dependencies, { ...body, user, eventId: params.id })
    })
  );

  app.post("/events/:id/room-numbers", rangeRouteOptions, async ({ user, params, body }) => ({
    data: await numberRoomRange(dependencies, { ...body, user, eventId: params.id })
  }));

  app.post("/events/:id/room-numbers/removal", rangeRouteOptions, async ({ user, params, body }) => ({
    data: await clearRoomRange(dependencies, { ...body, user, eventId: params.id })
  }));
}
