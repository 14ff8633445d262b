import {
  CHANGE_CURSOR_HEADER,
  CHANGED_TAGS_HEADER,
  changesQuerySchema,
  changesSchema
} from "@rueda/shared/schemas/changes";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, type App } from "../../../http/routing.ts";
import { readChanges } from "../application/readChanges.ts";

export function registerChangeRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    "/me/changes",
    { schema: { querystring: changesQuerySchema, response: buildResponseSchema(changesSchema) } },
    async ({ user, query }) => ({
      data: await readChanges(dependencies, { user, cursorText: query.cursor, includesAvailability: true })
    })
  );

  // The cursor moves past a client's own write, which would otherwise make it refetch a second time.
  app.addHook("preSerialization", async (request, reply) => {
    const cursorText = request.headers[CHANGE_CURSOR_HEADER];
    if (typeof cursorText !== "string" || !request.authSessionId || reply.statusCode >= 400) return;
    try {
      const { tags, cursor } = await readChanges(dependencies, { user: request.user, cursorText });
      reply.headers({ [CHANGE_CURSOR_HEADER]: cursor, [CHANGED_TAGS_HEADER]: tags.join() });
    } catch (error) {
      // The write has committed, so its response must not become an error.
      request.log.warn({ err: error }, "reading changes after a write failed");
    }
  });
}
