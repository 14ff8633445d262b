import {
  assignCreditRequestSchema,
  bankCreditSchema,
  creditBookingQuerySchema,
  creditBookingSchema,
  creditListQuerySchema,
  creditSummarySchema,
  dismissCreditRequestSchema,
  linkPaymentsRequestSchema,
  reopenCreditRequestSchema,
  statementCreditSchema,
  statementOptionsQuerySchema,
  statementPreviewSchema,
  statementQuerySchema
} from "@rueda/shared/schemas/bankStatements";
import { idParamsSchema } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import { readUploadedFile } from "../../../http/readUploadedFile.ts";
import {
  buildPageResponseSchema,
  buildResponseSchema,
  fileUploadSchema,
  staffAccess,
  type App
} from "../../../http/routing.ts";
import { importStatement, previewStatement } from "../application/importStatement.ts";
import { listCredits, searchCreditBookings, summarizeCredits } from "../application/readCredits.ts";
import {
  assignCredit,
  dismissCredit,
  linkRecordedPayments,
  reopenCredit
} from "../application/resolveCredit.ts";
import { MAX_STATEMENT_BYTES } from "../domain/movement.ts";

const creditRouteSchema = { params: idParamsSchema, response: buildResponseSchema(bankCreditSchema) };

export function registerBankStatementRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    "/bank-statements/preview",
    {
      config: staffAccess,
      schema: {
        ...fileUploadSchema,
        querystring: statementOptionsQuerySchema,
        response: buildResponseSchema(statementPreviewSchema)
      }
    },
    async (request) => {
      const { content } = await readUploadedFile(request, MAX_STATEMENT_BYTES);
      return { data: await previewStatement(dependencies, { ...request.query, content }) };
    }
  );

  app.post(
    "/bank-statements",
    {
      config: staffAccess,
      schema: {
        ...fileUploadSchema,
        querystring: statementQuerySchema,
        response: buildResponseSchema(statementCreditSchema.array())
      }
    },
    async (request) => {
      const { content } = await readUploadedFile(request, MAX_STATEMENT_BYTES);
      return { data: await importStatement(dependencies, { ...request.query, user: request.user, content }) };
    }
  );

  app.get(
    "/bank-credits",
    {
      config: staffAccess,
      schema: { querystring: creditListQuerySchema, response: buildPageResponseSchema(bankCreditSchema) }
    },
    ({ query }) => listCredits(dependencies, query)
  );

  app.get(
    "/bank-credits/summary",
    { config: staffAccess, schema: { response: buildResponseSchema(creditSummarySchema) } },
    async () => ({ data: await summarizeCredits(dependencies) })
  );

  app.get(
    "/bank-credits/bookings",
    {
      config: staffAccess,
      schema: {
        querystring: creditBookingQuerySchema,
        response: buildResponseSchema(creditBookingSchema.array())
      }
    },
    async ({ query }) => ({ data: await searchCreditBookings(dependencies, query.query) })
  );

  app.post(
    "/bank-credits/:id/payments",
    { config: staffAccess, schema: { ...creditRouteSchema, body: assignCreditRequestSchema } },
    async ({ user, params, body }) => ({
      data: await assignCredit(dependencies, { ...body, user, creditId: params.id })
    })
  );

  app.post(
    "/bank-credits/:id/recorded-payments",
    { config: staffAccess, schema: { ...creditRouteSchema, body: linkPaymentsRequestSchema } },
    async ({ params, body }) => ({
      data: await linkRecordedPayments(dependencies, { ...body, creditId: params.id })
    })
  );

  app.post(
    "/bank-credits/:id/dismissal",
    { config: staffAccess, schema: { ...creditRouteSchema, body: dismissCreditRequestSchema } },
    async ({ params, body }) => ({
      data: await dismissCredit(dependencies, { ...body, creditId: params.id })
    })
  );

  app.post(
    "/bank-credits/:id/reopening",
    { config: staffAccess, schema: { ...creditRouteSchema, body: reopenCreditRequestSchema } },
    async ({ params, body }) => ({ data: await reopenCredit(dependencies, { ...body, creditId: params.id }) })
  );
}
