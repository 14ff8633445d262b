import assert from "node:assert/strict";
import { test } from "node:test";

import { ApiClient } from "@rueda/dev-api/client/ApiClient";

import { anonymous, api, createEventFixture, createUser, requireData, staff } from "../support/harness.ts";

const { event, collaborator } = await createEventFixture({
  roomOptions: [
    { type: "single", priceCents: 30_000, capacity: 10 },
    { type: "pass", name: "Party pass", priceCents: 4_500, capacity: 10 },
    { type: "pass", name: "Artists", priceCents: 0, capacity: 10, saleStatus: "staff_only" }
  ]
});
const { event: draft } = await createEventFixture({ status: "draft" });

function createSession(title) {
  const period = { start: `${event.startDate}T10:00:00Z`, end: `${event.startDate}T11:00:00Z` };
  return requireData(staff.post(`/events/${event.id}/programme`, { title, room: "Hall", ...period }));
}

test("lists the events on sale, and no draft", async () => {
  const events = await requireData(anonymous.get("/events"));

  assert.deepEqual(
    events.map(({ id }) => id),
    [event.id]
  );
});

test("lists each event with its cheapest option on sale", async () => {
  const [{ cheapestOption }] = await requireData(anonymous.get("/events"));

  assert.equal(cheapestOption.name, "Party pass");
});

test("refuses scope all", async () => {
  assert.equal((await anonymous.get("/events?scope=all")).status, 401);
});

test("answers 404 for a draft", async () => {
  assert.equal((await anonymous.get(`/events/${draft.id}`)).status, 404);
});

test("omits only the collaborators from what a dancer receives", async () => {
  const dancerView = await requireData((await createUser()).get(`/events/${event.id}`));

  const signedOutView = await requireData(anonymous.get(`/events/${event.id}`));

  assert.equal(dancerView.collaborators[0].id, collaborator.id);
  assert.deepEqual(signedOutView, { ...dancerView, collaborators: [] });
});

test("refuses an invalid token instead of ignoring it", async () => {
  assert.equal((await new ApiClient(api.url, "invalid").get(`/events/${event.id}`)).status, 401);
});

test("returns a published programme", async () => {
  const session = await createSession("Son");

  assert.deepEqual(await requireData(anonymous.get(`/events/${event.id}/programme`)), [session]);
});

test("reports a programme change to a user without a booking", async () => {
  const user = await createUser();
  const { cursor } = await requireData(user.get("/me/changes"));

  await createSession("Rumba");

  const { tags } = await requireData(user.get(`/me/changes?${new URLSearchParams({ cursor })}`));
  assert.ok(tags.includes("Programme"), `tags are ${tags}`);
});
