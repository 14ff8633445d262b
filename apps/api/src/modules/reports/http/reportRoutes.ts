import { idParamsSchema } from "@rueda/shared/schemas/fields";
import { dashboardSchema } from "@rueda/shared/schemas/reports";

import type { Dependencies } from "../../../dependencies.ts";
import { describeData, staffAccess, type App } from "../../../http/routing.ts";
import { getDashboard } from "../application/getDashboard.ts";

export function registerReportRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    "/events/:id/dashboard",
    { config: staffAccess, schema: { params: idParamsSchema, response: describeData(dashboardSchema) } },
    async ({ params }) => ({ data: await getDashboard(dependencies, params.id) })
  );
}
