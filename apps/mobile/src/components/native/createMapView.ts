import Mapbox from "@rnmapbox/maps";
import { useEffect, type ComponentType } from "react";
import type { MapViewProps } from "../../device/types/map";
import { MapboxMapView } from "./MapboxMapView";

function UnavailableMapView({ onLoadStatusChange }: MapViewProps) {
  useEffect(() => {
    onLoadStatusChange?.("failed");
  }, [onLoadStatusChange]);
  return null;
}

/** Without `accessToken`, returns a view that reports a load failure: a native map cannot be created. */
export function createMapView(accessToken: string | undefined): ComponentType<MapViewProps> {
  if (!accessToken) return UnavailableMapView;

  // The order matters: on Android, setTelemetryEnabled creates a native map.
  void Mapbox.setAccessToken(accessToken);
  Mapbox.setTelemetryEnabled(false);
  return MapboxMapView;
}
