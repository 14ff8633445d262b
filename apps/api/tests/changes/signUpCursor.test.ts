import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { UserClient } from "@rueda/dev-api/client/UserClient";

import { anonymous, api, requireData } from "../support/harness.ts";
import { readChanges } from "./changeFixtures.ts";

async function signUp(email = `${randomUUID()}@rueda.test`) {
  const account = { email, password: "salsa-on-two", name: "Ana García", phone: "+34600111222" };
  const result = await requireData(anonymous.post("/auth/register", { ...account, termsAccepted: true }));
  return { user: new UserClient(api.url, result), changes: result.changes };
}

test("a sign-up reports the same emptyTags as the first request for the changes", async () => {
  const { user, changes } = await signUp();

  assert.deepEqual(changes.emptyTags, (await readChanges(user)).emptyTags);
});

test("the cursor of a sign-up reports nothing until something changes", async () => {
  const { user, changes } = await signUp();

  assert.deepEqual((await readChanges(user, changes.cursor)).tags, []);
});

test("the cursor of a sign-up reports a later change", async () => {
  const { user, changes } = await signUp();

  await requireData(user.patch("/me", { language: "es" }));

  assert.deepEqual((await readChanges(user, changes.cursor)).tags, ["Profile", "User"]);
});

test("a repeated sign-up has no cursor, because the account may have records by then", async () => {
  const email = `${randomUUID()}@rueda.test`;
  await signUp(email);

  assert.equal((await signUp(email)).changes, undefined);
});
