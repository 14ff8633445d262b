import assert from "node:assert/strict";
import { test } from "node:test";

import writeXlsxFile from "write-excel-file/node";

import {
  buildEditedWorkbook,
  buildRow,
  buildWorkbook,
  cleanRow,
  expectedSession,
  getParseError,
  header,
  listIssues,
  parseFile,
  runParser,
  SHEET_PATH
} from "./tableFixtures.ts";

const editSheetXml = (editXml) => buildEditedWorkbook({ [SHEET_PATH]: editXml });

const buildInflatingWorkbook = () =>
  editSheetXml((xml) => xml.replace("<sheetData>", `<sheetData>${" ".repeat(25_000_000)}`));

test("reads date and time cells", async () => {
  const row = buildRow({
    date: { value: new Date("2027-04-03"), format: "mm/dd/yyyy" },
    start: { value: 0.770833333333333, format: "h:mm" },
    end: { value: new Date("2027-04-03T19:30Z"), format: "h:mm" }
  });

  assert.deepEqual(await parseFile(await buildWorkbook(row)), [expectedSession]);
});

test("reads the number 18.3 as 18:30", async () => {
  assert.deepEqual(await parseFile(await buildWorkbook(buildRow({ start: 18.3 }))), [expectedSession]);
});

test("reports a time that the spreadsheet converted to another day's date", async () => {
  const row = buildRow({ start: { value: new Date("2027-05-10"), format: "d-mmm" } });

  assert.partialDeepStrictEqual(await listIssues(await buildWorkbook(row)), [{ code: "TIME_INVALID" }]);
});

test("reads every sheet that has a header", async () => {
  const workbook = writeXlsxFile([
    { sheet: "Notas", data: [["Borrador"]] },
    { sheet: "Sábado", data: [header, cleanRow] },
    { sheet: "Domingo", data: [header, buildRow({ title: "Rumba" })] }
  ]);

  const sessions = await parseFile(await workbook.toBuffer());

  assert.deepEqual(
    sessions.map((session) => session.title),
    ["Son básico", "Rumba"]
  );
});

test("rejects a workbook that inflates above 20 MB", async () => {
  const error = await getParseError(await buildInflatingWorkbook());

  assert.equal(error.message, "file exceeds the limit of 20 MB uncompressed");
});

test("rejects an inflating workbook that declares a small size", async () => {
  const workbook = await buildInflatingWorkbook();
  // In a central directory record, the uncompressed size is 22 bytes before the file name.
  workbook.writeUInt32LE(1_000, workbook.lastIndexOf(SHEET_PATH) - 22);

  assert.equal((await getParseError(workbook)).code, "IMPORT_FILE_UNREADABLE");
});

test("rejects a small workbook with a value in the last cell of the grid", async () => {
  const workbook = await editSheetXml((xml) =>
    xml.replace("</sheetData>", '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>')
  );

  assert.equal((await getParseError(workbook)).code, "IMPORT_WORKBOOK_TOO_LARGE");
});

test("accepts an empty last row that only has formatting", async () => {
  const workbook = await editSheetXml((xml) =>
    xml.replace("</sheetData>", '<row r="1048576"><c r="XFD1048576" s="0"/></row></sheetData>')
  );

  assert.deepEqual(await parseFile(workbook), [expectedSession]);
});

test("gives every row of a merged date cell its date", async () => {
  const workbook = await buildWorkbook(
    buildRow({ title: "Rumba", date: { value: "Sábado 3", rowSpan: 2 } }),
    buildRow({ date: null })
  );

  assert.deepEqual((await parseFile(workbook))[1], expectedSession);
});

test("does not copy a date into the next sheet", async () => {
  const workbook = writeXlsxFile([
    { sheet: "Sábado", data: [header, cleanRow] },
    { sheet: "Domingo", data: [header, buildRow({ title: "Rumba", date: null })] }
  ]);

  assert.deepEqual(await listIssues(await workbook.toBuffer()), [
    { code: "VALUE_MISSING", column: "date", row: 2, sheet: "Domingo" }
  ]);
});

test("names a sheet that is skipped for a missing column", async () => {
  const workbook = writeXlsxFile([
    { sheet: "Sábado", data: [header, cleanRow] },
    { sheet: "Domingo", data: [header.with(0, "Qué"), cleanRow] }
  ]);

  const { table } = await runParser(await workbook.toBuffer());

  assert.deepEqual(table.skippedSheets, ["Domingo"]);
});
