import type { Coordinates } from "@rueda/shared/schemas/coordinates";
import type { MapMarker, MapMarkerKind } from "../../device/types/map";

export function buildMarker(
  kind: MapMarkerKind,
  { id, name, lat, lng }: Coordinates & { id: string; name: string }
): MapMarker {
  return { id, kind, label: name, lat, lng };
}
