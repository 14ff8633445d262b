import chardet from "chardet";
import iconv from "iconv-lite";
import Papa from "papaparse";

import { findBestSheet } from "../domain/header.ts";
import { normalizeCellText, type Sheet } from "../domain/sheet.ts";

const DELIMITERS = [",", ";", "\t", "|"];

function parseCsv(text: string, delimiter: string): Sheet {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, transform: normalizeCellText });
  return { rows: data, malformedRowIndexes: new Set(errors.flatMap((error) => error.row ?? [])) };
}

/** The delimiter is the one that splits the header: a title row or `18,30` misleads Papa Parse's own guess. */
export function readCsvSheet(content: Buffer): Sheet {
  const text = iconv.decode(content, chardet.detect(content) ?? "UTF-8").replace(/\r\n?/g, "\n");
  return findBestSheet(DELIMITERS.map((delimiter) => parseCsv(text, delimiter)));
}
