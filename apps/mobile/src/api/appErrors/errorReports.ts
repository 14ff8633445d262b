import AsyncStorage from "@react-native-async-storage/async-storage";
import type { AppErrorKind } from "@rueda/shared/schemas/appErrors";
import { limitAsync } from "es-toolkit";

import { isPermanentError } from "../client/ApiError";
import { sendRequest } from "../client/sendRequest";
import { buildErrorReport } from "./buildErrorReport";

// Reports bypass the store, which saves after a delay that a fatal error does not leave.
// Neither export rejects, because that rejection would be reported in turn.
const KEY_PREFIX = "rueda.errorReport.";

/** Sends no access token, so the server cannot tie a report to an account. */
export const sendStoredReports = limitAsync(async (apiUrl: string): Promise<void> => {
  try {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    for (const key of keys) {
      const body = JSON.parse(String(await AsyncStorage.getItem(key)));
      const { error } = await sendRequest(apiUrl, { url: "/app-errors", method: "POST", body });
      if (error && !isPermanentError(error)) return;
      await AsyncStorage.removeItem(key);
    }
  } catch (storageError) {
    console.warn("The stored error reports are unreadable", storageError);
  }
}, 1);

/** Resolves when the report is stored. One that cannot be sent now is sent at the next launch. */
export async function reportAppError(apiUrl: string, error: unknown, kind: AppErrorKind): Promise<void> {
  const report = buildErrorReport(error, kind);
  // A repeated error overwrites its earlier report, which bounds the storage.
  const key = `${KEY_PREFIX}${report.errorType}.${report.stackFrames[0]}`;
  await AsyncStorage.setItem(key, JSON.stringify(report)).catch(console.warn);
  void sendStoredReports(apiUrl);
}
