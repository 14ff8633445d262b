import assert from "node:assert/strict";
import { test } from "node:test";

import { advanceClock, anonymous, createUser, fakes, requireData } from "../support/harness.ts";

const NEW_PASSWORD = "a new password";

async function createResetFixture(profile) {
  const client = await createUser(profile);
  const { email } = client.user;
  await requireData(anonymous.post("/auth/password-reset/request", { email }));
  const message = fakes.mailer.emails.find(({ to }) => to === email);
  return { client, email, message, code: message.text.match(/\d{6}/)[0] };
}

function confirmReset({ email, code }) {
  return anonymous.post("/auth/password-reset/confirmation", { email, code, password: NEW_PASSWORD });
}

test("signs in with the password set through the e-mailed code", async () => {
  const reset = await createResetFixture();
  await confirmReset(reset);

  const response = await anonymous.post("/auth/login", { email: reset.email, password: NEW_PASSWORD });

  assert.equal(response.data.user.id, reset.client.id);
});

test("writes the e-mail in the user's language", async () => {
  const { message } = await createResetFixture({ language: "de" });

  assert.equal(message.subject, "Dein Rueda-Code");
});

test("accepts a code typed with a space", async () => {
  const { email, code } = await createResetFixture();

  const response = await confirmReset({ email, code: `${code.slice(0, 3)} ${code.slice(3)}` });

  assert.equal(response.status, 200);
});

test("ends the existing sessions", async () => {
  const reset = await createResetFixture();
  await confirmReset(reset);

  const response = await reset.client.get("/me");

  assert.equal(response.status, 401);
});

test("rejects a code that was already used", async () => {
  const reset = await createResetFixture();
  await confirmReset(reset);

  const response = await confirmReset(reset);

  assert.equal(response.error.code, "RESET_CODE_INVALID");
});

test("rejects a code after 15 minutes", async () => {
  const reset = await createResetFixture();
  advanceClock({ minutes: 15 });

  const response = await confirmReset(reset);

  assert.equal(response.error.code, "RESET_CODE_INVALID");
});

test("answers 200 without sending for an unknown e-mail address", async () => {
  const emailCount = fakes.mailer.emails.length;

  const response = await anonymous.post("/auth/password-reset/request", { email: "unknown@rueda.test" });

  assert.equal(response.status, 200);
  assert.equal(fakes.mailer.emails.length, emailCount);
});
