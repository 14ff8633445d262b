import { createContext, useContext, useMemo } from "react";

import { useErrorMessage } from "../i18n/useErrorMessage";

export interface ToastProps {
  message: string;
  tone: "success" | "danger";
}

export const ToastContext = createContext<((toast: ToastProps) => void) | null>(null);

export function useToast() {
  const presentToast = useContext(ToastContext);
  const getErrorMessage = useErrorMessage();
  if (!presentToast) throw new Error("useToast requires a ToastProvider ancestor");

  return useMemo(
    () => ({
      showToast: (message: string) => presentToast({ message, tone: "success" }),
      showError: (error: unknown) => presentToast({ message: getErrorMessage(error), tone: "danger" })
    }),
    [presentToast, getErrorMessage]
  );
}
