import {
  offerTransferRequestSchema,
  transferSchema,
  updateTransferRequestSchema
} from "@rueda/shared/schemas/bookingTransfers";
import { idParamsSchema, pageQuerySchema } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import {
  buildPageResponseSchema,
  buildResponseSchema,
  staffAccess,
  type App
} from "../../../http/routing.ts";
import { offerTransfer } from "../application/offerTransfer.ts";
import { updateTransfer } from "../application/updateTransfer.ts";
import { listOpenEventTransfers, listUserTransfers } from "../infrastructure/transferRepository.ts";

const transferRouteSchema = { params: idParamsSchema, response: buildResponseSchema(transferSchema) };

export function registerTransferRoutes(app: App, dependencies: Dependencies): void {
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
    { schema: { response: buildResponseSchema(transferSchema.array()) } },
    async ({ user }) => ({ data: await listUserTransfers(dependencies.database, user.id) })
  );

  app.get(
    "/events/:id/transfers",
    {
      config: staffAccess,
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: buildPageResponseSchema(transferSchema)
      }
    },
    ({ params, query }) => listOpenEventTransfers(dependencies.database, params.id, query)
  );
}
