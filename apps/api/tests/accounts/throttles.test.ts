import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";

import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";
import { range } from "es-toolkit";

import { verifyPassword } from "../../src/modules/accounts/infrastructure/passwords.ts";
import {
  advanceClock,
  anonymous,
  createUser,
  fakes,
  requireData,
  runConcurrently
} from "../support/harness.ts";
import { createClientAt, getLatestCode } from "./accountFixtures.ts";

const owner = createClientAt("192.0.2.1");
const strangers = range(3).map((index) => createClientAt(`198.51.100.${index}`));
const [stranger] = strangers;

async function createAccount() {
  const { email } = (await createUser()).user;
  const { deviceToken } = await requireData(owner.signIn({ email }));
  return { email, deviceToken };
}

function guessPasswords(client, email) {
  return runConcurrently(10, () => client.signIn({ email, password: "wrong" }));
}

async function guessCodes(client, email, codeCount = 1) {
  for (let index = 0; index < codeCount; index++) {
    await client.requestCode({ email });
    await runConcurrently(5, () => client.submitCode({ email, code: "xxxxxx" }));
  }
}

async function resetPassword(client, fields) {
  await requireData(client.requestCode(fields));
  return client.submitCode({ ...fields, code: getLatestCode(fields.email) });
}

describe("passwords", () => {
  test("refuses another client's eleventh attempt and reports the remaining time", async () => {
    const { email } = await createAccount();
    await guessPasswords(stranger, email);
    advanceClock({ minutes: 5 });

    const { error } = await stranger.signIn({ email });

    assert.partialDeepStrictEqual(error, { code: "RATE_LIMITED", details: { retryAfterMinutes: 10 } });
  });

  test("signs the owner in from another address, however often another client tries", async () => {
    const { email } = await createAccount();
    await runConcurrently(4, () => guessPasswords(stranger, email));

    assert.equal((await owner.signIn({ email })).status, 200);
  });

  test("counts one IPv6 subnet as one client", async () => {
    const { email } = await createAccount();
    await guessPasswords(createClientAt("2001:db8::1"), email);

    assert.equal((await createClientAt("2001:db8::2").signIn({ email })).status, 429);
  });

  test("admits only a known device after 30 guesses from several addresses", async () => {
    const { email, deviceToken } = await createAccount();
    await Promise.all(strangers.map((client) => guessPasswords(client, email)));

    assert.equal((await owner.signIn({ email })).status, 429);
    assert.equal((await stranger.signIn({ email, deviceToken })).status, 200);
  });

  test("ignores the deviceToken of another account", async () => {
    const [{ email }, { deviceToken }] = [await createAccount(), await createAccount()];
    await guessPasswords(stranger, email);

    assert.equal((await stranger.signIn({ email, deviceToken })).status, 429);
  });

  test("throttles a known device too", async () => {
    const account = await createAccount();
    await runConcurrently(10, () => owner.signIn({ ...account, password: "wrong" }));

    assert.equal((await owner.signIn(account)).status, 429);
  });

  for (const route of [
    "POST /auth/register",
    "PUT /me/email",
    "PUT /me/password",
    "DELETE /me",
    "POST /delete-account"
  ]) {
    test(`shares the sign-in throttle with ${route}`, async () => {
      const client = await createUser();
      const fields = { ...client.user, termsAccepted: true, newPassword: TEST_PASSWORD, isConfirmed: "on" };
      const sendPassword = (password) => client.fetchResponse(...route.split(" "), { ...fields, password });
      await runConcurrently(10, () => sendPassword("a wrong password"));

      const signIn = await anonymous.post("/auth/login", {
        email: client.user.email,
        password: TEST_PASSWORD
      });

      assert.deepEqual([signIn.status, (await sendPassword(TEST_PASSWORD)).status], [429, 429]);
    });
  }

  test("refuses a hash with SERVER_BUSY when the queue is full", async () => {
    // A malformed hash occupies the queue without costing CPU time.
    const results = await Promise.allSettled(range(250).map(() => verifyPassword("malformed", "password")));

    assert.equal(results.at(-1).reason.code, "SERVER_BUSY");
  });
});

describe("reset codes", () => {
  test("accepts the owner's code after another client's five wrong ones", async () => {
    const { email } = await createAccount();
    await guessCodes(stranger, email);

    assert.equal((await owner.submitCode({ email, code: getLatestCode(email) })).status, 200);
  });

  test("lets the owner reset from the address that sent 10 wrong passwords and 5 wrong codes", async () => {
    const { email } = await createAccount();
    await guessPasswords(stranger, email);
    await guessCodes(stranger, email);

    assert.equal((await resetPassword(stranger, { email })).status, 200);
  });

  test("sends no code to a client that cannot submit it", async () => {
    const { email } = await createAccount();
    await guessCodes(stranger, email, 3);
    const expectedEmailCount = fakes.mailer.emails.length;

    const { error } = await stranger.requestCode({ email });

    assert.partialDeepStrictEqual(error.details, { reason: "dailyResetCode", retryAfterHours: 24 });
    assert.equal(fakes.mailer.emails.length, expectedEmailCount);
  });

  test("admits only a known device after 45 guesses from several addresses", async () => {
    const { email, deviceToken } = await createAccount();
    for (const client of strangers) await guessCodes(client, email, 3);

    assert.equal((await owner.submitCode({ email, code: getLatestCode(email) })).status, 429);
    assert.equal((await resetPassword(owner, { email, deviceToken })).status, 200);
  });
});

describe("repeated sign-up", () => {
  async function createSignUp() {
    const request = {
      email: `${randomUUID()}@rueda.test`,
      password: TEST_PASSWORD,
      name: "Ana",
      phone: "600 111 222",
      termsAccepted: true
    };
    return { request, ...(await requireData(anonymous.post("/auth/register", request))) };
  }

  test("signs in to the account that the first request created", async () => {
    const { request, user } = await createSignUp();

    assert.equal((await anonymous.post("/auth/register", request)).data.user.id, user.id);
  });

  for (const changes of [{ password: "another password" }, { name: "Bea" }, { phone: "600 999 888" }]) {
    test(`answers EMAIL_TAKEN for another ${Object.keys(changes)}`, async () => {
      const { request } = await createSignUp();

      assert.equal(
        (await anonymous.post("/auth/register", { ...request, ...changes })).error.code,
        "EMAIL_TAKEN"
      );
    });
  }
});
