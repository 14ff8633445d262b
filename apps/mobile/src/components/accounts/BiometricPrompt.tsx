import { useTranslation } from "react-i18next";

import { useBiometricSetting } from "../../hooks/accounts/useBiometricSetting";
import { useFeaturePrompt } from "../../hooks/accounts/useFeaturePrompt";
import { ConfirmSheet } from "../sheets/ConfirmSheet";

/** Offers biometric unlock once after sign-in, on a device that supports it. */
export function BiometricPrompt() {
  const { t } = useTranslation(["auth", "common"]);
  const { isAnswered, markAnswered } = useFeaturePrompt("biometrics");
  const { isAvailable, isEnabled, setBiometricEnabled } = useBiometricSetting();

  return (
    <ConfirmSheet
      isVisible={isAvailable && !isEnabled && !isAnswered}
      title={t("biometricPrompt.title")}
      message={t("biometricPrompt.message")}
      confirmLabel={t("biometricPrompt.accept")}
      cancelLabel={t("common:actions.notNow")}
      onConfirm={() => setBiometricEnabled(true)}
      onClose={markAnswered}
    />
  );
}
