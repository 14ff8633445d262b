import type { Coordinates } from "@rueda/shared/schemas/coordinates";
import { fireEvent, screen } from "@testing-library/react-native";
import { View } from "react-native";
import type { DateTimePickerProps } from "../../../src/device/types/dateTimePicker";
import type { MapMarker, MapViewProps } from "../../../src/device/types/map";
import type { ScannerViewProps } from "../../../src/device/types/scanner";

// Each fake forwards its props to a host view, where tests read them and fire their callbacks.

export function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}

export function FakeScannerView(props: ScannerViewProps) {
  return <View testID="scanner-view" {...props} />;
}

export function FakeMapView(props: MapViewProps) {
  return <View testID="map-view" {...props} />;
}

export const viewControls = {
  /** Confirms the open picker with `YYYY-MM-DD` or `HH:mm`. */
  async confirmDateTime(value: string) {
    await fireEvent(await screen.findByTestId("date-time-picker"), "confirm", value);
  },
  async scanCode(code: string) {
    await fireEvent(await screen.findByTestId("scanner-view", { includeHiddenElements: true }), "scan", code);
  },
  /** Presses the topmost map. */
  async pressMap(coordinates: Coordinates) {
    const maps = await screen.findAllByTestId("map-view");
    await fireEvent(maps.at(-1), "pressMap", coordinates);
  },
  async failMapLoad() {
    await fireEvent(await screen.findByTestId("map-view"), "loadStatusChange", "failed");
  },
  getMapMarkers(): MapMarker[] {
    return screen.getByTestId("map-view").props.markers;
  }
};
