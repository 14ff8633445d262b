import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { AppState } from "react-native";

import { useDeviceServices } from "../../device/DeviceServicesProvider";

/** Applies while the screen is focused and the app is active: iOS would keep the level in other apps. */
export function useMaximumBrightness(): void {
  const { brightness } = useDeviceServices();

  useFocusEffect(
    useCallback(() => {
      void brightness.maximizeBrightness();
      const subscription = AppState.addEventListener("change", (appState) => {
        void (appState === "active" ? brightness.maximizeBrightness() : brightness.restoreBrightness());
      });
      return () => {
        subscription.remove();
        void brightness.restoreBrightness();
      };
    }, [brightness])
  );
}
