import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { addDaysToDate } from "@rueda/shared/rules/eventTime";
import * as fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import iconv from "iconv-lite";
import writeXlsxFile from "write-excel-file/node";

import { AppError } from "../../src/appError.ts";
import {
  buildAccountRecords,
  buildCsv,
  buildNorma43,
  joinRecords,
  parseLines,
  parseStatement
} from "./statementFiles.ts";

const credit = { date: "2027-02-01", amountCents: 106_050, description: "BIZUM DE IÑIGO RF74000001" };
const debit = { date: "2027-02-02", amountCents: -1_200, description: "COMISIÓN" };
const lines = [credit, debit];

describe("Norma 43", () => {
  const records = buildAccountRecords(lines);
  const spellings = {
    "in Latin-1": buildNorma43(lines),
    "in UTF-8 with a byte order mark": `\uFEFF${records.join("\n")}`,
    "without trailing spaces": records.map((record) => record.trimEnd()).join("\r\n"),
    "without line breaks": records.join(""),
    "that ends in Ctrl-Z": Buffer.concat([buildNorma43(lines), Buffer.from("\r\n\u001A")]),
    "with a record 24": joinRecords(records.toSpliced(3, 0, "240184000000000110000"))
  };
  for (const [name, content] of Object.entries(spellings)) {
    test(`reads a file ${name}`, async () => assert.deepEqual(await parseLines(content), lines));
  }

  test("joins a reference that two records split", async () => {
    const line = { ...credit, description: `${"X".repeat(70)} RF74000001` };

    assert.deepEqual(await parseLines(buildNorma43([line])), [line]);
  });

  test("reads every account", async () => {
    const accounts = ["210012340000000001", "210012340000000002"];
    const content = joinRecords(accounts.flatMap((account) => buildAccountRecords([credit], { account })));

    assert.deepEqual(
      (await parseStatement(content)).map((movement) => movement.account),
      accounts
    );
  });

  test("names the line of the totals that do not match", async () => {
    await assert.rejects(parseLines(joinRecords(records.toSpliced(1, 2))), {
      code: "STATEMENT_TOTALS_MISMATCH",
      details: { line: 4 }
    });
  });

  test("names the line of an invalid date", async () => {
    const content = joinRecords(buildAccountRecords([{ ...credit, date: "2027-02-30" }]));

    await assert.rejects(parseLines(content), { code: "STATEMENT_RECORD_INVALID", details: { line: 2 } });
  });

  test("rejects a file that ends before its totals", async () => {
    await assert.rejects(parseLines(joinRecords(records.slice(0, -1))), { code: "STATEMENT_TRUNCATED" });
  });
});

describe("CSV and XLSX", () => {
  const buildTable = (header, creditCells, debitCells) =>
    [header, `01/02/2027;${credit.description};${creditCells}`, `02/02/2027;COMISIÓN;${debitCells}`].join(
      "\r\n"
    );
  const table = buildTable("Fecha operación;Concepto;Importe", "1.060,50", "-12,00");

  const spellings = {
    "title rows and a footer": `Movimientos;;\r\nDivisa: EUR;;\r\n${table}\r\nTotal;;1.048,50\r\nPágina 1 de 1;;`,
    "dated balance rows": `${table}\r\n02/02/2027;Saldo final;2.048,50\r\nSaldo 02/02/2027;;2.048,50`,
    tabs: table.replaceAll(";", "\t"),
    "Windows-1252": iconv.encode(table, "windows-1252"),
    "UTF-16": iconv.encode(table, "utf-16"),
    "the header FECHA OPER": table.replace("Fecha operación", "FECHA OPER"),
    "the header Fecha ctble": table.replace("Fecha operación", "Fecha ctble"),
    "only a value date": table.replace("Fecha operación", "Fecha valor"),
    "short dates": table.replaceAll("/02/2027", "-2-27"),
    "month names": table.replaceAll("/02/2027", " feb 2027"),
    "dates with a time": table.replaceAll("/2027", "/2027 09:41"),
    "dates without separators": table.replace(/(\d\d)\/02\/2027/g, "202702$1"),
    "a plus sign and a currency": buildTable("Fecha;Concepto;Importe", "+1.060,50 EUR", "−12,00 €"),
    "a trailing minus sign": buildTable("Fecha;Concepto;Importe", "1060.50", "12.00-"),
    "unsigned Cargo and Abono": buildTable("Fecha;Concepto;Cargo;Abono", ";1.060,50", "12,00;"),
    "signed Cargo and Abono": buildTable("Fecha;Concepto;Cargo;Abono", "0,00;1.060,50", "-12,00;0,00"),
    "a column for the sign": buildTable("Fecha;Concepto;Importe;D/H", "1.060,50;H", "12,00;D")
  };
  for (const [name, content] of Object.entries(spellings)) {
    test(`reads a file with ${name}`, async () => assert.deepEqual(await parseLines(content), lines));
  }

  test("appends Concepto ampliado to the description", async () => {
    const content = "Fecha;Concepto;Concepto ampliado;Importe\n01/02/2027;BIZUM DE IÑIGO;RF74000001;1060,50";

    assert.deepEqual(await parseLines(content), [credit]);
  });

  test("keeps a transfer whose description is a balance label", async () => {
    const line = { ...credit, description: "Saldo final" };

    assert.deepEqual(await parseLines(buildCsv([{ ...line, balanceCents: 200_000 }])), [line]);
  });

  function buildWorkbook() {
    const dateCell = { value: new Date(credit.date), type: Date, format: "dd/mm/yyyy" };
    return writeXlsxFile([
      ["Fecha", "Concepto", "Importe"],
      [dateCell, credit.description, 1060.5000000000002]
    ]).toBuffer();
  }

  test("reads the date cells and unrounded numbers of a workbook", async () => {
    assert.deepEqual(await parseLines(await buildWorkbook()), [credit]);
  });

  test("reports a workbook's error cell", async () => {
    const entries = unzipSync(await buildWorkbook());
    const path = "xl/worksheets/sheet1.xml";
    const errorCell = '<c r="C2" t="e"><v>#REF!</v></c>';
    entries[path] = strToU8(strFromU8(entries[path]).replace(/<c r="C2".*?<\/c>/, errorCell));

    await assert.rejects(parseLines(zipSync(entries)), { message: 'row 2 amount AMOUNT_INVALID "#REF!"' });
  });

  const issuesByRow = {
    "31/02/2027;Bizum;60,00": 'row 4 date DATE_INVALID "31/02/2027"',
    "03/02/2027;Bizum;": "row 4 amount VALUE_MISSING",
    "03/02/2027;Bizum;1.100": 'row 4 amount AMOUNT_AMBIGUOUS "1.100"'
  };
  for (const [row, message] of Object.entries(issuesByRow)) {
    test(`reports ${message}`, () => assert.rejects(parseLines(`${table}\r\n${row}`), { message }));
  }

  const foreignFiles = {
    "a Norma 43 account": buildNorma43(lines, { currency: "840" }),
    "a column": buildTable("Fecha;Concepto;Importe;Divisa", "60,00;EUR", "-12,00;USD"),
    "an amount": buildTable("Fecha;Concepto;Importe", "60,00 USD", "-12,00 USD"),
    "a header": table.replace("Importe", "Importe (USD)"),
    "a title row": `Divisa:;USD;\r\n${table}`
  };
  for (const [name, content] of Object.entries(foreignFiles)) {
    test(`names another currency in ${name}`, async () => {
      await assert.rejects(parseLines(content), {
        code: "STATEMENT_CURRENCY_UNSUPPORTED",
        details: { currency: "USD" }
      });
    });
  }

  const unreadableFiles = [
    ["a binary .xls", Buffer.from("d0cf11e0a1b11ae1", "hex"), "xls"],
    ["an HTML table named .xls", "<html><table><tr><td>Fecha</td></tr></table></html>", "xls"],
    ["a PDF", "%PDF-1.7", "pdf"]
  ];
  for (const [name, content, reason] of unreadableFiles) {
    test(`names the format of ${name}`, async () => {
      await assert.rejects(parseLines(content), { code: "IMPORT_FILE_UNREADABLE", details: { reason } });
    });
  }
});

