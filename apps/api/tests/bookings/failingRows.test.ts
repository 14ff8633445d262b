import assert from "node:assert/strict";
import { test } from "node:test";

import {
  advanceClock,
  api,
  createBookingFixture,
  createEventFixture,
  database,
  fakes,
  requireData,
  runJob
} from "../support/harness.ts";

/** Three bookings of one event. Until the test ends, notifying the second one's attendee fails. */
async function createFixtures(testContext, options = {}) {
  const eventFixture = await createEventFixture();
  const fixtures = [];
  for (let index = 0; index < 3; index += 1) {
    fixtures.push(await createBookingFixture({ eventFixture, ...options }));
    advanceClock({ minutes: 1 });
  }

  const alterNotifications = (action) => database.$client.query(`alter table notifications ${action}`);
  await alterNotifications(
    `add constraint failing_user check (user_id <> '${fixtures[1].attendee.id}') not valid`
  );
  testContext.after(() => alterNotifications("drop constraint failing_user"));

  const { mock } = testContext.mock.method(api.dependencies.logger, "error", () => {});
  return { fixtures, listLoggedIds: () => mock.calls.map((call) => call.arguments[0].rowId) };
}

test("expires the other bookings and logs the id of one that fails", async (testContext) => {
  const { fixtures, listLoggedIds } = await createFixtures(testContext);

  advanceClock({ hours: 2 });
  await runJob("expire-bookings");

  const bookings = await Promise.all(
    fixtures.map(({ attendee, booking }) => attendee.getBooking(booking.id))
  );
  assert.deepEqual(
    bookings.map(({ status }) => status),
    ["expired", "pending", "expired"]
  );
  assert.deepEqual(listLoggedIds(), [fixtures[1].booking.id]);
});

test("reminds the other attendees and logs the id of a booking that fails", async (testContext) => {
  const { fixtures, listLoggedIds } = await createFixtures(testContext, {
    instalmentCount: 3,
    paidCents: 10_000
  });

  fakes.clock.setTime("2027-02-12T12:00:00Z");
  await runJob("send-reminders");

  const inboxes = await Promise.all(
    fixtures.map(({ attendee }) => requireData(attendee.get("/me/notifications")))
  );
  assert.deepEqual(
    inboxes.map((notifications) => notifications.length),
    [1, 0, 1]
  );
  assert.deepEqual(listLoggedIds(), [fixtures[1].booking.id]);
});
