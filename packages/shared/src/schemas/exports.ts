import { z } from "zod";

import { createFieldIssue, dateSchema, idParamsSchema, idSchema } from "./fields.ts";

export const exportTableNames = [
  "bookings",
  "payments",
  "rooming-list",
  "extras",
  "door-list",
  "passengers"
] as const;
export type ExportTableName = (typeof exportTableNames)[number];

export const exportFormats = ["xlsx", "csv"] as const;
export type ExportFormat = (typeof exportFormats)[number];

export const exportMimeTypes: Record<ExportFormat, string> = {
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  csv: "text/csv"
};

/** The parameters of `GET /events/:id/exports/:table.:format`. */
export const exportParamsSchema = idParamsSchema.extend({
  table: z.enum(exportTableNames),
  format: z.enum(exportFormats)
});
export type ExportSelection = Omit<z.infer<typeof exportParamsSchema>, "id">;

/** Its query. `routeId` limits the `passengers` table to one bus route. */
export const exportFilterQuerySchema = z.object({ routeId: idSchema.optional() });
export type ExportFilter = z.infer<typeof exportFilterQuerySchema>;

/** The parameters of `GET /exports/accounting.:format`. */
export const accountingParamsSchema = exportParamsSchema.pick({ format: true });

/** Its query. Both dates are included. */
export const accountingPeriodQuerySchema = z
  .object({ startDate: dateSchema, endDate: dateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ["endDate"],
    ...createFieldIssue("END_BEFORE_START", "must not be before startDate")
  });
export type AccountingPeriod = z.infer<typeof accountingPeriodQuerySchema>;
