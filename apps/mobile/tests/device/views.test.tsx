import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { AndroidDateTimePicker } from "../../src/components/native/AndroidDateTimePicker";
import { IosDateTimePicker } from "../../src/components/native/IosDateTimePicker";
import { scanner } from "../../src/device/native/scanner";
import "../../src/i18n/i18n";
import { getNativeView } from "../support/getNativeView";

// Each native view is replaced by a host element of the same name.
jest.mock("expo-camera", () => ({
  CameraView: "CameraView",
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() }
}));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() }
}));

afterEach(() => jest.clearAllMocks());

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
