import type { Booking } from "@rueda/shared/schemas/bookings";
import type { Language } from "@rueda/shared/schemas/fields";

import { formatStopTime } from "../../bus/index.ts";
import type { DocumentSection } from "./documentSection.ts";

const busTexts: Record<Language, { title: string; coordinates: string }> = {
  en: { title: "Bus", coordinates: "Coordinates" },
  es: { title: "Autobús", coordinates: "Coordenadas" },
  fr: { title: "Bus", coordinates: "Coordonnées GPS" },
  de: { title: "Bus", coordinates: "Koordinaten" },
  it: { title: "Autobus", coordinates: "Coordinate" },
  pt: { title: "Autocarro", coordinates: "Coordenadas" }
};

/** The stop and time of each seat. Null when the booking has no seat or is closed. */
export function buildBusSection({ busSeats, event }: Booking, language: Language): DocumentSection | null {
  const { title, coordinates } = busTexts[language];
  const blocks = busSeats.flatMap(({ routeName, stop }) => {
    if (!stop) return [];
    const text = `${stop.name}, ${formatStopTime(stop.time, event.timeZone, language)}`;
    return {
      heading: routeName,
      text,
      rows: [{ label: coordinates, value: `${stop.lat.toFixed(5)}, ${stop.lng.toFixed(5)}` }]
    };
  });
  return blocks.length > 0 ? { title, blocks } : null;
}
