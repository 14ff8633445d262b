import assert from "node:assert/strict";
import { test } from "node:test";

import { getEventEnd, isHubOpen } from "@rueda/shared/rules/eventTime";
import { addHours } from "date-fns/addHours";
import { subMinutes } from "date-fns/subMinutes";

import { advanceClock, createUser, fakes, getEvent, requireData, staff } from "../support/harness.ts";
import { createRouteFixture } from "./busFixtures.ts";

const madrid = { lat: 40.4066, lng: -3.6903 };

/** A return bus that has sent a position every 20 minutes until 2 hours after its last stop's time. */
async function createLateBusFixture() {
  const { event, attendee, route } = await createRouteFixture();
  const driver = await createUser();
  await requireData(staff.put(`/events/${event.id}/crew/bus/${driver.id}`));
  const time = addHours(getEventEnd(event), 16);
  const stop = await requireData(
    staff.post(`/bus-routes/${route.id}/stops`, { ...madrid, name: "Atocha", time })
  );
  const sendPosition = () => requireData(driver.put(`/bus-routes/${route.id}/position`, madrid));

  fakes.clock.setTime(subMinutes(time, 20));
  await requireData(driver.put(`/bus-routes/${route.id}/broadcast`, madrid));
  while (fakes.clock.now() < addHours(time, 2)) {
    advanceClock({ minutes: 20 });
    await sendPosition();
  }

  async function isAttendeeHubOpen() {
    const [booking] = await requireData(attendee.get("/me/bookings"));
    return isHubOpen(booking.event, fakes.clock.now());
  }
  return { event, driver, stop, sendPosition, isAttendeeHubOpen };
}

test("keeps the hub open while a late bus broadcasts", async () => {
  const { isAttendeeHubOpen } = await createLateBusFixture();

  assert.equal(await isAttendeeHubOpen(), true);
});

test("keeps the crew assignment of a late bus", async () => {
  const { event, driver } = await createLateBusFixture();

  assert.partialDeepStrictEqual(await requireData(driver.get("/me/crew-assignments")), [
    { event: { id: event.id } }
  ]);
});

test("keeps the hub open after an edit of a late bus's stop", async () => {
  const { stop, isAttendeeHubOpen } = await createLateBusFixture();

  await requireData(staff.put(`/bus-stops/${stop.id}`, { ...stop, name: "Chamartín" }));

  assert.equal(await isAttendeeHubOpen(), true);
});

test("closes the hub an hour after the last position", async () => {
  const { isAttendeeHubOpen } = await createLateBusFixture();

  advanceClock({ hours: 1 });

  assert.equal(await isAttendeeHubOpen(), false);
});

test("does not rewrite busEndsAt for every position", async () => {
  const { event, sendPosition } = await createLateBusFixture();
  const { busEndsAt } = await getEvent(event.id);

  advanceClock({ seconds: 15 });
  await sendPosition();

  assert.equal((await getEvent(event.id)).busEndsAt, busEndsAt);
});
