import type { Coordinates } from "@rueda/shared/schemas/coordinates";

/** Five decimals are about a metre. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