describe("fuzzing", () => {
  const word = fc.string({ unit: fc.constantFrom(..."AEIORFÑÓÇaeñ0123456789"), minLength: 1, maxLength: 12 });
  const anyLines = fc.array(
    fc.record(
      {
        date: fc.nat(364).map((dayCount) => addDaysToDate("2027-01-01", dayCount)),
        amountCents: fc.integer({ min: -5_000_000, max: 5_000_000 }),
        description: fc
          .array(word, { minLength: 1, maxLength: 25, size: "max" })
          .map((words) => words.join(" "))
      },
      { noNullPrototype: true }
    ),
    { minLength: 1, maxLength: 6 }
  );
  const anyDamage = fc.record({
    offset: fc.nat(),
    deleteCount: fc.nat(3),
    bytes: fc.array(fc.nat(255), { maxLength: 3 })
  });

  function applyDamage(content, { offset, deleteCount, bytes }) {
    const originalBytes = [...Buffer.from(content)];
    return originalBytes.toSpliced(offset % originalBytes.length, deleteCount, ...bytes);
  }

  /** Resolves with undefined for a named error, and rejects with any other. */
  function parseOrRefuse(content) {
    return parseLines(content).catch((error) =>
      error instanceof AppError ? undefined : Promise.reject(error)
    );
  }

  test("reads back any statement in both formats", async () => {
    const property = fc.asyncProperty(
      anyLines,
      fc.constantFrom(buildNorma43, buildCsv),
      async (expected, buildFile) => {
        assert.deepEqual(await parseLines(buildFile(expected)), expected);
      }
    );

    await fc.assert(property, { seed: 43, numRuns: 200 });
  });

  test("refuses a damaged Norma 43 file or reads its original amounts", async () => {
    const listAmounts = (movements) => movements.map((movement) => movement.amountCents);
    const property = fc.asyncProperty(anyLines, anyDamage, async (original, damage) => {
      const parsed = await parseOrRefuse(applyDamage(buildNorma43(original), damage));
      assert.deepEqual(listAmounts(parsed ?? original), listAmounts(original));
    });

    await fc.assert(property, { seed: 43, numRuns: 1_000 });
  });

  test("refuses a damaged CSV file or reads storable lines", async () => {
    const isStorable = ({ amountCents, description }) =>
      Number.isSafeInteger(amountCents) && !description.includes("\0");
    const property = fc.asyncProperty(anyLines, anyDamage, async (original, damage) => {
      const parsed = await parseOrRefuse(applyDamage(buildCsv(original), damage));
      assert.ok((parsed ?? []).every(isStorable));
    });

    await fc.assert(property, { seed: 43, numRuns: 200 });
  });
});
