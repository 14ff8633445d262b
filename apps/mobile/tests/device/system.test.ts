import * as ExpoBrightness from "expo-brightness";
import * as ExpoHaptics from "expo-haptics";
import * as ExpoKeepAwake from "expo-keep-awake";
import * as Linking from "expo-linking";
import * as LocalAuthentication from "expo-local-authentication";
import * as Location from "expo-location";
import * as SecureStore from "expo-secure-store";
import * as WebBrowser from "expo-web-browser";
import { Platform } from "react-native";
import { redirectSystemPath } from "../../app/+native-intent";
import { biometrics } from "../../src/device/native/biometrics";
import { brightness } from "../../src/device/native/brightness";
import { checkoutBrowser } from "../../src/device/native/checkoutBrowser";
import { haptics } from "../../src/device/native/haptics";
import { keepAwake } from "../../src/device/native/keepAwake";
import { links } from "../../src/device/native/links";
import { location } from "../../src/device/native/location";
import { tokenStorage } from "../../src/device/native/tokenStorage";

jest.mock("expo-brightness");
jest.mock("expo-haptics");
jest.mock("expo-keep-awake");
jest.mock("expo-linking", () => ({
  openURL: jest.fn(),
  openSettings: jest.fn(),
  clearInitialURL: jest.fn()
}));
jest.mock("expo-local-authentication", () => ({
  authenticateAsync: jest.fn(),
  hasHardwareAsync: jest.fn(),
  isEnrolledAsync: jest.fn()
}));
jest.mock("expo-location");
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this-device-only",
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn()
}));
jest.mock("expo-web-browser");

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

describe("tokenStorage", () => {
  test("stores a value for this device only, without a biometric prompt", async () => {
    await tokenStorage.setItem("refreshToken", "secret");

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith("refreshToken", "secret", {
      keychainAccessible: "this-device-only"
    });
  });

  test("reads a stored value", async () => {
    SecureStore.getItemAsync.mockImplementation(async (key) => (key === "refreshToken" ? "secret" : null));

    expect(await tokenStorage.getItem("refreshToken")).toBe("secret");
  });

  test("deletes a stored value", async () => {
    await tokenStorage.removeItem("refreshToken");

    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith("refreshToken", expect.anything());
  });
});

describe("biometrics", () => {
  const prompt = { message: "Unlock Rueda", cancelLabel: "Cancel" };

  test.each([
    [true, true, true],
    [true, false, false],
    [false, false, false]
  ])(
    "with hasHardware %s and isEnrolled %s, isAvailable is %s",
    async (hasHardware, isEnrolled, expected) => {
      LocalAuthentication.hasHardwareAsync.mockResolvedValue(hasHardware);
      LocalAuthentication.isEnrolledAsync.mockResolvedValue(isEnrolled);

      expect(await biometrics.isAvailable()).toBe(expected);
    }
  );

  test("does not accept the device passcode", async () => {
    LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });

    await biometrics.authenticate(prompt);

    expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith({
      promptMessage: "Unlock Rueda",
      cancelLabel: "Cancel",
      disableDeviceFallback: true
    });
  });

  test.each([
    [undefined, "success"],
    ["user_cancel", "failed"],
    ["timeout", "failed"],
    ["lockout", "password_required"],
    ["authentication_failed", "password_required"],
    ["user_fallback", "password_required"],
    ["not_enrolled", "password_required"]
  ])("maps error %s to %s", async (error, expectedResult) => {
    LocalAuthentication.authenticateAsync.mockResolvedValue({ success: !error, error });

    expect(await biometrics.authenticate(prompt)).toBe(expectedResult);
  });
});

describe("checkoutBrowser", () => {
  test("opens a session that ends at the return URL", async () => {
    await checkoutBrowser.openCheckout("https://pay.example.com/1");

    expect(WebBrowser.openAuthSessionAsync).toHaveBeenCalledWith(
      "https://pay.example.com/1",
      "rueda://payment-return",
      { preferEphemeralSession: true }
    );
  });

  test("the router ignores the return URL", () => {
    expect(redirectSystemPath({ path: "rueda://payment-return?status=succeeded" })).toBeNull();
  });

  test("the router follows other deep links", () => {
    expect(redirectSystemPath({ path: "rueda://inbox" })).toBe("rueda://inbox");
  });
});

describe("location", () => {
  test("returns the status of the foreground permission request", async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: "denied" });

    expect(await location.requestPermission()).toBe("denied");
  });

  test("returns lat and lng only", async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 38.5, longitude: -0.1, altitude: 12 }
    });

    expect(await location.getCurrentPosition()).toEqual({ lat: 38.5, lng: -0.1 });
  });

  test("rejects when no fix arrives within 20 seconds", async () => {
    jest.useFakeTimers();
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const position = location.getCurrentPosition();
    jest.advanceTimersByTime(20_000);

    await expect(position).rejects.toMatchObject({ message: expect.stringContaining("timed out") });
  });
});

describe("brightness", () => {
  const systemLevel = 0.3;
  let screenLevel;

  beforeEach(() => {
    screenLevel = systemLevel;
    ExpoBrightness.getBrightnessAsync.mockImplementation(async () => screenLevel);
    ExpoBrightness.setBrightnessAsync.mockImplementation(async (level) => (screenLevel = level));
    ExpoBrightness.restoreSystemBrightnessAsync.mockImplementation(async () => {
      if (Platform.OS === "android") screenLevel = systemLevel;
    });
  });

  afterEach(() => brightness.restoreBrightness());

  test("sets the maximum level", async () => {
    await brightness.maximizeBrightness();

    expect(screenLevel).toBe(1);
  });

  test("restores the original level after two maximize calls", async () => {
    await brightness.maximizeBrightness();
    await brightness.maximizeBrightness();

    await brightness.restoreBrightness();

    expect(screenLevel).toBe(systemLevel);
  });

  test("restores the original level while maximize is still pending", async () => {
    await Promise.all([brightness.maximizeBrightness(), brightness.restoreBrightness()]);

    expect(screenLevel).toBe(systemLevel);
  });

  test("keeps a level that the user set after the restore", async () => {
    await brightness.maximizeBrightness();
    await brightness.restoreBrightness();
    screenLevel = 0.6;

    await brightness.restoreBrightness();

    expect(screenLevel).toBe(0.6);
  });
});

describe("haptics", () => {
  test.each(["success", "warning", "error"])("plays the %s pattern", (feedback) => {
    haptics.playFeedback(feedback);

    expect(ExpoHaptics.notificationAsync).toHaveBeenCalledWith(feedback);
  });

  test("plays the selection pattern", () => {
    haptics.playFeedback("selection");

    expect(ExpoHaptics.selectionAsync).toHaveBeenCalledTimes(1);
  });
});

test("keepAwake acquires and releases the lock by tag", async () => {
  await keepAwake.acquireLock("bus");
  await keepAwake.releaseLock("bus");

  expect(ExpoKeepAwake.activateKeepAwakeAsync).toHaveBeenCalledWith("bus");
  expect(ExpoKeepAwake.deactivateKeepAwake).toHaveBeenCalledWith("bus");
});

describe("links", () => {
  test("opens a URL", async () => {
    await links.openUrl("https://wa.me/34600111222");

    expect(Linking.openURL).toHaveBeenCalledWith("https://wa.me/34600111222");
  });

  test("opens the system settings", async () => {
    await links.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
