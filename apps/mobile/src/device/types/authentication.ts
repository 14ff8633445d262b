/** Encrypted key-value storage. Keys match `[\w.-]+` and values stay under 2 KB. */
export interface TokenStorage {
  /** Rejects when the keystore cannot decrypt the value, for example after a device restore. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/**
 * The result of one prompt, which can cover several mismatches.
 * - `failed`: the prompt was dismissed or timed out; it can be shown again.
 * - `password_required`: lockout, repeated mismatches, no enrolment, or the user chose the password.
 */
export type BiometricResult = "success" | "failed" | "password_required";

export interface BiometricPrompt {
  message: string;
  cancelLabel: string;
}

export interface Biometrics {
  /** True when the device has a sensor and an enrolled face or fingerprint. */
  isAvailable(): Promise<boolean>;
  authenticate(prompt: BiometricPrompt): Promise<BiometricResult>;
}
