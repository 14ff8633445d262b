import { Mutex } from "es-toolkit";
import * as ExpoBrightness from "expo-brightness";
import { Platform } from "react-native";
import type { Brightness } from "../types/system";

// A restore that overtook a pending maximize would leave the screen at full brightness.
const mutex = new Mutex();
let savedLevel: number | null = null;

async function runExclusively(operation: () => Promise<void>) {
  await mutex.acquire();
  await operation().finally(() => mutex.release());
}

export const brightness: Brightness = {
  maximizeBrightness: () =>
    runExclusively(async () => {
      savedLevel ??= await ExpoBrightness.getBrightnessAsync();
      await ExpoBrightness.setBrightnessAsync(1);
    }),

  restoreBrightness: () =>
    runExclusively(async () => {
      if (savedLevel === null) return;
      // restoreSystemBrightnessAsync resumes adaptive brightness on Android and does nothing on iOS.
      if (Platform.OS === "android") await ExpoBrightness.restoreSystemBrightnessAsync();
      else await ExpoBrightness.setBrightnessAsync(savedLevel);
      savedLevel = null;
    })
};
