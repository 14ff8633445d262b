import assert from "node:assert/strict";
import { test } from "node:test";

import { requireData } from "../support/harness.ts";
import { createAttendeesFixture } from "./attendeeFixtures.ts";

async function createRequestFixture() {
  const fixture = await createAttendeesFixture();
  const { id } = await requireData(fixture.sendRequest(fixture.ana, fixture.maria));
  const connectionPath = `/connections/${id}`;
  return {
    ...fixture,
    answerRequest: (state) => fixture.maria.patch(connectionPath, { state, expectedState: "requested" }),
    withdrawRequest: () => fixture.ana.delete(`${connectionPath}?expectedState=requested`)
  };
}

test("withdraws a request that is still unanswered", async () => {
  const { maria, withdrawRequest, listConnections } = await createRequestFixture();

  await requireData(withdrawRequest());

  assert.deepEqual(await listConnections(maria), []);
});

test("keeps the connection when its request is withdrawn after the acceptance", async () => {
  const { maria, answerRequest, withdrawRequest, listConnections } = await createRequestFixture();
  await requireData(answerRequest("accepted"));

  const response = await withdrawRequest();

  assert.partialDeepStrictEqual(response, { status: 409, error: { code: "CONNECTION_ALREADY_ANSWERED" } });
  assert.partialDeepStrictEqual(await listConnections(maria), [{ state: "accepted" }]);
});

test("refuses to decline a request that another device has accepted", async () => {
  const { answerRequest } = await createRequestFixture();
  await requireData(answerRequest("accepted"));

  assert.equal((await answerRequest("declined")).error.code, "CONNECTION_ALREADY_ANSWERED");
});

test("accepts a repeated answer", async () => {
  const { answerRequest } = await createRequestFixture();
  await requireData(answerRequest("accepted"));

  assert.equal((await answerRequest("accepted")).status, 200);
});
