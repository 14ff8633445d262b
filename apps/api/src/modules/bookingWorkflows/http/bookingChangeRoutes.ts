import {
  addExtrasRequestSchema,
  changeBookingRequestSchema,
  offerTransferRequestSchema,
  transferSchema,
  updateTransferRequestSchema
} from "@rueda/shared/schemas/bookingChanges";
import { bookingSchema } from "@rueda/shared/schemas/bookings";
import { roomOptionRequestSchema, roomOptionSchema } from "@rueda/shared/schemas/events";
import { idParamsSchema, pageQuerySchema } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import { describeData, describePage, staffAccess, type App } from "../../../http/routing.ts";
import { addExtras } from "../application/addExtras.ts";
import { changeBooking } from "../application/changeBooking.ts";
import { changeRoomOption } from "../application/changeRoomOption.ts";
import { offerTransfer } from "../application/offerTransfer.ts";
import { updateTransfer } from "../application/updateTransfer.ts";
import { listOpenEventTransfers, listUserTransfers } from "../infrastructure/transferRepository.ts";

const bookingRouteSchema = { params: idParamsSchema, response: describeData(bookingSchema) };
const transferRouteSchema = { params: idParamsSchema, response: describeData(transferSchema) };

export function registerBookingChangeRoutes(app: App, dependencies: Dependencies): void {
  app.patch(
    "/room-options/:id",
    {
      config: staffAccess,
      schema: {
        params: idParamsSchema,
        body: roomOptionRequestSchema.partial(),
        response: describeData(roomOptionSchema)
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

  app.post(
    "/bookings/:id/transfers",
    { schema: { ...transferRouteSchema, body: offerTransferRequestSchema } },
    async ({ user, params, body }) => ({
      data: await offerTransfer(dependencies, { ...body, user, bookingId: params.id })
    })
  );

  app.patch(
    "/transfers/:id",
    { schema: { ...transferRouteSchema, body: updateTransferRequestSchema } },
    async ({ user, params, body }) => ({
      data: await updateTransfer(dependencies, { ...body, user, transferId: params.id })
    })
  );

  app.get(
    "/me/transfers",
    { schema: { response: describeData(transferSchema.array()) } },
    async ({ user }) => ({ data: await listUserTransfers(dependencies.database, user.id) })
  );

  app.get(
    "/events/:id/transfers",
    {
      config: staffAccess,
      schema: { params: idParamsSchema, querystring: pageQuerySchema, response: describePage(transferSchema) }
    },
    ({ params, query }) => listOpenEventTransfers(dependencies.database, params.id, query)
  );
}
