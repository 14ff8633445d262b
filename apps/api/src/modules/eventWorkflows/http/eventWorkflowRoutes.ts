import {
  cancelEventRequestSchema,
  eventDetailSchema,
  eventMovePreviewSchema,
  eventMoveQuerySchema,
  roomOptionSchema,
  updateEventRequestSchema,
  updateRoomOptionRequestSchema
} from "@rueda/shared/schemas/events";
import { idParamsSchema } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, emptyResponse, staffAccess, type App } from "../../../http/routing.ts";
import { cancelEvent } from "../application/cancelEvent.ts";
import { changeEvent } from "../application/changeEvent.ts";
import { changeRoomOption, removeRoomOption } from "../application/changeRoomOption.ts";
import { deleteDraft } from "../application/deleteDraft.ts";
import { previewEventMove } from "../application/moveEvent.ts";

const eventRouteSchema = { params: idParamsSchema, response: buildResponseSchema(eventDetailSchema) };
const deletionOptions = { config: staffAccess, schema: { params: idParamsSchema, response: emptyResponse } };

export function registerEventWorkflowRoutes(app: App, dependencies: Dependencies): void {
  app.patch(
    "/events/:id",
    { config: staffAccess, schema: { ...eventRouteSchema, body: updateEventRequestSchema } },
    async ({ user, params, body }) => ({
      data: await changeEvent(dependencies, { user, eventId: params.id, changes: body })
    })
  );

  app.get(
    "/events/:id/move-preview",
    {
      config: staffAccess,
      schema: {
        params: idParamsSchema,
        querystring: eventMoveQuerySchema,
        response: buildResponseSchema(eventMovePreviewSchema)
      }
    },
    async ({ params, query }) => ({
      data: await previewEventMove(dependencies, { ...query, eventId: params.id })
    })
  );

  app.post(
    "/events/:id/cancellation",
    { config: staffAccess, schema: { ...eventRouteSchema, body: cancelEventRequestSchema } },
    async ({ user, params, body }) => ({
      data: await cancelEvent(dependencies, { ...body, user, eventId: params.id })
    })
  );

  app.delete("/events/:id", deletionOptions, async ({ params }) => {
    await deleteDraft(dependencies, params.id);
    return { data: null };
  });

  app.patch(
    "/room-options/:id",
    {
      config: staffAccess,
      schema: {
        params: idParamsSchema,
        body: updateRoomOptionRequestSchema,
        response: buildResponseSchema(roomOptionSchema)
      }
    },
    async ({ params, body }) => ({ data: await changeRoomOption(dependencies, { ...body, id: params.id }) })
  );

  app.delete("/room-options/:id", deletionOptions, async ({ params }) => {
    await removeRoomOption(dependencies, params.id);
    return { data: null };
  });
}
