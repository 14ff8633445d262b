import { useState } from "react";

export interface SheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Holds a sheet's visibility. Spread `sheetProps` onto the sheet. */
export function useSheet() {
  const [isVisible, setIsVisible] = useState(false);
  const closeSheet = () => setIsVisible(false);

  return { openSheet: () => setIsVisible(true), closeSheet, sheetProps: { isVisible, onClose: closeSheet } };
}
