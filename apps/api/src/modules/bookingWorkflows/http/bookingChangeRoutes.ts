import { addExtrasRequestSchema, changeBookingRequestSchema } from "@rueda/shared/schemas/bookingChanges";
import { bookingSchema } from "@rueda/shared/schemas/bookings";
import { roomOptionRequestSchema, roomOptionSchema } from "@rueda/shared/schemas/events";
import { idParamsSchema } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, staffAccess, type App } from "../../../http/routing.ts";
import { addExtras } from "../application/addExtras.ts";
import { changeBooking } from "../application/changeBooking.ts";
import { changeRoomOption } from "../application/changeRoomOption.ts";

const bookingRouteSchema = { params: idParamsSchema, response: buildResponseSchema(bookingSchema) };

export function registerBookingChangeRoutes(app: App, dependencies: Dependencies): void {
  app.patch(
    "/room-options/:id",
    {
      config: staffAccess,
      schema: {
        params: idParamsSchema,
        body: roomOptionRequestSchema.partial(),
        response: buildResponseSchema(roomOptionSchema)
      }
    },
    async ({ params, body }) => ({ data: await changeRoomOption(dependencies, { ...body, id: params.id }) })
  );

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
}
