import assert from "node:assert/strict";
import { test } from "node:test";

import { createEmptyDatabase } from "../support/createEmptyDatabase.ts";
import { anonymous, api, createUser } from "../support/harness.ts";
import { runEntryPoint } from "../support/productionProcess.ts";

const password = "señal de rueda 42";

function runCreateStaff({ email, stdin = password, databaseUrl = api.databaseUrl, extraArguments = [] }) {
  return runEntryPoint("commands/createStaff.ts", {
    environment: { DATABASE_URL: databaseUrl },
    commandArguments: [
      "--email",
      email,
      "--name",
      "Lucía Vega",
      "--phone",
      "600 11 12 22",
      ...extraArguments
    ],
    stdin
  });
}

test("creates a staff account whose password is the first line of stdin", async () => {
  await runCreateStaff({ email: "Lucia@Rueda.test", stdin: `${password}\r\n` });

  const response = await anonymous.post("/auth/login", { email: "lucia@rueda.test", password });

  assert.equal(response.data.user.role, "staff");
});

test("migrates an empty database first", async (testContext) => {
  const databaseUrl = await createEmptyDatabase(testContext);

  const result = await runCreateStaff({ email: "first@rueda.test", databaseUrl });

  assert.deepEqual(result, {
    exitCode: 0,
    stdout: "Created the staff account first@rueda.test\n",
    stderr: ""
  });
});

test("refuses an e-mail address that has an account", async () => {
  const { email } = (await createUser()).user;

  const result = await runCreateStaff({ email });

  assert.deepEqual(result, { exitCode: 1, stdout: "", stderr: `email ${email} already has an account\n` });
});

test("refuses an empty password", async () => {
  const { exitCode, stderr } = await runCreateStaff({ email: "empty@rueda.test", stdin: "" });

  assert.equal(exitCode, 1);
  assert.match(stderr, /^password: .*8/);
});

test("prints the usage for a password argument", async () => {
  const { exitCode, stderr } = await runCreateStaff({
    email: "argument@rueda.test",
    extraArguments: ["--password", password]
  });

  assert.equal(exitCode, 1);
  assert.match(stderr, /The password is read from stdin/);
});
