import type { ColumnMapping, TableReport } from "@rueda/shared/schemas/tableImport";
import { partition } from "es-toolkit";

import { AppError } from "../../../appError.ts";
import { createHeaderReader, findHeader, isHeaderComplete, type TableFormat } from "../domain/header.ts";
import { buildTableReport } from "../domain/tableReport.ts";
import { listTableRows, type TableRow } from "../domain/tableRows.ts";
import { readSheets } from "../infrastructure/readSheets.ts";

interface TableInput<Column extends string, Result> {
  content: Buffer;
  format: TableFormat<Column>;
  columnMapping?: ColumnMapping<Column>;
  /**
   * The import's own rules. It appends to the `issues` of each invalid row. `headingLines` holds the text
   * of each header and of the rows above it.
   */
  parseRows: (rows: TableRow<Column>[], headingLines: string[]) => Result;
}

/**
 * Reads a CSV or XLSX file; call it from a worker task. `items` is empty while `table` has missing columns
 * or issues, which a preview returns and an import rejects with `requireValidTable`.
 */
export async function parseTable<Column extends string, Result extends { items: unknown[] }>({
  content,
  format,
  columnMapping = [],
  parseRows
}: TableInput<Column, Result>): Promise<Result & { table: TableReport }> {
  const readHeader = createHeaderReader(format, columnMapping);
  const sheets = await readSheets(content, readHeader);
  const tables = sheets.map(({ name, rows }) => {
    const header = findHeader(rows, readHeader);
    const [bodyRows, headingRows] = partition(rows, (row) => row.rowNumber > header.rowNumber);
    return { name, header, headingRows, rows: bodyRows };
  });

  const completeTables = tables.filter(({ header }) => isHeaderComplete(header));
  const rows = listTableRows(completeTables, readHeader, format.maxRowCount);
  const headingLines = completeTables.flatMap(({ headingRows }) =>
    headingRows.map(({ cells }) => cells.join(" "))
  );
  const wellFormedRows = rows.filter((row) => row.issues.length === 0);
  const result = parseRows(wellFormedRows, headingLines);

  const table = buildTableReport(tables, rows);
  if (table.missingColumns.length > 0 || table.issueCount > 0) return { ...result, table, items: [] };
  if (result.items.length === 0) throw new AppError("IMPORT_EMPTY", "file has no row below its header");
  return { ...result, table };
}
