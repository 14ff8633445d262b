import { deburr } from "es-toolkit";

import type { AccountingPeriod, ExportFormat, ExportSelection } from "../schemas/exports.ts";

/** Keeps only the ASCII letters and digits of `eventName`, so the result is safe in a header or a path. */
export function buildExportFileName(eventName: string, { table, format }: ExportSelection): string {
  const words =
    deburr(eventName)
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? [];
  return `${[...words, table].join("-")}.${format}`;
}

export function buildAccountingFileName(
  { startDate, endDate }: AccountingPeriod,
  format: ExportFormat
): string {
  return `accounting-${startDate}-${endDate}.${format}`;
}
