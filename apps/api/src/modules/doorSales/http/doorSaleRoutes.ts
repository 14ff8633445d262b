import type { User } from "@rueda/shared/schemas/accounts";
import {
  doorExtraSaleRequestSchema,
  doorSaleRequestSchema,
  doorSaleSchema
} from "@rueda/shared/schemas/doorSales";
import { idParamsSchema } from "@rueda/shared/schemas/fields";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, priorityAccess, type App } from "../../../http/routing.ts";
import type { DoorInput } from "../../checkIn/index.ts";
import { requireCashDuty, requireCrewAccess } from "../../events/index.ts";
import { sellBooking } from "../application/sellBooking.ts";
import { sellExtras } from "../application/sellExtras.ts";

const params = idParamsSchema;
const response = buildResponseSchema(doorSaleSchema);

export function registerDoorSaleRoutes(app: App, dependencies: Dependencies): void {
  /** A sale both records cash and uses the door's guest list. */
  async function requireSeller(user: User, eventId: string): Promise<DoorInput> {
    await requireCashDuty(dependencies.database, user, eventId);
    await requireCrewAccess(dependencies.database, user, eventId, "door");
    return { user, eventId };
  }

  app.post(
    "/events/:id/door-sales",
    { config: priorityAccess, schema: { params, body: doorSaleRequestSchema, response } },
    async (request) => {
      const seller = await requireSeller(request.user, request.params.id);
      return { data: await sellBooking(dependencies, seller, request.body) };
    }
  );

  app.post(
    "/events/:id/door-extra-sales",
    { config: priorityAccess, schema: { params, body: doorExtraSaleRequestSchema, response } },
    async (request) => {
      const seller = await requireSeller(request.user, request.params.id);
      return { data: await sellExtras(dependencies, seller, request.body) };
    }
  );
}
