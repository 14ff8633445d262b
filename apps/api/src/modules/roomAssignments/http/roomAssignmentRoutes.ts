import { idParamsSchema } from "@rueda/shared/schemas/fields";
import { expectedVersionQuerySchema } from "@rueda/shared/schemas/preconditions";
import {
  pairRoommatesRequestSchema,
  roomAssignmentSchema,
  roomGuestQuerySchema,
  roomGuestSchema,
  roommateRequestSchema,
  roomNumberRequestSchema,
  roomSuggestionSchema
} from "@rueda/shared/schemas/roomAssignments";

import type { Dependencies } from "../../../dependencies.ts";
import {
  buildResponseSchema,
  buildPageResponseSchema,
  emptyResponse,
  staffAccess,
  type App
} from "../../../http/routing.ts";
import { pairRoommates, removeFromRoom, setRoomNumber } from "../application/assignRooms.ts";
import { changeRoommateRequest } from "../application/changeRoommateRequest.ts";
import { getRoomAssignment, listRoomSuggestions } from "../application/readAssignments.ts";
import { searchRoomGuests } from "../infrastructure/roomGuestViews.ts";

const commandSchema = { params: idParamsSchema, response: emptyResponse };

export function registerRoomAssignmentRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    "/bookings/:id/room-assignment",
    { schema: { params: idParamsSchema, response: buildResponseSchema(roomAssignmentSchema) } },
    async ({ user, params }) => ({
      data: await getRoomAssignment(dependencies, { user, bookingId: params.id })
    })
  );

  app.get(
    "/events/:id/room-guests",
    {
      config: staffAccess,
      schema: {
        params: idParamsSchema,
        querystring: roomGuestQuerySchema,
        response: buildPageResponseSchema(roomGuestSchema)
      }
    },
    ({ params, query }) => searchRoomGuests(dependencies.database, params.id, query)
  );

  app.get(
    "/events/:id/room-suggestions",
    {
      config: staffAccess,
      schema: { params: idParamsSchema, response: buildResponseSchema(roomSuggestionSchema.array()) }
    },
    async ({ params }) => ({ data: await listRoomSuggestions(dependencies, params.id) })
  );

  app.put(
    "/bookings/:id/roommate",
    { config: staffAccess, schema: { ...commandSchema, body: pairRoommatesRequestSchema } },
    async ({ user, params, body }) => {
      await pairRoommates(dependencies, { ...body, user, bookingId: params.id });
      return { data: null };
    }
  );

  app.put(
    "/bookings/:id/roommate-request",
    { schema: { ...commandSchema, body: roommateRequestSchema } },
    async ({ user, params, body }) => {
      await changeRoommateRequest(dependencies, { ...body, user, bookingId: params.id });
      return { data: null };
    }
  );

  app.put(
    "/bookings/:id/room-number",
    { config: staffAccess, schema: { ...commandSchema, body: roomNumberRequestSchema } },
    async ({ user, params, body }) => {
      await setRoomNumber(dependencies, { ...body, user, bookingId: params.id });
      return { data: null };
    }
  );

  app.delete(
    "/bookings/:id/room-assignment",
    { config: staffAccess, schema: { ...commandSchema, querystring: expectedVersionQuerySchema } },
    async ({ user, params, query }) => {
      await removeFromRoom(dependencies, { ...query, user, bookingId: params.id });
      return { data: null };
    }
  );
}
