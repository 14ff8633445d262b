import { getLocalDate, getLocalTime } from "@rueda/shared/rules/eventTime";
import type { ExportTableName } from "@rueda/shared/schemas/exports";
import type { Language } from "@rueda/shared/schemas/fields";
import { clamp, maxBy } from "es-toolkit";
import writeExcelFile, { type Cell } from "write-excel-file/node";

import {
  columnTypes,
  convertCells,
  type ColumnName,
  type ColumnType,
  type ExportData
} from "../domain/exportColumns.ts";
import { translateHeader, translateSheetName, translateTerm } from "../domain/exportTexts.ts";

const MIN_COLUMN_WIDTH = 17;
const MAX_COLUMN_WIDTH = 45;

interface XlsxOptions {
  table: ExportTableName;
  language: Language;
  timeZone: string;
}

/** A spreadsheet date has no zone, and the writer reads a `Date` in UTC. */
function getWallClockDate(instant: Date, timeZone: string): Date {
  return new Date(`${getLocalDate(instant, timeZone)}T${getLocalTime(instant, timeZone)}Z`);
}

function buildCell(value: string | number, type: ColumnType, { language, timeZone }: XlsxOptions): Cell {
  switch (type) {
    case "text":
      // The text format keeps a value such as "=1+1" from becoming a formula when the cell is edited.
      return { type: String, value: String(value), format: "@" };
    case "term":
      return translateTerm(String(value), language);
    case "integer":
      return value;
    case "money":
      return { type: Number, value: Number(value) / 100, format: '#,##0.00 "€"' };
    case "date":
      return { type: Date, value: new Date(value), format: "dd/mm/yyyy" };
    case "instant":
      return { type: Date, value: getWallClockDate(new Date(value), timeZone), format: "dd/mm/yyyy hh:mm" };
  }
}

/** In characters. */
function measureColumn({ rows }: ExportData, name: ColumnName, header: string): number {
  const texts = columnTypes[name] === "text" ? rows.map((row) => String(row[name] ?? "")) : [];
  const longestText = maxBy([header, ...texts], (text) => text.length);
  return clamp(longestText.length + 2, MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH);
}

export function writeXlsx(data: ExportData, options: XlsxOptions): Promise<Buffer> {
  const columns = data.columnNames.map((name) => ({ name, header: translateHeader(name, options.language) }));
  const headerRow = columns.map(({ header }): Cell => ({ value: header, fontWeight: "bold" }));
  const rows = convertCells(data, (value, type) => buildCell(value, type, options));

  return writeExcelFile([headerRow, ...rows], {
    sheet: translateSheetName(options.table, options.language),
    columns: columns.map(({ name, header }) => ({ width: measureColumn(data, name, header) })),
    orientation: "landscape",
    stickyRowsCount: 1
  }).toBuffer();
}
