import { createBookingFixture, requireData, staff } from "../support/harness.ts";

/** An event with a confirmed attendee and one route without stops. */
export async function createRouteFixture() {
  const fixture = await createBookingFixture({ paidCents: 100 });
  return { ...fixture, route: await createRoute(fixture.event, "From Madrid") };
}

export function createRoute(event, name) {
  return requireData(staff.post(`/events/${event.id}/bus-routes`, { name }));
}

export function listRoutes(user, event) {
  return requireData(user.get(`/events/${event.id}/bus-routes`));
}
