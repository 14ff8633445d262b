import {
  cashAccountPaymentSchema,
  cashAccountSchema,
  cashHandoverRequestSchema,
  cashHandoverSchema,
  voidHandoverRequestSchema
} from "@rueda/shared/schemas/cashLedger";
import { eventUserParamsSchema } from "@rueda/shared/schemas/events";
import { idParamsSchema, pageQuerySchema } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import {
  buildResponseSchema,
  buildPageResponseSchema,
  staffAccess,
  type App
} from "../../../http/routing.ts";
import {
  getCashAccount,
  getCashAccountPayments,
  getCashHandovers,
  getCashLedger
} from "../application/readCashLedger.ts";
import { recordCashHandover } from "../application/recordCashHandover.ts";
import { voidCashHandover } from "../application/voidCashHandover.ts";

const accountPageSchema = { params: eventUserParamsSchema, querystring: pageQuerySchema };

export function registerCashLedgerRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    "/events/:id/cash-accounts",
    {
      config: staffAccess,
      schema: { params: idParamsSchema, response: buildResponseSchema(cashAccountSchema.array()) }
    },
    async ({ params }) => ({ data: await getCashLedger(dependencies, params.id) })
  );

  app.get(
    "/events/:id/cash-accounts/:userId",
    { schema: { params: eventUserParamsSchema, response: buildResponseSchema(cashAccountSchema) } },
    async ({ user, params }) => ({
      data: await getCashAccount(dependencies, { user, eventId: params.id, collaboratorId: params.userId })
    })
  );

  app.get(
    "/events/:id/cash-accounts/:userId/payments",
    { schema: { ...accountPageSchema, response: buildPageResponseSchema(cashAccountPaymentSchema) } },
    ({ user, params, query }) =>
      getCashAccountPayments(dependencies, {
        ...query,
        user,
        eventId: params.id,
        collaboratorId: params.userId
      })
  );

  app.get(
    "/events/:id/cash-accounts/:userId/handovers",
    { schema: { ...accountPageSchema, response: buildPageResponseSchema(cashHandoverSchema) } },
    ({ user, params, query }) =>
      getCashHandovers(dependencies, { ...query, user, eventId: params.id, collaboratorId: params.userId })
  );

  app.post(
    "/events/:id/cash-accounts/:userId/handovers",
    {
      config: staffAccess,
      schema: {
        params: eventUserParamsSchema,
        body: cashHandoverRequestSchema,
        response: buildResponseSchema(cashHandoverSchema)
      }
    },
    async ({ user, params, body }) => ({
      data: await recordCashHandover(dependencies, {
        ...body,
        user,
        eventId: params.id,
        collaboratorId: params.userId
      })
    })
  );

  app.post(
    "/cash-handovers/:id/void",
    {
      config: staffAccess,
      schema: {
        params: idParamsSchema,
        body: voidHandoverRequestSchema.nullish(),
        response: buildResponseSchema(cashHandoverSchema)
      }
    },
    async ({ user, params, body }) => ({
      data: await voidCashHandover(dependencies, { ...body, user, handoverId: params.id })
    })
  );
}
