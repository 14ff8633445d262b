import { useTranslation } from "react-i18next";

import { useOffer } from "../../store/useOffer";
import { ConfirmSheet } from "../sheets/ConfirmSheet";
import { useBiometricSetting } from "./useBiometricSetting";

/** Offers biometric unlock once after sign-in, on a device that supports it. */
export function BiometricOffer() {
  const { t } = useTranslation(["auth", "common"]);
  const { isAnswered, markAnswered } = useOffer("biometrics");
  const { isAvailable, isEnabled, setBiometricEnabled } = useBiometricSetting();

  return (
    <ConfirmSheet
      isVisible={isAvailable && !isEnabled && !isAnswered}
      title={t("offer.title")}
      message={t("offer.message")}
      confirmLabel={t("offer.accept")}
      cancelLabel={t("common:actions.notNow")}
      onConfirm={() => setBiometricEnabled(true)}
      onClose={markAnswered}
    />
  );
}
