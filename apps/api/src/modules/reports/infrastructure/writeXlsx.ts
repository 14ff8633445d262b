import { getLocalDate, getLocalTime } from "@rueda/shared/rules/eventTime";
import type { Language } from "@rueda/shared/schemas/fields";
import { clamp, maxBy } from "es-toolkit";
import type { Cell } from "write-excel-file/node";

import {
  convertCells,
  listColumns,
  optionalColumnNames,
  type ColumnType,
  type ExportColumn,
  type ExportData
} from "../domain/exportColumns.ts";
import { translateHeader, translateSheetName, translateTerm, type SheetName } from "../domain/exportTexts.ts";

const MIN_COLUMN_WIDTH = 17;
const MAX_COLUMN_WIDTH = 45;

interface Sheet extends ExportData {
  sheetName: SheetName;
}

interface XlsxOptions {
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
    case "number":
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
function measureColumn({ header, type, values }: ExportColumn): number {
  const texts = type === "text" ? values.map((value) => String(value ?? "")) : [];
  const longestText = maxBy([header, ...texts], (text) => text.length);
  return clamp(longestText.length + 2, MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH);
}

function buildSheet({ sheetName, ...data }: Sheet, options: XlsxOptions) {
  const columnNames = data.columnNames.filter(
    (name) => !optionalColumnNames.includes(name) || data.rows.some((row) => row[name])
  );
  const columns = listColumns({ ...data, columnNames }, (name) => translateHeader(name, options.language));
  const headerRow = columns.map(({ header }): Cell => ({
    type: String,
    value: header,
    format: "@",
    fontWeight: "bold"
  }));

  return {
    sheet: translateSheetName(sheetName, options.language),
    data: [headerRow, ...convertCells(columns, (value, type) => buildCell(value, type, options))],
    columns: columns.map((column) => ({ width: measureColumn(column) })),
    orientation: "landscape" as const,
    stickyRowsCount: 1
  };
}

export async function writeXlsx(sheets: Sheet[], options: XlsxOptions): Promise<Buffer> {
  const { default: writeExcelFile } = await import("write-excel-file/node");
  return writeExcelFile(sheets.map((sheet) => buildSheet(sheet, options))).toBuffer();
}
