import { tz } from "@date-fns/tz";
import { formatISO } from "date-fns/formatISO";
import Papa from "papaparse";

import { convertCells, listColumns, type ExportData } from "../domain/exportColumns.ts";

/** Without it, Excel decodes the file as Windows-1252. */
const BYTE_ORDER_MARK = "\uFEFF";

/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/** RFC 4180, identical in every language: amounts in euros, instants with the offset of `timeZone`. */
export function writeCsv(data: ExportData, timeZone: string): Buffer {
  const columns = listColumns(data, (name) => name);
  const headers = columns.map((column) => column.header);
  const rows = convertCells(columns, (value, type) => {
    if (type === "money") return Number(value) / 100;
    return type === "instant" ? formatISO(value, { in: tz(timeZone) }) : value;
  });
  return Buffer.from(BYTE_ORDER_MARK + Papa.unparse([headers, ...rows], { escapeFormulae: FORMULA_PREFIX }));
}
