import { MAX_IMPORT_ROWS } from "@rueda/shared/limits";
import type { ImportColumn, ImportIssue } from "@rueda/shared/schemas/programme";
import { minBy } from "es-toolkit";

import { AppError } from "../../../appError.ts";
import { findHeader, isHeaderComplete, readHeader, type Header } from "./header.ts";
import type { RowValues } from "./parseSessionRow.ts";
import type { Sheet } from "./sheet.ts";

export interface DataRow {
  location: Pick<ImportIssue, "row" | "sheet">;
  /** Undefined when the row's cells cannot be assigned to columns. */
  values?: RowValues;
}

function readValues(cells: string[], header: Header): RowValues {
  const readValue = (column: ImportColumn) => cells[header.cellIndexes.get(column) ?? -1] ?? "";
  return {
    title: readValue("title"),
    date: readValue("date"),
    start: readValue("start"),
    end: readValue("end"),
    room: readValue("room"),
    teacher: readValue("teacher"),
    level: readValue("level")
  };
}

function hasLetterOrDigit(cell: string): boolean {
  return /[\p{L}\p{N}]/u.test(cell);
}

/** Omits empty rows, separators and repeats of the header. A sheet without a header has no data rows. */
function* iterateSheetRows({ name, rows, malformedRowIndexes }: Sheet): Generator<DataRow> {
  let header = findHeader(rows);
  if (!isHeaderComplete(header)) return;

  for (const [rowIndex, cells] of rows.entries()) {
    if (rowIndex <= header.rowIndex || !cells.some(hasLetterOrDigit)) continue;
    const repeatedHeader = readHeader(cells, rowIndex);
    if (isHeaderComplete(repeatedHeader)) {
      header = repeatedHeader;
      continue;
    }
    // A value after the header's last cell means that an unquoted delimiter shifted the row.
    const isMalformed = malformedRowIndexes?.has(rowIndex) || cells.slice(header.cellCount).some(Boolean);
    yield {
      location: { row: rowIndex + 1, sheet: name },
      values: isMalformed ? undefined : readValues(cells, header)
    };
  }
}

export function listDataRows(sheets: Sheet[]): DataRow[] {
  const headers = sheets.map((sheet) => findHeader(sheet.rows));
  const missingColumns = minBy(headers, (header) => header.missingColumns.length)?.missingColumns ?? [];
  if (missingColumns.length > 0) {
    throw new AppError(
      "IMPORT_COLUMNS_MISSING",
      `file has no header row with: ${missingColumns.join(", ")}`,
      {
        columns: missingColumns
      }
    );
  }

  const dataRows = sheets
    .values()
    .flatMap(iterateSheetRows)
    .take(MAX_IMPORT_ROWS + 1)
    .toArray();
  if (dataRows.length === 0) throw new AppError("IMPORT_EMPTY", "file has no row below its header");
  if (dataRows.length > MAX_IMPORT_ROWS) {
    throw new AppError("IMPORT_TOO_MANY_ROWS", `file exceeds the limit of ${MAX_IMPORT_ROWS} rows`, {
      limitRows: MAX_IMPORT_ROWS
    });
  }
  return dataRows;
}
