import { MAX_IMPORT_ROWS } from "@rueda/shared/limits";
import { MAX_IMPORT_COLUMNS, type ImportIssue } from "@rueda/shared/schemas/tableImport";

import { AppError } from "../../../appError.ts";
import { countHeaderMatches, isHeaderComplete, type Header, type HeaderReader } from "./header.ts";
import type { Sheet, SheetRow } from "./sheet.ts";

export interface TableRow<Column extends string> {
  location: Pick<ImportIssue, "row" | "sheet">;
  /** An empty cell is `""`. A column that the row's sheet lacks is undefined. */
  values: Partial<Record<Column, string>>;
  /** Every cell, those of columns that are not imported included. */
  cells: string[];
  /** The cell parsers and the import's own rules append to it. */
  issues: (Omit<ImportIssue, "row" | "sheet"> & { column?: Column })[];
}

/** A sheet's header and the rows below it. */
export interface SheetTable<Column extends string> extends Sheet {
  header: Header<Column>;
}

function buildTableRow<Column extends string>(
  { rowNumber, cells, isMalformed }: SheetRow,
  header: Header<Column>,
  sheetName: string | undefined
): TableRow<Column> {
  const values: TableRow<Column>["values"] = {};
  for (const [column, index] of header.cellIndexes) values[column] = cells[index] ?? "";
  // A value after the header's last cell means that an unquoted delimiter shifted the row.
  const hasExtraCells = cells.slice(header.names.length, MAX_IMPORT_COLUMNS).some(Boolean);
  return {
    location: { row: rowNumber, sheet: sheetName },
    values,
    cells,
    issues: isMalformed || hasExtraCells ? [{ code: "ROW_MALFORMED" }] : []
  };
}

/** A repeated header applies to the rows below it. */
function* iterateTableRows<Column extends string>(
  table: SheetTable<Column>,
  readHeader: HeaderReader<Column>
): Generator<TableRow<Column>> {
  let { header } = table;
  for (const row of table.rows) {
    const repeatedHeader = readHeader(row);
    if (isHeaderComplete(repeatedHeader) && countHeaderMatches(repeatedHeader) > 0) header = repeatedHeader;
    else yield buildTableRow(row, header, table.name);
  }
}

export function requireRowLimit(rowCount: number, limitRows: number): void {
  if (rowCount <= limitRows) return;
  throw new AppError("IMPORT_TOO_MANY_ROWS", `file exceeds the limit of ${limitRows} rows`, { limitRows });
}

export function listTableRows<Column extends string>(
  tables: SheetTable<Column>[],
  readHeader: HeaderReader<Column>,
  maxRowCount = MAX_IMPORT_ROWS
): TableRow<Column>[] {
  const rows = tables
    .values()
    .flatMap((table) => iterateTableRows(table, readHeader))
    .take(maxRowCount + 1)
    .toArray();
  requireRowLimit(rows.length, maxRowCount);
  return rows;
}

/** Copies each value of `column` into the empty cells below it: only the first of merged cells has a value. */
export function fillMergedCells<Column extends string>(rows: TableRow<Column>[], column: Column): void {
  for (const [index, { location, values }] of rows.entries()) {
    const rowAbove = rows[index - 1];
    if (values[column] === "" && rowAbove && rowAbove.location.sheet === location.sheet) {
      values[column] = rowAbove.values[column];
    }
  }
}
