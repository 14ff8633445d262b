import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { biometricUnlockChanged, selectIsBiometricUnlockEnabled } from "../../store/accounts/accountSlice";
import { useAppDispatch, useAppSelector } from "../useAppStore";
import { useFeaturePrompt } from "./useFeaturePrompt";

class BiometricCheckError extends Error {
  readonly code = "BIOMETRIC_CHECK_FAILED";
}

export function useBiometricSetting() {
  const { t } = useTranslation(["auth", "common"]);
  const { biometrics } = useDeviceServices();
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(selectIsBiometricUnlockEnabled);
  const { markAnswered } = useFeaturePrompt("biometrics");
  const [isAvailable, setIsAvailable] = useState(false);

  useEffect(() => void biometrics.isAvailable().then(setIsAvailable), [biometrics]);

  /** Enabling requires one successful prompt, which proves that the unlock will work. */
  async function setBiometricEnabled(shouldEnable: boolean): Promise<void> {
    if (shouldEnable) {
      const result = await biometrics.authenticate({
        message: t("biometricPrompt.prompt"),
        cancelLabel: t("common:actions.cancel")
      });
      if (result !== "success") throw new BiometricCheckError(`Biometric prompt returned ${result}`);
    } else {
      // Otherwise, disabling the setting would open `BiometricPrompt`.
      markAnswered();
    }
    dispatch(biometricUnlockChanged(shouldEnable));
  }

  return { isAvailable, isEnabled, setBiometricEnabled };
}
