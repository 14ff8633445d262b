import assert from "node:assert/strict";
import { test } from "node:test";

import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";

import {
  cancelBooking,
  createEventFixture,
  createUser,
  getEvent,
  requireData,
  staff
} from "../support/harness.ts";
import { createWaitlistFixture, joinWaitlist, listHolderIds, runJobAfter } from "./waitlistFixtures.ts";

test("reports the user's position", async () => {
  const { second } = await createWaitlistFixture();

  assert.equal((await second.get("/me/waitlist-entries")).data[0].position, 2);
});

test("keeps the position of a user who joins again", async () => {
  const { first, firstEntry, roomOption } = await createWaitlistFixture();

  assert.deepEqual((await joinWaitlist(first, roomOption)).data, firstEntry);
});

test("refuses to join the list of an option with remaining capacity", async () => {
  const { roomOption } = await createEventFixture();

  assert.equal((await joinWaitlist(await createUser(), roomOption)).error.code, "ROOM_NOT_FULL");
});

const bedReleases = {
  "a cancellation": cancelBooking,
  "an expiry": () => runJobAfter("expire-bookings", { hours: 1 }),
  "a room change": ({ booking, pass }) => staff.patch(`/bookings/${booking.id}`, { roomOptionId: pass.id }),
  "added capacity": ({ roomOption }) => staff.patch(`/room-options/${roomOption.id}`, { capacity: 2 })
};
for (const [description, releaseBed] of Object.entries(bedReleases)) {
  test(`holds a bed freed by ${description} for the first entry`, async () => {
    const fixture = await createWaitlistFixture();

    await releaseBed(fixture);

    assert.deepEqual(await listHolderIds(fixture), [fixture.first.id]);
  });
}

test("answers ROOM_FULL to a user without an entry who books while a bed is freed, and afterwards", async () => {
  const fixture = await createWaitlistFixture();
  const otherUser = await createUser();
  const bookWithoutEntry = () => otherUser.createBooking({ roomOptionId: fixture.roomOption.id });

  const [concurrentResponse] = await Promise.all([bookWithoutEntry(), cancelBooking(fixture)]);

  assert.equal(concurrentResponse.error.code, "ROOM_FULL");
  assert.equal((await bookWithoutEntry()).error.code, "ROOM_FULL");
});

test("answers ROOM_FULL to the user of the second entry", async () => {
  const fixture = await createWaitlistFixture();
  await cancelBooking(fixture);

  const response = await fixture.second.createBooking({ roomOptionId: fixture.roomOption.id });

  assert.equal(response.error.code, "ROOM_FULL");
});

test("notifies the user for whom a bed is held", async () => {
  const fixture = await createWaitlistFixture();

  await cancelBooking(fixture);

  assert.equal((await fixture.first.get("/me/notifications")).data[0].kind, "waitlist_offer");
});

test("turns the hold into the holder's booking", async () => {
  const fixture = await createWaitlistFixture();
  await cancelBooking(fixture);

  await requireData(fixture.first.createBooking({ roomOptionId: fixture.roomOption.id }));

  assert.deepEqual(await listHolderIds(fixture), []);
  assert.equal((await getEvent(fixture.event.id)).roomOptions[0].booked, 1);
});

test("keeps the hold for 23 hours", async () => {
  const fixture = await createWaitlistFixture();
  await cancelBooking(fixture);

  await runJobAfter("expire-waitlist-holds", { hours: 23 });

  assert.deepEqual(await listHolderIds(fixture), [fixture.first.id]);
});

const holdEndings = {
  "24 hours pass": () => runJobAfter("expire-waitlist-holds", { hours: 24 }),
  "its holder leaves the list": ({ first, firstEntry }) => first.delete(`/waitlist-entries/${firstEntry.id}`),
  "its holder books another option": ({ first, pass }) => first.createBooking({ roomOptionId: pass.id }),
  "its holder deletes the account": ({ first }) => first.delete("/me", { password: TEST_PASSWORD })
};
for (const [description, endHold] of Object.entries(holdEndings)) {
  test(`passes the hold on when ${description}`, async () => {
    const fixture = await createWaitlistFixture();
    await cancelBooking(fixture);

    await endHold(fixture);

    assert.deepEqual(await listHolderIds(fixture), [fixture.second.id]);
  });
}
