import { addExtrasRequestSchema, changeBookingRequestSchema } from "@rueda/shared/schemas/bookingChanges";
import { bookingSchema } from "@rueda/shared/schemas/bookings";
import { idParamsSchema } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, staffAccess, type App } from "../../../http/routing.ts";
import { addExtras } from "../application/addExtras.ts";
import { changeBooking } from "../application/changeBooking.ts";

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
}
