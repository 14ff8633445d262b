import assert from "node:assert/strict";
import { describe, test } from "node:test";

import iconv from "iconv-lite";

import { requireData, staff } from "../support/harness.ts";
import { createProgrammeFixture } from "./programmeFixtures.ts";

const HEADER = "Fecha;Inicio;Fin;Título;Sala;Profesor;Nivel";
const originalRows = [
  "15/01/2027;17:00;18:00;Rueda;Sala A;Begoña;Iniciación",
  "15/01/2027;19.00;20.00;Kizomab;Sala B;Iñigo;Medio",
  "16/01/2027;11:00;12:00;Intensivo;Sala B;Osmel;Avanzado",
  "16/01/2027;16:00;17:00;Intensivo;Sala B;Osmel;Avanzado",
  "16/01/2027;18:00;19:00;Guaguancó;Sala A;Mayelín;Medio",
  "16/01/2027;23:00;4:00;Social;Salón Habana;DJ Melao;"
];
/** Renames row 1, retimes rows 2 and 3, and moves row 4 to Sunday. */
const correctedRows = [
  originalRows[0],
  "15/01/2027;19.00;20.00;Kizomba;Sala B;Iñigo;Medio",
  "16/01/2027;11:30;12:30;Intensivo;Sala B;Osmel;Avanzado",
  "16/01/2027;16:30;17:30;Intensivo;Sala B;Osmel;Avanzado",
  "17/01/2027;18:00;19:00;Guaguancó;Sala A;Mayelín;Medio",
  originalRows[5]
];

const encodeFile = (rows, header = HEADER) =>
  iconv.encode(["PROGRAMA 2027;;;;;;", ";;;;;;", header, ...rows].join("\r\n"), "windows-1252");
const listIds = (sessions) => sessions.map((session) => session.id);
const listChanges = (sessions) => sessions.map((session) => session.change);

async function createImportedFixture() {
  const fixture = await createProgrammeFixture("2027-01-15");
  return { ...fixture, originalSessions: await requireData(fixture.importFile(encodeFile(originalRows))) };
}

describe("matching", () => {
  for (const mode of ["replace", "add"]) {
    test(`keeps the ids of renamed, retimed and moved sessions in mode ${mode}`, async () => {
      const { originalSessions, importFile, listSessions } = await createImportedFixture();

      const { data } = await importFile(encodeFile(correctedRows), `?mode=${mode}`);

      assert.deepEqual(listIds(data), listIds(originalSessions));
      assert.deepEqual(
        (await listSessions()).map(({ title, start }) => `${start.slice(8, 16)} ${title}`),
        [
          "15T16:00 Rueda",
          "15T18:00 Kizomba",
          "16T10:30 Intensivo",
          "16T15:30 Intensivo",
          "16T22:00 Social",
          "17T17:00 Guaguancó"
        ]
      );
    });
  }

  test("matches by title when two sessions swap their slots", async () => {
    const { originalSessions, importFile } = await createImportedFixture();
    const rows = ["15/01/2027;19:00;20:00;Rueda;Sala B;;", "15/01/2027;17:00;18:00;Kizomab;Sala A;;"];

    const { data } = await importFile(encodeFile(rows), "?mode=replace");

    assert.deepEqual(listIds(data), listIds(originalSessions.slice(0, 2)));
  });

  test("adds another teacher's class in the same slot as a new session", async () => {
    const { importFile } = await createImportedFixture();
    const rows = originalRows.with(1, "15/01/2027;19:00;20:00;Mambo;Sala B;Carla;Medio");

    const { data } = await importFile(encodeFile(rows), "?mode=replace");

    assert.equal(data[1].change, "added");
  });

  test("moves no session to another day when mode add imports part of the programme", async () => {
    const { importFile } = await createImportedFixture();

    const { data } = await importFile(encodeFile([originalRows[0], correctedRows[4]]));

    assert.deepEqual(listChanges(data), ["unchanged", "added"]);
  });
});

describe("sessions that the file lacks", () => {
  const shorterFile = encodeFile(originalRows.slice(1));

  test("lists them in the preview", async () => {
    const { originalSessions, previewFile } = await createImportedFixture();

    const { absentSessions } = await previewFile(shorterFile);

    assert.deepEqual(listIds(absentSessions), [originalSessions[0].id]);
  });

  test("deletes them in mode replace", async () => {
    const { originalSessions, importFile, listSessions } = await createImportedFixture();

    await importFile(shorterFile, "?mode=replace");

    assert.deepEqual(listIds(await listSessions()), listIds(originalSessions.slice(1)));
  });

  for (const query of ["", "?mode=replace&dryRun=true"]) {
    test(`keeps them with the query "${query}"`, async () => {
      const { originalSessions, importFile, listSessions } = await createImportedFixture();

      await requireData(importFile(shorterFile, query));

      assert.deepEqual(listIds(await listSessions()), listIds(originalSessions));
    });
  }
});

