import Mapbox, { Camera, MapView, MarkerView } from "@rnmapbox/maps";
import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { getInitialBounds } from "../../components/map/getInitialBounds";
import { MarkerPin } from "../../components/map/MarkerPin";
import { useTheme } from "../../theme/useTheme";
import type { MapViewProps } from "../types/map";

const CAMERA_PADDING = { paddingTop: 32, paddingBottom: 32, paddingLeft: 40, paddingRight: 40 };
const CAMERA_ANIMATION_MS = 500;

export function MapboxMapView({
  markers,
  selectedMarkerId,
  onSelectMarker,
  onPressMap,
  onLoadStatusChange
}: MapViewProps) {
  const { isDark } = useTheme();
  const camera = useRef<Camera>(null);
  const hasLoaded = useRef(false);
  const [{ north, south, east, west }] = useState(() => getInitialBounds(markers));
  const { lat: selectedLat, lng: selectedLng } = markers.find(({ id }) => id === selectedMarkerId) ?? {};

  useEffect(() => {
    if (selectedLat === undefined || selectedLng === undefined) return;
    camera.current?.moveTo([selectedLng, selectedLat], CAMERA_ANIMATION_MS);
  }, [selectedLat, selectedLng]);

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
      <Camera
        ref={camera}
        defaultSettings={{ bounds: { ne: [east, north], sw: [west, south] }, padding: CAMERA_PADDING }}
      />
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
