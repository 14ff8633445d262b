import type { Booking } from "@rueda/shared/schemas/bookings";
import type { Language } from "@rueda/shared/schemas/fields";

import { formatStopTime } from "../../bus/index.ts";
import type { DocumentSection } from "./documentSection.ts";

const busTexts: Record<Language, { title: string; openInMaps: string }> = {
  en: { title: "Bus", openInMaps: "Open in Maps" },
  es: { title: "Autobús", openInMaps: "Abrir en Mapas" },
  fr: { title: "Bus", openInMaps: "Ouvrir dans Plans" },
  de: { title: "Bus", openInMaps: "In Karten öffnen" },
  it: { title: "Autobus", openInMaps: "Apri in Mappe" },
  pt: { title: "Autocarro", openInMaps: "Abrir nos Mapas" }
};

/** The stop and time of each seat. Null when the booking has no seat or is closed. */
export function buildBusSection({ busSeats, event }: Booking, language: Language): DocumentSection | null {
  const { title, openInMaps } = busTexts[language];
  const blocks = busSeats.flatMap(({ routeName, stop }) => {
    if (!stop) return [];
    // The reader's platform is unknown, and this URL opens on all of them.
    const url = `https://www.google.com/maps/search/?api=1&query=${stop.lat}%2C${stop.lng}`;
    const text = `${stop.name}, ${formatStopTime(stop.time, event.timeZone, language)}`;
    return { heading: routeName, text, link: { label: openInMaps, url } };
  });
  return blocks.length > 0 ? { title, blocks } : null;
}
