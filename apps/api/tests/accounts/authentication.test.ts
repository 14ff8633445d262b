import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { hash } from "@node-rs/argon2";
import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";

import {
  advanceClock,
  anonymous,
  createUser,
  database,
  requireData,
  runConcurrently
} from "../support/harness.ts";

function submitSignUp(fields = {}) {
  return anonymous.post("/auth/register", {
    email: `${randomUUID()}@rueda.test`,
    password: TEST_PASSWORD,
    name: "Ana",
    phone: "600111222",
    termsAccepted: true,
    ...fields
  });
}

function refreshSession(refreshToken) {
  return anonymous.post("/auth/refresh", { refreshToken });
}

test("signs in with either case of the registered e-mail address", async () => {
  const { user } = await requireData(submitSignUp({ email: " Ana@Example.com " }));

  for (const email of ["Ana@Example.com", "ana@example.com"]) {
    const response = await anonymous.post("/auth/login", { email, password: TEST_PASSWORD });
    assert.equal(response.data.user.id, user.id);
  }
});

test("refuses a second account for the same e-mail address in another case", async () => {
  await requireData(submitSignUp({ email: "Bea@Example.com" }));

  const response = await submitSignUp({ email: "bea@example.com", password: "another password" });

  assert.equal(response.error.code, "EMAIL_TAKEN");
});

test("creates an unlisted attendee whatever role the request names", async () => {
  const { user } = await requireData(submitSignUp({ role: "staff", listed: true }));

  assert.partialDeepStrictEqual(user, { role: "attendee", listed: false });
});

test("requires termsAccepted", async () => {
  const response = await submitSignUp({ termsAccepted: false });

  assert.equal(response.error.details.issues[0].field, "termsAccepted");
});

test("stores the phone number in E.164", async () => {
  const { user } = await requireData(submitSignUp({ phone: "600 11 12 22" }));

  assert.equal(user.phone, "+34600111222");
});

test("stores the password as an Argon2id hash", async () => {
  const user = await createUser();

  const { rows } = await database.$client.query("select password_hash from users where id = $1", [user.id]);

  assert.match(rows[0].password_hash, /^\$argon2id\$v=19\$m=7168,t=5,p=1\$/);
});

test("accepts a password whose stored hash has other Argon2id settings", async () => {
  const { user } = await requireData(submitSignUp());
  const passwordHash = await hash(TEST_PASSWORD, { memoryCost: 19_456, timeCost: 2 });
  await database.$client.query("update users set password_hash = $1 where id = $2", [passwordHash, user.id]);

  const { status } = await anonymous.post("/auth/login", { email: user.email, password: TEST_PASSWORD });

  assert.equal(status, 200);
});

test("does not store the refresh token itself", async () => {
  const user = await createUser();

  const { rows } = await database.$client.query("select * from auth_sessions where user_id = $1", [user.id]);

  assert.equal(Object.values(rows[0]).includes(user.refreshToken), false);
});

test("rejects a wrong password", async () => {
  const { user } = await createUser();

  const response = await anonymous.post("/auth/login", { email: user.email, password: "incorrect" });

  assert.equal(response.error.code, "INVALID_CREDENTIALS");
});

test("rejects an access token after 15 minutes", async () => {
  const user = await createUser();
  advanceClock({ minutes: 15 });

  const response = await user.fetchResponse("GET", "/me");

  assert.equal(response.status, 401);
});

test("returns the same successor when a refresh is retried", async () => {
  const { refreshToken } = await createUser();

  const [first, retry] = await runConcurrently(2, () => requireData(refreshSession(refreshToken)));

  assert.equal(retry.refreshToken, first.refreshToken);
});

test("rejects a refresh token once its successor has been used", async () => {
  const { refreshToken } = await createUser();
  const successor = await requireData(refreshSession(refreshToken));
  await requireData(refreshSession(successor.refreshToken));

  const response = await refreshSession(refreshToken);

  assert.equal(response.status, 401);
});

test("rejects a refresh token that was unused for a year", async () => {
  const { refreshToken } = await createUser();
  advanceClock({ days: 366 });

  const response = await refreshSession(refreshToken);

  assert.equal(response.status, 401);
});

test("rejects the access token after sign-out", async () => {
  const user = await createUser();
  await anonymous.post("/auth/logout", { refreshToken: user.refreshToken });

  const response = await user.get("/me");

  assert.equal(response.status, 401);
});
