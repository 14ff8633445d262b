import { getSearchWords } from "@rueda/shared/rules/nameSearch";
import { MAX_IMPORT_COLUMNS, type ColumnMapping } from "@rueda/shared/schemas/tableImport";
import { orderBy } from "es-toolkit";

import { truncateCellText, type SheetRow } from "./sheet.ts";

/** Later rows are not considered as the header. */
export const HEADER_SEARCH_ROW_COUNT = 50;

/** A single match can be a value, such as a session in the room "Salón". */
const MIN_HEADER_MATCH_COUNT = 2;

/** The columns of one import. */
export interface TableFormat<Column extends string> {
  /** Lower-case words without accents. Of several labels in one sheet, the earliest here is used. */
  labelsByColumn: Record<Column, string[]>;
  listMissingColumns(presentColumns: Set<Column>): Column[];
  /** Defaults to `MAX_IMPORT_ROWS`. */
  maxRowCount?: number;
}

export interface Header<Column extends string> {
  rowNumber: number;
  /** A unique name for each cell. */
  names: string[];
  cellIndexes: Map<Column, number>;
  missingColumns: Column[];
}

export type HeaderReader<Column extends string> = (row: SheetRow) => Header<Column>;

/** Splits lines of comma-separated labels, for `labelsByColumn`. */
export function splitLabels(...lines: string[]): string[] {
  return lines.flatMap((line) => line.split(", "));
}

function buildUniqueNames(cells: string[]): string[] {
  return cells.map((cell, index) =>
    cell && cells.indexOf(cell) === index ? cell : `${cell} (${index + 1})`.trim()
  );
}

function getLabel(cell: string): string {
  return getSearchWords(cell).join(" ");
}

/** `Profesor/es`, `Profesor(a)` and `Inicio [24 h]` without their suffixes. */
function getLabelWithoutSuffix(cell: string): string {
  return getLabel(cell.replace(/[/([@].*/, ""));
}

/** The reader assigns each column one cell: by `columnMapping`, else by its label. */
export function createHeaderReader<Column extends string>(
  format: TableFormat<Column>,
  columnMapping: ColumnMapping<Column>
): HeaderReader<Column> {
  const labelEntries = Object.entries(format.labelsByColumn) as [Column, string[]][];

  return (row) => {
    const cells = row.cells.slice(0, MAX_IMPORT_COLUMNS).map(truncateCellText);
    const names = buildUniqueNames(cells);
    const cellIndexes = new Map<Column, number>();
    const assignedIndexes = new Set<number>();

    function assignCell(index: number, column: Column | null) {
      if (index < 0 || assignedIndexes.has(index) || (column && cellIndexes.has(column))) return;
      assignedIndexes.add(index);
      if (column) cellIndexes.set(column, index);
    }

    for (const { header, column } of columnMapping) assignCell(names.indexOf(header), column);
    for (const cellLabels of [cells.map(getLabel), cells.map(getLabelWithoutSuffix)]) {
      for (const [column, labels] of labelEntries) {
        for (const label of labels) assignCell(cellLabels.indexOf(label), column);
      }
    }

    const missingColumns = format.listMissingColumns(new Set(cellIndexes.keys()));
    return { rowNumber: row.rowNumber, names, cellIndexes, missingColumns };
  };
}

export function isHeaderComplete(header: Header<string>): boolean {
  return header.missingColumns.length === 0;
}

export function countHeaderMatches({ cellIndexes }: Header<string>): number {
  return cellIndexes.size >= MIN_HEADER_MATCH_COUNT ? cellIndexes.size : 0;
}

/**
 * The first complete header, which titles and notes may precede. Without one, the row with the most
 * matches and then the most values, so that its cells can be mapped in the preview.
 */
export function findHeader<Column extends string>(
  rows: SheetRow[],
  readHeader: HeaderReader<Column>
): Header<Column> {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row) => ({ ...readHeader(row), valueCount: row.cells.filter(Boolean).length }));
  return (
    candidates.find(isHeaderComplete) ??
    orderBy(candidates, [countHeaderMatches, "valueCount"], ["desc", "desc"])[0] ??
    readHeader({ rowNumber: 0, cells: [] })
  );
}
