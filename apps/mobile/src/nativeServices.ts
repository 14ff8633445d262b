import { randomUUID } from "expo-crypto";
import { Fragment } from "react";
import { createMapView } from "./components/native/createMapView";
import { DateTimePicker } from "./components/native/DateTimePicker";
import type { DeviceServices } from "./device/DeviceServices";
import { biometrics } from "./device/native/biometrics";
import { brightness } from "./device/native/brightness";
import { calendar } from "./device/native/calendar";
import { checkoutBrowser } from "./device/native/checkoutBrowser";
import { clipboard } from "./device/native/clipboard";
import { documentPicker } from "./device/native/documentPicker";
import { fileSharing } from "./device/native/fileSharing";
import { haptics } from "./device/native/haptics";
import { keepAwake } from "./device/native/keepAwake";
import { links } from "./device/native/links";
import { location } from "./device/native/location";
import { notifications } from "./device/native/notifications";
import { pdfPrinter } from "./device/native/pdfPrinter";
import { photoPicker } from "./device/native/photoPicker";
import { photoStorage } from "./device/native/photoStorage";
import { scanner } from "./device/native/scanner";
import { tokenStorage } from "./device/native/tokenStorage";
import { uncaughtErrors } from "./device/native/uncaughtErrors";

/** Only the production entry point imports this module: Mapbox throws on import without its native code. */
export const nativeServices: DeviceServices = {
  tokenStorage,
  biometrics,
  calendar,
  checkoutBrowser,
  clipboard,
  pdfPrinter,
  fileSharing,
  documentPicker,
  photoPicker,
  photoStorage,
  notifications,
  location,
  brightness,
  scanner,
  haptics,
  keepAwake,
  links,
  uncaughtErrors,
  DateTimePicker,
  MapView: createMapView(process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN),
  // The router already provides the phone's insets.
  SafeAreaProvider: Fragment,
  generateUuid: randomUUID
};
