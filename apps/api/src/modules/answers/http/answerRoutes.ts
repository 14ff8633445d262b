import { idParamsSchema } from "@rueda/shared/schemas/fields";
import { answersRequestSchema, bookingAnswersSchema } from "@rueda/shared/schemas/questions";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, emptyResponse, type App } from "../../../http/routing.ts";
import { getAnswers, updateAnswers } from "../application/bookingAnswers.ts";

export function registerAnswerRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    "/bookings/:id/answers",
    { schema: { params: idParamsSchema, response: buildResponseSchema(bookingAnswersSchema) } },
    async ({ user, params }) => ({ data: await getAnswers(dependencies, { user, bookingId: params.id }) })
  );

  app.patch(
    "/bookings/:id/answers",
    { schema: { params: idParamsSchema, body: answersRequestSchema, response: emptyResponse } },
    async ({ user, params, body }) => {
      await updateAnswers(dependencies, { ...body, user, bookingId: params.id });
      return { data: null };
    }
  );
}
