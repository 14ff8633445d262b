import type { DeviceServices } from "@rueda/mobile/src/device/DeviceServices";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { createSimulatedPermission } from "../createSimulatedPermission";
import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { documentPicker, fileSharing, pdfPrinter, photoPicker, photoStorage } from "./browserFiles";
import { KeyboardScannerView } from "./KeyboardScannerView";

/** Inside the venue of the seeded event that is running. */
const SIMULATED_POSITION = { lat: 38.5372, lng: -0.1125 };

/** Replacements for the native modules that a browser lacks. */
export const browserStandIns = {
  tokenStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key)
  },
  biometrics: {
    isAvailable: async () => true,
    authenticate: async ({ message }) =>
      window.confirm(`${message}\n\nOK simulates a matching fingerprint.`) ? "success" : "failed"
  },
  location: { ...createSimulatedPermission("granted"), getCurrentPosition: async () => SIMULATED_POSITION },
  scanner: { ...createSimulatedPermission("granted"), View: KeyboardScannerView },
  brightness: { maximizeBrightness: async () => {}, restoreBrightness: async () => {} },
  keepAwake: { acquireLock: async () => {}, releaseLock: async () => {} },
  haptics: { playFeedback: () => {} },
  links: {
    openUrl: async (url) => void window.open(url, "_blank", "noopener"),
    shareText: async (message) => void window.prompt("On a phone, this opens the share sheet.", message),
    openSettings: async () => window.alert("On a phone, this opens the system settings.")
  },
  uncaughtErrors: {
    subscribeToErrors(listener) {
      const controller = new AbortController();
      const options = { signal: controller.signal };
      window.addEventListener("error", ({ error }) => void listener(error, "uncaught"), options);
      window.addEventListener(
        "unhandledrejection",
        ({ reason }) => void listener(reason, "rejection"),
        options
      );
      return () => controller.abort();
    }
  },
  // In a browser, the router reports insets of zero. This provider reads `env(safe-area-inset-*)`.
  SafeAreaProvider,
  DateTimePicker: BrowserDateTimePicker,
  documentPicker,
  fileSharing,
  pdfPrinter,
  photoPicker,
  photoStorage
} satisfies Partial<DeviceServices>;
