import {
  cancelEventRequestSchema,
  createEventRequestSchema,
  duplicateEventRequestSchema,
  eventDetailSchema,
  eventMovePreviewSchema,
  eventMoveQuerySchema,
  updateEventRequestSchema
} from "@rueda/shared/schemas/events";
import { idParamsSchema } from "@rueda/shared/schemas/fields";
import { expectedVersionQuerySchema } from "@rueda/shared/schemas/preconditions";

import type { Dependencies } from "../../../dependencies.ts";
import {
  buildResponseSchema,
  emptyResponse,
  optionalAccess,
  staffAccess,
  type App
} from "../../../http/routing.ts";
import { createEvent } from "../../events/index.ts";
import { cancelEvent } from "../application/cancelEvent.ts";
import { changeEvent } from "../application/changeEvent.ts";
import { deleteDraft } from "../application/deleteDraft.ts";
import { duplicateEvent } from "../application/duplicateEvent.ts";
import { getEvent } from "../application/loadEventDetail.ts";
import { previewEventMove } from "../application/moveEvent.ts";

const eventRouteSchema = { params: idParamsSchema, response: buildResponseSchema(eventDetailSchema) };
const deletionOptions = {
  config: staffAccess,
  schema: { params: idParamsSchema, querystring: expectedVersionQuerySchema, response: emptyResponse }
};

export function registerEventWorkflowRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    "/events/:id",
    { config: optionalAccess, schema: eventRouteSchema },
    async ({ optionalUser: user, params }) => ({
      data: await getEvent(dependencies, { user, eventId: params.id })
    })
  );

  app.post(
    "/events",
    { config: staffAccess, schema: { body: createEventRequestSchema, response: eventRouteSchema.response } },
    async ({ user, body }) => {
      const event = await createEvent(dependencies, { user, fields: body });
      return { data: await getEvent(dependencies, { user, eventId: event.id }) };
    }
  );

  app.post(
    "/events/:id/duplicate",
    { config: staffAccess, schema: { ...eventRouteSchema, body: duplicateEventRequestSchema } },
    async ({ params, body }) => ({
      data: await duplicateEvent(dependencies, { ...body, eventId: params.id })
    })
  );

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

  app.delete("/events/:id", deletionOptions, async ({ params, query }) => {
    await deleteDraft(dependencies, { ...query, eventId: params.id });
    return { data: null };
  });
}
