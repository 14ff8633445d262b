import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { SheetProps } from "../../hooks/sheets/useSheet";
import { useSheetError } from "../../hooks/sheets/useSheetError";
import { usePendingAction } from "../../hooks/usePendingAction";
import { Button } from "../ui/Button";
import { ErrorBanner } from "../ui/ErrorBanner";
import { Text } from "../ui/Text";
import { BottomSheet } from "./BottomSheet";

interface ConfirmSheetProps extends SheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when the result resolves. When it rejects, the sheet stays open and shows the error. */
  onConfirm: () => unknown;
  children?: ReactNode;
}

export function ConfirmSheet({
  isVisible,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  children
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const { error, reportError, clearError } = useSheetError();

  function closeSheet() {
    clearError();
    onClose();
  }

  const { runAction, isPending } = usePendingAction(async () => {
    clearError();
    try {
      await onConfirm();
      onClose();
    } catch (caughtError) {
      reportError(caughtError);
    }
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={closeSheet}
      isDismissible={!isPending}
      title={title}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            isLoading={isPending}
            onPress={runAction}
          />
          <Button
            label={cancelLabel ?? t("actions.cancel")}
            variant="secondary"
            isDisabled={isPending}
            onPress={closeSheet}
          />
        </>
      }
    >
      {message ? <Text color="textMuted">{message}</Text> : null}
      {children}
      <ErrorBanner error={error} />
    </BottomSheet>
  );
}
