import { publicProfileSchema } from "@rueda/shared/schemas/accounts";
import { eventUserParamsSchema } from "@rueda/shared/schemas/chat";
import { idParamsSchema, pageQuerySchema } from "@rueda/shared/schemas/fields";
import { reportedMessageSchema, reportRequestSchema } from "@rueda/shared/schemas/moderation";

import type { Dependencies } from "../../../dependencies.ts";
import { buildPageResponseSchema, emptyResponse, staffAccess, type App } from "../../../http/routing.ts";
import { listReportedMessages, reportMessage } from "../application/reportMessages.ts";
import { dismissReports } from "../application/resolveReports.ts";
import { setMuted } from "../application/setMuted.ts";
import { listMutedUsers } from "../infrastructure/muteRepository.ts";

export function registerModerationRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    "/messages/:id/reports",
    { schema: { params: idParamsSchema, body: reportRequestSchema, response: emptyResponse } },
    async ({ user, params, body }) => {
      await reportMessage(dependencies, { user, messageId: params.id, reason: body.reason });
      return { data: null };
    }
  );

  app.delete(
    "/messages/:id/reports",
    { config: staffAccess, schema: { params: idParamsSchema, response: emptyResponse } },
    async ({ user, params }) => {
      await dismissReports(dependencies, { user, messageId: params.id });
      return { data: null };
    }
  );

  app.get(
    "/events/:id/reported-messages",
    {
      config: staffAccess,
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: buildPageResponseSchema(reportedMessageSchema)
      }
    },
    ({ params, query }) => listReportedMessages(dependencies, { eventId: params.id, query })
  );

  app.get(
    "/events/:id/mutes",
    {
      config: staffAccess,
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: buildPageResponseSchema(publicProfileSchema)
      }
    },
    ({ params, query }) => listMutedUsers(dependencies.database, params.id, query)
  );

  for (const method of ["PUT", "DELETE"] as const) {
    app.route({
      method,
      url: "/events/:id/mutes/:userId",
      config: staffAccess,
      schema: { params: eventUserParamsSchema, response: emptyResponse },
      async handler({ params }) {
        await setMuted(dependencies, {
          eventId: params.id,
          userId: params.userId,
          isMuted: method === "PUT"
        });
        return { data: null };
      }
    });
  }
}
