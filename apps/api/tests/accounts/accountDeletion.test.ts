import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";

import {
  anonymous,
  createBookingFixture,
  createUser,
  requireData,
  runJob,
  staff
} from "../support/harness.ts";
import { deleteAccount, listTablesContaining } from "./accountFixtures.ts";

/** Deletes the account of an attendee who has paid €100 and changed name, then cancels and refunds the booking. */
async function deleteAndSettle(attendee) {
  const { booking } = await createBookingFixture({ attendee, paidCents: 10_000 });
  await requireData(attendee.patch("/me", { name: `${attendee.user.name} Ruiz` }));
  await deleteAccount(attendee);
  await requireData(staff.post(`/bookings/${booking.id}/cancellation-approval`));
  await requireData(staff.post(`/bookings/${booking.id}/refunds`, { id: randomUUID(), amountCents: 10_000 }));
  await runJob("complete-account-deletions");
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

test("removes the e-mail address, phone number and city from every table after the settlement", async () => {
  const attendee = await createUser({ phone: "+34699887766", city: "Villaescusa" });

  await deleteAndSettle(attendee);

  for (const text of [attendee.user.email, "699887766", "Villaescusa"]) {
    assert.deepEqual(await listTablesContaining(text), []);
  }
});

test("retains the name on receipts only after the settlement", async () => {
  const attendee = await createUser({ name: "Zuleika Etxeberria" });

  await deleteAndSettle(attendee);

  assert.deepEqual(await listTablesContaining("Etxeberria"), ["receipts"]);
});

test("leaves the event's totals unchanged", async () => {
  const { attendee, event } = await createBookingFixture({ paidCents: 10_000 });
  const expectedDashboard = await requireData(staff.get(`/events/${event.id}/dashboard`));

  await deleteAccount(attendee);

  assert.deepEqual(await requireData(staff.get(`/events/${event.id}/dashboard`)), {
    ...expectedDashboard,
    cancellationRequestCount: 1
  });
});

test("frees the e-mail address for a new account", async () => {
  const user = await createUser();
  await deleteAccount(user);

  const newUser = await createUser({ email: user.user.email });

  assert.notEqual(newUser.id, user.id);
});