describe("the teacher column", () => {
  for (const teacherHeader of ["Profesor/es", "Artistas", "Unknown"]) {
    test(`keeps every teacher under the header ${teacherHeader}`, async () => {
      const { importFile, listSessions } = await createImportedFixture();
      const storedSessions = await listSessions();

      await requireData(importFile(encodeFile(originalRows, HEADER.replace("Profesor", teacherHeader))));

      assert.deepEqual(await listSessions(), storedSessions);
    });
  }

  test("clears the teacher of an empty cell", async () => {
    const { importFile, listSessions } = await createImportedFixture();

    await importFile(encodeFile([originalRows[0].replace("Begoña", "")]));

    assert.equal((await listSessions())[0].teacher, null);
  });

  test("is read from the header that columnMapping names", async () => {
    const { importFile } = await createProgrammeFixture("2027-01-15");
    const query = new URLSearchParams({
      columnMapping: JSON.stringify([{ header: "Quién", column: "teacher" }])
    });

    const { data } = await importFile(
      encodeFile(originalRows, HEADER.replace("Profesor", "Quién")),
      `?${query}`
    );

    assert.equal(data[0].teacher, "Begoña");
  });
});

describe("expectedVersion", () => {
  const correctedFile = encodeFile(correctedRows);
  const concurrentChanges = {
    "a session was added": ({ createSession }) => createSession(),
    "a session was edited": ({ originalSessions: [session] }) =>
      staff.put(`/programme-sessions/${session.id}`, { ...session, teacher: "Carla" }),
    "a session was deleted": ({ originalSessions: [session] }) =>
      staff.delete(`/programme-sessions/${session.id}`),
    "the time zone changed": ({ eventId }) =>
      staff.patch(`/events/${eventId}`, { timeZone: "Atlantic/Canary" })
  };
  for (const [description, applyChange] of Object.entries(concurrentChanges)) {
    test(`stores nothing when ${description} after the preview`, async () => {
      const fixture = await createImportedFixture();
      const { version } = await fixture.previewFile(correctedFile);
      await requireData(applyChange(fixture));
      const storedSessions = await fixture.listSessions();

      const { error } = await fixture.importFile(correctedFile, `?mode=replace&expectedVersion=${version}`);

      assert.equal(error.code, "VERSION_CONFLICT");
      assert.deepEqual(await fixture.listSessions(), storedSessions);
    });
  }

  test("accepts the repeat of an import whose response was lost", async () => {
    const { previewFile, importFile } = await createImportedFixture();
    const query = `?mode=replace&expectedVersion=${(await previewFile(correctedFile)).version}`;
    await requireData(importFile(correctedFile, query));

    const { data } = await importFile(correctedFile, query);

    assert.deepEqual(listChanges(data), Array(6).fill("unchanged"));
  });
});

describe("warnings", () => {
  const nightFile = encodeFile(
    [
      "Viernes 15;17:00 - 18:00;Rueda;Sala A;Begoña",
      ";19:00 a 20:00;Kizomba;Sala B;Iñigo",
      "Sábado 16;23:00–00:30;Gala;Teatro;",
      ";00:30–04:00;Social;Teatro;DJ Melao"
    ],
    "Día;Horario;Taller;Sala;Artistas"
  );

  test("marks only the 00:30 row below a 23:00 row as isAfterMidnight", async () => {
    const { previewFile } = await createProgrammeFixture("2027-01-15");

    const { sessions } = await previewFile(nightFile);

    assert.deepEqual(
      sessions.map((session) => session.isAfterMidnight),
      [false, false, false, true]
    );
  });

  test("stores that row on 17 January with afterMidnight=nextDay", async () => {
    const { importFile, listSessions } = await createProgrammeFixture("2027-01-15");

    await importFile(nightFile, "?afterMidnight=nextDay");

    assert.deepEqual(
      (await listSessions()).map((session) => session.start.slice(0, 16)),
      ["2027-01-15T16:00", "2027-01-15T18:00", "2027-01-16T22:00", "2027-01-16T23:30"]
    );
  });

  test("keeps that row on the next day when the file is imported again", async () => {
    const { importFile } = await createProgrammeFixture("2027-01-15");
    await importFile(nightFile, "?afterMidnight=nextDay");

    const { data } = await importFile(nightFile);

    assert.deepEqual(listChanges(data), Array(4).fill("unchanged"));
  });

  const cases = [
    ["a 23-hour class", "16/01/2027;19:30;18:30", ["LONG_DURATION"]],
    ["a date outside the event", "16/02/2027;18:30;19:30", ["OUTSIDE_EVENT"]],
    ["a party in the event's last night", "18/01/2027;01:00;07:00", []]
  ];
  for (const [description, period, expectedWarnings] of cases) {
    test(`gives ${description} the warnings [${expectedWarnings}]`, async () => {
      const { previewFile } = await createProgrammeFixture("2027-01-15");

      const { sessions } = await previewFile(encodeFile([`${period};Son;Sala A;;`]));

      assert.deepEqual(sessions[0].warnings, expectedWarnings);
    });
  }
});
