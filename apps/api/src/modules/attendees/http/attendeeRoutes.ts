import {
  answerConnectionRequestSchema,
  attendeeProfileSchema,
  attendeeQuerySchema,
  connectionListItemSchema,
  connectionPreconditionQuerySchema,
  connectionSchema,
  createConnectionRequestSchema,
  listedAttendeeSchema
} from "@rueda/shared/schemas/attendees";
import { eventUserParamsSchema } from "@rueda/shared/schemas/events";
import { idParamsSchema } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import {
  buildResponseSchema,
  buildPageResponseSchema,
  emptyResponse,
  type App
} from "../../../http/routing.ts";
import { answerConnection, removeConnection } from "../application/changeConnection.ts";
import { getAttendee, listAttendees, listConnections } from "../application/readAttendees.ts";
import { requestConnection } from "../application/requestConnection.ts";

const connectionRouteSchema = { params: idParamsSchema, response: buildResponseSchema(connectionSchema) };

export function registerAttendeeRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    "/events/:id/attendees",
    {
      schema: {
        params: idParamsSchema,
        querystring: attendeeQuerySchema,
        response: buildPageResponseSchema(listedAttendeeSchema)
      }
    },
    ({ user, params, query }) => listAttendees(dependencies, { ...query, user, eventId: params.id })
  );

  app.get(
    "/events/:id/attendees/:userId",
    { schema: { params: eventUserParamsSchema, response: buildResponseSchema(attendeeProfileSchema) } },
    async ({ user, params }) => ({
      data: await getAttendee(dependencies, { user, eventId: params.id, userId: params.userId })
    })
  );

  app.get(
    "/events/:id/connections",
    { schema: { params: idParamsSchema, response: buildResponseSchema(connectionListItemSchema.array()) } },
    async ({ user, params }) => ({ data: await listConnections(dependencies, { user, eventId: params.id }) })
  );

  app.post(
    "/events/:id/connections",
    { schema: { ...connectionRouteSchema, body: createConnectionRequestSchema } },
    async ({ user, params, body }) => ({
      data: await requestConnection(dependencies, { ...body, user, eventId: params.id })
    })
  );

  app.patch(
    "/connections/:id",
    { schema: { ...connectionRouteSchema, body: answerConnectionRequestSchema } },
    async ({ user, params, body }) => ({
      data: await answerConnection(dependencies, { ...body, user, connectionId: params.id })
    })
  );

  app.delete(
    "/connections/:id",
    {
      schema: {
        params: idParamsSchema,
        querystring: connectionPreconditionQuerySchema,
        response: emptyResponse
      }
    },
    async ({ user, params, query }) => {
      await removeConnection(dependencies, { ...query, user, connectionId: params.id });
      return { data: null };
    }
  );
}
