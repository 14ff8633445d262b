import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { buildCsv, buildRow, cleanRow, expectedSession, listIssues, parseFile } from "./tableFixtures.ts";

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
    "46480",
    "Sábado 3",
    "SÁB. 03",
    "Saturday 3rd",
    "sábado",
    "Samstag, 3."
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

  test("reads the weekday before the event", async () => {
    const [session] = await parseFile(buildCsv(buildRow({ date: "Jueves 1" })));

    assert.equal(session.start, "2027-04-01T16:30:00.000Z");
  });

  test("rejects a weekday that occurs twice in the event", async () => {
    const event = { startDate: "2027-04-02", endDate: "2027-04-11", timeZone: "Europe/Madrid" };

    await assert.rejects(parseFile(buildCsv(buildRow({ date: "Sábado" })), { event }), /WEEKDAY_INVALID/);
  });

  for (const period of [
    "18:30 - 19:30",
    "18:30–19:30",
    "18.30 a 19.30",
    "De 18h30 a 19h30",
    "6:30 p. m. to 7:30 p. m."
  ]) {
    test(`reads period "${period}" as 18:30 to 19:30`, async () => {
      const sessions = await parseFile(`Día;Horario;Taller;Sala\nSábado 3;${period};Son;Salón`);

      assert.partialDeepStrictEqual(sessions, [{ start: expectedSession.start, end: expectedSession.end }]);
    });
  }

  test("rejects a period without an end", async () => {
    await assert.rejects(
      parseFile("Día;Horario;Taller;Sala\nSábado 3;18:30;Son;Salón"),
      /TIME_RANGE_INVALID/
    );
  });

  test("applies a row that holds only a date to the rows below it", async () => {
    const content = buildCsv(["", "Sábado 3"], buildRow({ date: "" }));

    assert.deepEqual(await parseFile(content), [expectedSession]);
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
    [
      "a weekday of another year",
      { date: "Sábado 4" },
      { code: "WEEKDAY_INVALID", column: "date", value: "Sábado 4" }
    ],
    ["an empty date in the first row", { date: "" }, { code: "VALUE_MISSING", column: "date" }],
    ["a replacement character", { room: "Sal\uFFFDn" }, { code: "TEXT_INVALID", column: "room" }],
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
      `Programa\r\n${buildCsv(buildRow({ room: "" }), [], buildRow({ title: "" }))}`
    );

    assert.deepEqual(
      issues.map((issue) => issue.row),
      [3, 5]
    );
  });
});
