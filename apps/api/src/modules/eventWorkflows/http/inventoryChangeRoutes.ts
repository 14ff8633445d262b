import { extraSchema, roomOptionSchema } from "@rueda/shared/schemas/events";
import {
  updateExtraRequestSchema,
  updateRoomOptionRequestSchema
} from "@rueda/shared/schemas/inventoryRequests";
import { idParamsSchema } from "@rueda/shared/schemas/fields";
import { expectedVersionQuerySchema } from "@rueda/shared/schemas/preconditions";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, emptyResponse, staffAccess, type App } from "../../../http/routing.ts";
import { changeExtra } from "../application/changeExtra.ts";
import { changeRoomOption, removeRoomOption } from "../application/changeRoomOption.ts";

const deletionOptions = {
  config: staffAccess,
  schema: { params: idParamsSchema, querystring: expectedVersionQuerySchema, response: emptyResponse }
};

export function registerInventoryChangeRoutes(app: App, dependencies: Dependencies): void {
  app.patch(
    "/room-options/:id",
    {
      config: staffAccess,
      schema: {
        params: idParamsSchema,
        body: updateRoomOptionRequestSchema,
        response: buildResponseSchema(roomOptionSchema)
      }
    },
    async ({ params, body }) => ({ data: await changeRoomOption(dependencies, { ...body, id: params.id }) })
  );

  app.delete("/room-options/:id", deletionOptions, async ({ params, query }) => {
    await removeRoomOption(dependencies, { ...query, roomOptionId: params.id });
    return { data: null };
  });

  app.patch(
    "/extras/:id",
    {
      config: staffAccess,
      schema: {
        params: idParamsSchema,
        body: updateExtraRequestSchema,
        response: buildResponseSchema(extraSchema)
      }
    },
    async ({ params, body }) => ({ data: await changeExtra(dependencies, { ...body, extraId: params.id }) })
  );
}
