import { usePreventRemove } from "expo-router";
import { useState } from "react";

import { DiscardSheet } from "./DiscardSheet";

/**
 * Asks for confirmation before the screen is removed while `isDirty` is true.
 * Render `discardSheet`, and call `disableGuard` before navigating away after a successful save.
 */
export function useDiscardGuard(isDirty: boolean) {
  const [isEnabled, setIsEnabled] = useState(true);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void }>();
  const disablePrevention = usePreventRemove(isDirty && isEnabled, setBlockedNavigation);

  function disableGuard() {
    setIsEnabled(false);
    disablePrevention();
  }

  function discardChanges() {
    setIsEnabled(false);
    blockedNavigation?.repeat();
  }

  const discardSheet = (
    <DiscardSheet
      isVisible={isEnabled && blockedNavigation !== undefined}
      onClose={() => setBlockedNavigation(undefined)}
      onDiscard={discardChanges}
    />
  );

  return { discardSheet, disableGuard };
}
