import { randomUUID } from "node:crypto";

import {
  createBookingFixture,
  createEventFixture,
  getEvent,
  requireData,
  staff
} from "../support/harness.ts";

export function buildCompanion(roomOption, fields = {}) {
  return { id: randomUUID(), name: "Luis Pérez", roomOptionId: roomOption.id, extras: [], ...fields };
}

/** A dancer's booking, with `companionBooking` for an unregistered companion in the same option. */
export async function createCompanionFixture({ eventFixture, companionFields, ...request } = {}) {
  eventFixture ??= await createEventFixture();
  const companion = buildCompanion(eventFixture.roomOption, companionFields);
  const fixture = await createBookingFixture({ eventFixture, companions: [companion], ...request });
  return { ...fixture, companionBooking: await fixture.attendee.getBooking(companion.id) };
}

/** Sends the request with which staff or a collaborator book another person, in cash. */
export function bookAttendee(booker, roomOption, request = {}) {
  return booker.createBooking({
    roomOptionId: roomOption.id,
    method: "cash",
    attendee: { name: "Marta Ruiz" },
    ...request
  });
}

export function createCode(event, fields = {}) {
  return requireData(staff.post(`/events/${event.id}/discount-codes`, { code: "SALSA", ...fields }));
}

/** A €35 route with two `stops` on the event's first morning. */
export async function createSeatRoute(event, fields = {}) {
  const route = await requireData(
    staff.post(`/events/${event.id}/bus-routes`, {
      name: "From Madrid",
      seatCount: 10,
      priceCents: 3_500,
      ...fields
    })
  );
  const createStop = (name, time) =>
    requireData(
      staff.post(`/bus-routes/${route.id}/stops`, {
        name,
        lat: 40.4,
        lng: -3.7,
        time: `${event.startDate}T${time}:00.000Z`
      })
    );
  return { ...route, stops: [await createStop("Atocha", "07:00"), await createStop("Getafe", "07:30")] };
}

export function addSeat(user, booking, stop, request = {}) {
  return user.post(`/bookings/${booking.id}/bus-seats`, { id: randomUUID(), stopId: stop.id, ...request });
}

export function addExtras(user, booking, extras) {
  return user.post(`/bookings/${booking.id}/extras`, { id: randomUUID(), extras });
}

export function cancelAsStaff(booking) {
  return requireData(staff.post(`/bookings/${booking.id}/cancellation`));
}

export async function listBookedBeds(event) {
  return (await getEvent(event.id)).roomOptions.map((option) => option.booked);
}

export async function listBookedSeats(event) {
  return Object.fromEntries((await getEvent(event.id)).busRoutes.map((route) => [route.name, route.booked]));
}
