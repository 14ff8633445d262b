import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import iconv from "iconv-lite";
import writeXlsxFile from "write-excel-file/node";

import { parseSessions } from "../../src/modules/programme/domain/parseSessions.ts";
import { readSheets } from "../../src/modules/programme/infrastructure/readSheets.ts";

const event = { startDate: "2027-04-02", timeZone: "Europe/Madrid" };

const cleanValues = {
  title: "Son básico",
  date: "03/04/2027",
  start: "18:30",
  end: "19:30",
  room: "Salón",
  teacher: "Iñaki Muñoz",
  level: "Iniciación"
};
const header = Object.keys(cleanValues);
const cleanRow = Object.values(cleanValues);
const expectedSession = {
  title: "Son básico",
  start: "2027-04-03T16:30:00.000Z",
  end: "2027-04-03T17:30:00.000Z",
  room: "Salón",
  teacher: "Iñaki Muñoz",
  level: "Iniciación"
};

const buildRow = (changes) => Object.values({ ...cleanValues, ...changes });
const buildCsv = (...rows) => [header, ...rows].map((row) => row.join(";")).join("\r\n");
const buildWorkbook = (...rows) => writeXlsxFile([header, ...rows]).toBuffer();

async function parseFile(content) {
  return parseSessions(await readSheets(Buffer.from(content)), event);
}

function getParseError(content) {
  return parseFile(content).then(
    () => assert.fail("expected the file to be rejected"),
    (error) => error
  );
}

async function listIssues(content) {
  return (await getParseError(content)).details.issues;
}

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

    assert.deepEqual(await parseFile(content), [{ ...expectedSession, teacher: null, level: null }]);
  });

  test("keeps delimiters and quotes inside a quoted cell", async () => {
    const [session] = await parseFile(buildCsv(buildRow({ teacher: '"Muñoz; ""Pepe"""' })));

    assert.equal(session.teacher, 'Muñoz; "Pepe"');
  });

  test("ignores a repeated header and a repeated row", async () => {
    assert.deepEqual(await parseFile(buildCsv(cleanRow, header, cleanRow)), [expectedSession]);
  });
});

describe("dates and times", () => {
  const dates = [
    "3/4/2027",
    "03-04-27",
    "3.4.2027",
    "2027-04-03",
    "03/04/2027 0:00",
    "03-abr",
    "sábado, 3 de abril de 2027",
    "Sat 3rd April",
    "April 3, 2027",
    "46480"
  ];
  for (const date of dates) {
    test(`reads date "${date}" as 3 April 2027`, async () => {
      assert.deepEqual(await parseFile(buildCsv(buildRow({ date }))), [expectedSession]);
    });
  }

  for (const start of ["18.30", "18,30", "18.3", "18h30", "18:30:00", "18:30 h", "6:30 PM", "6:30 p. m."]) {
    test(`reads start "${start}" as 18:30`, async () => {
      assert.deepEqual(await parseFile(buildCsv(buildRow({ start }))), [expectedSession]);
    });
  }

  test("gives a date without a year the year closest to the event", async () => {
    const [session] = await parseFile(buildCsv(buildRow({ date: "31/12" })));

    assert.equal(session.start, "2026-12-31T17:30:00.000Z");
  });

  test("ends a party from 23:00 to 04:00 on 27 March 2027 four hours later", async () => {
    const sessions = await parseFile(
      buildCsv(buildRow({ date: "27/03/2027", start: "23:00", end: "04:00" }))
    );

    assert.partialDeepStrictEqual(sessions, [
      { start: "2027-03-27T22:00:00.000Z", end: "2027-03-28T02:00:00.000Z" }
    ]);
  });

  test("reads end 24:00 as midnight", async () => {
    const [session] = await parseFile(buildCsv(buildRow({ end: "24:00" })));

    assert.equal(session.end, "2027-04-03T22:00:00.000Z");
  });
});

describe("row issues", () => {
  const cases = [
    ["an empty title", { title: " " }, { code: "VALUE_MISSING", column: "title" }],
    ["a long level", { level: "x".repeat(51) }, { code: "TEXT_TOO_LONG", column: "level", maxLength: 50 }],
    ["a NUL character", { room: "Sa\0la" }, { code: "TEXT_INVALID", column: "room" }],
    [
      "a month-first date",
      { date: "04/13/2027" },
      { code: "DATE_INVALID", column: "date", value: "04/13/2027" }
    ],
    ["an hour above 24", { start: "25:00" }, { code: "TIME_INVALID", column: "start", value: "25:00" }],
    [
      "the ambiguous time 18.5",
      { start: "18.5" },
      { code: "TIME_AMBIGUOUS", column: "start", value: "18.5" }
    ],
    [
      "an end equal to the start",
      { end: "18:30" },
      { code: "END_NOT_AFTER_START", column: "end", value: "18:30" }
    ],
    ["an unclosed quote", { level: '"Iniciación' }, { code: "ROW_MALFORMED" }],
    ["an unquoted delimiter", { teacher: "Ana; Luis" }, { code: "ROW_MALFORMED" }]
  ];
  for (const [description, changes, expectedIssue] of cases) {
    test(`reports ${description}`, async () => {
      assert.deepEqual(await listIssues(buildCsv(buildRow(changes))), [
        { row: 2, sheet: undefined, ...expectedIssue }
      ]);
    });
  }

  test("reports two rows for one session that disagree", async () => {
    const issues = await listIssues(buildCsv(cleanRow, buildRow({ teacher: "Osmel" })));

    assert.partialDeepStrictEqual(issues, [{ code: "ROW_CONFLICT", row: 3, otherRow: 2 }]);
  });

  test("counts title rows and empty rows in each row number", async () => {
    const issues = await listIssues(
      `Programa\r\n${buildCsv(buildRow({ room: "" }), [], buildRow({ date: "" }))}`
    );

    assert.deepEqual(
      issues.map((issue) => issue.row),
      [3, 5]
    );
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
    ["an XLS file", Buffer.from("d0cf11e0a1b11ae1", "hex"), "IMPORT_FILE_UNREADABLE"]
  ];
  for (const [description, content, expectedCode] of cases) {
    test(`rejects ${description}`, async () => {
      assert.equal((await getParseError(content)).code, expectedCode);
    });
  }
});

describe("XLSX", () => {
  const SHEET_PATH = "xl/worksheets/sheet1.xml";

  async function editSheetXml(editXml) {
    const entries = unzipSync(await buildWorkbook(cleanRow));
    return Buffer.from(
      zipSync({ ...entries, [SHEET_PATH]: strToU8(editXml(strFromU8(entries[SHEET_PATH]))) })
    );
  }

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
});
