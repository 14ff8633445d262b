import {
  batchPaymentOutcomeSchema,
  cashBatchRequestSchema,
  collaboratorDancerSchema
} from "@rueda/shared/schemas/collaboratorDancers";
import { idParamsSchema } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, type App } from "../../../http/routing.ts";
import { listDancers } from "../application/listDancers.ts";
import { recordCashBatch } from "../application/recordCashBatch.ts";

export function registerCollaboratorDancerRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    "/events/:id/my-dancers",
    { schema: { params: idParamsSchema, response: buildResponseSchema(collaboratorDancerSchema.array()) } },
    async ({ user, params }) => ({ data: await listDancers(dependencies, { user, eventId: params.id }) })
  );

  app.post(
    "/events/:id/cash-payment-batches",
    {
      schema: {
        params: idParamsSchema,
        body: cashBatchRequestSchema,
        response: buildResponseSchema(batchPaymentOutcomeSchema.array())
      }
    },
    async ({ user, params, body }) => ({
      data: await recordCashBatch(dependencies, { ...body, user, eventId: params.id })
    })
  );
}
