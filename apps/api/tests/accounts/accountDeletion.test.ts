import assert from "node:assert/strict";
import { test } from "node:test";

import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";

import {
  anonymous,
  createBookingFixture,
  createUser,
  database,
  requireData,
  staff
} from "../support/harness.ts";

function deleteAccount(user) {
  return requireData(user.delete("/me", { password: TEST_PASSWORD }));
}

async function listTablesContaining(text) {
  const { rows } = await database.$client.query(
    "select tablename from pg_tables where schemaname = 'public'"
  );
  const tableNames = [];
  for (const { tablename } of rows) {
    const { rowCount } = await database.$client.query(
      `select from ${tablename} as r where r::text ilike $1`,
      [`%${text}%`]
    );
    if (rowCount > 0) tableNames.push(tablename);
  }
  return tableNames;
}

test("requires the account's password", async () => {
  const user = await createUser();

  const response = await user.delete("/me", { password: "incorrect" });

  assert.equal(response.error.code, "PASSWORD_INCORRECT");
});

test("refuses sign-in after deletion", async () => {
  const user = await createUser();
  await deleteAccount(user);

  const response = await anonymous.post("/auth/login", { email: user.user.email, password: TEST_PASSWORD });

  assert.equal(response.error.code, "INVALID_CREDENTIALS");
});

test("refuses the access token after deletion", async () => {
  const user = await createUser();
  await deleteAccount(user);

  const response = await user.get("/me");

  assert.equal(response.status, 401);
});

test("removes the e-mail address, phone number and city from every table", async () => {
  const attendee = await createUser({ phone: "+34699887766", city: "Villaescusa" });
  await createBookingFixture({ attendee, paidCents: 10_000 });

  await deleteAccount(attendee);

  for (const text of [attendee.user.email, "699887766", "Villaescusa"]) {
    assert.deepEqual(await listTablesContaining(text), []);
  }
});

test("retains the name on receipts only", async () => {
  const attendee = await createUser({ name: "Zuleika Etxeberria" });
  await createBookingFixture({ attendee, paidCents: 10_000 });

  await deleteAccount(attendee);

  assert.deepEqual(await listTablesContaining("Etxeberria"), ["receipts"]);
});

test("leaves the event's totals unchanged", async () => {
  const { attendee, event } = await createBookingFixture({ paidCents: 10_000 });
  const expectedDashboard = await requireData(staff.get(`/events/${event.id}/dashboard`));

  await deleteAccount(attendee);

  assert.deepEqual(await requireData(staff.get(`/events/${event.id}/dashboard`)), expectedDashboard);
});

test("frees the e-mail address for a new account", async () => {
  const user = await createUser();
  await deleteAccount(user);

  const newUser = await createUser({ email: user.user.email });

  assert.notEqual(newUser.id, user.id);
});
