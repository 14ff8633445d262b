import { addDaysToDate } from "@rueda/shared/rules/eventTime";
import { buildSessionPeriod } from "@rueda/shared/rules/programme";
import type { Event } from "@rueda/shared/schemas/events";
import {
  requiredImportColumns,
  sessionFieldsSchema,
  sessionTextsSchema,
  type ImportColumn,
  type ImportIssue,
  type SessionFields
} from "@rueda/shared/schemas/programme";

import { parseDateText } from "./parseDateText.ts";
import { isAmbiguousTime, parseTimeText } from "./parseTimeText.ts";

/** No date or time is longer, and an issue quotes no more of a cell. */
const MAX_VALUE_LENGTH = 60;

export type RowValues = Record<ImportColumn, string>;
export type RowIssue = Omit<ImportIssue, "row" | "sheet">;
export type ImportEvent = Pick<Event, "startDate" | "timeZone">;

function listTextIssues(values: RowValues): RowIssue[] {
  return sessionTextsSchema.keyof().options.flatMap((column): RowIssue[] => {
    const issue =
      values[column] && sessionTextsSchema.shape[column].safeParse(values[column]).error?.issues[0];
    if (!issue) return [];
    return issue.code === "too_big"
      ? [{ code: "TEXT_TOO_LONG", column, maxLength: Number(issue.maximum) }]
      : [{ code: "TEXT_INVALID", column }];
  });
}

/** A workbook cell that shows only a time can also hold one of `dates`. */
function removeDatePrefix(text: string, dates: string[]): string {
  const date = dates.find((candidate) => text.startsWith(`${candidate} `));
  return date ? text.slice(date.length + 1) : text;
}

/** Returns the row's session, or else every issue of the row. */
export function parseSessionRow(
  values: RowValues,
  event: ImportEvent
): { session?: SessionFields; issues: RowIssue[] } {
  const missingColumns = requiredImportColumns.filter((column) => !values[column]);
  const issues: RowIssue[] = missingColumns.map((column) => ({ code: "VALUE_MISSING", column }));
  issues.push(...listTextIssues(values));

  function parseColumn(
    column: ImportColumn,
    code: RowIssue["code"],
    parseText: (text: string) => string | undefined
  ) {
    const value = values[column].slice(0, MAX_VALUE_LENGTH);
    const result = value ? parseText(value) : undefined;
    if (value && !result) issues.push({ code, column, value });
    return result;
  }

  function parseTimeColumn(column: "start" | "end", dates: string[]) {
    const code = isAmbiguousTime(values[column]) ? "TIME_AMBIGUOUS" : "TIME_INVALID";
    return parseColumn(column, code, (text) => parseTimeText(removeDatePrefix(text, dates)));
  }

  const date = parseColumn("date", "DATE_INVALID", (text) => parseDateText(text, event.startDate));
  const startTime = parseTimeColumn("start", date ? [date] : []);
  const endTime = parseTimeColumn("end", date ? [date, addDaysToDate(date, 1)] : []);
  if (issues.length > 0 || !date || !startTime || !endTime) return { issues };

  const period = buildSessionPeriod({ date, startTime, endTime }, event.timeZone);
  const session = sessionFieldsSchema.safeParse({ ...values, ...period }).data;
  return { session, issues: session ? [] : [{ code: "END_NOT_AFTER_START", column: "end", value: endTime }] };
}
