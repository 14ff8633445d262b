import { bookingSchema } from "@rueda/shared/schemas/bookings";
import { idParamsSchema, pageQuerySchema } from "@rueda/shared/schemas/fields";
import {
  refundDueSchema,
  refundEntrySchema,
  refundRequestSchema,
  retainedAmountRequestSchema,
  voidRequestSchema
} from "@rueda/shared/schemas/payments";

import type { Dependencies } from "../../../dependencies.ts";
import {
  buildPageResponseSchema,
  buildResponseSchema,
  staffAccess,
  type App
} from "../../../http/routing.ts";
import { getRefundsDue } from "../application/readPayments.ts";
import { getRefundEntries, recordRefundEntry, voidRefundEntry } from "../application/refundEntries.ts";

const bookingRouteSchema = { params: idParamsSchema, response: buildResponseSchema(bookingSchema) };

export function registerRefundRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    "/events/:id/refunds-due",
    {
      config: staffAccess,
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: buildPageResponseSchema(refundDueSchema)
      }
    },
    ({ params, query }) => getRefundsDue(dependencies, params.id, query)
  );

  app.post(
    "/bookings/:id/refunds",
    { config: staffAccess, schema: { ...bookingRouteSchema, body: refundRequestSchema } },
    async ({ user, params, body }) => ({
      data: await recordRefundEntry(dependencies, { ...body, user, bookingId: params.id, kind: "refund" })
    })
  );

  app.post(
    "/bookings/:id/retained-amounts",
    { config: staffAccess, schema: { ...bookingRouteSchema, body: retainedAmountRequestSchema } },
    async ({ user, params, body }) => ({
      data: await recordRefundEntry(dependencies, { ...body, user, bookingId: params.id, kind: "retained" })
    })
  );

  app.get(
    "/bookings/:id/refund-entries",
    {
      config: staffAccess,
      schema: { params: idParamsSchema, response: buildResponseSchema(refundEntrySchema.array()) }
    },
    async ({ params }) => ({ data: await getRefundEntries(dependencies, params.id) })
  );

  app.post(
    "/refund-entries/:id/void",
    { config: staffAccess, schema: { ...bookingRouteSchema, body: voidRequestSchema } },
    async ({ user, params, body }) => ({
      data: await voidRefundEntry(dependencies, { ...body, user, entryId: params.id })
    })
  );
}
