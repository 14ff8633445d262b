import { MAX_AMOUNT_CENTS } from "@rueda/shared/limits";
import { dateSchema } from "@rueda/shared/schemas/fields";
import { isEqual, sumBy } from "es-toolkit";

import { AppError } from "../../../appError.ts";
import { createCurrencyError } from "./currency.ts";
import { buildDescription, type Movement } from "./movement.ts";

const RECORD_LENGTH = 80;
const EURO_CODE = 978;
const currencyNames: Record<number, string> = { 756: "CHF", 826: "GBP", 840: "USD" };

const recordTypes = {
  fileStart: "00",
  accountStart: "11",
  movement: "22",
  freeText: "23",
  foreignAmount: "24",
  accountTotals: "33",
  fileEnd: "88"
};

/** Banks miscount in record 88, so it is not checked. */
const ignoredTypes = [recordTypes.fileStart, recordTypes.foreignAmount, recordTypes.fileEnd];

interface Norma43Record {
  lineNumber: number;
  type: string;
  text: string;
}

interface Entry {
  date: string;
  valueDate: string | null;
  isDebit: boolean;
  amountCents: number;
  references: string[];
  /** The fields of its records 23, joined without a separator because they can split a word. */
  freeText: string;
}

interface Account {
  number: string;
  entries: Entry[];
}

function createRecordError({ lineNumber }: Norma43Record, problem: string): AppError {
  return new AppError("STATEMENT_RECORD_INVALID", `line ${lineNumber}: ${problem}`, { line: lineNumber });
}

/** `start` and `end` are 1-based and inclusive, as in the standard. */
function readField({ text }: Norma43Record, start: number, end: number): string {
  return text.slice(start - 1, end);
}

function readNumber(record: Norma43Record, start: number, end: number): number {
  const field = readField(record, start, end);
  if (!/^\d+$/.test(field)) throw createRecordError(record, `positions ${start}-${end} must be digits`);
  return Number(field);
}

function readDate(record: Norma43Record, start: number): string | null {
  const isoDate = readField(record, start, start + 5).replace(/(..)(..)(..)/, "20$1-$2-$3");
  return dateSchema.safeParse(isoDate).data ?? null;
}

/** Accepts lost trailing spaces, empty lines, a final Ctrl-Z and a file without line breaks. */
function splitRecords(fileText: string): Norma43Record[] {
  const text = fileText.replaceAll("\u001A", "").trimEnd();
  const lines = /[\r\n]/.test(text) ? text.split(/\r\n?|\n/) : (text.match(/.{1,80}/g) ?? []);
  return lines
    .map((line, index) => ({
      lineNumber: index + 1,
      type: line.slice(0, 2),
      text: line.padEnd(RECORD_LENGTH)
    }))
    .filter((record) => record.text.trim() !== "");
}

function readAccount(record: Norma43Record): Account {
  if (record.type !== recordTypes.accountStart) throw createRecordError(record, "expected record 11");
  const currencyCode = readNumber(record, 48, 50);
  if (currencyCode !== EURO_CODE)
    throw createCurrencyError(currencyNames[currencyCode] ?? String(currencyCode));
  return { number: readField(record, 3, 20).replace(/\W/g, ""), entries: [] };
}

function readEntry(record: Norma43Record): Entry {
  const date = readDate(record, 11);
  if (!date) throw createRecordError(record, "positions 11-16 must be a date");
  const sign = readField(record, 28, 28);
  if (sign !== "1" && sign !== "2") throw createRecordError(record, "position 28 must be 1 or 2");
  const amountCents = readNumber(record, 29, 42);
  if (amountCents > MAX_AMOUNT_CENTS) {
    throw createRecordError(record, `amountCents ${amountCents} exceeds ${MAX_AMOUNT_CENTS}`);
  }
  // An unused reference is filled with zeros.
  const references = [readField(record, 53, 64), readField(record, 65, 80)].filter((field) =>
    /[^0 ]/.test(field)
  );
  return {
    date,
    valueDate: readDate(record, 17),
    isDebit: sign === "1",
    amountCents,
    references,
    freeText: ""
  };
}

function appendRecord({ entries }: Account, record: Norma43Record): void {
  const lastEntry = entries.at(-1);
  if (record.type === recordTypes.movement) entries.push(readEntry(record));
  else if (record.type === recordTypes.freeText && lastEntry) lastEntry.freeText += readField(record, 5, 80);
  else throw createRecordError(record, "expected record 22 or 33");
}

/** The closing balance is not compared, because some banks leave it at zero. */
function requireMatchingTotals({ entries }: Account, record: Norma43Record): void {
  const summarize = (isDebit: boolean) => {
    const selectedEntries = entries.filter((entry) => entry.isDebit === isDebit);
    return { count: selectedEntries.length, sumCents: sumBy(selectedEntries, (entry) => entry.amountCents) };
  };
  const actual = { debits: summarize(true), credits: summarize(false) };
  const expected = {
    debits: { count: readNumber(record, 21, 25), sumCents: readNumber(record, 26, 39) },
    credits: { count: readNumber(record, 40, 44), sumCents: readNumber(record, 45, 58) }
  };
  if (isEqual(actual, expected)) return;
  throw new AppError(
    "STATEMENT_TOTALS_MISMATCH",
    `line ${record.lineNumber}: record 33 has ${JSON.stringify(expected)}; the movements have ${JSON.stringify(actual)}`,
    { line: record.lineNumber }
  );
}

function listMovements({ number, entries }: Account): Movement[] {
  return entries.map(({ date, valueDate, isDebit, amountCents, references, freeText }) => ({
    date,
    valueDate,
    amountCents: isDebit ? -amountCents : amountCents,
    description: buildDescription([freeText, ...references]),
    balanceCents: null,
    account: number
  }));
}

/** True when one of the first lines is an account record. Removing NUL bytes makes UTF-16 readable. */
export function isNorma43(content: Buffer): boolean {
  const firstLines = content.toString("latin1", 0, 8 * RECORD_LENGTH).replaceAll("\0", "");
  return /^\W*11[^;,\t\r\n]{18}\d{12}/m.test(firstLines);
}

/** Reads an AEB Cuaderno 43 file: the movements of every account, or an error. */
export function parseNorma43(text: string): Movement[] {
  const closedAccounts: Account[] = [];
  let account: Account | undefined;

  for (const record of splitRecords(text).filter(({ type }) => !ignoredTypes.includes(type))) {
    if (!account) {
      account = readAccount(record);
    } else if (record.type === recordTypes.accountTotals) {
      requireMatchingTotals(account, record);
      closedAccounts.push(account);
      account = undefined;
    } else {
      appendRecord(account, record);
    }
  }

  if (account) throw new AppError("STATEMENT_TRUNCATED", "the last account has no record 33");
  return closedAccounts.flatMap(listMovements);
}
