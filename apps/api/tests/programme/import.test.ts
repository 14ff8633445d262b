import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from "@rueda/shared/limits";
import { readSheet } from "read-excel-file/node";

import {
  createConfirmedAttendee,
  createUser,
  getEvent,
  requireData,
  runConcurrently,
  staff
} from "../support/harness.ts";
import { createProgrammeFixture, CSV_HEADER, SON_WORKSHOP_ROW, sonWorkshop } from "./programmeFixtures.ts";

const PARTY_ROW = "Party,03/04/2027,23:00,04:00,Terraza,,";

function buildRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => `Class ${index},03/04/2027,10:00,11:00,Salón,,`);
}

describe("importing", () => {
  test("stores the sessions of the file", async () => {
    const { importRows, listSessions } = await createProgrammeFixture();

    await importRows([SON_WORKSHOP_ROW, PARTY_ROW]);

    assert.partialDeepStrictEqual(await listSessions(), [sonWorkshop, { title: "Party" }]);
  });

  test("sets programmeEndsAt", async () => {
    const { eventId, importRows } = await createProgrammeFixture();

    await importRows([PARTY_ROW]);

    assert.equal((await getEvent(eventId)).programmeEndsAt, "2027-04-04T02:00:00.000Z");
  });

  test("returns the sessions and stores nothing with dryRun", async () => {
    const { importRows, listSessions } = await createProgrammeFixture();

    const { data } = await importRows([SON_WORKSHOP_ROW], "?dryRun=true");

    assert.partialDeepStrictEqual(data, [{ ...sonWorkshop, change: "added" }]);
    assert.deepEqual(await listSessions(), []);
  });

  test("stores nothing when one row is invalid", async () => {
    const { importRows, listSessions } = await createProgrammeFixture();

    const { error } = await importRows([SON_WORKSHOP_ROW, "Party,31/04/2027,23:00,04:00,Terraza,,"]);

    assert.equal(error.message, 'row 3 date DATE_INVALID "31/04/2027"');
    assert.deepEqual(await listSessions(), []);
  });

  test("refuses an attendee", async () => {
    const { eventFixture, programmePath } = await createProgrammeFixture();
    const { attendee } = await createConfirmedAttendee(eventFixture);

    const { error } = await attendee.uploadFile(`${programmePath}/import`, CSV_HEADER, "programme.csv");

    assert.equal(error.code, "FORBIDDEN");
  });
});

describe("importing again", () => {
  test("changes nothing for the same file", async () => {
    const { importRows, listSessions } = await createProgrammeFixture();
    await importRows([SON_WORKSHOP_ROW, PARTY_ROW]);
    const storedSessions = await listSessions();

    const { data } = await importRows([SON_WORKSHOP_ROW, PARTY_ROW]);

    assert.deepEqual(
      data.map((session) => session.change),
      ["unchanged", "unchanged"]
    );
    assert.deepEqual(await listSessions(), storedSessions);
  });

  test("creates no duplicates for concurrent imports", async () => {
    const { importRows, listSessions } = await createProgrammeFixture();

    await runConcurrently(4, () => importRows([SON_WORKSHOP_ROW]));

    assert.equal((await listSessions()).length, 1);
  });

  test("updates a corrected teacher and spelling under the same id", async () => {
    const { importRows, listSessions } = await createProgrammeFixture();
    const [{ id, eventId }] = await requireData(
      importRows(["SON BASICO,03/04/2027,18:30,19:30,salon,Osmel,"])
    );

    await importRows([SON_WORKSHOP_ROW]);

    assert.deepEqual(await listSessions(), [{ ...sonWorkshop, id, eventId, version: 2 }]);
  });

  test("moves a session within its day when the file is a revision", async () => {
    const { importRows } = await createProgrammeFixture();
    const [, party] = await requireData(importRows([SON_WORKSHOP_ROW, PARTY_ROW]));

    const { data } = await importRows([SON_WORKSHOP_ROW, "Party,03/04/2027,22:00,04:00,Pool,,"]);

    assert.partialDeepStrictEqual(data[1], {
      id: party.id,
      room: "Pool",
      change: "updated",
      previous: { room: "Terraza" }
    });
  });

  test("adds no session when the same file is imported after a timeZone correction", async () => {
    const { eventId, importRows, listSessions } = await createProgrammeFixture();
    await importRows([SON_WORKSHOP_ROW, PARTY_ROW]);
    await requireData(staff.patch(`/events/${eventId}`, { timeZone: "Atlantic/Canary" }));

    await importRows([SON_WORKSHOP_ROW, PARTY_ROW]);

    assert.equal((await listSessions()).length, 2);
  });

  test("keeps a stored session of the same title when the file is an addition", async () => {
    const { importRows, listSessions } = await createProgrammeFixture();
    await importRows([PARTY_ROW]);

    await importRows(["Party,03/04/2027,14:00,16:00,Pool,,"]);

    assert.deepEqual(
      (await listSessions()).map((session) => session.room),
      ["Pool", "Terraza"]
    );
  });
});

describe("limits", () => {
  test("accepts MAX_IMPORT_ROWS rows", async () => {
    const { importRows, listSessions } = await createProgrammeFixture();

    await requireData(importRows(buildRows(MAX_IMPORT_ROWS)));

    assert.equal((await listSessions()).length, MAX_IMPORT_ROWS);
  });

  test("rejects one row more", async () => {
    const { importRows } = await createProgrammeFixture();

    const { error } = await importRows(buildRows(MAX_IMPORT_ROWS + 1));

    assert.equal(error.message, "file exceeds the limit of 5000 rows");
  });

  test("rejects a file above MAX_IMPORT_BYTES", async () => {
    const { importFile } = await createProgrammeFixture();

    const { error } = await importFile("x".repeat(MAX_IMPORT_BYTES + 1));

    assert.equal(error.message, "file exceeds the limit of 2 MB");
  });
});

describe("template", () => {
  async function downloadTemplate(client, programmePath) {
    const response = await client.fetchResponse("GET", `${programmePath}/template.xlsx`);
    return Buffer.from(await response.arrayBuffer());
  }

  test("imports as one example session on the event's first day", async () => {
    const { programmePath, importFile } = await createProgrammeFixture();

    const { data } = await importFile(await downloadTemplate(staff, programmePath));

    assert.deepEqual(
      data.map((session) => session.start),
      ["2027-04-02T16:30:00.000Z"]
    );
  });

  test("holds the stored sessions, with a formula-like title as text", async () => {
    const { programmePath, importFile, importRows } = await createProgrammeFixture();
    await importRows([PARTY_ROW, "=1+1,04/04/2027,01:30,02:30,Salón,,"]);

    const { data } = await importFile(await downloadTemplate(staff, programmePath));

    assert.deepEqual(
      data.map((session) => session.change),
      ["unchanged", "unchanged"]
    );
  });

  test("has Spanish headers for a Spanish-speaking user", async () => {
    const { programmePath } = await createProgrammeFixture();
    const spanishStaff = await createUser({ role: "staff", language: "es" });

    const [header] = await readSheet(await downloadTemplate(spanishStaff, programmePath));

    assert.deepEqual(header, ["Título", "Fecha", "Inicio", "Fin", "Sala", "Profesor", "Nivel"]);
  });
});
