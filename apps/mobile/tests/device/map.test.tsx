import Mapbox from "@rnmapbox/maps";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createMapView } from "../../src/components/native/createMapView";
import { MapboxMapView } from "../../src/components/native/MapboxMapView";
import { getEdgePlacement } from "../../src/components/venue/getEdgePlacement";
import { MapPanel } from "../../src/components/venue/MapPanel";
import { DeviceServicesProvider } from "../../src/device/DeviceServicesProvider";
import { getNativeView } from "../support/getNativeView";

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

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

const ballroom = { id: "ballroom", kind: "class", label: "Ballroom", lat: 38.5, lng: -0.1 };
const bus = { id: "bus", kind: "bus", label: "Madrid bus", lat: 40.4, lng: -3.7 };

test("does not initialize Mapbox before a map is mounted", () => {
  createMapView("pk.test");

  expect(Mapbox.setAccessToken).not.toHaveBeenCalled();
  expect(Mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
});

test("sets the access token and disables telemetry once for two maps", async () => {
  const MapView = createMapView("pk.test");

  await render(<MapView key="first" markers={[]} />);
  await screen.rerender(<MapView key="second" markers={[ballroom]} />);

  expect(await screen.findByLabelText("Ballroom")).toBeOnTheScreen();
  expect(Mapbox.setAccessToken.mock.calls).toEqual([["pk.test"]]);
  expect(Mapbox.setTelemetryEnabled.mock.calls).toEqual([[false]]);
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

test.each([
  [[], "failed"],
  [["didFinishLoadingMap"], "loaded"]
])("after the events %j and the load timeout, the load status is %s", async (eventNames, expectedStatus) => {
  jest.useFakeTimers();
  const onLoadStatusChange = jest.fn();
  await render(<MapboxMapView markers={[]} onLoadStatusChange={onLoadStatusChange} />);
  for (const eventName of eventNames) await fireEvent(getNativeView("MapView"), eventName);

  jest.advanceTimersByTime(10_000);

  expect(onLoadStatusChange.mock.calls).toEqual([[expectedStatus]]);
});

test("draws on a TextureView", async () => {
  await render(<MapboxMapView markers={[]} />);

  expect(getNativeView("MapView").props.surfaceView).toBe(false);
});

test.each([
  ["box-none", () => {}],
  ["none", undefined]
])(
  "passes presses around a marker to the map with pointerEvents %s",
  async (expectedValue, onSelectMarker) => {
    await render(<MapboxMapView markers={[ballroom]} onSelectMarker={onSelectMarker} />);

    expect(getNativeView("MarkerView").props.pointerEvents).toBe(expectedValue);
  }
);

describe("MapPanel", () => {
  const venueBounds = { ne: [-0.099, 38.501], sw: [-0.101, 38.499] };
  const countryBounds = { ne: [3, 43], sw: [-9, 36] };

  async function renderPanel(props = {}) {
    jest.useFakeTimers();
    await render(
      <DeviceServicesProvider services={{ MapView: MapboxMapView }}>
        <MapPanel height={300} markers={[ballroom, bus]} {...props} />
      </DeviceServicesProvider>
    );
  }

  async function emitBounds(eventName, bounds) {
    await fireEvent(getNativeView("MapView"), eventName, { properties: { bounds } });
    await act(() => jest.advanceTimersByTime(100));
  }

  test("selects a distant bus from the pointer at the map's edge", async () => {
    const onSelectMarker = jest.fn();
    await renderPanel({ onSelectMarker });
    await emitBounds("mapIdle", venueBounds);

    await fireEvent.press(screen.getByRole("button", { name: "Madrid bus, 375 km" }));

    expect(onSelectMarker).toHaveBeenCalledWith("bus");
  });

  test("removes the pointer when the bus comes into view", async () => {
    await renderPanel();
    await emitBounds("mapIdle", venueBounds);

    await emitBounds("cameraChanged", countryBounds);

    expect(screen.queryByText(/ km$/)).toBeNull();
  });
});

test.each([
  ["north", { lat: 5, lng: 0 }, { leftPercent: 50, topPercent: 0, bearingDegrees: 0 }],
  ["west", { lat: 0, lng: -5 }, { leftPercent: 0, topPercent: 50, bearingDegrees: -90 }],
  [
    "south-east",
    { lat: -4, lng: 4 },
    { leftPercent: 75, topPercent: 100, bearingDegrees: expect.closeTo(135, 0) }
  ]
])("getEdgePlacement places a target to the %s", (_direction, target, expectedPlacement) => {
  expect(getEdgePlacement(target, { north: 1, south: -1, east: 2, west: -2 })).toMatchObject(
    expectedPlacement
  );
});
