import assert from "node:assert/strict";
import { test } from "node:test";

import { bookAttendee } from "../bookings/salesFixtures.ts";
import { listMissingAnswerIds, transferBooking } from "../questions/questionFixtures.ts";
import { readXlsxExport } from "../reports/exportFiles.ts";
import { createBookingFixture, createUser, requireData, runConcurrently, staff } from "../support/harness.ts";
import { bookRoles, createBalancedEvent, createLeaderSurplus, createWaitingUser } from "./roleFixtures.ts";

function setRole(client, booking, danceRole) {
  return client.put(`/bookings/${booking.id}/dance-role`, { danceRole });
}

test("refuses a booking whose companion has no role", async () => {
  const { roomOption } = await createBalancedEvent({ maxRoleImbalance: null });

  assert.equal((await bookRoles(roomOption, "leader", undefined)).error.code, "DANCE_ROLE_REQUIRED");
});

test("stores no role when the event does not ask for it", async () => {
  const { booking } = await createLeaderSurplus({ asksDanceRole: false });

  assert.equal(booking.danceRole, null);
});

for (const roles of [["leader"], ["both", "leader"], ["leader", "follower", "leader"]]) {
  test(`refuses ${roles.join(" + ")} at the maximum surplus of leaders`, async () => {
    const { pass } = await createLeaderSurplus();

    assert.partialDeepStrictEqual((await bookRoles(pass, ...roles)).error, {
      code: "DANCE_ROLE_FULL",
      details: { reason: "leader" }
    });
  });
}

for (const roles of [["follower"], ["both"], ["leader", "follower"]]) {
  test(`accepts ${roles.join(" + ")} above the maximum surplus of leaders`, async () => {
    const { pass } = await createLeaderSurplus();
    await requireData(bookAttendee(staff, pass, { danceRole: "leader" }));

    assert.equal((await bookRoles(pass, ...roles)).status, 200);
  });
}

test("counts the role of a booking that staff made", async () => {
  const { roomOption } = await createBalancedEvent();
  await requireData(bookAttendee(staff, roomOption, { danceRole: "follower" }));

  assert.equal((await bookRoles(roomOption, "follower")).error.code, "DANCE_ROLE_FULL");
});

test("accepts exactly maxRoleImbalance of 16 concurrent leaders across two options", async () => {
  const { event } = await createBalancedEvent({ maxRoleImbalance: 3 });
  const users = await runConcurrently(16, () => createUser());

  const responses = await runConcurrently(16, (index) =>
    users[index].createBooking({ roomOptionId: event.roomOptions[index % 2].id, danceRole: "leader" })
  );

  assert.deepEqual(
    responses.flatMap(({ error }) => error?.code ?? []),
    Array(13).fill("DANCE_ROLE_FULL")
  );
});

test("refuses an attendee's change to the surplus role", async () => {
  const { attendee, booking } = await createBookingFixture({
    eventFixture: await createLeaderSurplus(),
    danceRole: "both"
  });

  assert.equal((await setRole(attendee, booking, "leader")).error.code, "DANCE_ROLE_FULL");
});

test("accepts a change by staff to the surplus role", async () => {
  const { booking } = await createBookingFixture({
    eventFixture: await createLeaderSurplus(),
    danceRole: "both"
  });

  await requireData(setRole(staff, booking, "leader"));

  assert.equal((await staff.getBooking(booking.id)).danceRole, "leader");
});

test("accepts the surplus role as the first role of an existing booking", async () => {
  const { collaborator, roomOption } = await createLeaderSurplus();
  const booking = await requireData(bookAttendee(collaborator, roomOption));

  assert.equal((await setRole(collaborator, booking, "leader")).status, 200);
});

test("filters a booking without a role as missing answers", async () => {
  const fixture = await createLeaderSurplus();

  const booking = await requireData(bookAttendee(staff, fixture.roomOption));

  assert.deepEqual(await listMissingAnswerIds(fixture), [booking.id]);
});

for (const [maxRoleImbalance, expectedRole] of [
  [1, "leader"],
  [null, null]
]) {
  test(`a transfer with maxRoleImbalance ${maxRoleImbalance} leaves danceRole ${expectedRole}`, async () => {
    const fixture = await createLeaderSurplus({ maxRoleImbalance });

    await transferBooking(fixture);

    assert.equal((await staff.getBooking(fixture.booking.id)).danceRole, expectedRole);
  });
}

test("counts booked and waiting roles on the dashboard", async () => {
  const { event, roomOption } = await createLeaderSurplus();
  await requireData(bookRoles(roomOption, "both"));
  await createWaitingUser(roomOption, "leader");

  assert.partialDeepStrictEqual((await requireData(staff.get(`/events/${event.id}/dashboard`))).roleCounts, {
    leader: { bookedCount: 1, waitingCount: 1 },
    follower: { bookedCount: 0, waitingCount: 0 },
    both: { bookedCount: 1 }
  });
});

test("exports the role with the bookings", async () => {
  const { event } = await createLeaderSurplus();
  const reader = await createUser({ role: "staff", language: "es" });

  assert.partialDeepStrictEqual(await readXlsxExport(event, "bookings", reader), [
    { "Rol de baile": "Leader" }
  ]);
});

test("filters the attendees by a role, with those who dance both", async () => {
  const eventFixture = await createBalancedEvent();
  for (const danceRole of ["leader", "follower", "both"]) {
    await createBookingFixture({
      eventFixture,
      attendee: await createUser({ listed: true }),
      danceRole,
      paidCents: 100
    });
  }

  const attendees = await requireData(
    staff.get(`/events/${eventFixture.event.id}/attendees?danceRole=leader`)
  );

  assert.deepEqual(
    attendees.map((attendee) => attendee.danceRole),
    ["both", "leader"]
  );
});
