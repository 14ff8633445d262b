import { usePreventRemove } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../sheets/ConfirmSheet";

/**
 * Asks for confirmation before the screen is removed while `isDirty` is true.
 * Render `discardSheet`, and call `disableGuard` before navigating away after a successful save.
 * While `onBack` is defined, the back button and gesture call it instead, for a form with steps.
 */
export function useDiscardGuard(isDirty: boolean, onBack?: () => void) {
  const { t } = useTranslation();
  const [isEnabled, setIsEnabled] = useState(true);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void }>();
  const disablePrevention = usePreventRemove((isDirty || onBack !== undefined) && isEnabled, (navigation) => {
    if (onBack && ["GO_BACK", "POP"].includes(navigation.data.action.type)) onBack();
    else setBlockedNavigation(navigation);
  });

  function disableGuard() {
    setIsEnabled(false);
    disablePrevention();
  }

  function discardChanges() {
    setIsEnabled(false);
    blockedNavigation?.repeat();
  }

  const discardSheet = (
    <ConfirmSheet
      title={t("discard.title")}
      message={t("discard.message")}
      confirmLabel={t("discard.confirm")}
      cancelLabel={t("discard.cancel")}
      isDestructive
      isVisible={isEnabled && blockedNavigation !== undefined}
      onClose={() => setBlockedNavigation(undefined)}
      onConfirm={discardChanges}
    />
  );

  return { discardSheet, disableGuard };
}
