import {
  createBookingFixture,
  createEventFixture,
  createUser,
  requireData,
  staff
} from "../support/harness.ts";

/** One booking of a shared bed per entry of `requestsByName`, which maps a name to the roommate it typed. */
export async function createGuests(
  requestsByName = { "Ana García": null, "Bea Soler": null, "Carla Ruiz": null },
  bedsPerRoom = 2
) {
  const eventFixture = await createEventFixture({
    roomOptions: [
      { type: "shared_double", bedsPerRoom, priceCents: 20_000, capacity: 10 },
      { type: "shared_double", name: "Sea view", priceCents: 25_000, capacity: 10 }
    ]
  });
  const guests = [];
  for (const [name, roommateName] of Object.entries(requestsByName)) {
    guests.push(
      await createBookingFixture({ eventFixture, attendee: await createUser({ name }), roommateName })
    );
  }
  return guests;
}

export function pairGuests(first, second, request = {}) {
  return staff.put(`/bookings/${first.booking.id}/roommate`, {
    roommateBookingId: second.booking.id,
    ...request
  });
}

export function setRoomNumber({ booking }, roomNumber, request = {}) {
  return staff.put(`/bookings/${booking.id}/room-number`, { roomNumber, ...request });
}

export function getAssignment({ attendee, booking }) {
  return requireData(attendee.get(`/bookings/${booking.id}/room-assignment`));
}

/** The guests of each suggested room. */
export async function listSuggestedRooms({ event }) {
  const suggestions = await requireData(staff.get(`/events/${event.id}/room-suggestions`));
  return suggestions.map(({ first, second, others }) => [first, second, ...others]);
}

export function requestRoommate({ attendee, booking }, roommateName) {
  return attendee.put(`/bookings/${booking.id}/roommate-request`, { roommateName });
}

export function moveToSeaView({ event, booking }) {
  return requireData(staff.patch(`/bookings/${booking.id}`, { roomOptionId: event.roomOptions[1].id }));
}
