export { parseTable } from "./application/parseTable.ts";
export {
  parseAmountCell,
  parseDateCell,
  parseOptionalCell,
  parseTextCell,
  parseTimeCell,
  parseTimeRangeCell
} from "./domain/cellParsers.ts";
export { splitLabels, type TableFormat } from "./domain/header.ts";
export { pairRows, type PairingRule } from "./domain/pairRows.ts";
export { findAmountCents } from "./domain/parseAmountText.ts";
export { parseDateText } from "./domain/parseDateText.ts";
export { hasContent } from "./domain/sheet.ts";
export { requireValidTable } from "./domain/tableReport.ts";
export { fillMergedCells, requireRowLimit, type TableRow } from "./domain/tableRows.ts";
export { decodeText } from "./infrastructure/decodeText.ts";
