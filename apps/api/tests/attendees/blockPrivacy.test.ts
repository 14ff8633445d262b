import assert from "node:assert/strict";
import { test } from "node:test";

import { addProfilePhoto } from "../accounts/accountFixtures.ts";
import { requireData } from "../support/harness.ts";
import { createAttendeesFixture } from "./attendeeFixtures.ts";

async function blockAndList(blocker, user, body) {
  await requireData(blocker.put(`/me/blocks/${user.id}`, body));
  return requireData(blocker.get("/me/blocks"));
}

test("reveals neither the name nor the photo of an unlisted attendee", async () => {
  const { ana, addAttendee } = await createAttendeesFixture();
  const unlistedUser = await addAttendee({ name: "Lucía Oculta" });
  await addProfilePhoto(unlistedUser);

  assert.deepEqual(await blockAndList(ana, unlistedUser), [
    { id: unlistedUser.id, name: "", photoUrl: null }
  ]);
});

test("reveals nothing of a user who is listed only at another event", async () => {
  const [{ ana }, { maria }] = [await createAttendeesFixture(), await createAttendeesFixture()];

  assert.deepEqual(await blockAndList(ana, maria), [{ id: maria.id, name: "", photoUrl: null }]);
});

test("labels an unlisted user with the name that the blocker sent", async () => {
  const { ana, addAttendee } = await createAttendeesFixture();
  const unlistedUser = await addAttendee({ name: "Lucía Oculta" });

  const [{ name }] = await blockAndList(ana, unlistedUser, { name: "Lucía" });

  assert.equal(name, "Lucía");
});
