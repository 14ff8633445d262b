import { idParamsSchema, pageQuerySchema } from "@rueda/shared/schemas/fields";
import {
  joinWaitlistRequestSchema,
  ownWaitlistEntrySchema,
  waitlistEntrySchema
} from "@rueda/shared/schemas/waitlist";

import type { Dependencies } from "../../../dependencies.ts";
import {
  buildResponseSchema,
  buildPageResponseSchema,
  emptyResponse,
  staffAccess,
  type App
} from "../../../http/routing.ts";
import { leaveWaitlist } from "../application/endWaitlistEntries.ts";
import { joinWaitlist } from "../application/joinWaitlist.ts";
import { listEventEntries, listOwnEntries } from "../infrastructure/waitlistViews.ts";

export function registerWaitlistRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    "/me/waitlist-entries",
    { schema: { response: buildResponseSchema(ownWaitlistEntrySchema.array()) } },
    async ({ user }) => ({ data: await listOwnEntries(dependencies.database, user.id) })
  );

  app.get(
    "/events/:id/waitlist-entries",
    {
      config: staffAccess,
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: buildPageResponseSchema(waitlistEntrySchema)
      }
    },
    ({ params, query }) => listEventEntries(dependencies.database, params.id, query)
  );

  app.post(
    "/room-options/:id/waitlist-entries",
    {
      schema: {
        params: idParamsSchema,
        body: joinWaitlistRequestSchema,
        response: buildResponseSchema(ownWaitlistEntrySchema)
      }
    },
    async ({ user, params, body }) => ({
      data: await joinWaitlist(dependencies, { ...body, user, roomOptionId: params.id })
    })
  );

  app.delete(
    "/waitlist-entries/:id",
    { schema: { params: idParamsSchema, response: emptyResponse } },
    async ({ user, params }) => {
      await leaveWaitlist(dependencies, { user, entryId: params.id });
      return { data: null };
    }
  );
}
