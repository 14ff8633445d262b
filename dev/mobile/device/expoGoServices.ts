import type { DeviceServices } from "@rueda/mobile/src/device/DeviceServices";
import { biometrics } from "@rueda/mobile/src/device/native/biometrics";
import { brightness } from "@rueda/mobile/src/device/native/brightness";
import { checkoutBrowser } from "@rueda/mobile/src/device/native/checkoutBrowser";
import { clipboard } from "@rueda/mobile/src/device/native/clipboard";
import { DateTimePicker } from "@rueda/mobile/src/components/native/DateTimePicker";
import { documentPicker } from "@rueda/mobile/src/device/native/documentPicker";
import { fileSharing } from "@rueda/mobile/src/device/native/fileSharing";
import { haptics } from "@rueda/mobile/src/device/native/haptics";
import { keepAwake } from "@rueda/mobile/src/device/native/keepAwake";
import { links } from "@rueda/mobile/src/device/native/links";
import { location } from "@rueda/mobile/src/device/native/location";
import { pdfPrinter } from "@rueda/mobile/src/device/native/pdfPrinter";
import { photoPicker } from "@rueda/mobile/src/device/native/photoPicker";
import { photoStorage } from "@rueda/mobile/src/device/native/photoStorage";
import { scanner } from "@rueda/mobile/src/device/native/scanner";
import { tokenStorage } from "@rueda/mobile/src/device/native/tokenStorage";
import { uncaughtErrors } from "@rueda/mobile/src/device/native/uncaughtErrors";
import { randomUUID } from "expo-crypto";
import { Fragment } from "react";
import { inMemoryNotifications } from "./inMemoryNotifications";
import { loggingCalendar } from "./loggingCalendar";
import { SchematicMapView } from "./SchematicMapView/SchematicMapView";

/** Expo Go includes every native module except Mapbox, push notifications and the calendar. */
export const expoGoServices: DeviceServices = {
  MapView: SchematicMapView,
  notifications: inMemoryNotifications,
  calendar: loggingCalendar,
  biometrics,
  brightness,
  checkoutBrowser,
  clipboard,
  DateTimePicker,
  documentPicker,
  fileSharing,
  generateUuid: randomUUID,
  haptics,
  keepAwake,
  links,
  location,
  pdfPrinter,
  photoPicker,
  photoStorage,
  SafeAreaProvider: Fragment,
  scanner,
  tokenStorage,
  uncaughtErrors
};
