import assert from "node:assert/strict";
import { test } from "node:test";

import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";

import { listFavourites } from "../../src/modules/programme/infrastructure/favouriteRepository.ts";
import { createConfirmedAttendee, database, requireData, staff } from "../support/harness.ts";
import { createProgrammeFixture, SON_WORKSHOP_ROW } from "./programmeFixtures.ts";

const PARTY_ROW = "Party,03/04/2027,23:00,04:00,Terraza,,";

function changeFavourite(user, session, isFavourite) {
  return requireData(user.patch("/me/favourites", { changes: [{ sessionId: session.id, isFavourite }] }));
}

/** Two sessions, and an attendee whose only favourite is `workshop`. */
async function createFavouriteFixture() {
  const fixture = await createProgrammeFixture();
  const { attendee } = await createConfirmedAttendee(fixture.eventFixture);
  const [workshop, party] = await requireData(fixture.importRows([SON_WORKSHOP_ROW, PARTY_ROW]));
  await changeFavourite(attendee, workshop, true);
  return {
    ...fixture,
    attendee,
    workshop,
    party,
    favourite: { eventId: fixture.eventId, sessionId: workshop.id }
  };
}

test("lists a favourite once after a repeated change", async () => {
  const { attendee, workshop, favourite } = await createFavouriteFixture();

  await changeFavourite(attendee, workshop, true);

  assert.deepEqual(await requireData(attendee.get("/me/favourites")), [favourite]);
});

test("removes a favourite", async () => {
  const { attendee, workshop } = await createFavouriteFixture();

  assert.deepEqual(await changeFavourite(attendee, workshop, false), []);
});

test("keeps the favourites of different users apart", async () => {
  const { attendee, workshop, party, favourite } = await createFavouriteFixture();

  await changeFavourite(staff, workshop, false);
  await changeFavourite(staff, party, true);

  assert.deepEqual(await requireData(attendee.get("/me/favourites")), [favourite]);
});

test("ignores a queued change of a deleted session", async () => {
  const { attendee, party, favourite } = await createFavouriteFixture();
  await requireData(staff.delete(`/programme-sessions/${party.id}`));

  assert.deepEqual(await changeFavourite(attendee, party, true), [favourite]);
});

const revisedRows = {
  renames: SON_WORKSHOP_ROW.replace("Son básico", "Son montuno"),
  moves: SON_WORKSHOP_ROW.replace("03/04", "04/04")
};
for (const [description, row] of Object.entries(revisedRows)) {
  test(`keeps a favourite when an import ${description} its session`, async () => {
    const { attendee, favourite, importRows } = await createFavouriteFixture();

    await requireData(importRows([row], "?mode=replace"));

    assert.deepEqual(await requireData(attendee.get("/me/favourites")), [favourite]);
  });
}

test("removes a favourite when an import deletes its session", async () => {
  const { attendee, importRows } = await createFavouriteFixture();

  await requireData(importRows([PARTY_ROW], "?mode=replace"));

  assert.deepEqual(await requireData(attendee.get("/me/favourites")), []);
});

test("erases the favourites of a deleted account", async () => {
  const { attendee } = await createFavouriteFixture();

  await requireData(attendee.delete("/me", { password: TEST_PASSWORD }));

  assert.deepEqual(await listFavourites(database, attendee.id), []);
});
