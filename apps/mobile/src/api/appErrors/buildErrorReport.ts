import {
  appErrorReportSchema,
  MAX_STACK_FRAME_COUNT,
  type AppErrorKind,
  type AppErrorReport
} from "@rueda/shared/schemas/appErrors";
import Constants from "expo-constants";
import { Platform } from "react-native";

/** Matches `at onPress (address at main.jsbundle:1:2048)`. The bundle's path identifies an installation. */
const STACK_FRAME = /^ +at ([\w$.]{1,80}) \(.*:(\d{1,9}:\d{1,9})\)$/gm;

export function buildErrorReport(error: unknown, kind: AppErrorKind): AppErrorReport {
  const { code, name, stack } = Object(error) as Record<string, unknown>;
  const { errorType, appVersion } = appErrorReportSchema.shape;
  const frames = [...String(stack).matchAll(STACK_FRAME)].slice(0, MAX_STACK_FRAME_COUNT);

  return {
    kind,
    errorType: errorType.safeParse(code).data ?? errorType.safeParse(name).data ?? "Unknown",
    stackFrames: frames.map(([, functionName, position]) => `${functionName}@${position}`),
    platform: Platform.OS,
    appVersion: appVersion.safeParse(Constants.expoConfig?.version).data
  };
}
