import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { ConfirmSheet } from "./sheets/ConfirmSheet";
import { useSheet } from "./sheets/useSheet";

interface DeleteButtonProps {
  label: string;
  /** The confirmation's question. */
  title: string;
  message: string;
  onDelete: () => unknown;
}

/** Calls `onDelete` after the user confirms in a sheet. */
export function DeleteButton({ label, title, message, onDelete }: DeleteButtonProps) {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useSheet();

  return (
    <>
      <Button variant="danger" icon={Trash} label={label} onPress={openSheet} />
      <ConfirmSheet
        title={title}
        message={message}
        confirmLabel={t("actions.delete")}
        isDestructive
        onConfirm={onDelete}
        {...sheetProps}
      />
    </>
  );
}
