import {
  eventListItemSchema,
  eventListQuerySchema,
  eventUserParamsSchema
} from "@rueda/shared/schemas/events";

import type { Dependencies } from "../../../dependencies.ts";
import {
  buildResponseSchema,
  emptyResponse,
  optionalAccess,
  staffAccess,
  type App
} from "../../../http/routing.ts";
import { assignDuty } from "../application/eventDuties.ts";
import { listEvents } from "../application/readEvents.ts";

export function registerEventRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    "/events",
    {
      config: optionalAccess,
      schema: {
        querystring: eventListQuerySchema,
        response: buildResponseSchema(eventListItemSchema.array())
      }
    },
    async ({ optionalUser: user, query }) => ({ data: await listEvents(dependencies, { ...query, user }) })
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
