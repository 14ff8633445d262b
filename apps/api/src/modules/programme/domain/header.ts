import { getSearchWords } from "@rueda/shared/rules/nameSearch";
import { importColumns, requiredImportColumns, type ImportColumn } from "@rueda/shared/schemas/programme";
import { minBy } from "es-toolkit";

/** Rows after this many are not considered as the header. */
export const HEADER_SEARCH_ROW_COUNT = 50;

/** Lower case and without accents. When a sheet has several labels of one column, the earliest here is used. */
const labelsByColumn: Record<ImportColumn, string[]> = {
  title: ["title", "titulo", "session", "sesion", "activity", "actividad", "workshop", "taller", "clase"],
  date: ["date", "fecha", "day", "dia"],
  start: ["start", "inicio", "start time", "hora inicio", "hora de inicio", "comienzo", "empieza", "desde"],
  end: ["end", "fin", "end time", "hora fin", "hora de fin", "final", "termina", "hasta"],
  room: ["room", "sala", "salon", "aula", "lugar"],
  teacher: ["teacher", "profesor", "teachers", "profesores", "profesora", "profesor a", "profe", "artista"],
  level: ["level", "nivel"]
};

export interface Header {
  rowIndex: number;
  cellCount: number;
  cellIndexes: Map<ImportColumn, number>;
  missingColumns: ImportColumn[];
}

export function readHeader(cells: string[], rowIndex: number): Header {
  const labels = cells.map((cell) => getSearchWords(cell).join(" "));
  const cellIndexes = new Map<ImportColumn, number>();
  for (const column of importColumns) {
    const label = labelsByColumn[column].find((candidate) => labels.includes(candidate));
    if (label) cellIndexes.set(column, labels.indexOf(label));
  }
  const missingColumns = requiredImportColumns.filter((column) => !cellIndexes.has(column));
  return { rowIndex, cellCount: cells.length, cellIndexes, missingColumns };
}

/** The first row that names the most required columns. Titles and notes may precede it. */
export function findHeader(rows: string[][]): Header {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(readHeader);
  return minBy(candidates, (header) => header.missingColumns.length) ?? readHeader([], 0);
}

export function isHeaderComplete(header: Header): boolean {
  return header.missingColumns.length === 0;
}
