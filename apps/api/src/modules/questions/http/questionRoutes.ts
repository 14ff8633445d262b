import { idParamsSchema } from "@rueda/shared/schemas/fields";
import { expectedVersionQuerySchema } from "@rueda/shared/schemas/preconditions";
import {
  createQuestionRequestSchema,
  questionSchema,
  updateQuestionRequestSchema
} from "@rueda/shared/schemas/questions";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, emptyResponse, staffAccess, type App } from "../../../http/routing.ts";
import { createQuestion, deleteQuestion, updateQuestion } from "../application/editQuestions.ts";

const questionRouteSchema = { params: idParamsSchema, response: buildResponseSchema(questionSchema) };

/** `GET /events/:id` lists the questions. */
export function registerQuestionRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    "/events/:id/questions",
    { config: staffAccess, schema: { ...questionRouteSchema, body: createQuestionRequestSchema } },
    async ({ params, body }) => ({
      data: await createQuestion(dependencies, { ...body, eventId: params.id })
    })
  );

  app.patch(
    "/questions/:id",
    { config: staffAccess, schema: { ...questionRouteSchema, body: updateQuestionRequestSchema } },
    async ({ params, body }) => ({
      data: await updateQuestion(dependencies, { ...body, questionId: params.id })
    })
  );

  app.delete(
    "/questions/:id",
    {
      config: staffAccess,
      schema: { params: idParamsSchema, querystring: expectedVersionQuerySchema, response: emptyResponse }
    },
    async ({ params, query }) => {
      await deleteQuestion(dependencies, { ...query, questionId: params.id });
      return { data: null };
    }
  );
}
