import { MAX_AMOUNT_CENTS } from "@rueda/shared/limits";
import type { StatementColumn } from "@rueda/shared/schemas/bankStatements";
import { memoize, uniq } from "es-toolkit";
import { z } from "zod";

import {
  findAmountCents,
  hasContent,
  parseAmountCell,
  parseDateCell,
  parseDateText,
  type TableRow
} from "../../tableImport/index.ts";
import { requireEuroCell, requireEuroHeading } from "./currency.ts";
import { buildDescription, type Movement } from "./movement.ts";
import { textColumns } from "./statementFormat.ts";

type StatementRow = TableRow<StatementColumn>;

const amountColumns = ["amount", "credit", "debit"] as const;
const signedCentsSchema = z.int().min(-MAX_AMOUNT_CENTS).max(MAX_AMOUNT_CENTS);

const TOTAL_LABEL = /^(?:(?:sub)?total|suma|saldo|balance|(?:opening|closing) balance)/i;
const BALANCE_LABEL = /^(?:saldo (?:inicial|anterior|final|actual)|(?:opening|closing) balance):?$/i;
const DEBIT_MARK = /^(?:d|debe|debit|d[eé]bito|cargo|-)$/i;

function readDescription(values: StatementRow["values"]): string {
  return buildDescription(uniq(textColumns.map((column) => values[column] ?? "")));
}

/** False for a total, a balance and a note. A damaged movement counts, so that it is reported. */
function isMovementRow({ cells, values }: StatementRow, hasValidDate: boolean): boolean {
  const hasValue = (columns: readonly StatementColumn[]) =>
    hasContent(columns.map((column) => values[column] ?? ""));
  // A dancer can also write `Saldo final`, but that row has a running balance or more text.
  const isBalanceRow = BALANCE_LABEL.test(readDescription(values)) && !values.balance;
  if (isBalanceRow || TOTAL_LABEL.test(values.date ?? "")) return false;
  if (hasValidDate && hasValue(amountColumns)) return true;

  if (cells.some((cell) => TOTAL_LABEL.test(cell))) return false;
  return hasValidDate
    ? hasValue(textColumns)
    : amountColumns.some((column) => findAmountCents(values[column]) !== null);
}

/** Returns undefined after appending an issue. */
function parseSignedAmount(row: StatementRow): number | undefined {
  const [amount, credit, debit] = amountColumns.map((column) =>
    parseAmountCell(row, column, signedCentsSchema)
  );
  if (amount === undefined || credit === undefined || debit === undefined) return undefined;
  // In a file with a credit column alone, an empty cell is a debit.
  if (!("amount" in row.values) && !("debit" in row.values)) return credit ?? 0;
  // Banks write a debit with or without its sign.
  if (credit !== null || debit !== null) return (credit ?? 0) - Math.abs(debit ?? 0);
  if (amount !== null) return DEBIT_MARK.test(row.values.direction ?? "") ? -Math.abs(amount) : amount;

  row.issues.push({ code: "VALUE_MISSING", column: "amount" in row.values ? "amount" : "credit" });
  return undefined;
}

/** Reads the rows of a CSV or XLSX statement. A date without a year is the one closest to `today`. */
export function parseMovementRows(rows: StatementRow[], headingLines: string[], today: string): Movement[] {
  const period = { startDate: today, endDate: today };
  // A statement repeats few dates, and parsing one takes longer than the rest of its row.
  const findDate = memoize((text: string) => parseDateText(text, period) ?? null);
  headingLines.forEach(requireEuroHeading);

  return rows.flatMap((row) => {
    const { values } = row;
    const dateColumn = "date" in values ? "date" : "valueDate";
    const validDate = findDate(values[dateColumn] ?? "");
    if (!isMovementRow(row, validDate !== null)) return [];

    for (const column of [...amountColumns, "currency"] as const) requireEuroCell(values[column] ?? "");
    const date = validDate ?? parseDateCell(row, dateColumn, period);
    const amountCents = parseSignedAmount(row);
    if (!date || amountCents === undefined) return [];

    return {
      date,
      valueDate: findDate(values.valueDate ?? ""),
      amountCents,
      description: readDescription(values),
      balanceCents: findAmountCents(values.balance),
      account: null
    };
  });
}
