import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { getSearchWords, listIndexWords } from "@rueda/shared/rules/nameSearch";

import { MIGRATIONS_DIRECTORY } from "../../src/database/migrateDatabase.ts";
import {
  createConfirmedAttendee,
  createEventFixture,
  createUser,
  database,
  requireData,
  staff
} from "../support/harness.ts";

const NAME = "Seán O’Brien-Müller";
const PHONE = "+33612345678";

const eventFixture = await createEventFixture();
const eventPath = `/events/${eventFixture.event.id}`;
const { attendee: otherAttendee } = await createConfirmedAttendee(eventFixture, { listed: true });
const { booking } = await createConfirmedAttendee(eventFixture, { name: NAME, phone: PHONE, listed: true });
const bookingNumber = booking.reference.replace(/^B-0*/, "");

async function searchNames(client, listPath, query) {
  const items = await requireData(client.get(`${listPath}?${new URLSearchParams({ query })}`));
  return items.map(({ name }) => name);
}

const nameQueries = ["obrien", "o'brien", "brien", "mueller", "muller", "Müller sean"];
const phoneQueries = ["06 12 34 56 78", "+33 612"];

for (const [listName, listPath, queries] of [
  ["attendees", `${eventPath}/attendees`, nameQueries],
  ["users", "/users", [...nameQueries, ...phoneQueries]],
  ["bookings", `${eventPath}/bookings`, [...nameQueries, ...phoneQueries, bookingNumber]],
  ["room guests", `${eventPath}/room-guests`, [...nameQueries, ...phoneQueries, bookingNumber]]
]) {
  for (const query of queries) {
    test(`finds one of the ${listName} by "${query}"`, async () => {
      assert.deepEqual(await searchNames(staff, listPath, query), [NAME]);
    });
  }
}

test("does not search by phone number for a collaborator", async () => {
  assert.deepEqual(await searchNames(eventFixture.collaborator, `${eventPath}/bookings`, PHONE), []);
});

test("does not search by phone number for an attendee", async () => {
  assert.deepEqual(await searchNames(otherAttendee, `${eventPath}/attendees`, PHONE), []);
});

test("includes phone numbers in the guest list of staff, but not of door crew", async () => {
  const doorCrew = await createUser();
  await requireData(staff.put(`${eventPath}/crew/door/${doorCrew.id}`));

  const [staffGuest] = await requireData(staff.get(`${eventPath}/guests`));
  const [crewGuest] = await requireData(doorCrew.get(`${eventPath}/guests`));

  assert.deepEqual([staffGuest.phone, crewGuest.phone], [PHONE, undefined]);
});

for (const name of [NAME, "JÖRG Weiß", "Łukasz D'Søren", "Marcel·lí Åberg", "Zoë Mu\u0308ller"]) {
  test(`migrates the first release's index words of ${name}`, async () => {
    const { id } = await createUser({ name });
    const pool = database.$client;
    await pool.query("update users set search_vector = $2 where id = $1", [
      id,
      getSearchWords(name).join(" ")
    ]);
    const statement = readFileSync(path.join(MIGRATIONS_DIRECTORY, "0001_version_2.sql"), "utf8")
      .split("--> statement-breakpoint")
      .find((candidate) => candidate.includes("search_vector"));

    await pool.query(statement);

    const { rows } = await pool.query(
      "select tsvector_to_array(search_vector) as words from users where id = $1",
      [id]
    );
    assert.deepEqual(rows[0].words.toSorted(), listIndexWords(name).toSorted());
  });
}
