import { danceRoleRequestSchema } from "@rueda/shared/schemas/danceRoles";
import { idParamsSchema } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import { emptyResponse, type App } from "../../../http/routing.ts";
import { changeDanceRole } from "../application/changeDanceRole.ts";

export function registerDanceRoleRoutes(app: App, dependencies: Dependencies): void {
  app.put(
    "/bookings/:id/dance-role",
    { schema: { params: idParamsSchema, body: danceRoleRequestSchema, response: emptyResponse } },
    async ({ user, params, body }) => {
      await changeDanceRole(dependencies, { ...body, user, bookingId: params.id });
      return { data: null };
    }
  );
}
