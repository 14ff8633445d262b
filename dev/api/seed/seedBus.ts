import { addDaysToDate, getInstant } from "@rueda/shared/rules/eventTime";
import type { BusRoute } from "@rueda/shared/schemas/bus";
import type { Coordinates } from "@rueda/shared/schemas/coordinates";
import { addMinutes, roundToNearestMinutes, subMinutes } from "date-fns";

import { requireData } from "../client/ApiClient.ts";
import type { SeedContext } from "./seedContext.ts";
import { hotelEntrance } from "./seedVenue.ts";

interface RouteDefinition {
  name: string;
  departure: Date;
  stops: (Coordinates & { name: string; offsetMinutes: number })[];
}

async function seedRoute({ staff, runningEvent }: SeedContext, { name, departure, stops }: RouteDefinition) {
  const route = await requireData(staff.post<BusRoute>(`/events/${runningEvent.id}/bus-routes`, { name }));
  for (const { offsetMinutes, ...stop } of stops) {
    await requireData(
      staff.post(`/bus-routes/${route.id}/stops`, { ...stop, time: addMinutes(departure, offsetMinutes) })
    );
  }
  return route;
}

export async function seedBus(context: SeedContext): Promise<void> {
  const { staff, runningEvent, clock, now } = context;

  const shuttle = await seedRoute(context, {
    name: "Airport shuttle",
    departure: roundToNearestMinutes(subMinutes(now, 40), { nearestTo: 5 }),
    stops: [
      { name: "Alicante airport", lat: 38.2869, lng: -0.5531, offsetMinutes: 0 },
      { name: "San Juan", lat: 38.3705, lng: -0.4145, offsetMinutes: 25 },
      { ...hotelEntrance, offsetMinutes: 60 }
    ]
  });

  await seedRoute(context, {
    name: "Return to Madrid",
    departure: getInstant(addDaysToDate(runningEvent.endDate, 1), "11:00", runningEvent.timeZone),
    stops: [
      { ...hotelEntrance, offsetMinutes: 0 },
      { name: "Albacete station", lat: 38.9998, lng: -1.8484, offsetMinutes: 135 },
      { name: "Madrid Atocha", lat: 40.4066, lng: -3.6903, offsetMinutes: 330 }
    ]
  });

  clock.setTime(subMinutes(now, 2));
  await requireData(staff.put(`/bus-routes/${shuttle.id}/broadcast`, { lat: 38.475, lng: -0.335 }));
}
