import { exportMimeTypes, exportParamsSchema } from "@rueda/shared/schemas/exports";
import { idParamsSchema } from "@rueda/shared/schemas/fields";
import { dashboardSchema } from "@rueda/shared/schemas/reports";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, staffAccess, type App } from "../../../http/routing.ts";
import { buildExportFile } from "../application/buildExportFile.ts";
import { getDashboard } from "../application/getDashboard.ts";

export function registerReportRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    "/events/:id/dashboard",
    {
      config: staffAccess,
      schema: { params: idParamsSchema, response: buildResponseSchema(dashboardSchema) }
    },
    async ({ params }) => ({ data: await getDashboard(dependencies, params.id) })
  );

  app.get(
    "/events/:id/exports/:table.:format",
    { config: staffAccess, schema: { params: exportParamsSchema } },
    async ({ user, params: { id, table, format } }, reply) => {
      const file = await buildExportFile(dependencies, {
        eventId: id,
        table,
        format,
        language: user.language
      });
      return reply
        .type(format === "csv" ? `${exportMimeTypes.csv}; charset=utf-8` : exportMimeTypes.xlsx)
        .header("content-disposition", `attachment; filename="${file.fileName}"`)
        .header("cache-control", "no-store")
        .send(file.content);
    }
  );
}
