import { useTranslation } from "react-i18next";

import { ConfirmPrompt } from "../sheets/ConfirmPrompt";

interface DiscardPromptProps {
  onDiscard: () => void;
  onCancel: () => void;
}

/** Replaces a sheet's footer. */
export function DiscardPrompt({ onDiscard, onCancel }: DiscardPromptProps) {
  const { t } = useTranslation();
  return (
    <ConfirmPrompt
      title={t("discard.title")}
      confirmLabel={t("discard.confirm")}
      cancelLabel={t("discard.cancel")}
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
