import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../sheets/ConfirmSheet";
import type { SheetProps } from "../sheets/useSheet";

export function DiscardSheet({ onDiscard, ...sheetProps }: SheetProps & { onDiscard: () => void }) {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      title={t("discard.title")}
      message={t("discard.message")}
      confirmLabel={t("discard.confirm")}
      cancelLabel={t("discard.cancel")}
      isDestructive
      onConfirm={onDiscard}
      {...sheetProps}
    />
  );
}
