import { addDaysToDate } from "@rueda/shared/rules/eventTime";
import type { ImportIssue } from "@rueda/shared/schemas/tableImport";
import type { z } from "zod";

import { parseAmountText } from "./parseAmountText.ts";
import { parseDateText } from "./parseDateText.ts";
import { isAmbiguousTime, parseTimeRangeText, parseTimeText } from "./parseTimeText.ts";
import { isWeekdayDate, type DatePeriod } from "./parseWeekdayDate.ts";
import { hasContent, truncateCellText } from "./sheet.ts";
import type { TableRow } from "./tableRows.ts";

// Each parser returns the cell's value, or appends an issue to the row and returns undefined.

/** The decoder writes it for a byte that is invalid in the file's encoding. */
const REPLACEMENT_CHARACTER = "\uFFFD";

function parseRequiredCell<Column extends string, Value>(
  { values, issues }: TableRow<Column>,
  column: Column,
  parseText: (text: string) => Value | undefined,
  getIssueCode: (text: string) => ImportIssue["code"]
): Value | undefined {
  const text = truncateCellText(values[column] ?? "");
  const value = text ? parseText(text) : undefined;
  if (value !== undefined) return value;
  issues.push(text ? { code: getIssueCode(text), column, value: text } : { code: "VALUE_MISSING", column });
  return undefined;
}

/** Returns undefined, without an issue, for a column that the sheet lacks. */
export function parseTextCell<Column extends string, Value>(
  { values, issues }: TableRow<Column>,
  column: Column,
  schema: z.ZodType<Value>
): Value | undefined {
  const text = values[column];
  if (text === undefined) return undefined;
  const { data, error } = schema.safeParse(text);
  if (!error && !text.includes(REPLACEMENT_CHARACTER)) return data;

  const issue = error?.issues[0];
  if (issue?.code === "too_big")
    issues.push({ code: "TEXT_TOO_LONG", column, maxLength: Number(issue.maximum) });
  else issues.push({ code: text ? "TEXT_INVALID" : "VALUE_MISSING", column });
  return undefined;
}

/** Returns null for an absent column, an empty cell or a placeholder such as `-`. */
export function parseOptionalCell<Column extends string, Value>(
  { values, issues }: TableRow<Column>,
  column: Column,
  schema: z.ZodType<Value>,
  issueCode: ImportIssue["code"]
): Value | null | undefined {
  const text = values[column] ?? "";
  if (!hasContent([text])) return null;
  const { data, error } = schema.safeParse(text);
  if (error) issues.push({ code: issueCode, column, value: truncateCellText(text) });
  return data;
}

/** Returns cents, or null as `parseOptionalCell` does. `centsSchema` limits the range. */
export function parseAmountCell<Column extends string>(
  { values, issues }: TableRow<Column>,
  column: Column,
  centsSchema: z.ZodType<number>
): number | null | undefined {
  const text = truncateCellText(values[column] ?? "");
  if (!hasContent([text])) return null;
  const amount = parseAmountText(text);
  if ("cents" in amount && centsSchema.safeParse(amount.cents).success) return amount.cents;
  issues.push({ code: "error" in amount ? amount.error : "AMOUNT_INVALID", column, value: text });
  return undefined;
}

/** Returns `YYYY-MM-DD`. An incomplete date is the one closest to `period`. */
export function parseDateCell<Column extends string>(
  row: TableRow<Column>,
  column: Column,
  period: DatePeriod
) {
  return parseRequiredCell(
    row,
    column,
    (text) => parseDateText(text, period),
    (text) => (isWeekdayDate(text) ? "WEEKDAY_INVALID" : "DATE_INVALID")
  );
}

/** A workbook cell that shows only a time can also hold `date` or the day after it. */
function removeDatePrefix(text: string, date: string | undefined): string {
  if (!date || !text.includes(" ")) return text;
  return text.replace(`${date} `, "").replace(`${addDaysToDate(date, 1)} `, "");
}

/** Returns `HH:mm`. `date` is the row's date. */
export function parseTimeCell<Column extends string>(row: TableRow<Column>, column: Column, date?: string) {
  return parseRequiredCell(
    row,
    column,
    (text) => parseTimeText(removeDatePrefix(text, date)),
    (text) => (isAmbiguousTime(text) ? "TIME_AMBIGUOUS" : "TIME_INVALID")
  );
}

export function parseTimeRangeCell<Column extends string>(row: TableRow<Column>, column: Column) {
  return parseRequiredCell(row, column, parseTimeRangeText, () => "TIME_RANGE_INVALID");
}
