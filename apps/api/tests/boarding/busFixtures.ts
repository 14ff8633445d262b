import { requireData } from "@rueda/dev-api/client/ApiClient";

/** A route with 50 seats and one stop for each of `stopNames`, an hour apart. The screen tests use it too. */
export async function createSeatedRoute(staff, event, name, stopNames) {
  const route = await requireData(
    staff.post(`/events/${event.id}/bus-routes`, { name, seatCount: 50, priceCents: 2_500 })
  );
  const stops = [];
  for (const [index, stopName] of stopNames.entries()) {
    const stop = { name: stopName, lat: 40.4, lng: -3.7, time: `${event.startDate}T1${index}:00:00.000Z` };
    stops.push(await requireData(staff.post(`/bus-routes/${route.id}/stops`, stop)));
  }
  return { ...route, stops };
}
