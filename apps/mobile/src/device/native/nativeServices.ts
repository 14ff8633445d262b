import { randomUUID } from "expo-crypto";
import type { DeviceServices } from "../DeviceServices";
import { biometrics } from "./biometrics";
import { brightness } from "./brightness";
import { checkoutBrowser } from "./checkoutBrowser";
import { createMapView } from "./createMapView";
import { DateTimePicker } from "./DateTimePicker";
import { documentPicker } from "./documentPicker";
import { fileSharing } from "./fileSharing";
import { haptics } from "./haptics";
import { keepAwake } from "./keepAwake";
import { links } from "./links";
import { location } from "./location";
import { notifications } from "./notifications";
import { pdfPrinter } from "./pdfPrinter";
import { photoPicker } from "./photoPicker";
import { scanner } from "./scanner";
import { tokenStorage } from "./tokenStorage";

/** Only the production entry point imports this module: Mapbox throws on import without its native code. */
export const nativeServices: DeviceServices = {
  tokenStorage,
  biometrics,
  checkoutBrowser,
  pdfPrinter,
  fileSharing,
  documentPicker,
  photoPicker,
  notifications,
  location,
  brightness,
  scanner,
  haptics,
  keepAwake,
  links,
  DateTimePicker,
  MapView: createMapView(process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN),
  generateUuid: randomUUID
};
