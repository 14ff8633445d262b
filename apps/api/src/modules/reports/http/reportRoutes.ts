import {
  accountingParamsSchema,
  accountingPeriodQuerySchema,
  exportFilterQuerySchema,
  exportMimeTypes,
  exportParamsSchema,
  type ExportFormat
} from "@rueda/shared/schemas/exports";
import { idParamsSchema } from "@rueda/shared/schemas/fields";
import { dashboardSchema } from "@rueda/shared/schemas/reports";
import type { FastifyReply } from "fastify";

import type { Dependencies } from "../../../dependencies.ts";
import { buildResponseSchema, staffAccess, type App } from "../../../http/routing.ts";
import { buildAccountingFile, buildExportFile, type ExportFile } from "../application/buildExportFile.ts";
import { getDashboard } from "../application/getDashboard.ts";

function sendFile(reply: FastifyReply, file: ExportFile, format: ExportFormat) {
  return reply
    .type(format === "csv" ? `${exportMimeTypes.csv}; charset=utf-8` : exportMimeTypes.xlsx)
    .header("content-disposition", `attachment; filename="${file.fileName}"`)
    .header("cache-control", "no-store")
    .send(file.content);
}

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
    { config: staffAccess, schema: { params: exportParamsSchema, querystring: exportFilterQuerySchema } },
    async ({ user, params: { id, table, format }, query }, reply) => {
      const file = await buildExportFile(dependencies, {
        eventId: id,
        filter: query,
        table,
        format,
        language: user.language
      });
      return sendFile(reply, file, format);
    }
  );

  app.get(
    "/exports/accounting.:format",
    {
      config: staffAccess,
      schema: { params: accountingParamsSchema, querystring: accountingPeriodQuerySchema }
    },
    async ({ user, params: { format }, query }, reply) => {
      const file = await buildAccountingFile(dependencies, {
        period: query,
        format,
        language: user.language
      });
      return sendFile(reply, file, format);
    }
  );
}
