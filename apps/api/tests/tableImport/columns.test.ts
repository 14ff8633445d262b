import assert from "node:assert/strict";
import { test } from "node:test";

import { cleanRow, expectedSession, header, parseFile, runParser } from "./tableFixtures.ts";

/** `cleanRow` below the header, with the columns of `headersByColumn` renamed. */
function buildCsvWithHeaders(headersByColumn) {
  const headerRow = header.map((column) => headersByColumn[column] ?? column);
  return `${headerRow.join(";")}\n${cleanRow.join(";")}`;
}

const recognizedHeaders = [
  { teacher: "Profesor/es" },
  { teacher: "Profesor(a)" },
  { teacher: "PROFESOR@S" },
  { teacher: "Artistas" },
  { end: "Hora final" },
  { start: "Hora" },
  { start: "Inicio (24 h)" },
  { title: "Taller / Actividad" },
  { title: "Titel", date: "Datum", start: "Beginn", end: "Ende", room: "Raum" }
];
for (const headersByColumn of recognizedHeaders) {
  test(`recognises the headers ${JSON.stringify(headersByColumn)}`, async () => {
    assert.deepEqual(await parseFile(buildCsvWithHeaders(headersByColumn)), [expectedSession]);
  });
}

test("reports each header with its column and first value", async () => {
  const { table } = await runParser(buildCsvWithHeaders({ room: "Sala", teacher: "Con" }));

  assert.deepEqual(table.columns.slice(4, 6), [
    { header: "Sala", column: "room", example: "Salón" },
    { header: "Con", column: null, example: "Iñaki Muñoz" }
  ]);
});

test("reads an unknown header as the column that columnMapping names", async () => {
  const columnMapping = [{ header: "Con", column: "teacher" }];

  assert.deepEqual(await parseFile(buildCsvWithHeaders({ teacher: "Con" }), { columnMapping }), [
    expectedSession
  ]);
});

test("omits a recognised header that columnMapping maps to null", async () => {
  const columnMapping = [{ header: "level", column: null }];

  const [session] = await parseFile(buildCsvWithHeaders({}), { columnMapping });

  assert.equal(session.level, undefined);
});

test("prefers columnMapping to a recognised header of the same column", async () => {
  const columnMapping = [{ header: "level", column: "teacher" }];

  const [session] = await parseFile(buildCsvWithHeaders({}), { columnMapping });

  assert.equal(session.teacher, "Iniciación");
});

test("names an empty and a repeated header by their positions", async () => {
  const { table } = await runParser(buildCsvWithHeaders({ date: "", start: "Hora", end: "Hora" }));

  assert.deepEqual(
    table.columns.slice(1, 4).map((column) => column.header),
    ["(2)", "Hora", "Hora (4)"]
  );
});

test("offers the columns of a file whose headers are all unknown", async () => {
  const { table } = await runParser("Programma, 2027;;\nWat;Wanneer;Waar\nSon;3/4;Salón");

  assert.deepEqual(
    table.columns.map((column) => column.header),
    ["Wat", "Wanneer", "Waar"]
  );
});
