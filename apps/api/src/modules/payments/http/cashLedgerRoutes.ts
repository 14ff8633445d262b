import {
  cashAccountSchema,
  cashHandoverRequestSchema,
  cashHandoverSchema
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
import { getCashAccount, getCashHandovers, getCashLedger } from "../application/readCashLedger.ts";
import { recordCashHandover } from "../application/recordCashHandover.ts";
import { voidCashHandover } from "../application/voidCashHandover.ts";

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
    "/events/:id/cash-accounts/:userId/handovers",
    {
      schema: {
        params: eventUserParamsSchema,
        querystring: pageQuerySchema,
        response: buildPageResponseSchema(cashHandoverSchema)
      }
    },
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
      schema: { params: idParamsSchema, response: buildResponseSchema(cashHandoverSchema) }
    },
    async ({ user, params }) => ({
      data: await voidCashHandover(dependencies, { user, handoverId: params.id })
    })
  );
}
