import * as LocalAuthentication from "expo-local-authentication";
import type { Biometrics } from "../types/authentication";

const RETRYABLE_ERRORS: LocalAuthentication.LocalAuthenticationError[] = [
  "user_cancel",
  "app_cancel",
  "system_cancel",
  "timeout",
  "unable_to_process"
];

export const biometrics: Biometrics = {
  async isAvailable() {
    return (await LocalAuthentication.hasHardwareAsync()) && LocalAuthentication.isEnrolledAsync();
  },

  async authenticate({ message, cancelLabel }) {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: message,
      cancelLabel,
      // The fallback is the account password, not the device passcode.
      disableDeviceFallback: true
    });
    if (result.success) return "success";
    return RETRYABLE_ERRORS.includes(result.error) ? "failed" : "password_required";
  }
};
