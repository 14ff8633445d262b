import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { useAppDispatch } from "../../hooks/useAppStore";
import { usePendingAction } from "../../hooks/usePendingAction";
import { unlockSession } from "../../store/accounts/sessionThunks";

const MAX_FAILURE_COUNT = 3;

/** Prompts on mount, and requires the password when biometrics cannot release the tokens. */
export function useBiometricUnlock() {
  const { t } = useTranslation(["auth", "common"]);
  const dispatch = useAppDispatch();
  const { biometrics } = useDeviceServices();
  const failureCount = useRef(0);
  const [isPasswordRequired, setIsPasswordRequired] = useState(false);
  const requirePassword = () => setIsPasswordRequired(true);

  const { runAction: showPrompt, isPending: isPrompting } = usePendingAction(async () => {
    if (!(await biometrics.isAvailable())) return requirePassword();

    const result = await biometrics.authenticate({
      message: t("unlock.prompt"),
      cancelLabel: t("common:actions.cancel")
    });
    if (result === "failed") {
      failureCount.current += 1;
      if (failureCount.current >= MAX_FAILURE_COUNT) requirePassword();
      return;
    }

    const isUnlocked = result === "success" && (await dispatch(unlockSession()));
    if (!isUnlocked) requirePassword();
  });

  const showFirstPrompt = useEffectEvent(showPrompt);
  useEffect(() => showFirstPrompt(), []);

  return { isPasswordRequired, isPrompting, showPrompt, requirePassword };
}
