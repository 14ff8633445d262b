import Mapbox from "@rnmapbox/maps";
import { lazy, Suspense, useEffect, type ComponentType } from "react";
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

  // Runs at the first mount, because on Android setTelemetryEnabled creates a hidden map that contacts Mapbox.
  const InitializedMapView = lazy(async () => {
    await Mapbox.setAccessToken(accessToken);
    Mapbox.setTelemetryEnabled(false);
    return { default: MapboxMapView };
  });

  return function LazyMapView(props) {
    return (
      <Suspense>
        <InitializedMapView {...props} />
      </Suspense>
    );
  };
}
