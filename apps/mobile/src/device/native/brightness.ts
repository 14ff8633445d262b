import { limitAsync } from "es-toolkit";
import * as ExpoBrightness from "expo-brightness";
import { Platform } from "react-native";
import type { Brightness } from "../types/system";

let savedLevel: number | null = null;

async function maximizeBrightness() {
  savedLevel ??= await ExpoBrightness.getBrightnessAsync();
  await ExpoBrightness.setBrightnessAsync(1);
}

async function restoreBrightness() {
  if (savedLevel === null) return;
  // restoreSystemBrightnessAsync resumes adaptive brightness on Android and does nothing on iOS.
  if (Platform.OS === "android") await ExpoBrightness.restoreSystemBrightnessAsync();
  else await ExpoBrightness.setBrightnessAsync(savedLevel);
  savedLevel = null;
}

// A restore that completed before a pending maximize would leave the screen at full brightness.
const runSerially = limitAsync((operation: () => Promise<void>) => operation(), 1);

export const brightness: Brightness = {
  maximizeBrightness: () => runSerially(maximizeBrightness),
  restoreBrightness: () => runSerially(restoreBrightness)
};
