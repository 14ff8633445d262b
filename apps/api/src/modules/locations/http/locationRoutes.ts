import { coordinatesSchema } from "@rueda/shared/schemas/coordinates";
import { idParamsSchema } from "@rueda/shared/schemas/fields";
import {
  groupPositionSchema,
  locationShareRequestSchema,
  locationShareSchema
} from "@rueda/shared/schemas/locations";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, type App } from "../../../http/routing.ts";
import { listGroupPositions } from "../application/listGroupPositions.ts";
import {
  disableSharing,
  enableSharing,
  listEnabledShares,
  updateSharedPosition
} from "../application/shareLocation.ts";

const shareRouteSchema = { params: idParamsSchema, response: buildResponseSchema(locationShareSchema) };

export function registerLocationRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    "/me/location-shares",
    { schema: { response: buildResponseSchema(locationShareSchema.array()) } },
    async ({ user }) => ({ data: await listEnabledShares(dependencies, user.id) })
  );

  app.put(
    "/events/:id/location-share",
    { schema: { ...shareRouteSchema, body: locationShareRequestSchema } },
    async ({ user, params, body }) => {
      const key = { eventId: params.id, userId: user.id };
      return {
        data: body.enabled
          ? await enableSharing(dependencies, { ...body, ...key })
          : await disableSharing(dependencies, key)
      };
    }
  );

  app.put(
    "/events/:id/location-share/position",
    { schema: { ...shareRouteSchema, body: coordinatesSchema } },
    async ({ user, params, body }) => ({
      data: await updateSharedPosition(dependencies, { ...body, eventId: params.id, userId: user.id })
    })
  );

  app.get(
    "/events/:id/locations",
    { schema: { params: idParamsSchema, response: buildResponseSchema(groupPositionSchema.array()) } },
    async ({ user, params }) => ({
      data: await listGroupPositions(dependencies, { eventId: params.id, viewerId: user.id })
    })
  );
}
