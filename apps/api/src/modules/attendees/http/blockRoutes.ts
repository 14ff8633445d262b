import { blockedUserSchema, blockRequestSchema } from "@rueda/shared/schemas/attendees";
import { idParamsSchema } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, emptyResponse, type App } from "../../../http/routing.ts";
import { blockUser } from "../application/blockUser.ts";
import { deleteBlock, listBlockedUsers } from "../infrastructure/blockRepository.ts";

const blockRouteSchema = { params: idParamsSchema, response: emptyResponse };

export function registerBlockRoutes(app: App, dependencies: Dependencies): void {
  const { database } = dependencies;

  app.get(
    "/me/blocks",
    { schema: { response: buildResponseSchema(blockedUserSchema.array()) } },
    async ({ user }) => ({
      data: await listBlockedUsers(database, user.id)
    })
  );

  app.put(
    "/me/blocks/:id",
    { schema: { ...blockRouteSchema, body: blockRequestSchema } },
    async ({ user, params, body }) => {
      await blockUser(dependencies, { blockerId: user.id, blockedId: params.id, knownName: body?.name });
      return { data: null };
    }
  );

  app.delete("/me/blocks/:id", { schema: blockRouteSchema }, async ({ user, params }) => {
    await deleteBlock(database, { blockerId: user.id, blockedId: params.id });
    return { data: null };
  });
}
