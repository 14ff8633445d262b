export { parseTable } from "./application/parseTable.ts";
export { parseDateCell, parseTextCell, parseTimeCell, parseTimeRangeCell } from "./domain/cellParsers.ts";
export type { TableFormat } from "./domain/header.ts";
export { requireValidTable } from "./domain/tableReport.ts";
export { fillMergedCells, type TableRow } from "./domain/tableRows.ts";
