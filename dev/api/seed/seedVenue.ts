import type { CreateVenuePointRequest } from "@rueda/shared/schemas/venue";

import { requireData } from "../client/ApiClient.ts";
import type { SeedContext } from "./seedContext.ts";

export const hotelEntrance = { name: "Hotel entrance", lat: 38.53795, lng: -0.1135 };

const points: CreateVenuePointRequest[] = [
  { kind: "class", name: "Salón Habana", lat: 38.5378, lng: -0.1122 },
  { kind: "class", name: "Sala Caribe", lat: 38.5375, lng: -0.1109 },
  { kind: "key", name: "Reception", lat: 38.53725, lng: -0.1137 },
  { kind: "key", name: "Pool bar", lat: 38.5366, lng: -0.1124 },
  { kind: "bus_stop", ...hotelEntrance }
];

export async function seedVenue({ staff, runningEvent }: SeedContext): Promise<void> {
  for (const point of points) await requireData(staff.post(`/events/${runningEvent.id}/venue-points`, point));
}
