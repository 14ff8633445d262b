import type { Coordinates } from "@rueda/shared/schemas/coordinates";
import type { Bounds } from "../../device/types/map";

const KILOMETRES_PER_LATITUDE_DEGREE = 111.32;
const DEGREES_PER_RADIAN = 180 / Math.PI;

interface EdgePlacement {
  /** Where the line from the map's centre to the target crosses the map's edge. */
  leftPercent: number;
  topPercent: number;
  /** Clockwise from north. */
  bearingDegrees: number;
  distanceKilometres: number;
}

/** Returns null when `target` is inside `bounds`. */
export function getEdgePlacement(
  target: Coordinates,
  { north, south, east, west }: Bounds
): EdgePlacement | null {
  // A map without a layout reports empty bounds.
  if (north <= south || east <= west) return null;

  const northDegrees = target.lat - (north + south) / 2;
  const eastDegrees = target.lng - (east + west) / 2;
  // In map sizes from the centre, so the edges are at 0.5.
  const x = eastDegrees / (east - west);
  const y = -northDegrees / (north - south);
  const extent = Math.max(Math.abs(x), Math.abs(y));
  if (extent <= 0.5) return null;

  const meanLatitude = target.lat - northDegrees / 2;
  const northKilometres = northDegrees * KILOMETRES_PER_LATITUDE_DEGREE;
  const eastKilometres =
    eastDegrees * KILOMETRES_PER_LATITUDE_DEGREE * Math.cos(meanLatitude / DEGREES_PER_RADIAN);
  return {
    leftPercent: 50 + 50 * (x / extent),
    topPercent: 50 + 50 * (y / extent),
    bearingDegrees: Math.atan2(eastKilometres, northKilometres) * DEGREES_PER_RADIAN,
    distanceKilometres: Math.hypot(eastKilometres, northKilometres)
  };
}
