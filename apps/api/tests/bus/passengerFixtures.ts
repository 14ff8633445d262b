import { createSeatRoute } from "../bookings/salesFixtures.ts";
import { createBookingFixture, createEventFixture, requireData, staff } from "../support/harness.ts";

/** A confirmed booking with a €35 seat from `stop`, Atocha, on Friday 9 July 2027 at 09:00 in Madrid. */
export async function createPassengerFixture() {
  const eventFixture = await createEventFixture({ startDate: "2027-07-09" });
  const route = await createSeatRoute(eventFixture.event);
  const [stop, nextStop] = route.stops;
  const fixture = await createBookingFixture({ eventFixture, paidCents: 100, busStopIds: [stop.id] });
  return { ...fixture, eventFixture, route, stop, nextStop };
}

export function updateStop({ id, name, lat, lng, time }, changes) {
  return requireData(staff.put(`/bus-stops/${id}`, { name, lat, lng, time, ...changes }));
}
