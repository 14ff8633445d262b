import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import Mapbox from "@rnmapbox/maps";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { AndroidDateTimePicker } from "../../src/components/native/AndroidDateTimePicker";
import { createMapView } from "../../src/components/native/createMapView";
import { IosDateTimePicker } from "../../src/components/native/IosDateTimePicker";
import { MapboxMapView } from "../../src/components/native/MapboxMapView";
import { scanner } from "../../src/device/native/scanner";
import "../../src/i18n/i18n";

const mockSetCamera = jest.fn();

// Each native view is replaced by a host element of the same name.
jest.mock("@rnmapbox/maps", () => ({
  MapView: "MapView",
  MarkerView: "MarkerView",
  Camera({ ref, ...props }) {
    const { createElement, useImperativeHandle } = jest.requireActual("react");
    useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
    return createElement("Camera", props);
  },
  StyleURL: { Street: "street", Dark: "dark" },
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn()
}));
jest.mock("expo-camera", () => ({
  CameraView: "CameraView",
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() }
}));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() }
}));

function getNativeView(type) {
  return screen.container.queryAll((element) => element.type === type)[0];
}

afterEach(() => jest.clearAllMocks());

describe("map", () => {
  const ballroom = { id: "ballroom", kind: "class", label: "Ballroom", lat: 38.5, lng: -0.1 };
  const bus = { id: "bus", kind: "bus", label: "Madrid bus", lat: 40.4, lng: -3.7 };

  test("sets the access token and disables telemetry", () => {
    createMapView("pk.test");

    expect(Mapbox.setAccessToken).toHaveBeenCalledWith("pk.test");
    expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  test("reports a load failure without an access token", async () => {
    const MapView = createMapView(undefined);
    const onLoadStatusChange = jest.fn();

    await render(<MapView markers={[]} onLoadStatusChange={onLoadStatusChange} />);

    expect(onLoadStatusChange).toHaveBeenCalledWith("failed");
    expect(Mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
  });

  test("passes a marker's coordinates as [lng, lat]", async () => {
    await render(<MapboxMapView markers={[ballroom]} />);

    expect(getNativeView("MarkerView").props).toMatchObject({ coordinate: [-0.1, 38.5], allowOverlap: true });
  });

  test("frames the venue without a distant bus", async () => {
    await render(<MapboxMapView markers={[ballroom, bus]} />);

    const expectedCorner = [expect.closeTo(-0.1), expect.closeTo(38.5)];
    expect(getNativeView("Camera").props.defaultSettings.bounds).toEqual({
      ne: expectedCorner,
      sw: expectedCorner
    });
  });

  test("moves the camera to the selected marker", async () => {
    await render(<MapboxMapView markers={[ballroom, bus]} />);

    await screen.rerender(<MapboxMapView markers={[ballroom, bus]} selectedMarkerId="bus" />);

    expect(mockSetCamera.mock.lastCall[0].bounds.ne).toEqual([
      expect.closeTo(-3.7, 1),
      expect.closeTo(40.4, 1)
    ]);
  });

  test("reports a pressed marker", async () => {
    const onSelectMarker = jest.fn();
    await render(<MapboxMapView markers={[ballroom]} onSelectMarker={onSelectMarker} />);

    await fireEvent.press(screen.getByRole("button", { name: "Ballroom" }));

    expect(onSelectMarker).toHaveBeenCalledWith("ballroom");
  });

  test("reports a map press as lat and lng", async () => {
    const onPressMap = jest.fn();
    await render(<MapboxMapView markers={[]} onPressMap={onPressMap} />);

    await fireEvent(getNativeView("MapView"), "press", { geometry: { coordinates: [-0.1, 38.5] } });

    expect(onPressMap).toHaveBeenCalledWith({ lat: 38.5, lng: -0.1 });
  });

  test.each([
    [["mapLoadingError"], "failed"],
    [["mapLoadingError", "didFinishLoadingMap"], "loaded"],
    [["didFinishLoadingMap", "mapLoadingError"], "loaded"]
  ])("after the events %j, the load status is %s", async (eventNames, expectedStatus) => {
    const onLoadStatusChange = jest.fn();
    await render(<MapboxMapView markers={[]} onLoadStatusChange={onLoadStatusChange} />);

    for (const eventName of eventNames) await fireEvent(getNativeView("MapView"), eventName);

    expect(onLoadStatusChange).toHaveBeenLastCalledWith(expectedStatus);
  });
});

describe("scanner", () => {
  test("returns the status of the camera permission request", async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ status: "granted" });

    expect(await scanner.requestPermission()).toBe("granted");
  });

  test("reports the text of a QR code", async () => {
    const onScan = jest.fn();
    await render(<scanner.View isTorchOn={false} onScan={onScan} />);

    await fireEvent(getNativeView("CameraView"), "barcodeScanned", { type: "qr", data: "token-1" });

    expect(onScan).toHaveBeenCalledWith("token-1");
  });

  test("enables the torch", async () => {
    await render(<scanner.View isTorchOn onScan={jest.fn()} />);

    expect(getNativeView("CameraView").props.enableTorch).toBe(true);
  });
});

describe("date and time picker", () => {
  const dateProps = { mode: "date", title: "Start date", value: "2027-04-02", onCancel() {} };
  const initialMetrics = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 0, right: 0, bottom: 0, left: 0 }
  };

  test("the iOS sheet confirms the selected date on Done", async () => {
    const onConfirm = jest.fn();
    await render(
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <IosDateTimePicker {...dateProps} onConfirm={onConfirm} />
      </SafeAreaProvider>
    );
    const doneButton = await screen.findByRole("button", { name: "Done" });

    await fireEvent(getNativeView("DateTimePicker"), "valueChange", {}, new Date(2027, 3, 9, 23, 30));
    await fireEvent.press(doneButton);

    expect(onConfirm.mock.calls).toEqual([["2027-04-09"]]);
  });

  test("the Android dialog confirms a time as HH:mm", async () => {
    const onConfirm = jest.fn();
    await render(<AndroidDateTimePicker {...dateProps} mode="time" value="02:30" onConfirm={onConfirm} />);

    const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
    dialog.onValueChange({}, dialog.value);

    expect(onConfirm).toHaveBeenCalledWith("02:30");
  });

  test("the Android dialog is not reopened when its parent renders again", async () => {
    await render(<AndroidDateTimePicker {...dateProps} onConfirm={jest.fn()} />);

    await screen.rerender(<AndroidDateTimePicker {...dateProps} onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});
