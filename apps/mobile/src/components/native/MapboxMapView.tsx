import Mapbox, { Camera, MapView, MarkerView, type MapState } from "@rnmapbox/maps";
import { debounce } from "es-toolkit";
import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import type { Bounds, MapViewProps } from "../../device/types/map";
import { useTheme } from "../../theme/useTheme";
import { getCameraBounds } from "../venue/getCameraBounds";
import { MarkerPin } from "../venue/MarkerPin";

const CAMERA_PADDING = { paddingTop: 32, paddingBottom: 64, paddingLeft: 64, paddingRight: 64 };
const CAMERA_ANIMATION_MS = 600;
/** The camera reports every frame of a movement. */
const CAMERA_DEBOUNCE_MS = 100;
/** Android never calls `onMapLoadingError`. */
const LOAD_TIMEOUT_MS = 10_000;

function getCameraStop(props: MapViewProps) {
  const { north, south, east, west } = getCameraBounds(props);
  return { bounds: { ne: [east, north], sw: [west, south] }, padding: CAMERA_PADDING };
}

function getVisibleBounds({ properties: { bounds } }: MapState): Bounds {
  const [east = 0, north = 0] = bounds.ne;
  const [west = 0, south = 0] = bounds.sw;
  return { north, south, east, west };
}

export function MapboxMapView(props: MapViewProps) {
  const { markers, selectedMarkerId, onSelectMarker, onPressMap, onBoundsChange, onLoadStatusChange } = props;
  const { isDark } = useTheme();
  const camera = useRef<Camera>(null);
  const hasLoaded = useRef(false);
  const [initialCameraStop] = useState(() => getCameraStop(props));

  const moveCamera = useEffectEvent(() => {
    camera.current?.setCamera({ ...getCameraStop(props), animationDuration: CAMERA_ANIMATION_MS });
  });

  // Position updates must not undo the user's panning, so only a selection change moves the camera.
  useEffect(() => moveCamera(), [selectedMarkerId]);

  function reportLoaded() {
    hasLoaded.current = true;
    onLoadStatusChange?.("loaded");
  }

  function reportError() {
    // Mapbox also reports single tile errors on a map that has loaded.
    if (!hasLoaded.current) onLoadStatusChange?.("failed");
  }

  const reportTimeout = useEffectEvent(reportError);
  useEffect(() => {
    const timer = setTimeout(() => reportTimeout(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  const reportBounds = useMemo(
    () => debounce((state: MapState) => onBoundsChange?.(getVisibleBounds(state)), CAMERA_DEBOUNCE_MS),
    [onBoundsChange]
  );

  function reportPress([lng, lat]: number[]) {
    if (lat !== undefined && lng !== undefined) onPressMap?.({ lat, lng });
  }

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={isDark ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Street}
      // In an edge-to-edge window, Android does not draw the markers that lie over a SurfaceView.
      surfaceView={false}
      scaleBarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      requestDisallowInterceptTouchEvent
      onPress={({ geometry }) => reportPress(geometry.coordinates)}
      onCameraChanged={reportBounds}
      // The initial camera can be set before onCameraChanged is registered.
      onMapIdle={reportBounds}
      onDidFinishLoadingMap={reportLoaded}
      onMapLoadingError={reportError}
    >
      <Camera ref={camera} defaultSettings={initialCameraStop} />
      {markers.map((marker) => (
        <MarkerView
          key={marker.id}
          coordinate={[marker.lng, marker.lat]}
          isSelected={marker.id === selectedMarkerId}
          allowOverlap
          // By default, the pin's whole box blocks presses on the map.
          pointerEvents={onSelectMarker ? "box-none" : "none"}
        >
          <MarkerPin marker={marker} isSelected={marker.id === selectedMarkerId} onSelect={onSelectMarker} />
        </MarkerView>
      ))}
    </MapView>
  );
}
