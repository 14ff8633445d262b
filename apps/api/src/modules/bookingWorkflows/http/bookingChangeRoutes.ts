import {
  addExtrasRequestSchema,
  changeBookingRequestSchema,
  chooseCollaboratorRequestSchema,
  instalmentParamsSchema,
  moveDueDateRequestSchema
} from "@rueda/shared/schemas/bookingChanges";
import { bookingSchema } from "@rueda/shared/schemas/bookings";
import { addBusSeatRequestSchema } from "@rueda/shared/schemas/busSeats";
import { eventUserParamsSchema } from "@rueda/shared/schemas/events";
import { idParamsSchema } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, emptyResponse, staffAccess, type App } from "../../../http/routing.ts";
import { addBusSeat } from "../application/addBusSeat.ts";
import { addExtras } from "../application/addExtras.ts";
import { changeBooking } from "../application/changeBooking.ts";
import { chooseCollaborator, removeCollaborator } from "../application/collaborators.ts";
import { moveDueDate } from "../application/moveDueDate.ts";

const bookingRouteSchema = { params: idParamsSchema, response: buildResponseSchema(bookingSchema) };

export function registerBookingChangeRoutes(app: App, dependencies: Dependencies): void {
  app.patch(
    "/bookings/:id",
    { config: staffAccess, schema: { ...bookingRouteSchema, body: changeBookingRequestSchema } },
    async ({ user, params, body }) => ({
      data: await changeBooking(dependencies, { ...body, user, bookingId: params.id })
    })
  );

  app.post(
    "/bookings/:id/extras",
    { schema: { ...bookingRouteSchema, body: addExtrasRequestSchema } },
    async ({ user, params, body }) => ({
      data: await addExtras(dependencies, { ...body, user, bookingId: params.id })
    })
  );

  app.post(
    "/bookings/:id/bus-seats",
    { schema: { ...bookingRouteSchema, body: addBusSeatRequestSchema } },
    async ({ user, params, body }) => ({
      data: await addBusSeat(dependencies, { ...body, user, bookingId: params.id })
    })
  );

  app.patch(
    "/bookings/:id/instalments/:index",
    {
      config: staffAccess,
      schema: { ...bookingRouteSchema, params: instalmentParamsSchema, body: moveDueDateRequestSchema }
    },
    async ({ user, params, body }) => ({
      data: await moveDueDate(dependencies, { ...body, user, bookingId: params.id, index: params.index })
    })
  );

  app.put(
    "/bookings/:id/collaborator",
    { schema: { ...bookingRouteSchema, body: chooseCollaboratorRequestSchema } },
    async ({ user, params, body }) => ({
      data: await chooseCollaborator(dependencies, { ...body, user, bookingId: params.id })
    })
  );

  app.delete(
    "/events/:id/collaborators/:userId",
    { config: staffAccess, schema: { params: eventUserParamsSchema, response: emptyResponse } },
    async ({ user, params }) => {
      await removeCollaborator(dependencies, {
        eventId: params.id,
        collaboratorId: params.userId,
        actorId: user.id
      });
      return { data: null };
    }
  );
}
