import {
  checkDiscountCodeRequestSchema,
  createDiscountCodeRequestSchema,
  discountCodeOfferSchema,
  discountCodeSchema,
  updateDiscountCodeRequestSchema
} from "@rueda/shared/schemas/discountCodes";
import { idParamsSchema } from "@rueda/shared/schemas/fields";
import { expectedVersionQuerySchema } from "@rueda/shared/schemas/preconditions";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, emptyResponse, staffAccess, type App } from "../../../http/routing.ts";
import { getClientInput } from "../../accounts/index.ts";
import { checkDiscountCode } from "../application/checkDiscountCode.ts";
import {
  createDiscountCode,
  deleteDiscountCode,
  updateDiscountCode
} from "../application/editDiscountCodes.ts";
import { listDiscountCodes } from "../infrastructure/discountCodeRepository.ts";

const codeRouteSchema = { params: idParamsSchema, response: buildResponseSchema(discountCodeSchema) };

export function registerDiscountCodeRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    "/events/:id/discount-codes",
    {
      config: staffAccess,
      schema: { params: idParamsSchema, response: buildResponseSchema(discountCodeSchema.array()) }
    },
    async ({ params }) => ({ data: await listDiscountCodes(dependencies.database, params.id) })
  );

  app.post(
    "/events/:id/discount-codes",
    { config: staffAccess, schema: { ...codeRouteSchema, body: createDiscountCodeRequestSchema } },
    async ({ params, body }) => ({
      data: await createDiscountCode(dependencies, { ...body, eventId: params.id })
    })
  );

  app.patch(
    "/discount-codes/:id",
    { config: staffAccess, schema: { ...codeRouteSchema, body: updateDiscountCodeRequestSchema } },
    async ({ params, body }) => ({
      data: await updateDiscountCode(dependencies, { ...body, codeId: params.id })
    })
  );

  app.delete(
    "/discount-codes/:id",
    {
      config: staffAccess,
      schema: { params: idParamsSchema, querystring: expectedVersionQuerySchema, response: emptyResponse }
    },
    async ({ params, query }) => {
      await deleteDiscountCode(dependencies, { ...query, codeId: params.id });
      return { data: null };
    }
  );

  app.post(
    "/events/:id/discount-code-checks",
    {
      schema: {
        params: idParamsSchema,
        body: checkDiscountCodeRequestSchema,
        response: buildResponseSchema(discountCodeOfferSchema)
      }
    },
    async (request) => {
      const { user, params, body } = request;
      return {
        data: await checkDiscountCode(dependencies, {
          ...body,
          ...getClientInput(request),
          user,
          eventId: params.id
        })
      };
    }
  );
}
