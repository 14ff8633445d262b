import assert from "node:assert/strict";
import { test } from "node:test";

import { bookAttendee, cancelAsStaff } from "../bookings/salesFixtures.ts";
import { createUser, requireData, runConcurrently, staff } from "../support/harness.ts";
import { listHolderIds, runJobAfter } from "../waitlist/waitlistFixtures.ts";
import { bookRoles, createLeaderSurplus, createWaitingUser, joinAsRole } from "./roleFixtures.ts";

/** The leaders `first` and `second` wait for a single room, of which many are free. */
async function createWaitingLeaders() {
  const fixture = await createLeaderSurplus();
  const first = await createWaitingUser(fixture.roomOption, "leader");
  return { ...fixture, first, second: await createWaitingUser(fixture.roomOption, "leader") };
}

test("refuses an entry for a role that can book", async () => {
  const { roomOption } = await createLeaderSurplus();

  assert.equal((await joinAsRole(await createUser(), roomOption, "follower")).error.code, "ROOM_NOT_FULL");
});

test("refuses an entry without a role", async () => {
  const { roomOption } = await createLeaderSurplus();

  assert.equal((await joinAsRole(await createUser(), roomOption)).error.code, "DANCE_ROLE_REQUIRED");
});

test("offers no free bed to the surplus role", async () => {
  const fixture = await createWaitingLeaders();

  await runJobAfter("expire-waitlist-holds", { minutes: 1 });

  assert.deepEqual(await listHolderIds(fixture), []);
});

const balanceChanges = {
  "a follower books another option": ({ pass }) => requireData(bookRoles(pass, "follower")),
  "staff book a follower": ({ pass }) => requireData(bookAttendee(staff, pass, { danceRole: "follower" })),
  "a leader's booking is cancelled": ({ booking }) => cancelAsStaff(booking),
  "a leader changes to both": ({ attendee, booking }) =>
    requireData(attendee.put(`/bookings/${booking.id}/dance-role`, { danceRole: "both" })),
  "maxRoleImbalance increases by one": ({ event }) =>
    requireData(staff.patch(`/events/${event.id}`, { maxRoleImbalance: 2 }))
};

for (const [description, changeBalance] of Object.entries(balanceChanges)) {
  test(`offers one bed to the first leader when ${description}`, async () => {
    const fixture = await createWaitingLeaders();

    await changeBalance(fixture);

    assert.deepEqual(await listHolderIds(fixture), [fixture.first.id]);
  });
}

test("offers a bed to every leader when the event stops asking for roles", async () => {
  const fixture = await createWaitingLeaders();

  await requireData(staff.patch(`/events/${fixture.event.id}`, { asksDanceRole: false }));

  assert.deepEqual(await listHolderIds(fixture), [fixture.first.id, fixture.second.id]);
});

test("refuses a new leader while a hold uses the allowance", async () => {
  const { pass } = await createWaitingLeaders();
  await requireData(bookRoles(pass, "follower"));

  assert.equal((await bookRoles(pass, "leader")).error.code, "DANCE_ROLE_FULL");
});

test("accepts a holder's booking after the follower has cancelled", async () => {
  const { pass, roomOption, first } = await createWaitingLeaders();
  await cancelAsStaff(await requireData(bookRoles(pass, "follower")));

  assert.equal((await first.createBooking({ roomOptionId: roomOption.id, danceRole: "leader" })).status, 200);
});

test("offers an expired hold to the next leader", async () => {
  const fixture = await createWaitingLeaders();
  await requireData(bookRoles(fixture.pass, "follower"));

  await runJobAfter("expire-waitlist-holds", { hours: 24 });

  assert.deepEqual(await listHolderIds(fixture), [fixture.second.id]);
});

/** The last of two beds is released while a leader, and then a `follower`, wait for it. */
async function releaseLastBed() {
  const fixture = await createLeaderSurplus({
    roomOptions: [{ type: "single", priceCents: 30_000, capacity: 2 }]
  });
  const booking = await requireData(bookRoles(fixture.roomOption, "both"));
  await createWaitingUser(fixture.roomOption, "leader");
  const follower = await createWaitingUser(fixture.roomOption, "follower");
  await cancelAsStaff(booking);
  return { ...fixture, follower };
}

test("skips the surplus role when a full option releases a bed", async () => {
  const fixture = await releaseLastBed();

  assert.deepEqual(await listHolderIds(fixture), [fixture.follower.id]);
});

test("refuses the surplus role on the other role's hold", async () => {
  const { follower, roomOption } = await releaseLastBed();

  const response = await follower.createBooking({ roomOptionId: roomOption.id, danceRole: "leader" });

  assert.equal(response.error.code, "DANCE_ROLE_FULL");
});

test("holds one bed per follower during concurrent bookings, cancellations and changes", async () => {
  const fixture = await createLeaderSurplus();
  const getOption = (index) => fixture.event.roomOptions[index % 2];
  await runConcurrently(8, (index) => createWaitingUser(getOption(index), "leader"));
  const bookings = await runConcurrently(8, (index) => requireData(bookAttendee(staff, getOption(index))));
  const followers = await runConcurrently(2, () => createUser());

  await Promise.all([
    runConcurrently(2, (index) =>
      requireData(
        followers[index].createBooking({ roomOptionId: getOption(index).id, danceRole: "follower" })
      )
    ),
    runConcurrently(4, (index) => cancelAsStaff(bookings[index])),
    runConcurrently(4, (index) =>
      requireData(
        staff.patch(`/bookings/${bookings[index + 4].id}`, { roomOptionId: getOption(index + 1).id })
      )
    )
  ]);

  assert.equal((await listHolderIds(fixture)).length, 2);
});
