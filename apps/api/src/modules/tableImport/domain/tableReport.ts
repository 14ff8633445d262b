import {
  MAX_IMPORT_COLUMNS,
  type FileColumn,
  type ImportIssue,
  type TableReport
} from "@rueda/shared/schemas/tableImport";
import { maxBy, uniqBy } from "es-toolkit";

import { AppError } from "../../../appError.ts";
import { countHeaderMatches, isHeaderComplete } from "./header.ts";
import { truncateCellText } from "./sheet.ts";
import type { SheetTable, TableRow } from "./tableRows.ts";

const MAX_REPORTED_ISSUE_COUNT = 50;

/** Omits a column that is not imported and has no values. */
function listFileColumns({ header, rows }: SheetTable<string>): FileColumn[] {
  const columnsByIndex = new Map(header.cellIndexes.entries().map(([column, index]) => [index, column]));
  return header.names
    .map((name, index) => ({
      header: name,
      column: columnsByIndex.get(index) ?? null,
      example: truncateCellText(rows.find(({ cells }) => cells[index])?.cells[index] ?? "")
    }))
    .filter(({ column, example }) => column || example);
}

export function buildTableReport(tables: SheetTable<string>[], rows: TableRow<string>[]): TableReport {
  const mainTable =
    tables.find(({ header }) => isHeaderComplete(header)) ??
    maxBy(tables, ({ header }) => countHeaderMatches(header));
  const mappableTables = tables.filter(
    (table) => table === mainTable || countHeaderMatches(table.header) > 0
  );
  const skippedTables = tables.filter(
    (table) => table !== mainTable && table.rows.length > 0 && !isHeaderComplete(table.header)
  );
  const columns = uniqBy(mappableTables.flatMap(listFileColumns), ({ header }) => header);
  const issues = rows.flatMap((row) => row.issues.map((issue) => ({ ...row.location, ...issue })));

  return {
    columns: columns.slice(0, MAX_IMPORT_COLUMNS),
    missingColumns: mainTable?.header.missingColumns ?? [],
    skippedSheets: skippedTables.flatMap((table) => table.name ?? []),
    issues: issues.slice(0, MAX_REPORTED_ISSUE_COUNT),
    issueCount: issues.length
  };
}

function formatIssue({ row, column, code, value }: ImportIssue): string {
  return [`row ${row}`, column, code, value && JSON.stringify(value)].filter(Boolean).join(" ");
}

export function requireValidTable({ missingColumns, issues, issueCount }: TableReport): void {
  if (missingColumns.length > 0) {
    const message = `file has no header row with: ${missingColumns.join(", ")}`;
    throw new AppError("IMPORT_COLUMNS_MISSING", message, { columns: missingColumns });
  }
  if (issueCount > 0) {
    throw new AppError("IMPORT_ROWS_INVALID", issues.map(formatIssue).join("; "), { issues, issueCount });
  }
}
