import assert from "node:assert/strict";

import { omit } from "es-toolkit";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import writeXlsxFile from "write-excel-file/node";

import parseProgrammeTask from "../../src/modules/programme/application/parseProgrammeTask.ts";
import { requireValidTable } from "../../src/modules/tableImport/index.ts";

export const SHEET_PATH = "xl/worksheets/sheet1.xml";

/** Friday to Sunday. */
const event = { startDate: "2027-04-02", endDate: "2027-04-04", timeZone: "Europe/Madrid" };

const cleanValues = {
  title: "Son básico",
  date: "03/04/2027",
  start: "18:30",
  end: "19:30",
  room: "Salón",
  teacher: "Iñaki Muñoz",
  level: "Iniciación"
};
export const header = Object.keys(cleanValues);
export const cleanRow = Object.values(cleanValues);
export const expectedSession = {
  title: "Son básico",
  start: "2027-04-03T16:30:00.000Z",
  end: "2027-04-03T17:30:00.000Z",
  room: "Salón",
  teacher: "Iñaki Muñoz",
  level: "Iniciación"
};

export const buildRow = (changes) => Object.values({ ...cleanValues, ...changes });
export const buildCsv = (...rows) => [header, ...rows].map((row) => row.join(";")).join("\r\n");
export const buildWorkbook = (...rows) => writeXlsxFile([header, ...rows]).toBuffer();

/** Runs the programme's parser in the test's own thread. */
export function runParser(content, options = {}) {
  return parseProgrammeTask.run({ content: Buffer.from(content), event, storedSessions: [], ...options });
}

export async function parseFile(content, options = {}) {
  const { table, items } = await runParser(content, options);
  requireValidTable(table);
  return items.map((session) => omit(session, ["isAfterMidnight"]));
}

export function getParseError(content) {
  return parseFile(content).then(
    () => assert.fail("expected the file to be rejected"),
    (error) => error
  );
}

export async function listIssues(content) {
  return (await getParseError(content)).details.issues;
}

/** A workbook of `cleanRow`, after each function of `editsByPath` has rewritten its XML part. */
export async function buildEditedWorkbook(editsByPath) {
  const entries = unzipSync(await buildWorkbook(cleanRow));
  for (const [path, editXml] of Object.entries(editsByPath)) {
    entries[path] = strToU8(editXml(strFromU8(entries[path])));
  }
  return Buffer.from(zipSync(entries));
}
