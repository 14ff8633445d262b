import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useUpdateProfileMutation } from "../../api/accountsApi";
import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { useCurrentUser } from "./useCurrentUser";
import { useFeaturePrompt } from "./useFeaturePrompt";

class BiometricCheckError extends Error {
  readonly code = "BIOMETRIC_CHECK_FAILED";
}

export function useBiometricSetting() {
  const { t } = useTranslation(["auth", "common"]);
  const { biometrics } = useDeviceServices();
  const { biometricEnabled: isEnabled } = useCurrentUser();
  const { markAnswered } = useFeaturePrompt("biometrics");
  const [updateProfile] = useUpdateProfileMutation();
  const [isAvailable, setIsAvailable] = useState(false);

  useEffect(() => void biometrics.isAvailable().then(setIsAvailable), [biometrics]);

  /** Enabling requires one successful prompt, which proves that the unlock will work. */
  async function setBiometricEnabled(biometricEnabled: boolean): Promise<void> {
    if (biometricEnabled) {
      const result = await biometrics.authenticate({
        message: t("offer.prompt"),
        cancelLabel: t("common:actions.cancel")
      });
      if (result !== "success") throw new BiometricCheckError(`Biometric prompt returned ${result}`);
    } else {
      // Otherwise, disabling the setting would open the offer.
      markAnswered();
    }
    await updateProfile({ biometricEnabled }).unwrap();
  }

  return { isAvailable, isEnabled, setBiometricEnabled };
}
