import { IconButton } from "@rueda/mobile/src/components/ui/IconButton";
import { getCameraBounds } from "@rueda/mobile/src/components/venue/getCameraBounds";
import { MARKER_PIN_SIZE, MarkerPin } from "@rueda/mobile/src/components/venue/MarkerPin";
import type { MapViewProps } from "@rueda/mobile/src/device/types/map";
import { spacing } from "@rueda/mobile/src/theme/tokens";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { fitBounds, getVisibleBounds, projectCoordinates, unprojectOffset, type Size } from "./projection";
import { ScaleGrid } from "./ScaleGrid";
import { useMapGestures } from "./useMapGestures";

export function MapCanvas({
  size,
  markers,
  selectedMarkerId,
  onSelectMarker,
  onPressMap,
  onBoundsChange
}: MapViewProps & { size: Size }) {
  const [camera, setCamera] = useState(() => fitBounds(getCameraBounds({ markers, selectedMarkerId }), size));

  useEffect(() => onBoundsChange?.(getVisibleBounds(camera, size)), [camera, size, onBoundsChange]);

  const gestureHandlers = useMapGestures({
    onDrag: (x, y) =>
      setCamera((current) => ({ ...current, centre: unprojectOffset({ x: -x, y: -y }, current) })),
    onTap: (x, y) => onPressMap?.(unprojectOffset({ x: x - size.width / 2, y: y - size.height / 2 }, camera))
  });

  function zoomCamera(factor: number) {
    setCamera({ ...camera, metresPerPixel: camera.metresPerPixel / factor });
  }

  return (
    <View style={styles.canvas}>
      <View testID="map-surface" {...gestureHandlers}>
        <ScaleGrid {...size} metresPerPixel={camera.metresPerPixel} />
      </View>
      {markers.map((marker) => {
        const { x, y } = projectCoordinates(marker, camera);
        const isSelected = marker.id === selectedMarkerId;
        const left = x + (size.width - MARKER_PIN_SIZE.width) / 2;
        const top = y + (size.height - MARKER_PIN_SIZE.height) / 2;
        if (Math.abs(x) > size.width / 2 || Math.abs(y) > size.height / 2) return null;
        return (
          <View key={marker.id} style={[styles.marker, { left, top, zIndex: isSelected ? 1 : 0 }]}>
            <MarkerPin marker={marker} isSelected={isSelected} onSelect={onSelectMarker} />
          </View>
        );
      })}
      {onPressMap && (
        <View style={styles.zoomControls}>
          <IconButton icon={Minus} label="Zoom out" variant="outlined" onPress={() => zoomCamera(0.5)} />
          <IconButton icon={Plus} label="Zoom in" variant="outlined" onPress={() => zoomCamera(2)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: "hidden", userSelect: "none" },
  marker: { position: "absolute", pointerEvents: "box-none" },
  zoomControls: {
    position: "absolute",
    right: spacing.sm,
    bottom: spacing.sm,
    zIndex: 2,
    flexDirection: "row",
    gap: spacing.xs
  }
});
