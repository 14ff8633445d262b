import type { MapViewProps } from "@rueda/mobile/src/device/types/map";
import { useState } from "react";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { MapCanvas } from "./MapCanvas";
import type { Size } from "./projection";

/** Draws the markers to scale on a grid. Needs no tiles, access token or native code. */
export function SchematicMapView(props: MapViewProps) {
  const [size, setSize] = useState<Size | null>(null);

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden tab reports an empty layout.
    if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={updateSize}>
      {size && <MapCanvas key={props.selectedMarkerId} {...props} size={size} />}
    </View>
  );
}
