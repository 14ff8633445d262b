import {
  createEventRequestSchema,
  duplicateEventRequestSchema,
  eventDetailSchema,
  eventListItemSchema,
  eventListQuerySchema,
  eventUserParamsSchema
} from "@rueda/shared/schemas/events";
import { idParamsSchema } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, emptyResponse, staffAccess, type App } from "../../../http/routing.ts";
import { createEvent } from "../application/createEvent.ts";
import { duplicateEvent } from "../application/duplicateEvent.ts";
import { assignDuty } from "../application/eventDuties.ts";
import { getEvent, listEvents } from "../application/readEvents.ts";

const eventResponse = buildResponseSchema(eventDetailSchema);

export function registerEventRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    "/events",
    {
      schema: {
        querystring: eventListQuerySchema,
        response: buildResponseSchema(eventListItemSchema.array())
      }
    },
    async ({ user, query }) => ({ data: await listEvents(dependencies, { ...query, user }) })
  );

  app.get(
    "/events/:id",
    { schema: { params: idParamsSchema, response: eventResponse } },
    async ({ user, params }) => ({ data: await getEvent(dependencies, { user, eventId: params.id }) })
  );

  app.post(
    "/events",
    { config: staffAccess, schema: { body: createEventRequestSchema, response: eventResponse } },
    async ({ user, body }) => ({ data: await createEvent(dependencies, { user, fields: body }) })
  );

  app.post(
    "/events/:id/duplicate",
    {
      config: staffAccess,
      schema: { params: idParamsSchema, body: duplicateEventRequestSchema, response: eventResponse }
    },
    async ({ params, body }) => ({
      data: await duplicateEvent(dependencies, { ...body, eventId: params.id })
    })
  );

  const collaboratorOptions = {
    config: staffAccess,
    schema: { params: eventUserParamsSchema, response: emptyResponse }
  };

  app.put("/events/:id/collaborators/:userId", collaboratorOptions, async ({ params }) => {
    await assignDuty(dependencies, { eventId: params.id, userId: params.userId, duty: "cash" });
    return { data: null };
  });
}
