import { addDaysToDate } from "@rueda/shared/rules/eventTime";
import { buildSessionPeriod, isTimeAfterMidnight, type SessionPeriod } from "@rueda/shared/rules/programme";
import { sessionFieldsSchema, type ProgrammeSession } from "@rueda/shared/schemas/programme";
import type { AfterMidnight } from "@rueda/shared/schemas/programmeImport";
import { isEqual, omit } from "es-toolkit";

import { fillMergedCells } from "../../tableImport/index.ts";
import {
  parseSessionRow,
  type ImportEvent,
  type ParsedRow,
  type ProgrammeRow,
  type RowTexts
} from "./parseSessionRow.ts";
import { getSessionKey } from "./sessionKey.ts";

export type FileSession = RowTexts & SessionPeriod & { isAfterMidnight: boolean };

type DatedRow = ParsedRow & { isAfterMidnight: boolean };

export interface ParseOptions {
  event: ImportEvent;
  storedSessions: ProgrammeSession[];
  afterMidnight?: AfterMidnight;
}

/** A row that holds only a date, which applies to the rows below it. */
function isDayHeading({ values }: ProgrammeRow): boolean {
  return !Object.values(omit(values, ["date"])).some(Boolean);
}

function markRowsAfterMidnight(parsedRows: ParsedRow[]): DatedRow[] {
  let lastDaytimeRow: ParsedRow | undefined;
  return parsedRows.map((parsedRow) => {
    const { row, localPeriod } = parsedRow;
    const isSameDay =
      lastDaytimeRow?.localPeriod.date === localPeriod.date &&
      lastDaytimeRow.row.location.sheet === row.location.sheet;
    const isNightTime = isTimeAfterMidnight(localPeriod.startTime);
    if (!isNightTime) lastDaytimeRow = parsedRow;
    return { ...parsedRow, isAfterMidnight: isNightTime && isSameDay };
  });
}

function buildSession(
  { texts, localPeriod, isAfterMidnight }: DatedRow,
  afterMidnight: AfterMidnight,
  timeZone: string
): FileSession {
  const isNextDay = isAfterMidnight && afterMidnight === "nextDay";
  const date = isNextDay ? addDaysToDate(localPeriod.date, 1) : localPeriod.date;
  return { ...texts, ...buildSessionPeriod({ ...localPeriod, date }, timeZone), isAfterMidnight };
}

/** Repeats the choice of an earlier import, so that the same file does not move its sessions back a day. */
function inferAfterMidnight(rows: DatedRow[], { event, storedSessions }: ParseOptions): AfterMidnight {
  const storedKeys = new Set(storedSessions.map(getSessionKey));
  const isStored = (row: DatedRow, afterMidnight: AfterMidnight) =>
    storedKeys.has(getSessionKey(buildSession(row, afterMidnight, event.timeZone)));
  const wasMoved = rows.some(
    (row) => row.isAfterMidnight && isStored(row, "nextDay") && !isStored(row, "sameDay")
  );
  return wasMoved ? "nextDay" : "sameDay";
}

function listDistinctSessions(
  rows: DatedRow[],
  afterMidnight: AfterMidnight,
  timeZone: string
): FileSession[] {
  const entriesByKey = new Map<string, { session: FileSession; rowNumber: number }>();
  for (const datedRow of rows) {
    const { row, localPeriod } = datedRow;
    const session = buildSession(datedRow, afterMidnight, timeZone);
    const key = getSessionKey(session);
    const earlier = entriesByKey.get(key);
    if (!sessionFieldsSchema.safeParse(session).success) {
      row.issues.push({ code: "END_NOT_AFTER_START", column: "end", value: localPeriod.endTime });
    } else if (!earlier) {
      entriesByKey.set(key, { session, rowNumber: row.location.row });
    } else if (!isEqual(earlier.session, { ...session, isAfterMidnight: earlier.session.isAfterMidnight })) {
      row.issues.push({ code: "ROW_CONFLICT", otherRow: earlier.rowNumber });
    }
  }
  return [...entriesByKey.values()].map((entry) => entry.session);
}

/** Returns one session per distinct row, and appends to the `issues` of each invalid row. */
export function parseSessions(rows: ProgrammeRow[], options: ParseOptions) {
  fillMergedCells(rows, "date");
  const parsedRows = rows
    .filter((row) => !isDayHeading(row))
    .flatMap((row) => parseSessionRow(row, options.event) ?? []);
  const datedRows = markRowsAfterMidnight(parsedRows);
  const afterMidnight = options.afterMidnight ?? inferAfterMidnight(datedRows, options);
  return { afterMidnight, items: listDistinctSessions(datedRows, afterMidnight, options.event.timeZone) };
}
