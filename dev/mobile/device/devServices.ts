import type { DeviceServices } from "@rueda/mobile/src/device/DeviceServices";
import { Platform } from "react-native";
import { browserStandIns } from "./browser/browserStandIns";
import { expoGoServices } from "./expoGoServices";

export const devServices: DeviceServices =
  Platform.OS === "web" ? { ...expoGoServices, ...browserStandIns } : expoGoServices;
