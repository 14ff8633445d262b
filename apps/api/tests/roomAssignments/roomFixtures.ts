import {
  createBookingFixture,
  createEventFixture,
  createUser,
  requireData,
  staff
} from "../support/harness.ts";

/** One shared-double booking per entry of `requestsByName`, which maps a name to the roommate it typed. */
export async function createGuests(
  requestsByName = { "Ana García": null, "Bea Soler": null, "Carla Ruiz": null }
) {
  const eventFixture = await createEventFixture({
    roomOptions: [{ type: "shared_double", priceCents: 20_000, capacity: 10 }]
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
