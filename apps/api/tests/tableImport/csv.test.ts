import assert from "node:assert/strict";
import { describe, test } from "node:test";

import iconv from "iconv-lite";

import {
  buildCsv,
  buildRow,
  cleanRow,
  expectedSession,
  getParseError,
  header,
  parseFile
} from "./tableFixtures.ts";

describe("CSV", () => {
  const spanishExcelText = [
    "Programa, talleres y fiestas;;;;;;",
    ";;;;;;",
    "Título;Fecha;Inicio;Fin;Sala;Profesor;Nivel",
    "",
    "Son básico;3/4/27;18.30;19.30;Salón;Iñaki Muñoz;Iniciación",
    ";;;;;;"
  ].join("\r\n");

  for (const encoding of ["windows-1252", "utf-8", "utf-16le"]) {
    test(`reads a Spanish Excel file in ${encoding}`, async () => {
      const content = iconv.encode(spanishExcelText, encoding, { addBOM: true });

      assert.deepEqual(await parseFile(content), [expectedSession]);
    });
  }

  for (const teacher of ["Muñoz", "João", "Inês", "Lefèvre", "¡Azúcar!", "ÑICO", "Niño – 5€"]) {
    test(`reads "${teacher}" as the only non-ASCII text of a windows-1252 file`, async () => {
      const rows = Array(30).fill(buildRow({ title: "Salsa", room: "A", teacher, level: "" }));

      const [session] = await parseFile(iconv.encode(buildCsv(...rows), "windows-1252"));

      assert.equal(session.teacher, teacher);
    });
  }

  test("ignores a separator row", async () => {
    assert.deepEqual(await parseFile(buildCsv(["-----"], cleanRow)), [expectedSession]);
  });

  for (const delimiter of [",", "\t", "|"]) {
    test(`reads the delimiter ${JSON.stringify(delimiter)}`, async () => {
      assert.deepEqual(await parseFile(buildCsv(cleanRow).replaceAll(";", delimiter)), [expectedSession]);
    });
  }

  test("reads columns in any order beside unknown ones", async () => {
    const content =
      "Notes;ROOM;Hora de fin;Hora de inicio;Date;Title\nBring water;Salón;19:30;18:30;03/04/2027;Son básico";

    assert.deepEqual(await parseFile(content), [
      { ...expectedSession, teacher: undefined, level: undefined }
    ]);
  });

  test("keeps delimiters and quotes inside a quoted cell", async () => {
    const [session] = await parseFile(buildCsv(buildRow({ teacher: '"Muñoz; ""Pepe"""' })));

    assert.equal(session.teacher, 'Muñoz; "Pepe"');
  });

  test("ignores a repeated header and a repeated row", async () => {
    assert.deepEqual(await parseFile(buildCsv(cleanRow, header, cleanRow)), [expectedSession]);
  });
});

describe("file errors", () => {
  test("names the missing columns", async () => {
    const error = await getParseError("title;date;start\nSon;03/04/2027;18:30");

    assert.deepEqual(error.details, { columns: ["end", "room"] });
  });

  const cases = [
    ["an empty file", "", "IMPORT_COLUMNS_MISSING"],
    ["a header without rows", buildCsv(), "IMPORT_EMPTY"],
    ["a truncated archive", "PK\x03\x04truncated", "IMPORT_FILE_UNREADABLE"],
    ["a PDF file", "%PDF-1.4\n\0\x01", "IMPORT_FILE_UNREADABLE"],
    ["an XLS file", Buffer.from("d0cf11e0a1b11ae1", "hex"), "IMPORT_FILE_UNREADABLE"]
  ];
  for (const [description, content, expectedCode] of cases) {
    test(`rejects ${description}`, async () => {
      assert.equal((await getParseError(content)).code, expectedCode);
    });
  }
});
