import type { MapMarker } from "../../device/types/map";

export interface Bounds {
  north: number;
  south: number;
  east: number;
  west: number;
}

const WESTERN_EUROPE: Bounds = { north: 54, south: 35, east: 16, west: -10 };
/** About 30 m. Gives a single marker a finite zoom level. */
const MARGIN_DEGREES = 0.0003;

/** Frames the venue when it has markers: including a bus on the motorway would shrink it to a dot. */
export function getInitialBounds(markers: MapMarker[]): Bounds {
  const venueMarkers = markers.filter(({ kind }) => kind === "class" || kind === "key");
  const framedMarkers = venueMarkers.length > 0 ? venueMarkers : markers;
  if (framedMarkers.length === 0) return WESTERN_EUROPE;

  const latitudes = framedMarkers.map(({ lat }) => lat);
  const longitudes = framedMarkers.map(({ lng }) => lng);
  return {
    north: Math.max(...latitudes) + MARGIN_DEGREES,
    south: Math.min(...latitudes) - MARGIN_DEGREES,
    east: Math.max(...longitudes) + MARGIN_DEGREES,
    west: Math.min(...longitudes) - MARGIN_DEGREES
  };
}
