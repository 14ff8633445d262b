import { idParamsSchema } from "@rueda/shared/schemas/fields";
import {
  cashPaymentSchema,
  checkoutRequestSchema,
  paymentRequestSchema,
  paymentResolutionRequestSchema,
  paymentSchema,
  receiptSchema,
  voidRequestSchema
} from "@rueda/shared/schemas/payments";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, staffAccess, type App } from "../../../http/routing.ts";
import { confirmCardPayment } from "../application/confirmCardPayment.ts";
import { createCardPayment } from "../application/createCardPayment.ts";
import { getBookingPayments, getBookingReceipts, getUserReceipts } from "../application/readPayments.ts";
import { recordCashPayment } from "../application/recordCashPayment.ts";
import { resolveCardPayment } from "../application/resolveCardPayment.ts";
import { voidPayment } from "../application/voidPayment.ts";

const paymentRouteSchema = { params: idParamsSchema, response: buildResponseSchema(paymentSchema) };

export function registerPaymentRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    "/bookings/:id/payments",
    { schema: { params: idParamsSchema, response: buildResponseSchema(paymentSchema.array()) } },
    async ({ user, params }) => ({
      data: await getBookingPayments(dependencies, { user, bookingId: params.id })
    })
  );

  app.get(
    "/bookings/:id/receipts",
    { schema: { params: idParamsSchema, response: buildResponseSchema(receiptSchema.array()) } },
    async ({ user, params }) => ({
      data: await getBookingReceipts(dependencies, { user, bookingId: params.id })
    })
  );

  app.get(
    "/me/receipts",
    { schema: { response: buildResponseSchema(receiptSchema.array()) } },
    async ({ user }) => ({
      data: await getUserReceipts(dependencies, user.id)
    })
  );

  app.post(
    "/card-payments",
    { schema: { body: checkoutRequestSchema, response: buildResponseSchema(paymentSchema) } },
    async ({ user, body }) => ({ data: await createCardPayment(dependencies, { ...body, user }) })
  );

  app.post(
    "/bookings/:id/card-payments",
    { schema: { ...paymentRouteSchema, body: paymentRequestSchema } },
    async ({ user, params, body }) => ({
      data: await createCardPayment(dependencies, { user, payments: [{ ...body, bookingId: params.id }] })
    })
  );

  app.post("/payments/:id/confirmation", { schema: paymentRouteSchema }, async ({ user, params }) => ({
    data: await confirmCardPayment(dependencies, { user, paymentId: params.id })
  }));

  app.post(
    "/bookings/:id/cash-payments",
    {
      schema: {
        params: idParamsSchema,
        body: paymentRequestSchema,
        response: buildResponseSchema(cashPaymentSchema)
      }
    },
    async ({ user, params, body }) => ({
      data: await recordCashPayment(dependencies, { ...body, user, bookingId: params.id })
    })
  );

  app.post(
    "/payments/:id/void",
    { config: staffAccess, schema: { ...paymentRouteSchema, body: voidRequestSchema } },
    async ({ user, params, body }) => ({
      data: await voidPayment(dependencies, { ...body, user, paymentId: params.id })
    })
  );

  app.post(
    "/payments/:id/resolution",
    { config: staffAccess, schema: { ...paymentRouteSchema, body: paymentResolutionRequestSchema } },
    async ({ user, params, body }) => ({
      data: await resolveCardPayment(dependencies, { ...body, user, paymentId: params.id })
    })
  );
}
