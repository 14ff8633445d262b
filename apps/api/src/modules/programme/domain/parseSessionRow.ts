import type { LocalPeriod } from "@rueda/shared/rules/programme";
import type { Event } from "@rueda/shared/schemas/events";
import { sessionTextsSchema, type SessionFields } from "@rueda/shared/schemas/programme";
import type { ProgrammeColumn } from "@rueda/shared/schemas/programmeImport";

import {
  parseDateCell,
  parseTextCell,
  parseTimeCell,
  parseTimeRangeCell,
  type TableRow
} from "../../tableImport/index.ts";

export type ProgrammeRow = TableRow<ProgrammeColumn>;
export type ImportEvent = Pick<Event, "startDate" | "endDate" | "timeZone">;

/** `teacher` and `level` are undefined when the sheet lacks their column, and null for an empty cell. */
export type RowTexts = Pick<SessionFields, "title" | "room"> &
  Partial<Pick<SessionFields, "teacher" | "level">>;

export interface ParsedRow {
  row: ProgrammeRow;
  texts: RowTexts;
  localPeriod: LocalPeriod;
}

/** Beside a `start` or an `end` column, the `period` column holds only the other time. */
function parseTimes(row: ProgrammeRow, date: string | undefined): Partial<Omit<LocalPeriod, "date">> {
  const hasStart = "start" in row.values;
  const hasEnd = "end" in row.values;
  if (!hasStart && !hasEnd) return parseTimeRangeCell(row, "period") ?? {};
  return {
    startTime: parseTimeCell(row, hasStart ? "start" : "period", date),
    endTime: parseTimeCell(row, hasEnd ? "end" : "period", date)
  };
}

/** Returns undefined after appending every issue of `row` to it. */
export function parseSessionRow(row: ProgrammeRow, event: ImportEvent): ParsedRow | undefined {
  const { shape } = sessionTextsSchema;
  const title = parseTextCell(row, "title", shape.title);
  const date = parseDateCell(row, "date", event);
  const { startTime, endTime } = parseTimes(row, date);
  const room = parseTextCell(row, "room", shape.room);
  const teacher = parseTextCell(row, "teacher", shape.teacher);
  const level = parseTextCell(row, "level", shape.level);
  if (row.issues.length > 0 || !title || !date || !startTime || !endTime || !room) return undefined;
  return { row, texts: { title, room, teacher, level }, localPeriod: { date, startTime, endTime } };
}
