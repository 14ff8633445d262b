import { useCallback, useEffect, useState, type ReactNode } from "react";

import { announceText } from "../../../hooks/useAnnouncement";
import { ToastContext, type ToastProps } from "../../../hooks/useToast";
import { Toast } from "./Toast";

const durationsMs = { success: 3000, danger: 6000 };

/** Must be mounted inside the safe area provider. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastProps>();

  const presentToast = useCallback((nextToast: ToastProps) => {
    setToast(nextToast);
    announceText(nextToast.message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), durationsMs[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={presentToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}
