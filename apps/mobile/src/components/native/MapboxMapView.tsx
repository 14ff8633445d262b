import Mapbox, { Camera, MapView, MarkerView } from "@rnmapbox/maps";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import type { MapViewProps } from "../../device/types/map";
import { useTheme } from "../../theme/useTheme";
import { getCameraBounds } from "../venue/getCameraBounds";
import { MarkerPin } from "../venue/MarkerPin";

const CAMERA_PADDING = { paddingTop: 32, paddingBottom: 64, paddingLeft: 64, paddingRight: 64 };
const CAMERA_ANIMATION_MS = 600;

function getCameraStop(props: MapViewProps) {
  const { north, south, east, west } = getCameraBounds(props);
  return { bounds: { ne: [east, north], sw: [west, south] }, padding: CAMERA_PADDING };
}

export function MapboxMapView(props: MapViewProps) {
  const { markers, selectedMarkerId, onSelectMarker, onPressMap, onLoadStatusChange } = props;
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

  function reportPress([lng, lat]: number[]) {
    if (lat !== undefined && lng !== undefined) onPressMap?.({ lat, lng });
  }

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={isDark ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Street}
      scaleBarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      requestDisallowInterceptTouchEvent
      onPress={({ geometry }) => reportPress(geometry.coordinates)}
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
        >
          <MarkerPin marker={marker} isSelected={marker.id === selectedMarkerId} onSelect={onSelectMarker} />
        </MarkerView>
      ))}
    </MapView>
  );
}
