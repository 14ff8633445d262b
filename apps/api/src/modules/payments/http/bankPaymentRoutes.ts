import { bookingSchema } from "@rueda/shared/schemas/bookings";
import { idParamsSchema, pageQuerySchema } from "@rueda/shared/schemas/fields";
import {
  bankPaymentRequestSchema,
  cashPaymentSchema,
  minimumWaiverRequestSchema,
  paymentReviewSchema
} from "@rueda/shared/schemas/payments";

import type { Dependencies } from "../../../dependencies.ts";
import {
  buildPageResponseSchema,
  buildResponseSchema,
  staffAccess,
  type App
} from "../../../http/routing.ts";
import { getPaymentReviews } from "../application/readPayments.ts";
import { recordBankPayment } from "../application/recordBankPayment.ts";
import { reportPayment } from "../application/reportPayment.ts";
import { waiveMinimumPayment } from "../application/waiveMinimumPayment.ts";

const bookingRouteSchema = { params: idParamsSchema, response: buildResponseSchema(bookingSchema) };

export function registerBankPaymentRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    "/bookings/:id/bank-payments",
    {
      schema: {
        params: idParamsSchema,
        body: bankPaymentRequestSchema,
        response: buildResponseSchema(cashPaymentSchema)
      }
    },
    async ({ user, params, body }) => ({
      data: await recordBankPayment(dependencies, { ...body, user, bookingId: params.id })
    })
  );

  app.post("/bookings/:id/payment-report", { schema: bookingRouteSchema }, async ({ user, params }) => ({
    data: await reportPayment(dependencies, { user, bookingId: params.id })
  }));

  app.post(
    "/bookings/:id/minimum-waiver",
    { config: staffAccess, schema: { ...bookingRouteSchema, body: minimumWaiverRequestSchema } },
    async ({ user, params, body }) => ({
      data: await waiveMinimumPayment(dependencies, { ...body, user, bookingId: params.id })
    })
  );

  app.get(
    "/events/:id/payment-reviews",
    {
      config: staffAccess,
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: buildPageResponseSchema(paymentReviewSchema)
      }
    },
    ({ params, query }) => getPaymentReviews(dependencies, params.id, query)
  );
}
