import chardet from "chardet";
import { minBy } from "es-toolkit";
import iconv from "iconv-lite";
import Papa from "papaparse";

import { findHeader, HEADER_SEARCH_ROW_COUNT } from "../domain/header.ts";
import { normalizeCellText, type Sheet } from "../domain/sheet.ts";

const DELIMITERS = [",", ";", "\t", "|"];

/** Excel saves Unicode or Windows-1252. For a short file, chardet can rank Big5 or ISO-8859-2 above the latter. */
function decodeText(content: Buffer): string {
  const encoding = chardet.detect(content);
  return iconv.decode(content, encoding?.startsWith("UTF") ? encoding : "windows-1252");
}

/** The delimiter that splits the header. A title row or a time such as `18,30` can mislead a frequency count. */
function findDelimiter(text: string): string | undefined {
  return minBy(DELIMITERS, (delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    return findHeader(data).missingColumns.length;
  });
}

export function readCsvSheet(content: Buffer): Sheet {
  const text = decodeText(content).replace(/\r\n?/g, "\n").trimEnd();
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text),
    transform: normalizeCellText
  });
  return { rows: data, malformedRowIndexes: new Set(errors.flatMap((error) => error.row ?? [])) };
}
