import { withTimeout } from "es-toolkit";
import * as Location from "expo-location";
import type { LocationService } from "../types/location";
import { createPermissionControl } from "./createPermissionControl";

// Indoors, getCurrentPositionAsync can wait for a fix indefinitely.
const POSITION_TIMEOUT_MS = 20_000;

export const location: LocationService = {
  ...createPermissionControl(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync
  ),

  async getCurrentPosition() {
    const { coords } = await withTimeout(
      // Callers poll, so the Android accuracy dialog would reappear on every interval.
      () =>
        Location.getCurrentPositionAsync({
          accuracy: Location.Accuracy.High,
          mayShowUserSettingsDialog: false
        }),
      POSITION_TIMEOUT_MS
    );
    return { lat: coords.latitude, lng: coords.longitude };
  }
};
