import type { Bounds, MapMarker, MapMarkerKind, MapViewProps } from "../../device/types/map";

const WESTERN_EUROPE: Bounds = { north: 54, south: 35, east: 16, west: -10 };

/** The area shown around a marker. 0.001 degrees is about 100 m. */
const MARGIN_DEGREES: Record<MapMarkerKind, number> = {
  class: 0.0003,
  key: 0.0003,
  person: 0.0005,
  bus_stop: 0.001,
  bus: 0.02
};

function getFramedMarkers({ markers, selectedMarkerId }: MapViewProps): MapMarker[] {
  const selectedMarker = markers.find(({ id }) => id === selectedMarkerId);
  if (selectedMarker) return [selectedMarker];

  // Framing a distant bus too would make the venue's markers overlap.
  const venueMarkers = markers.filter(({ kind }) => kind === "class" || kind === "key");
  return venueMarkers.length > 0 ? venueMarkers : markers;
}

/** Frames the selected marker, or else the venue, or else every marker. */
export function getCameraBounds(map: MapViewProps): Bounds {
  const markers = getFramedMarkers(map);
  if (markers.length === 0) return WESTERN_EUROPE;

  return {
    north: Math.max(...markers.map(({ lat, kind }) => lat + MARGIN_DEGREES[kind])),
    south: Math.min(...markers.map(({ lat, kind }) => lat - MARGIN_DEGREES[kind])),
    east: Math.max(...markers.map(({ lng, kind }) => lng + MARGIN_DEGREES[kind])),
    west: Math.min(...markers.map(({ lng, kind }) => lng - MARGIN_DEGREES[kind]))
  };
}
