export interface Sheet {
  /** Set for a workbook with several sheets. */
  name?: string;
  /** Normalised cell texts. Empty rows are included, so that an index gives the row number. */
  rows: string[][];
  /** The indexes of CSV rows with unbalanced quotes. */
  malformedRowIndexes?: Set<number>;
}

/** Returns `text` in NFC on one line, without surrounding whitespace or zero-width characters. */
export function normalizeCellText(text: string): string {
  return text
    .normalize()
    .replace(/[\u00AD\u200B\u200E\u200F\u2060]/g, "")
    .replace(/\s+/g, " ")
    .trim();
}
