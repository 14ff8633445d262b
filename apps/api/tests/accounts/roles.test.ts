import assert from "node:assert/strict";
import { test } from "node:test";

import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";

import { createUser, requireData, staff } from "../support/harness.ts";

test("refuses to demote the last staff account", async () => {
  const response = await staff.put(`/users/${staff.id}/role`, { role: "attendee" });

  assert.equal(response.error.code, "LAST_STAFF_ACCOUNT");
});

test("refuses to delete the last staff account", async () => {
  const response = await staff.delete("/me", { password: TEST_PASSWORD });

  assert.equal(response.error.code, "LAST_STAFF_ACCOUNT");
});

test("applies a demotion to the user's next request", async () => {
  const otherStaff = await createUser({ role: "staff" });
  await requireData(otherStaff.get("/users"));
  await staff.put(`/users/${otherStaff.id}/role`, { role: "attendee" });

  const response = await otherStaff.get("/users");

  assert.equal(response.status, 403);
});

test("finds a user by the start of a name without its accents", async () => {
  const user = await createUser({ name: "Łukasz Żółć" });

  const { data } = await staff.get("/users?query=zol luk");

  assert.deepEqual(data, [user.user]);
});

test("finds a user by e-mail address", async () => {
  const user = await createUser();

  const { data } = await staff.get(`/users?query=${user.user.email.toUpperCase()}`);

  assert.deepEqual(data, [user.user]);
});

test("finds a renamed user by the new name", async () => {
  const user = await createUser();
  const renamedUser = await requireData(user.patch("/me", { name: "Xiomara Quintero" }));

  const { data } = await staff.get("/users?query=xiomara");

  assert.deepEqual(data, [renamedUser]);
});

test("refuses a role change whose expectedRole is stale", async () => {
  const user = await createUser({ role: "collaborator" });

  const response = await staff.put(`/users/${user.id}/role`, { role: "staff", expectedRole: "attendee" });

  assert.equal(response.error.code, "VERSION_CONFLICT");
});
