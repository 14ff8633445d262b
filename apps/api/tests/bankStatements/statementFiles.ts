import { sumBy } from "es-toolkit";

import parseStatementTask from "../../src/modules/bankStatements/application/parseStatementTask.ts";
import { requireValidTable } from "../../src/modules/tableImport/index.ts";

// A line is `{ date, amountCents, description, balanceCents? }`.

export const ACCOUNT = "210012340123456789";

const formatEuros = (cents) => (cents === undefined ? "" : (cents / 100).toFixed(2).replace(".", ","));
const padNumber = (value, length) => String(Math.abs(value)).padStart(length, "0");

export function buildCsv(lines) {
  const rows = lines.map(({ date, description, amountCents, balanceCents }) =>
    [date, `"${description}"`, formatEuros(amountCents), formatEuros(balanceCents)].join(";")
  );
  return ["Fecha;Concepto;Importe;Saldo", ...rows].join("\r\n");
}

function buildMovementRecords({ date, amountCents, description }) {
  const shortDate = date.slice(2).replaceAll("-", "");
  const sign = amountCents < 0 ? "1" : "2";
  return [
    `22    1234${shortDate}${shortDate}04007${sign}${padNumber(amountCents, 14)}${padNumber(0, 22)}`,
    ...(description.match(/.{1,76}/g) ?? []).map((text, index) => `23${padNumber(index + 1, 2)}${text}`)
  ];
}

/** The records 11 to 33 of one account. Its closing balance is zero, as some banks leave it. */
export function buildAccountRecords(lines, { account = ACCOUNT, currency = "978" } = {}) {
  const formatTotals = (group) =>
    padNumber(group.length, 5) +
    padNumber(
      sumBy(group, (line) => line.amountCents),
      14
    );
  const debitTotals = formatTotals(lines.filter((line) => line.amountCents < 0));
  const creditTotals = formatTotals(lines.filter((line) => line.amountCents >= 0));
  return [
    `11${account}2701012712312${padNumber(100_000, 14)}${currency}3ASOCIACIÓN RUEDA`,
    ...lines.flatMap(buildMovementRecords),
    `33${account}${debitTotals}${creditTotals}2${padNumber(0, 14)}${currency}`
  ].map((record) => record.padEnd(80));
}

/** Record 88 has a wrong count, as in some banks' files. */
export function joinRecords(records) {
  return Buffer.from([...records, `88${"9".repeat(18)}000000`.padEnd(80)].join("\r\n"), "latin1");
}

export const buildNorma43 = (lines, options = {}) => joinRecords(buildAccountRecords(lines, options));

/** Runs the parser in the test's own thread, and returns the movements. */
export async function parseStatement(content, options = {}) {
  const { table, items } = await parseStatementTask.run({
    content: Buffer.from(content),
    today: "2027-02-10",
    ...options
  });
  requireValidTable(table);
  return items;
}

export async function parseLines(content, options = {}) {
  return (await parseStatement(content, options)).map(({ date, amountCents, description }) => ({
    date,
    amountCents,
    description
  }));
}
