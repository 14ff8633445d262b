import assert from "node:assert/strict";
import { describe, test } from "node:test";

import {
  assertContains,
  createLink,
  listEmails,
  listNotifications,
  openPage
} from "../bookingLinks/linkFixtures.ts";
import { cancelAsStaff, createCompanionFixture } from "../bookings/salesFixtures.ts";
import {
  createBookingFixture,
  fakes,
  requireData,
  runConcurrently,
  runJob,
  staff
} from "../support/harness.ts";
import { createPassengerFixture, updateStop } from "./passengerFixtures.ts";

const PREVIOUS_EVENING = "2027-07-08T18:00:00+02:00";

function runReminderJobAt(time) {
  fakes.clock.setTime(time);
  return runJob("remind-passengers");
}

async function listTitles(user, kind) {
  return (await listNotifications(user, kind)).map(({ title }) => title);
}

/** The booker has no seat, and their companion has one from Atocha. */
async function createCompanionPassenger() {
  const { eventFixture, stop } = await createPassengerFixture();
  return createCompanionFixture({ eventFixture, paidCents: 100, companionFields: { busStopIds: [stop.id] } });
}

describe("reminder", () => {
  test("names the stop and its local time", async () => {
    const { attendee } = await createPassengerFixture();

    await runReminderJobAt(PREVIOUS_EVENING);

    const [{ body }] = await listNotifications(attendee, "bus_reminder");
    assert.match(body, /^Atocha, Friday,? 9 July at 09:00\. From Madrid/);
  });

  test("is not sent before 18:00 on the previous day", async () => {
    const { attendee } = await createPassengerFixture();

    await runReminderJobAt("2027-07-07T20:00:00+02:00");
    await runReminderJobAt("2027-07-08T17:45:00+02:00");

    assert.deepEqual(await listTitles(attendee, "bus_reminder"), []);
  });

  test("is sent once by concurrent and repeated runs", async () => {
    const { attendee } = await createPassengerFixture();

    await runConcurrently(2, () => runReminderJobAt(PREVIOUS_EVENING));
    await runReminderJobAt("2027-07-08T23:45:00+02:00");
    await runReminderJobAt("2027-07-09T08:00:00+02:00");

    assert.deepEqual(await listTitles(attendee, "bus_reminder"), ["Your bus leaves tomorrow"]);
  });

  test("announces a departure at 00:30 as tonight", async () => {
    const { attendee, stop } = await createPassengerFixture();
    await updateStop(stop, { time: "2027-07-08T22:30:00Z" });

    await runReminderJobAt("2027-07-07T18:00:00+02:00");
    await runReminderJobAt(PREVIOUS_EVENING);

    assert.deepEqual(await listTitles(attendee, "bus_reminder"), ["Your bus leaves tonight"]);
  });

  test("reaches a passenger who books later that evening", async () => {
    const { eventFixture, stop } = await createPassengerFixture();
    await runReminderJobAt(PREVIOUS_EVENING);
    const { attendee } = await createBookingFixture({
      eventFixture,
      instalmentCount: 1,
      busStopIds: [stop.id]
    });

    await runReminderJobAt("2027-07-08T18:15:00+02:00");

    assert.equal((await listTitles(attendee, "bus_reminder")).length, 1);
  });

  test("skips a cancelled booking", async () => {
    const { attendee, booking } = await createPassengerFixture();
    await cancelAsStaff(booking);

    await runReminderJobAt(PREVIOUS_EVENING);

    assert.deepEqual(await listTitles(attendee, "bus_reminder"), []);
  });

  test("reaches the booker of a companion", async () => {
    const { attendee } = await createCompanionPassenger();

    await runReminderJobAt(PREVIOUS_EVENING);

    const [{ body }] = await listNotifications(attendee, "bus_reminder");
    assertContains(body, ["Luis Pérez", "Atocha"]);
  });
});

describe("change of a stop", () => {
  const newTime = { time: "2027-07-09T06:15:00Z" };

  for (const [changes, expectedTitles] of [
    [newTime, ["Your bus has a new time"]],
    [{ lat: 40.5 }, ["Your bus stop has changed"]],
    [{ name: "Madrid Atocha" }, []]
  ]) {
    test(`sends ${expectedTitles.length} notices for a repeated edit of ${Object.keys(changes)}`, async () => {
      const { attendee, stop } = await createPassengerFixture();

      await updateStop(stop, changes);
      await updateStop(stop, changes);

      assert.deepEqual(await listTitles(attendee, "bus_changed"), expectedTitles);
    });
  }

  test("e-mails the new time with a maps link", async () => {
    const { attendee, stop } = await createPassengerFixture();

    await updateStop(stop, newTime);

    const [{ text }] = await listEmails(attendee.user.email, /new time/);
    assertContains(text, ["08:15", "Coordinates: 40.40000, -3.70000"]);
  });

  test("sends nothing to the passengers of another stop", async () => {
    const { attendee, nextStop } = await createPassengerFixture();

    await updateStop(nextStop, newTime);

    assert.deepEqual(await listTitles(attendee, "bus_changed"), []);
  });

  test("sends nothing for a correction after the departure", async () => {
    const { attendee, stop } = await createPassengerFixture();
    fakes.clock.setTime("2027-07-09T12:00:00Z");

    await updateStop(stop, newTime);

    assert.deepEqual(await listTitles(attendee, "bus_changed"), []);
  });

  test("sends only event_moved when the whole event moves", async () => {
    const { attendee, event } = await createPassengerFixture();

    await requireData(staff.patch(`/events/${event.id}`, { startDate: "2027-07-16", endDate: "2027-07-18" }));

    const kinds = (await requireData(attendee.get("/me/notifications"))).map(({ kind }) => kind);
    assert.deepEqual(
      kinds.filter((kind) => /moved|changed/.test(kind)),
      ["event_moved"]
    );
  });
});

test("shows the stop, its time and a maps link on the personal page", async () => {
  const { attendee, companionBooking } = await createCompanionPassenger();

  const { body } = await openPage(await createLink(attendee, companionBooking), { query: "?lang=en" });

  assertContains(body, ["Atocha", "09:00", "40.40000, -3.70000"]);
});
