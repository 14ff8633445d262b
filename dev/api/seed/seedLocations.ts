import { subMinutes } from "date-fns";

import { requireData } from "../client/ApiClient.ts";
import type { SeedContext } from "./seedContext.ts";

export async function seedLocations({ dancers, runningEvent, clock, now }: SeedContext): Promise<void> {
  const shares = [
    { dancer: dancers.camille, ageMinutes: 24, lat: 38.53655, lng: -0.1138 },
    { dancer: dancers.maria, ageMinutes: 0, lat: 38.53688, lng: -0.1113 }
  ];

  for (const { dancer, ageMinutes, lat, lng } of shares) {
    clock.setTime(subMinutes(now, ageMinutes));
    await requireData(dancer.put(`/events/${runningEvent.id}/location-share`, { enabled: true, lat, lng }));
  }
}
