import {
  organiserSettingsSchema,
  paymentAccountsSchema,
  updateOrganiserSettingsRequestSchema
} from "@rueda/shared/schemas/organiser";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, staffAccess, type App } from "../../../http/routing.ts";
import { updateOrganiserSettings } from "../application/updateOrganiserSettings.ts";
import { getOrganiserSettings } from "../infrastructure/settingsRepository.ts";

const settingsResponse = buildResponseSchema(organiserSettingsSchema);

export function registerOrganiserRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    "/payment-accounts",
    { schema: { response: buildResponseSchema(paymentAccountsSchema) } },
    async () => ({
      data: await getOrganiserSettings(dependencies.database)
    })
  );

  app.get(
    "/organiser-settings",
    { config: staffAccess, schema: { response: settingsResponse } },
    async () => ({
      data: await getOrganiserSettings(dependencies.database)
    })
  );

  app.patch(
    "/organiser-settings",
    {
      config: staffAccess,
      schema: { body: updateOrganiserSettingsRequestSchema, response: settingsResponse }
    },
    async ({ body }) => ({ data: await updateOrganiserSettings(dependencies, body) })
  );
}
