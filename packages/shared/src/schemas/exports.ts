import { z } from "zod";

import { idParamsSchema } from "./fields.ts";

export const exportTableNames = ["bookings", "payments", "rooming-list", "extras", "door-list"] as const;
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
