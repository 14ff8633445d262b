import { orderBy } from "es-toolkit";
import Papa from "papaparse";

import {
  countHeaderMatches,
  findHeader,
  HEADER_SEARCH_ROW_COUNT,
  type HeaderReader
} from "../domain/header.ts";
import { hasContent, normalizeCellText, type Sheet, type SheetRow } from "../domain/sheet.ts";
import { decodeText } from "./decodeText.ts";

const DELIMITERS = [",", ";", "\t", "|"];

/** Discards empty rows while it parses, so that they take no memory. */
function parseRows(text: string, options: Pick<Papa.ParseConfig, "delimiter" | "preview">): SheetRow[] {
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    ...options,
    step({ data, errors }) {
      rowNumber += 1;
      if (!hasContent(data)) return;
      rows.push({ rowNumber, cells: data.map(normalizeCellText), isMalformed: errors.length > 0 });
    }
  });
  return rows;
}

/** The delimiter that splits the header. A title row or a time such as `18,30` can skew a frequency count. */
function findDelimiter(text: string, readHeader: HeaderReader<string>): string | undefined {
  const candidates = DELIMITERS.map((delimiter) => {
    const header = findHeader(parseRows(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }), readHeader);
    return { delimiter, matchCount: countHeaderMatches(header), cellCount: header.names.length };
  });
  return orderBy(candidates, ["matchCount", "cellCount"], ["desc", "desc"])[0]?.delimiter;
}

export async function readCsvSheet(content: Buffer, readHeader: HeaderReader<string>): Promise<Sheet> {
  const text = (await decodeText(content)).replace(/\r\n?/g, "\n").trimEnd();
  return { rows: parseRows(text, { delimiter: findDelimiter(text.trimStart(), readHeader) }) };
}
