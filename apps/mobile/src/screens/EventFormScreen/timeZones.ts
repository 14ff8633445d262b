import rawTimeZones from "@vvo/tzdb/raw-time-zones.json";
import { sortBy } from "es-toolkit";
import { getCalendars } from "expo-localization";

import type { Option } from "../../components/ui/Option";

const FALLBACK_TIME_ZONE = "Europe/Madrid";

/** The zones of the countries whose languages the app has. */
const suggestedTimeZones = [
  FALLBACK_TIME_ZONE,
  "Atlantic/Canary",
  "Europe/Lisbon",
  "Europe/Paris",
  "Europe/Rome",
  "Europe/Berlin",
  "Europe/London"
];

function getCityName(timeZone: string): string {
  return timeZone.replace(/.*\//, "").replaceAll("_", " ");
}

const timeZoneOptions = sortBy(rawTimeZones, [
  (zone) => !suggestedTimeZones.includes(zone.name),
  (zone) => !zone.name.startsWith("Europe/"),
  "name"
]).map((zone) => ({
  value: zone.name,
  label: `${getCityName(zone.name)}, ${zone.countryName}`,
  description: zone.mainCities.join(", ")
}));

/** `selectedTimeZone` comes first, also when it is an alias that the list omits. */
export function listTimeZoneOptions(selectedTimeZone: string): Option<string>[] {
  const selectedOption = timeZoneOptions.find((option) => option.value === selectedTimeZone);
  return [
    selectedOption ?? { value: selectedTimeZone, label: getCityName(selectedTimeZone) },
    ...timeZoneOptions.filter((option) => option !== selectedOption)
  ];
}

export function getDefaultTimeZone(): string {
  const deviceTimeZone = getCalendars()[0].timeZone ?? FALLBACK_TIME_ZONE;
  return rawTimeZones.find((zone) => zone.group.includes(deviceTimeZone))?.name ?? FALLBACK_TIME_ZONE;
}
