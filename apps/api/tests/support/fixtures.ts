import { randomUUID } from "node:crypto";

import { ApiClient, requireData } from "@rueda/dev-api/client/ApiClient";
import { publishEvent } from "@rueda/dev-api/client/publishEvent";
import { UserClient } from "@rueda/dev-api/client/UserClient";
import { testLogins } from "@rueda/dev-api/testLogins";
import { addDaysToDate, getLocalDate } from "@rueda/shared/rules/eventTime";

const TIME_ZONE = "Europe/Madrid";

/** Fixture builders that use only HTTP, so that the API tests and the screen tests share them. */
export async function createFixtures(baseUrl) {
  const anonymous = new ApiClient(baseUrl);
  const staff = await UserClient.signIn(baseUrl, testLogins.staff);

  async function getServerTime() {
    return new Date((await requireData(anonymous.get("/dev/clock"))).now);
  }

  async function setServerTime(now) {
    await requireData(anonymous.put("/dev/clock", { now: new Date(now).toISOString() }));
  }

  async function runJob(name) {
    await requireData(anonymous.post(`/dev/jobs/${name}`));
  }

  /** Returns a signed-in client. `profile` takes any field of a user. */
  async function createUser({ role = "attendee", ...profile } = {}) {
    const client = await UserClient.signUp(baseUrl, {
      name: "Ana García",
      email: `${randomUUID()}@rueda.test`,
      ...profile
    });
    if (role !== "attendee") client.user = await requireData(staff.put(`/users/${client.id}/role`, { role }));
    return client;
  }

  /** An open event in 180 days, with a €300 single room, a €20 T-shirt and an assigned collaborator. */
  async function createEventFixture({
    priceCents = 30_000,
    capacity = 50,
    stock = 50,
    collaborator,
    ...definition
  } = {}) {
    const startDate =
      definition.startDate ?? addDaysToDate(getLocalDate(await getServerTime(), TIME_ZONE), 180);
    collaborator ??= await createUser({ name: "Yoel Marrero", role: "collaborator" });
    const event = await publishEvent(staff, {
      name: "Cádiz Salsa Weekend",
      city: "Cádiz",
      description: "Three days of salsa by the sea.",
      timeZone: TIME_ZONE,
      startDate,
      endDate: addDaysToDate(startDate, 2),
      lastDueDate: addDaysToDate(startDate, -7),
      maxInstalments: 4,
      whatsappNumber: "+34600100200",
      roomOptions: [{ type: "single", priceCents, capacity }],
      extras: [{ name: "T-shirt", priceCents: 2_000, sizes: ["S", "M", "L"], stock }],
      collaboratorIds: [collaborator.id],
      ...definition
    });
    return { event, roomOption: event.roomOptions[0], extra: event.extras[0], collaborator };
  }

  /**
   * A booking of `totalCents`, of which `paidCents` is paid by card. It creates the event and the
   * attendee unless `eventFixture` and `attendee` are given. Other options go into the booking request.
   */
  async function createBookingFixture({
    eventFixture,
    attendee,
    totalCents,
    paidCents = 0,
    ...request
  } = {}) {
    eventFixture ??= await createEventFixture({ priceCents: totalCents });
    attendee ??= await createUser();
    const { id } = await requireData(
      attendee.createBooking({ roomOptionId: eventFixture.roomOption.id, ...request })
    );
    if (paidCents > 0) await attendee.payByCard(id, paidCents);
    return { ...eventFixture, attendee, booking: await attendee.getBooking(id) };
  }

  /** A new user with `profile` and a `confirmed` booking for the event. */
  async function createConfirmedAttendee(eventFixture, profile = {}) {
    return createBookingFixture({ eventFixture, attendee: await createUser(profile), paidCents: 100 });
  }

  /** Moves the event so that it started yesterday and ends tomorrow. Book first: a running event does not sell. */
  async function startEvent(event) {
    const today = getLocalDate(await getServerTime(), event.timeZone);
    const startDate = addDaysToDate(today, -1);
    return requireData(
      staff.patch(`/events/${event.id}`, {
        startDate,
        lastDueDate: startDate,
        endDate: addDaysToDate(today, 1)
      })
    );
  }

  async function cancelBooking({ attendee, booking }) {
    await requireData(attendee.post(`/bookings/${booking.id}/cancellation-request`));
    return requireData(staff.post(`/bookings/${booking.id}/cancellation-approval`));
  }

  function getEvent(eventId) {
    return requireData(staff.get(`/events/${eventId}`));
  }

  return {
    anonymous,
    staff,
    getServerTime,
    setServerTime,
    runJob,
    createUser,
    createEventFixture,
    createBookingFixture,
    createConfirmedAttendee,
    startEvent,
    cancelBooking,
    getEvent
  };
}
