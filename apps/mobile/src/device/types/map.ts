import type { Coordinates } from "@rueda/shared/schemas/coordinates";

export type MapMarkerKind = "class" | "bus_stop" | "key" | "bus" | "person";

export interface MapMarker extends Coordinates {
  id: string;
  kind: MapMarkerKind;
  label: string;
  /** A stale marker is drawn in grey. */
  isStale?: boolean;
}

export interface Bounds {
  north: number;
  south: number;
  east: number;
  west: number;
}

/** A map that fills its parent. The `markers` of the first render determine the initial camera. */
export interface MapViewProps {
  markers: MapMarker[];
  /** The camera moves to the selected marker, and back when the selection is cleared. */
  selectedMarkerId?: string | null;
  onSelectMarker?: (markerId: string) => void;
  /** Called for a press outside every marker. */
  onPressMap?: (coordinates: Coordinates) => void;
  /** Called with the visible area at first, and after the camera has moved. Its identity must be stable. */
  onBoundsChange?: (bounds: Bounds) => void;
  /** Called when the base map fails to load, and again if it loads later. */
  onLoadStatusChange?: (status: "loaded" | "failed") => void;
}
