export interface SheetRow {
  /** The 1-based row number that a spreadsheet shows. */
  rowNumber: number;
  cells: string[];
  /** True for a CSV row with unbalanced quotes. */
  isMalformed?: boolean;
}

export interface Sheet {
  /** Set for a workbook with several sheets. */
  name?: string;
  /** Only the rows that pass `hasContent`, with normalised cell texts. */
  rows: SheetRow[];
}

/** False for an empty row and for a separator such as `-----`. */
export function hasContent(cells: string[]): boolean {
  return cells.some((cell) => /[\p{L}\p{N}]/u.test(cell));
}

/** Returns `text` in NFC on one line, without surrounding whitespace or zero-width characters. */
export function normalizeCellText(text: string): string {
  return text
    .normalize()
    .replace(/[\u00AD\u200B\u200E\u200F\u2060]/g, "")
    .replace(/\s+/g, " ")
    .trim();
}

/** No date or time is longer, and a report quotes no more of a cell. */
const MAX_QUOTED_LENGTH = 60;

export function truncateCellText(text: string): string {
  return text.slice(0, MAX_QUOTED_LENGTH);
}
