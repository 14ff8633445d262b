import { randomUUID } from "node:crypto";

import { addDaysToDate, getInstant } from "@rueda/shared/rules/eventTime";
import type { BusRoute, BusStop, CreateBusRouteRequest } from "@rueda/shared/schemas/bus";
import type { Coordinates } from "@rueda/shared/schemas/coordinates";
import type { Event } from "@rueda/shared/schemas/events";
import { addMinutes, roundToNearestMinutes, subDays, subMinutes } from "date-fns";

import { requireData } from "../client/ApiClient.ts";
import { getSeededBooking, type SeedContext } from "./seedContext.ts";
import { hotelEntrance } from "./seedVenue.ts";

interface RouteDefinition extends CreateBusRouteRequest {
  departure: Date;
  stops: (Coordinates & { name: string; offsetMinutes: number })[];
}

async function seedRoute(
  { staff }: SeedContext,
  event: Event,
  { departure, stops, ...fields }: RouteDefinition
) {
  const route = await requireData(staff.post<BusRoute>(`/events/${event.id}/bus-routes`, fields));
  for (const { offsetMinutes, ...stop } of stops) {
    const body = { ...stop, time: addMinutes(departure, offsetMinutes) };
    route.stops.push(await requireData(staff.post<BusStop>(`/bus-routes/${route.id}/stops`, body)));
  }
  return route;
}

/** An outbound route and its return, both on sale, for the event in Conil. */
async function seedRoundTrip(context: SeedContext): Promise<void> {
  const { staff } = context;
  const event = (await requireData(staff.get<Event[]>("/events"))).find(({ city }) => city === "Conil");
  if (!event) throw new Error('no seeded event has city "Conil"');

  const route = await seedRoute(context, event, {
    name: "From Seville",
    seatCount: 46,
    priceCents: 1_800,
    departure: getInstant(event.startDate, "16:00", event.timeZone),
    stops: [
      { name: "Sevilla Santa Justa", lat: 37.3919, lng: -5.9753, offsetMinutes: 0 },
      { name: "Jerez station", lat: 36.6799, lng: -6.1266, offsetMinutes: 70 },
      { name: "Hotel Las Dunas", lat: 36.2828, lng: -6.1017, offsetMinutes: 120 }
    ]
  });
  const departureTime = getInstant(event.endDate, "18:00", event.timeZone);
  await requireData(
    staff.post(`/bus-routes/${route.id}/return-route`, { name: "Back to Seville", departureTime })
  );
}

export async function seedBus(context: SeedContext): Promise<void> {
  const { attendee, staff, runningEvent, clock, now } = context;
  await seedRoundTrip(context);

  const shuttle = await seedRoute(context, runningEvent, {
    name: "Airport shuttle",
    departure: roundToNearestMinutes(subMinutes(now, 40), { nearestTo: 5 }),
    stops: [
      { name: "Alicante airport", lat: 38.2869, lng: -0.5531, offsetMinutes: 0 },
      { name: "San Juan", lat: 38.3705, lng: -0.4145, offsetMinutes: 25 },
      { ...hotelEntrance, offsetMinutes: 60 }
    ]
  });

  const returnRoute = await seedRoute(context, runningEvent, {
    name: "Return to Madrid",
    seatCount: 55,
    departure: getInstant(addDaysToDate(runningEvent.endDate, 1), "11:00", runningEvent.timeZone),
    stops: [
      { ...hotelEntrance, offsetMinutes: 0 },
      { name: "Albacete station", lat: 38.9998, lng: -1.8484, offsetMinutes: 135 },
      { name: "Madrid Atocha", lat: 40.4066, lng: -3.6903, offsetMinutes: 330 }
    ]
  });

  // The seat is free, so the booking stays paid in full.
  const booking = await getSeededBooking(attendee, runningEvent);
  clock.setTime(subDays(now, 5));
  await requireData(
    attendee.post(`/bookings/${booking.id}/bus-seats`, { id: randomUUID(), stopId: returnRoute.stops[0]?.id })
  );

  clock.setTime(subMinutes(now, 2));
  await requireData(staff.put(`/bus-routes/${shuttle.id}/broadcast`, { lat: 38.475, lng: -0.335 }));
}
