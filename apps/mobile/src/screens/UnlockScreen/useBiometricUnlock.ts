import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { useAppDispatch } from "../../hooks/useAppStore";
import { usePendingAction } from "../../hooks/usePendingAction";
import { unlockSession } from "../../store/accounts/sessionThunks";

const MAX_FAILURE_COUNT = 3;

/** Prompts on mount, and shows the password form when biometrics cannot release the tokens. */
export function useBiometricUnlock() {
  const { t } = useTranslation(["auth", "common"]);
  const dispatch = useAppDispatch();
  const { biometrics } = useDeviceServices();
  const failureCount = useRef(0);
  const [isPasswordRequired, setIsPasswordRequired] = useState(false);
  const [canPrompt, setCanPrompt] = useState(true);
  const requirePassword = () => setIsPasswordRequired(true);

  const { runAction: showPrompt, isPending: isPrompting } = usePendingAction(async () => {
    const isAvailable = await biometrics.isAvailable();
    setCanPrompt(isAvailable);
    if (!isAvailable) return requirePassword();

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

  return { isPasswordRequired, canPrompt, isPrompting, showPrompt, requirePassword };
}
