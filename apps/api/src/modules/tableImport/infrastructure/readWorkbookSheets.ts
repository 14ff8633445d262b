import { millisecondsInMinute } from "date-fns/constants";
import { uniqBy } from "es-toolkit";
import type { CellValue } from "read-excel-file/node";

import { hasContent, normalizeCellText, type Sheet, type SheetRow } from "../domain/sheet.ts";
import { inflateWorkbook } from "./inflateWorkbook.ts";

/** A time without a date is stored on day zero of the workbook's date system, 1900 or 1904. */
const LAST_EPOCH_YEAR = 1904;

/** Returns `HH:mm` or `YYYY-MM-DD HH:mm`. The UTC fields of `cell` are the values that the workbook shows. */
function formatDateCell(cell: Date): string {
  // A time is stored as a fraction of a day, which can fall a millisecond short of the minute.
  const rounded = new Date(Math.round(cell.getTime() / millisecondsInMinute) * millisecondsInMinute);
  const dateTime = rounded.toISOString().slice(0, 16).replace("T", " ");
  return rounded.getUTCFullYear() > LAST_EPOCH_YEAR ? dateTime : dateTime.slice(11);
}

function formatCell(cell: CellValue | null): string {
  if (cell instanceof Date) return formatDateCell(cell);
  return cell === null ? "" : normalizeCellText(String(cell));
}

function listRows(data: (CellValue | null)[][]): SheetRow[] {
  return data.flatMap((row, index) => {
    if (row.every((cell) => cell === null)) return [];
    const cells = row.map(formatCell);
    return hasContent(cells) ? { rowNumber: index + 1, cells } : [];
  });
}

export async function readWorkbookSheets(content: Buffer): Promise<Sheet[]> {
  const { default: readExcelFile } = await import("read-excel-file/node");
  // Sheets that refer to the same part share their `data`, which the cell limit counts once.
  const sheets = uniqBy(await readExcelFile(inflateWorkbook(content)), ({ data }) => data);
  return sheets.map(({ sheet, data }) => ({
    name: sheets.length > 1 ? sheet : undefined,
    rows: listRows(data)
  }));
}
