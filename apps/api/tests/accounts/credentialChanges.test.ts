import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";

import { UserClient } from "@rueda/dev-api/client/UserClient";
import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";

import { api, createUser, requireData } from "../support/harness.ts";
import { createClientAt, getLatestCode } from "./accountFixtures.ts";

const NEW_PASSWORD = "a new password";
const signedOutClient = createClientAt("192.0.2.1");

function changeEmail(user, fields) {
  return user.put("/me/email", { email: `${randomUUID()}@rueda.test`, password: TEST_PASSWORD, ...fields });
}

function changePassword(user, password = TEST_PASSWORD) {
  return user.put("/me/password", { password, newPassword: NEW_PASSWORD });
}

describe("e-mail address", () => {
  test("moves the sign-in to the new address", async () => {
    const user = await createUser();

    await requireData(changeEmail(user, { email: " Corrected@Rueda.test " }));

    assert.equal((await signedOutClient.signIn({ email: "corrected@rueda.test" })).data.user.id, user.id);
    assert.equal((await signedOutClient.signIn({ email: user.user.email })).status, 401);
  });

  test("requires the password", async () => {
    const { error } = await changeEmail(await createUser(), { password: "wrong" });

    assert.equal(error.code, "PASSWORD_INCORRECT");
  });

  test("refuses the address of another account", async () => {
    const { email } = (await createUser()).user;

    assert.equal((await changeEmail(await createUser(), { email })).error.code, "EMAIL_TAKEN");
  });

  test("accepts a repeated request", async () => {
    const user = await createUser();
    const { email } = await requireData(changeEmail(user));

    assert.equal((await changeEmail(user, { email })).data.email, email);
  });

  test("revokes a reset code that was sent to the previous address", async () => {
    const user = await createUser();
    await requireData(signedOutClient.requestCode({ email: user.user.email }));
    const { email } = await requireData(changeEmail(user));

    const { error } = await signedOutClient.submitCode({ email, code: getLatestCode(user.user.email) });

    assert.equal(error.code, "RESET_CODE_INVALID");
  });
});

describe("password", () => {
  test("replaces the previous password", async () => {
    const user = await createUser();
    const { email } = user.user;

    await requireData(changePassword(user));

    assert.equal((await signedOutClient.signIn({ email, password: NEW_PASSWORD })).status, 200);
    assert.equal((await signedOutClient.signIn({ email })).status, 401);
  });

  test("requires the current password", async () => {
    assert.equal((await changePassword(await createUser(), "wrong")).error.code, "PASSWORD_INCORRECT");
  });

  test("ends only the other sessions", async () => {
    const user = await createUser();
    const otherSession = await UserClient.signIn(api.url, user.user.email);

    await requireData(changePassword(user));

    assert.deepEqual([(await user.get("/me")).status, (await otherSession.get("/me")).status], [200, 401]);
  });
});
