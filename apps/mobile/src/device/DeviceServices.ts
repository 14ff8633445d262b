import type { ComponentType, PropsWithChildren } from "react";
import type { Biometrics, TokenStorage } from "./types/authentication";
import type { Calendar } from "./types/calendar";
import type { Clipboard } from "./types/clipboard";
import type { DateTimePickerProps } from "./types/dateTimePicker";
import type { DocumentPicker, FileSharing, PdfPrinter, PhotoPicker, PhotoStorage } from "./types/files";
import type { LocationService } from "./types/location";
import type { MapViewProps } from "./types/map";
import type { Notifications } from "./types/notifications";
import type { Scanner } from "./types/scanner";
import type { Brightness, CheckoutBrowser, Haptics, KeepAwake, Links, UncaughtErrors } from "./types/system";

/** Everything that the app needs from the phone. Each entry point passes its implementation to `App`. */
export interface DeviceServices {
  tokenStorage: TokenStorage;
  biometrics: Biometrics;
  calendar: Calendar;
  checkoutBrowser: CheckoutBrowser;
  clipboard: Clipboard;
  pdfPrinter: PdfPrinter;
  fileSharing: FileSharing;
  documentPicker: DocumentPicker;
  photoPicker: PhotoPicker;
  photoStorage: PhotoStorage;
  notifications: Notifications;
  location: LocationService;
  brightness: Brightness;
  scanner: Scanner;
  haptics: Haptics;
  keepAwake: KeepAwake;
  links: Links;
  uncaughtErrors: UncaughtErrors;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
  /** Provides the safe-area insets to every screen. */
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  /** Returns a random version 4 UUID, for idempotent request ids. */
  generateUuid: () => string;
}
