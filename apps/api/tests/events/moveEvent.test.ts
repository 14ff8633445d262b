import assert from "node:assert/strict";
import { test } from "node:test";

import {
  createBookingFixture,
  createEventFixture,
  getEvent,
  requireData,
  staff
} from "../support/harness.ts";

const marchDates = { startDate: "2027-03-12", endDate: "2027-03-14", lastDueDate: "2027-03-01" };
const octoberDates = { startDate: "2027-10-08", endDate: "2027-10-10", lastDueDate: "2027-10-01" };

/** An event on 9–11 July, with a class on its second day at 10:00 and a bus on its first at 17:00. */
async function createScheduledEvent() {
  const eventFixture = await createEventFixture({ startDate: "2027-07-09" });
  const { id } = eventFixture.event;
  const session = {
    title: "Son",
    room: "Hall",
    start: "2027-07-10T10:00:00+02:00",
    end: "2027-07-10T11:00:00+02:00"
  };
  await requireData(staff.post(`/events/${id}/programme`, session));
  const route = await requireData(staff.post(`/events/${id}/bus-routes`, { name: "From Sevilla" }));
  const stop = { name: "Santa Justa", lat: 37.39, lng: -5.97, time: "2027-07-09T17:00:00+02:00" };
  await requireData(staff.post(`/bus-routes/${route.id}/stops`, stop));
  return eventFixture;
}

/** Four instalments, due on the 15th from January to April. The first is paid. */
async function createInstalmentBooking() {
  return createBookingFixture({
    eventFixture: await createScheduledEvent(),
    instalmentCount: 4,
    paidCents: 7_500
  });
}

function moveEvent({ event }, changes) {
  return requireData(staff.patch(`/events/${event.id}`, changes));
}

function previewMove({ event }, changes) {
  return requireData(staff.get(`/events/${event.id}/move-preview?${new URLSearchParams(changes)}`));
}

async function getSessionStart({ event }) {
  return (await requireData(staff.get(`/events/${event.id}/programme`)))[0].start;
}

async function listDueDates({ attendee, booking }) {
  return (await attendee.getBooking(booking.id)).instalments.map((instalment) => instalment.dueDate);
}

async function listNotifications(user, kind) {
  return (await requireData(user.get("/me/notifications"))).filter((item) => item.kind === kind);
}

test("brings later unpaid instalments forward to the new lastDueDate", async () => {
  const fixture = await createInstalmentBooking();

  await moveEvent(fixture, marchDates);

  assert.deepEqual(await listDueDates(fixture), ["2027-01-15", "2027-02-15", "2027-03-01", "2027-03-01"]);
});

test("keeps the due dates of a postponed event", async () => {
  const fixture = await createInstalmentBooking();

  await moveEvent(fixture, octoberDates);

  assert.deepEqual(await listDueDates(fixture), ["2027-01-15", "2027-02-15", "2027-03-15", "2027-04-15"]);
});

test("keeps a session at 10:00 when the event moves into winter time", async () => {
  const fixture = await createScheduledEvent();

  await moveEvent(fixture, marchDates);

  assert.equal(await getSessionStart(fixture), "2027-03-13T09:00:00.000Z");
});

test("keeps a bus stop at 17:00 when the event moves into winter time", async () => {
  const fixture = await createScheduledEvent();

  await moveEvent(fixture, marchDates);

  const [route] = await requireData(staff.get(`/events/${fixture.event.id}/bus-routes`));
  assert.equal(route.stops[0].time, "2027-03-12T16:00:00.000Z");
});

test("returns the moved programmeEndsAt", async () => {
  const event = await moveEvent(await createScheduledEvent(), marchDates);

  assert.equal(event.programmeEndsAt, "2027-03-13T10:00:00.000Z");
});

test("keeps a session at 10:00 when timeZone is corrected", async () => {
  const fixture = await createScheduledEvent();

  await moveEvent(fixture, { timeZone: "Atlantic/Canary" });

  assert.equal(await getSessionStart(fixture), "2027-07-10T09:00:00.000Z");
});

test("moves no session when the event is extended by an earlier startDate", async () => {
  const fixture = await createScheduledEvent();

  await moveEvent(fixture, { startDate: "2027-07-08" });

  assert.equal(await getSessionStart(fixture), "2027-07-10T08:00:00.000Z");
});

test("notifies an attendee of the new days, with a link to the booking", async () => {
  const fixture = await createInstalmentBooking();
  await fixture.attendee.patch("/me", { language: "en" });

  await moveEvent(fixture, octoberDates);

  const [notification] = await listNotifications(fixture.attendee, "event_moved");
  assert.match(notification.body, /8\s?–\s?10 October 2027/);
  assert.equal(notification.bookingId, fixture.booking.id);
});

test("notifies a collaborator of the new days", async () => {
  const fixture = await createScheduledEvent();

  await moveEvent(fixture, octoberDates);

  assert.equal((await listNotifications(fixture.collaborator, "event_moved")).length, 1);
});

test("notifies only the affected booking of an earlier lastDueDate", async () => {
  const affected = await createInstalmentBooking();
  const paid = await createBookingFixture({ eventFixture: affected, paidCents: 30_000 });

  await moveEvent(affected, { lastDueDate: "2027-03-01" });

  assert.equal((await listNotifications(affected.attendee, "booking_changed")).length, 1);
  assert.deepEqual(await listNotifications(paid.attendee, "booking_changed"), []);
});

test("moves and notifies once for a repeated request", async () => {
  const fixture = await createInstalmentBooking();

  await moveEvent(fixture, marchDates);
  await moveEvent(fixture, marchDates);

  assert.equal(await getSessionStart(fixture), "2027-03-13T09:00:00.000Z");
  assert.equal((await listNotifications(fixture.attendee, "event_moved")).length, 1);
});

test("previews what a move affects", async () => {
  const fixture = await createInstalmentBooking();
  await createBookingFixture({ eventFixture: fixture, paidCents: 30_000 });

  assert.deepEqual(await previewMove(fixture, marchDates), {
    dayCount: -119,
    movedSessionCount: 1,
    movedStopCount: 1,
    refittedBookingCount: 1,
    maxDueDate: "2027-03-01",
    notifiedBookingCount: 2
  });
});

test("stores nothing for a preview", async () => {
  const fixture = await createScheduledEvent();
  const expectedEvent = await getEvent(fixture.event.id);

  await previewMove(fixture, marchDates);

  assert.deepEqual(await getEvent(fixture.event.id), expectedEvent);
});
